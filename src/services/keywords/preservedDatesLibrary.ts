import { groupBy } from 'es-toolkit';

import { decorateLibrary } from '@/services/library-writes/libraryDecorator';
import { findKeywordWrites } from '@/services/storage/library-writes/keywordWriteRepository';
import type { Database } from '@/types/database';
import type { PhotoLibrary } from '@/types/photoLibrary';

/**
 * Reports the earlier dates of a photo that only a keyword write has changed, so that it is neither
 * rescanned nor reordered. `createdAt` is included because MediaStore uses the modification time
 * to interpret an Exif date that has no time zone.
 */
export function preserveDatesAcrossKeywordWrites(
  library: PhotoLibrary,
  database: Database,
): PhotoLibrary {
  return decorateLibrary(library, async (photos) => {
    const assetIds = photos.map((photo) => photo.id);
    const writes = await findKeywordWrites(database, assetIds);
    if (writes.length === 0) return photos;

    const writesByAssetId = groupBy(writes, (write) => write.assetId);
    return photos.map((photo) => {
      const write = writesByAssetId[photo.id]?.find(
        ({ fileModifiedAt }) => fileModifiedAt === null || fileModifiedAt === photo.modifiedAt,
      );
      return write ? { ...photo, createdAt: write.createdAt, modifiedAt: write.modifiedAt } : photo;
    });
  });
}
