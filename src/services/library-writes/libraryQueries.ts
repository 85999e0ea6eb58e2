import type { PhotoAsset, PhotoLibrary } from '@/types/photoLibrary';

import { LibraryWriteError } from './writeFailReasons';

/** False while a missing photo may be deselected or on an unmounted volume instead of deleted. */
export async function canConfirmDeletion(library: PhotoLibrary): Promise<boolean> {
  return (await library.getAccess()) === 'full' && !(await library.hasUnmountedStorage());
}

export async function getPhotoOrThrow(library: PhotoLibrary, assetId: string): Promise<PhotoAsset> {
  const [photo] = await library.getPhotos([assetId]);
  if (!photo) throw new LibraryWriteError('inaccessible', `assetId ${assetId} is not accessible`);
  return photo;
}

export async function listAlbumAssetIds(
  library: PhotoLibrary,
  albumId: string,
): Promise<Set<string>> {
  const assetIds = new Set<string>();
  const reader = library.listPhotos(albumId);
  for (let page = await reader.readNextPage(); page; page = await reader.readNextPage()) {
    page.forEach((photo) => assetIds.add(photo.id));
  }
  return assetIds;
}
