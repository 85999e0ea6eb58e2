import { clamp } from 'es-toolkit';

import type { EpochMs } from '@/types/common';

/*
 * A photo key is the rowid of a photo in every table: (2^33 - seconds) * 8192 + slot.
 * Ascending keys run from newest to oldest, so `ORDER BY rowid LIMIT n` needs no sort, a period
 * is a key range, and a newest-first scan appends to each B-tree.
 */
const MAX_SECONDS = 2 ** 33;
export const KEYS_PER_SECOND = 8192;

/** Both bounds are inclusive. */
export type PhotoKeyRange = { minKey: number; maxKey: number };

/** The lowest key of the second that contains `createdAt`. */
export function getBasePhotoKey(createdAt: EpochMs): number {
  const seconds = clamp(Math.floor(createdAt / 1000), -MAX_SECONDS, MAX_SECONDS - 1);
  return (MAX_SECONDS - seconds) * KEYS_PER_SECOND;
}

/** The keys of photos created from `start` to `end`, inclusive. */
export function getPhotoKeyRange(start: EpochMs, end: EpochMs): PhotoKeyRange {
  return { minKey: getBasePhotoKey(end), maxKey: getBasePhotoKey(start) + KEYS_PER_SECOND - 1 };
}
