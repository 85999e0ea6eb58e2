import type { HitList, SearchHit } from '@/types/search';

import type { SearchContext } from './searchContext';
import { readHits, type KeyedHit } from './searchIndexReader';
import type { SearchPeriod } from './searchPeriod';

/** Covers matches and close matches together. */
export const RESULT_LIMIT = 500;

/** The first `count` accessible photos of `readHits`. */
export async function listAccessibleHits(
  { database, filterAccessible }: SearchContext,
  expression: string | null,
  period: SearchPeriod,
  count: number,
): Promise<KeyedHit[]> {
  const hits: KeyedHit[] = [];
  let { minKey } = period;
  let pageSize = count;
  while (hits.length < count) {
    const page = await readHits(database, expression, { ...period, minKey }, pageSize);
    hits.push(...(await filterAccessible(page)));
    if (page.length < pageSize) break;
    minKey = page[page.length - 1].photoKey + 1;
    pageSize = RESULT_LIMIT;
  }
  return hits.slice(0, count);
}

/** Sorts by `createdAt`, because key order is exact only to the second. */
export function createHitList(hits: SearchHit[], limit: number): HitList {
  return {
    hits: hits
      .map(({ assetId, createdAt, modifiedAt }) => ({ assetId, createdAt, modifiedAt }))
      .sort((first, second) => second.createdAt - first.createdAt)
      .slice(0, limit),
    isCapped: hits.length > limit,
  };
}
