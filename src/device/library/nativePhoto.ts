import type { Coordinates } from '@/types/common';
import type { PhotoAsset } from '@/types/photoLibrary';
import { areCoordinatesInRange } from '@/utils/coordinates';
import type { NativePhoto } from '@modules/photo-library';

/**
 * On iOS `modifiedAt` also changes for a favourite, a keyword or a view, and `editedAt` needs
 * iOS 18. An unedited photo therefore reports 0, which no metadata change or iOS upgrade affects.
 */
function getContentModificationTime({ modifiedAt, isEdited, editedAt }: NativePhoto): number {
  if (isEdited === false) return 0;
  return editedAt ?? modifiedAt;
}

export function toPhotoAsset(photo: NativePhoto): PhotoAsset {
  const isSideways = photo.orientation === 90 || photo.orientation === 270;
  return {
    id: photo.id,
    width: Math.max(0, isSideways ? photo.height : photo.width),
    height: Math.max(0, isSideways ? photo.width : photo.height),
    createdAt: photo.createdAt || null,
    modifiedAt: getContentModificationTime(photo) || null,
  };
}

/** A camera without a GPS fix writes 0, 0, and tags that Android redacted read as NaN. */
export function isValidLocation(location: Coordinates): boolean {
  return areCoordinatesInRange(location) && (location.latitude !== 0 || location.longitude !== 0);
}
