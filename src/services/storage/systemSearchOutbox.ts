import type { EpochMs } from '@/types/common';
import type { SqlExecutor } from '@/types/database';

/**
 * What the system search index holds.
 * - `unknown`: anything, so it must be emptied before use.
 * - `empty`: nothing.
 * - `tracking`: every visible photo with text, apart from the changes in the outbox.
 */
export type SystemSearchStatus = 'unknown' | 'empty' | 'tracking';

/** `text` is null if the photo is hidden, deleted or without text. */
export type OutboxRow = { id: number; assetId: string; createdAt: EpochMs; text: string | null };

export async function readSystemSearchStatus(executor: SqlExecutor): Promise<SystemSearchStatus> {
  const [{ status }] = await executor.queryRows<{ status: SystemSearchStatus }>(
    'SELECT status FROM system_search_state',
  );
  return status;
}

/** Also resets the outbox: to every visible photo with text for `tracking`, otherwise to none. */
export async function setSystemSearchStatus(
  transaction: SqlExecutor,
  status: SystemSearchStatus,
): Promise<void> {
  await transaction.execute('UPDATE system_search_state SET status = ?', [status]);
  await transaction.execute('DELETE FROM system_search_outbox');
  if (status !== 'tracking') return;
  await transaction.execute(
    `INSERT INTO system_search_outbox (asset_id)
     SELECT asset_id FROM scanned_photo WHERE has_text AND NOT is_hidden ORDER BY photo_key`,
  );
}

/** The oldest outbox rows, each with the current state of its photo. */
export function readOutboxRows(executor: SqlExecutor, limit: number): Promise<OutboxRow[]> {
  return executor.queryRows<OutboxRow>(
    `SELECT outbox.id, outbox.asset_id AS assetId, coalesce(created_at, 0) AS createdAt, text
     FROM system_search_outbox AS outbox
     LEFT JOIN scanned_photo ON scanned_photo.asset_id = outbox.asset_id AND NOT is_hidden
     LEFT JOIN photo_text USING (photo_key)
     ORDER BY outbox.id LIMIT ?`,
    [limit],
  );
}

export function deleteOutboxRows(executor: SqlExecutor, lastId: number): Promise<void> {
  return executor.execute('DELETE FROM system_search_outbox WHERE id <= ?', [lastId]);
}
