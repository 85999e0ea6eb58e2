import type { SqlExecutor } from '@/types/database';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { executeInPages, PAGE_SIZE } from './bulkStatements';

type BaselinePage = { assetIdsJson: string; lastId: number | null };

/** The unscanned photos that the library held at the last scan, or null before the first scan. */
export async function readBaseline(executor: SqlExecutor): Promise<Set<string> | null> {
  const stateRows = await executor.queryRows('SELECT 1 FROM library_state WHERE has_baseline');
  if (stateRows.length === 0) return null;

  const assetIds = new Set<string>();
  let lastId = 0;
  while (true) {
    const [page] = await executor.queryRows<BaselinePage>(
      `SELECT json_group_array(asset_id) AS assetIdsJson, max(id) AS lastId
       FROM (SELECT * FROM scan_baseline WHERE id > ? ORDER BY id LIMIT ${PAGE_SIZE})`,
      [lastId],
    );
    if (page.lastId === null) return assetIds;
    for (const assetId of JSON.parse(page.assetIdsJson)) assetIds.add(assetId);
    lastId = page.lastId;
    await yieldToEventLoop();
  }
}

export async function addToBaseline(executor: SqlExecutor, assetIds: string[]): Promise<void> {
  const sql = 'INSERT INTO scan_baseline (asset_id) SELECT value FROM json_each(?)';
  await executeInPages(executor, sql, assetIds);
  await executor.execute('UPDATE library_state SET has_baseline = 1');
}

/** Removes the photos that have been scanned since they were added. */
export function pruneBaseline(executor: SqlExecutor): Promise<void> {
  return executor.execute(
    'DELETE FROM scan_baseline WHERE asset_id IN (SELECT asset_id FROM scanned_photo)',
  );
}
