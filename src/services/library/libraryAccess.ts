import pTimeout from 'p-timeout';

import type { Coordinates } from '@/types/common';
import type { LibraryAccess, PhotoAsset, PhotoLibrary } from '@/types/photoLibrary';

const LOCATION_TIMEOUT_MS = 3000;

export class NoAccessError extends Error {
  constructor(access: LibraryAccess) {
    super(`Photo library access is "${access}"`);
    this.name = 'NoAccessError';
  }
}

export function isAccessGranted(access: LibraryAccess): boolean {
  return access === 'full' || access === 'limited';
}

export function assertAccessGranted(access: LibraryAccess): void {
  if (!isAccessGranted(access)) throw new NoAccessError(access);
}

export async function isWholeLibraryAccessible(library: PhotoLibrary): Promise<boolean> {
  return (await library.getAccess()) === 'full' && !(await library.hasUnmountedStorage());
}

/** Those of `assetIds` that are accessible now, keyed by id. */
export async function getAssetsById(
  library: PhotoLibrary,
  assetIds: string[],
): Promise<Map<string, PhotoAsset>> {
  // Without access, a library query either rejects or shows the system's permission prompt.
  if (assetIds.length === 0 || !isAccessGranted(await library.getAccess())) return new Map();
  const assets = await library.getPhotos(assetIds);
  return new Map(assets.map((asset) => [asset.id, asset]));
}

export async function findAccessibleAsset(
  library: PhotoLibrary,
  assetId: string,
): Promise<PhotoAsset | undefined> {
  return (await getAssetsById(library, [assetId])).get(assetId);
}

/** Resolves to `fallback` if the library refuses the location or does not answer. */
export function getCoordinates(
  library: PhotoLibrary,
  assetId: string,
  fallback: Coordinates | null = null,
): Promise<Coordinates | null> {
  const request = pTimeout(library.getLocation(assetId), { milliseconds: LOCATION_TIMEOUT_MS });
  return request.catch(() => fallback);
}
