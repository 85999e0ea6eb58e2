import type { HitList, SearchHit } from '@/types/search';

/** Covers matches and close matches together. */
export const RESULT_LIMIT = 500;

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
