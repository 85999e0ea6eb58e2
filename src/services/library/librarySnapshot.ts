import type { IndexState } from '@/services/storage/indexEntries';
import type { LibraryAccess, PhotoAsset, PhotoLibrary } from '@/types/photoLibrary';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { isAccessGranted, isWholeLibraryAccessible } from './libraryAccess';

export type LibraryListing = {
  access: LibraryAccess;
  assetsById: Map<string, PhotoAsset>;
  /** True if a photo that is not listed was probably deleted, rather than made inaccessible. */
  isExhaustive: boolean;
};

export type LibraryPhoto = {
  asset: PhotoAsset;
  /** Null if the photo is not in the index. */
  state: IndexState | null;
  /** True if the photo is not in the index and joined the library after the last scan. */
  isAdded: boolean;
};

/** Every accessible photo with its index state, as a reconciliation left them. */
export type LibrarySnapshot = {
  access: LibraryAccess;
  photos: LibraryPhoto[];
  /** False before the first scan, when no photo counts as added. */
  hasBaseline: boolean;
};

export function isOutOfDate(state: IndexState): boolean {
  return state.status === 'stale' || state.isEdited;
}

export function isChangedSinceLastScan({ state, isAdded }: LibraryPhoto): boolean {
  return state ? isOutOfDate(state) : isAdded;
}

/** Keyed by id, which also drops a photo that two pages repeat. */
export async function listAssets(
  library: PhotoLibrary,
  albumId?: string,
): Promise<Map<string, PhotoAsset>> {
  const assetsById = new Map<string, PhotoAsset>();
  const reader = library.listPhotos(albumId);
  for (let page = await reader.readNextPage(); page; page = await reader.readNextPage()) {
    for (const asset of page) assetsById.set(asset.id, asset);
    await yieldToEventLoop();
  }
  return assetsById;
}

export async function listLibrary(
  library: PhotoLibrary,
  access: LibraryAccess,
): Promise<LibraryListing> {
  if (!isAccessGranted(access)) return { access, assetsById: new Map(), isExhaustive: false };
  const isWholeLibrary = await isWholeLibraryAccessible(library);
  const assetsById = await listAssets(library);
  // The system lists nothing while it rebuilds its own database.
  return { access, assetsById, isExhaustive: isWholeLibrary && assetsById.size > 0 };
}
