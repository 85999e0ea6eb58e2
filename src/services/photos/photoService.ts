import { findAccessibleAsset, getCoordinates } from '@/services/library/libraryAccess';
import { readFailedPhotos, readStoredScan } from '@/services/storage/photoQueries';
import type { Coordinates } from '@/types/common';
import type { Database } from '@/types/database';
import type { ScannedPhoto } from '@/types/entities';
import type { LibraryService, PhotoService } from '@/types/library';
import type { PhotoLibrary } from '@/types/photoLibrary';
import { getCreationTime, getModificationTime } from '@/utils/assetDates';

type Dependencies = {
  database: Database;
  library: PhotoLibrary;
  filterAccessible: LibraryService['filterAccessible'];
};

function getStoredCoordinates({ latitude, longitude }: ScannedPhoto): Coordinates | null {
  return latitude === null || longitude === null ? null : { latitude, longitude };
}

export function createPhotoService(dependencies: Dependencies): PhotoService {
  const { database, library, filterAccessible } = dependencies;

  return {
    async getPhotoDetail(assetId) {
      const asset = await findAccessibleAsset(library, assetId);
      if (!asset) return null;

      const stored = await readStoredScan(database, assetId);
      const storedCoordinates = stored && getStoredCoordinates(stored.scan);
      const modifiedAt = getModificationTime(asset);
      return {
        assetId,
        modifiedAt,
        width: asset.width,
        height: asset.height,
        createdAt: getCreationTime(asset),
        // The user can change or remove a location without editing the photo.
        coordinates: await getCoordinates(library, assetId, storedCoordinates),
        scan: stored?.scan ?? null,
        blocks: stored?.blocks ?? [],
        items: stored?.items ?? [],
        isEditedSinceScan: stored !== null && (stored.isEdited || stored.modifiedAt !== modifiedAt),
      };
    },

    async listFailedPhotos() {
      return filterAccessible(await readFailedPhotos(database));
    },
  };
}
