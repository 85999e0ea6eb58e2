import type { PhotoState } from '@/services/storage/indexEntries';
import type { LibraryCounts } from '@/types/library';

/** The counts of a library of `total` photos and an empty index. */
export function createUnscannedCounts(total: number): LibraryCounts {
  return { total, scanned: 0, failed: 0, unscanned: total, withText: 0, cloudOnly: 0, changed: 0 };
}

/** The counts after the index gained the `added` rows and lost the `removed` ones. */
export function adjustCounts(
  counts: LibraryCounts,
  added: PhotoState[],
  removed: PhotoState[] = [],
): LibraryCounts {
  const adjusted = { ...counts };

  function countState(state: PhotoState, increment: 1 | -1): void {
    if (state.isHidden) return;
    adjusted[state.status === 'failed' ? 'failed' : 'scanned'] += increment;
    if (state.hasText) adjusted.withText += increment;
    if (state.failCode === 'cloud-only') adjusted.cloudOnly += increment;
  }

  for (const state of added) countState(state, 1);
  for (const state of removed) countState(state, -1);

  // A photo can be indexed before a listing has counted it.
  const indexedCount = adjusted.scanned + adjusted.failed;
  const total = Math.max(counts.total, indexedCount);
  return { ...adjusted, total, unscanned: total - indexedCount };
}
