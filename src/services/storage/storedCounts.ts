import type { SqlExecutor } from '@/types/database';
import type { LibraryCounts } from '@/types/library';

/** The counts to show at launch, before the library has been listed. */
export async function readStoredCounts(executor: SqlExecutor): Promise<LibraryCounts | null> {
  const [row] = await executor.queryRows<{ countsJson: string }>(
    'SELECT counts_json AS countsJson FROM library_state WHERE json_valid(counts_json)',
  );
  return row ? JSON.parse(row.countsJson) : null;
}

export function saveCounts(executor: SqlExecutor, counts: LibraryCounts): Promise<void> {
  return executor.execute('UPDATE library_state SET counts_json = ?', [JSON.stringify(counts)]);
}
