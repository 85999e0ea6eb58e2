import type { IndexStorageModule } from '@modules/index-storage';

import type { DatabaseConnection, SqlValue } from '@/types/database';

type BackgroundTask = Pick<IndexStorageModule, 'beginBackgroundTask' | 'endBackgroundTask'>;

// A statement that returns rows can also write: a RETURNING clause or a checkpoint, for example.
const WRITE_KEYWORD_PATTERN = /\b(INSERT|UPDATE|DELETE|REPLACE|PRAGMA)\b/i;

/**
 * Holds `backgroundTask` during each write, and from the start of a transaction to its end. iOS
 * terminates a process that is suspended with a write lock in an app group (0xdead10cc).
 * Outside a transaction, calls must not overlap.
 */
export function guardAgainstSuspension(
  connection: DatabaseConnection,
  isInTransaction: () => boolean,
  backgroundTask: BackgroundTask,
): DatabaseConnection {
  async function runWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    if (!isInTransaction()) await backgroundTask.beginBackgroundTask();
    try {
      return await write();
    } finally {
      if (!isInTransaction()) await backgroundTask.endBackgroundTask();
    }
  }

  function queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    const runQuery = (): Promise<Row[]> => connection.queryRows<Row>(sql, parameters);
    return WRITE_KEYWORD_PATTERN.test(sql) ? runWrite(runQuery) : runQuery();
  }

  // Closing checkpoints the write-ahead log, and `isInTransaction` throws afterwards.
  async function close(): Promise<void> {
    await backgroundTask.beginBackgroundTask();
    await connection.close().finally(() => backgroundTask.endBackgroundTask());
  }

  return {
    executeScript: (sql) => runWrite(() => connection.executeScript(sql)),
    execute: (sql, parameters) => runWrite(() => connection.execute(sql, parameters)),
    queryRows,
    close,
  };
}
