import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import type { Database, DatabaseConnection, SqlExecutor, SqlValue } from '@/types/database';

/**
 * Shares one connection through a mutex. expo-sqlite's own transaction helpers either let
 * unrelated queries join the transaction or open a second connection without our pragmas.
 */
export function createSerializedDatabase(connection: DatabaseConnection): Database {
  const mutex = new Mutex();

  async function runTransaction<Result>(
    callback: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await callback(connection);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      // ROLLBACK fails if SQLite already rolled back, as it does on SQLITE_FULL.
      await connection.executeScript('ROLLBACK').catch(noop);
      throw error;
    }
  }

  return {
    executeScript: (sql) => mutex.runExclusive(() => connection.executeScript(sql)),
    execute: (sql, parameters) => mutex.runExclusive(() => connection.execute(sql, parameters)),
    queryRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      mutex.runExclusive(() => connection.queryRows<Row>(sql, parameters)),
    runTransaction: (callback) => mutex.runExclusive(() => runTransaction(callback)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
