import type { StatusGroup } from '@/services/storage/storedCounts';
import type { LibraryCounts } from '@/types/library';

/** The counts of a library of `total` photos and an empty index. */
export function createUnscannedCounts(total: number): LibraryCounts {
  return { total, scanned: 0, failed: 0, unscanned: total, withText: 0, cloudOnly: 0, changed: 0 };
}

/** The counts after the index gained the `added` rows and lost the `removed` ones. */
export function adjustCounts(
  counts: LibraryCounts,
  added: StatusGroup[],
  removed: StatusGroup[] = [],
): LibraryCounts {
  const adjusted = { ...counts };

  function countGroup(group: StatusGroup, sign: 1 | -1): void {
    if (group.isHidden) return;
    const increment = sign * (group.photoCount ?? 1);
    adjusted[group.status === 'failed' ? 'failed' : 'scanned'] += increment;
    if (group.hasText) adjusted.withText += increment;
    if (group.failCode === 'cloud-only') adjusted.cloudOnly += increment;
  }

  for (const group of added) countGroup(group, 1);
  for (const group of removed) countGroup(group, -1);

  // A photo can be indexed before a listing has counted it.
  const indexedCount = adjusted.scanned + adjusted.failed;
  const total = Math.max(counts.total, indexedCount);
  return { ...adjusted, total, unscanned: total - indexedCount };
}
