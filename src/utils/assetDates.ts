import type { EpochMs } from '@/types/common';
import type { PhotoAsset } from '@/types/photoLibrary';

/** The date of a photo that has neither a creation nor a modification time. */
export const UNKNOWN_DATE: EpochMs = 0;

export function getCreationTime(asset: PhotoAsset): EpochMs {
  return Math.round(asset.createdAt ?? asset.modifiedAt ?? UNKNOWN_DATE);
}

export function getModificationTime(asset: PhotoAsset): EpochMs {
  return Math.round(asset.modifiedAt ?? UNKNOWN_DATE);
}
