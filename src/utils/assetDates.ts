import { isValid } from 'date-fns';
import { maxTime } from 'date-fns/constants';

import type { EpochMs } from '@/types/common';
import type { PhotoAsset } from '@/types/photoLibrary';

/** The date of a photo that has neither a creation nor a modification time. */
export const UNKNOWN_DATE: EpochMs = 0;

export function isKnownDate(time: EpochMs): boolean {
  return time !== UNKNOWN_DATE && isValid(time);
}

function toValidTime(time: EpochMs | null): EpochMs {
  return time !== null && Math.abs(time) <= maxTime ? Math.round(time) : UNKNOWN_DATE;
}

export function getCreationTime(asset: PhotoAsset): EpochMs {
  return toValidTime(asset.createdAt ?? asset.modifiedAt);
}

export function getModificationTime(asset: PhotoAsset): EpochMs {
  return toValidTime(asset.modifiedAt);
}
