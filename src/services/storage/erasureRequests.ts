import type { SqlExecutor } from '@/types/database';

/** The row of `setting` that counts the deletions whose text may still be in the files. */
export const ERASURE_REQUEST_NAME = 'erasureRequestCount';

/** Call it in the transaction that deletes text, so that no crash can skip the erasure. */
export function addErasureRequest(transaction: SqlExecutor): Promise<void> {
  return transaction.execute(
    'INSERT INTO setting (name, value) VALUES (?, 1) ON CONFLICT DO UPDATE SET value = value + 1',
    [ERASURE_REQUEST_NAME],
  );
}

export async function countErasureRequests(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.queryRows<{ value: string }>(
    'SELECT value FROM setting WHERE name = ?',
    [ERASURE_REQUEST_NAME],
  );
  return row ? Number(row.value) : 0;
}

/** Does nothing if a request was added after `requestCount` was read. */
export function clearErasureRequests(executor: SqlExecutor, requestCount: number): Promise<void> {
  return executor.execute('DELETE FROM setting WHERE name = ? AND value = ?', [
    ERASURE_REQUEST_NAME,
    String(requestCount),
  ]);
}
