import { wrap, type Remote } from 'comlink';

import type { DatabaseConnection, DatabaseFile } from '@/types/database';

import type { SqliteWorkerApi } from './sqliteWorker';

export class DatabaseLockedError extends Error {}

/** A SQLite file in the browser's origin private file system (OPFS). It survives a reload. */
export class OpfsDatabaseFile implements DatabaseFile {
  /** The connection that was opened last, so that a test can run SQL on the app's index. */
  connection: DatabaseConnection | null = null;

  private constructor(private readonly worker: Remote<SqliteWorkerApi>) {}

  /** Rejects with `DatabaseLockedError` if another tab has the file open. */
  static async create(): Promise<OpfsDatabaseFile> {
    const worker = wrap<SqliteWorkerApi>(new Worker('/dist/sqliteWorker.js', { type: 'module' }));
    if (!(await worker.acquireLock())) {
      throw new DatabaseLockedError('Another tab holds the database lock');
    }
    return new OpfsDatabaseFile(worker);
  }

  async open(): Promise<DatabaseConnection> {
    // Comlink's Remote type drops the type parameter of queryRows.
    this.connection = (await this.worker.openConnection()) as DatabaseConnection;
    return this.connection;
  }

  delete(): Promise<void> {
    return this.worker.deleteFiles();
  }
}
