import type { EpochMs } from '@/types/common';
import type { SqlExecutor } from '@/types/database';

export type InboxRow = {
  id: number;
  createdAt: EpochMs;
  width: number;
  height: number;
  /** A JSON array of `RecognizedLine`, not yet validated. */
  linesJson: string;
};

/** In the order that the extension wrote them. */
export function readInboxRows(executor: SqlExecutor): Promise<InboxRow[]> {
  return executor.queryRows<InboxRow>(
    `SELECT id, created_at AS createdAt, width, height, lines_json AS linesJson
     FROM extension_inbox ORDER BY id`,
  );
}

export function deleteInboxRow(executor: SqlExecutor, row: InboxRow): Promise<void> {
  return executor.execute('DELETE FROM extension_inbox WHERE id = ?', [row.id]);
}
