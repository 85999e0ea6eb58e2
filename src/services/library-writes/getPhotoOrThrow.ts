import type { PhotoAsset, PhotoLibrary } from '@/types/photoLibrary';

import { LibraryWriteError } from './writeFailReasons';

export async function getPhotoOrThrow(library: PhotoLibrary, assetId: string): Promise<PhotoAsset> {
  const [photo] = await library.getPhotos([assetId]);
  if (!photo) throw new LibraryWriteError('inaccessible', `assetId ${assetId} is not accessible`);
  return photo;
}
