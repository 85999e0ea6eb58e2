import { groupBy, once, uniq, uniqBy } from 'es-toolkit';

import { isWholeLibraryAccessible } from '@/services/library/libraryAccess';
import { decorateLibrary, transformPages } from '@/services/library-writes/libraryDecorator';
import {
  findCopiesById,
  findCopiesByOriginal,
  setOriginalDeleted,
  type AlbumCopy,
} from '@/services/storage/library-writes/albumCopyRepository';
import type { Database } from '@/types/database';
import type { PhotoAsset, PhotoLibrary, PhotoPageReader } from '@/types/photoLibrary';
import { getModificationTime } from '@/utils/assetDates';

type PhotosById = Map<string, PhotoAsset>;

function indexById(photos: PhotoAsset[]): PhotosById {
  return new Map(photos.map((photo) => [photo.id, photo]));
}

/** False if the copy is missing or edited, or if MediaStore reassigned its id in a rebuild. */
function isCopyUnchanged(copy: AlbumCopy, photosById: PhotosById): boolean {
  const photo = photosById.get(copy.copyId);
  if (!photo) return false;
  return copy.copyModifiedAt === null || copy.copyModifiedAt === getModificationTime(photo);
}

/** Maps the id of each unchanged album copy in `photos` to the id of its original. */
export async function findOriginalIds(
  database: Database,
  photos: PhotoAsset[],
): Promise<Map<string, string>> {
  const photosById = indexById(photos);
  const copies = await findCopiesById(database, [...photosById.keys()]);
  return new Map(
    copies
      .filter((copy) => isCopyUnchanged(copy, photosById))
      .map((copy) => [copy.copyId, copy.originalId]),
  );
}

/**
 * Presents an original and its album copies as one photo, the canonical photo. That is the
 * original or, once the original is deleted, its oldest remaining copy.
 */
export function hideAlbumCopies(library: PhotoLibrary, database: Database): PhotoLibrary {
  /** Keyed by original id. An original that is inaccessible but not deleted has no entry. */
  async function findCanonicalPhotos(originalIds: string[]): Promise<PhotosById> {
    const allCopies = await findCopiesByOriginal(database, originalIds);
    const copyIds = allCopies.map((copy) => copy.copyId);
    const photosById = indexById(await library.getPhotos([...originalIds, ...copyIds]));
    const canConfirmDeletion = once(() => isWholeLibraryAccessible(library));
    const copiesByOriginalId = groupBy(allCopies, (copy) => copy.originalId);

    const canonicalPhotos: PhotosById = new Map();
    for (const [originalId, copies] of Object.entries(copiesByOriginalId)) {
      // The flag is stored so that a later switch to limited access does not hide the copy again.
      const wasDeleted = copies.some((copy) => copy.isOriginalDeleted);
      const isDeleted = !photosById.has(originalId) && (wasDeleted || (await canConfirmDeletion()));
      if (isDeleted !== wasDeleted) await setOriginalDeleted(database, originalId, isDeleted);

      const oldestCopy = copies.find((copy) => isCopyUnchanged(copy, photosById));
      const photo = photosById.get(isDeleted && oldestCopy ? oldestCopy.copyId : originalId);
      if (photo) canonicalPhotos.set(originalId, photo);
    }
    return canonicalPhotos;
  }

  /** Returns the canonical photo of each of `photos`, at the same index. */
  async function mapToCanonicalPhotos(photos: PhotoAsset[]): Promise<(PhotoAsset | undefined)[]> {
    const originalIdsByCopyId = await findOriginalIds(database, photos);
    if (originalIdsByCopyId.size === 0) return photos;

    const canonicalPhotos = await findCanonicalPhotos(uniq([...originalIdsByCopyId.values()]));
    return photos.map((photo) => {
      const originalId = originalIdsByCopyId.get(photo.id);
      return originalId === undefined ? photo : canonicalPhotos.get(originalId);
    });
  }

  async function omitCopies(photos: PhotoAsset[]): Promise<PhotoAsset[]> {
    const canonicalPhotos = await mapToCanonicalPhotos(photos);
    return photos.filter((photo, index) => canonicalPhotos[index]?.id === photo.id);
  }

  function listAlbumPhotos(albumId: string): PhotoPageReader {
    const listedIds = new Set<string>();
    return transformPages(library.listPhotos(albumId), async (photos) => {
      const canonicalPhotos = (await mapToCanonicalPhotos(photos))
        .filter((photo) => photo !== undefined)
        .filter((photo) => !listedIds.has(photo.id));
      canonicalPhotos.forEach((photo) => listedIds.add(photo.id));
      return uniqBy(canonicalPhotos, (photo) => photo.id);
    });
  }

  const libraryWithoutCopies = decorateLibrary(library, omitCopies);
  return {
    ...libraryWithoutCopies,
    listPhotos: (albumId) =>
      albumId === undefined ? libraryWithoutCopies.listPhotos() : listAlbumPhotos(albumId),
  };
}
