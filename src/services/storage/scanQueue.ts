import type { SqlExecutor } from '@/types/database';

import { executeForRows, executeInPages } from './bulkStatements';

/** The photos per transaction, and so the most that a crash makes a scan read again. */
const BATCH_SIZE = 20;

/**
 * - `suspect`: the app terminated during this photo's batch.
 * - `reading`: a suspect that is being read alone.
 * - `crashed`: the app terminated while the photo was `reading`.
 */
export type CrashState = 'suspect' | 'reading' | 'crashed';

export type ScanQueueItem = {
  position: number;
  assetId: string;
  hasFailedBefore: boolean;
  crashState: CrashState | null;
};

type QueueRow = Omit<ScanQueueItem, 'hasFailedBefore'> & { hasFailedBefore: number };

export function enqueueItems(
  executor: SqlExecutor,
  items: Pick<ScanQueueItem, 'assetId' | 'hasFailedBefore'>[],
): Promise<void> {
  return executeInPages(
    executor,
    `INSERT INTO scan_queue (asset_id, has_failed_before)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    items.map((item) => [item.assetId, item.hasFailedBefore]),
  );
}

export async function readQueueHead(executor: SqlExecutor): Promise<ScanQueueItem[]> {
  const rows = await executor.queryRows<QueueRow>(
    `SELECT position, asset_id AS assetId, has_failed_before AS hasFailedBefore,
       crash_state AS crashState
     FROM scan_queue ORDER BY position LIMIT ${BATCH_SIZE}`,
  );
  return rows.map((row) => ({ ...row, hasFailedBefore: row.hasFailedBefore === 1 }));
}

export function dequeueItems(executor: SqlExecutor, items: ScanQueueItem[]): Promise<void> {
  return executeForRows(
    executor,
    'DELETE FROM scan_queue WHERE position IN (SELECT value FROM json_each(?))',
    items.map((item) => item.position),
  );
}

export function setCrashState(
  executor: SqlExecutor,
  item: ScanQueueItem,
  crashState: CrashState,
): Promise<void> {
  const sql = 'UPDATE scan_queue SET crash_state = ? WHERE position = ?';
  return executor.execute(sql, [crashState, item.position]);
}

/** Advances the crash state of the batch that was in progress when the app terminated. */
export function recordCrash(executor: SqlExecutor): Promise<void> {
  return executor.execute(
    `UPDATE scan_queue
     SET crash_state = iif(crash_state IN ('reading', 'crashed'), 'crashed', 'suspect')
     WHERE position IN (SELECT position FROM scan_queue ORDER BY position LIMIT ${BATCH_SIZE})`,
  );
}
