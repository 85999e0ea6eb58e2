// Runs in a web worker, the only context with synchronous access to the origin private file system.
import initializeSqlite from '@sqlite.org/sqlite-wasm';
import { expose, proxy, type ProxyMarked } from 'comlink';
import { once } from 'es-toolkit';

import type { DatabaseConnection } from '@/types/database';

import { createWasmConnection } from './wasmConnection';

const DATABASE_PATH = '/index.db';
// After a reload, the previous page's worker can take 2 seconds to terminate.
const LOCK_TIMEOUT_MS = 3000;

// sqlite-wasm warns that it cannot install its SharedArrayBuffer VFS, which is not used here.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

const loadFilePool = once(async () => {
  const sqlite = await initializeSqlite();
  return sqlite.installOpfsSAHPoolVfs({});
});

const sqliteWorkerApi = {
  /** Holds the lock until this worker terminates. Resolves to false if another tab holds it. */
  acquireLock(): Promise<boolean> {
    return new Promise((resolve) => {
      navigator.locks
        .request(DATABASE_PATH, { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
          resolve(true);
          return new Promise<never>(() => {});
        })
        .catch(() => resolve(false));
    });
  },

  async openConnection(): Promise<DatabaseConnection & ProxyMarked> {
    const filePool = await loadFilePool();
    const database = new filePool.OpfsSAHPoolDb(DATABASE_PATH);
    // This VFS has no shared memory, so WAL mode requires exclusive locking.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
    return proxy(createWasmConnection(database));
  },

  async deleteFiles(): Promise<void> {
    const filePool = await loadFilePool();
    await filePool.wipeFiles();
  },
};

export type SqliteWorkerApi = typeof sqliteWorkerApi;

expose(sqliteWorkerApi);
