import type { EpochMs } from '@/types/common';
import type { PhotoAsset } from '@/types/photoLibrary';

/** The date of a photo that has neither a creation nor a modification time. */
export const UNKNOWN_DATE: EpochMs = 0;

/** The range of a JavaScript `Date`. */
const MAX_TIME: EpochMs = 8.64e15;

function toValidTime(time: EpochMs | null): EpochMs {
  return time !== null && Math.abs(time) <= MAX_TIME ? Math.round(time) : UNKNOWN_DATE;
}

export function getCreationTime(asset: PhotoAsset): EpochMs {
  return toValidTime(asset.createdAt ?? asset.modifiedAt);
}

export function getModificationTime(asset: PhotoAsset): EpochMs {
  return toValidTime(asset.modifiedAt);
}
