import { endOfYear, setYear, startOfYear } from 'date-fns';

import type { EpochMs } from '@/types/common';

import { getPhotoKeyRange, type PhotoKeyRange } from '../storage/photoKey';

/** `start` and `end` are inclusive and exact. The key range only narrows the index scan. */
export type SearchPeriod = PhotoKeyRange & { start: EpochMs; end: EpochMs };

// The photos of a full second spill into the keys of earlier seconds. Ten minutes of keys hold
// 4.9 million photos.
const KEY_SPILL_MS = 600_000;

export function createPeriod(start: EpochMs, end: EpochMs): SearchPeriod {
  return { start, end, ...getPhotoKeyRange(start - KEY_SPILL_MS, end) };
}

export const ALL_TIME: Readonly<SearchPeriod> = createPeriod(
  Number.MIN_SAFE_INTEGER,
  Number.MAX_SAFE_INTEGER,
);

/** The calendar year `year` in local time, or all time for null. */
export function getYearPeriod(year: number | null): SearchPeriod {
  if (year === null) return ALL_TIME;
  const date = setYear(0, year);
  return createPeriod(startOfYear(date).getTime(), endOfYear(date).getTime());
}
