import initializeSqlite, {
  type Database as WasmDatabase,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import { once } from 'es-toolkit';

import type { DatabaseConnection, DatabaseFile } from '@/types/database';

import { createWasmConnection } from './wasmConnection';

const loadSqlite = once(() => initializeSqlite());

/** An in-memory SQLite database for Node. Its content survives `close`, as a file's would. */
export class MemoryDatabaseFile implements DatabaseFile {
  private database: WasmDatabase;

  private constructor(private readonly sqlite: Sqlite3Static) {
    this.database = new sqlite.oo1.DB(':memory:');
  }

  /** `bytes` is the initial content, as returned by `exportBytes`. */
  static async create(bytes?: Uint8Array): Promise<MemoryDatabaseFile> {
    const file = new MemoryDatabaseFile(await loadSqlite());
    if (bytes) file.importBytes(bytes);
    return file;
  }

  async open(): Promise<DatabaseConnection> {
    const { database, sqlite } = this;
    let connection: DatabaseConnection | null = createWasmConnection(database);

    function getConnection(): DatabaseConnection {
      if (!connection) throw new Error('The database connection is closed');
      return connection;
    }

    return {
      executeScript: async (sql) => getConnection().executeScript(sql),
      execute: async (sql, parameters) => getConnection().execute(sql, parameters),
      queryRows: async (sql, parameters) => getConnection().queryRows(sql, parameters),
      // The handle stays open, since it holds the content.
      close: async () => {
        connection = null;
        // Returns an error code, without throwing, if no transaction is open.
        if (database.isOpen()) sqlite.capi.sqlite3_exec(database, 'ROLLBACK', 0, 0, 0);
      },
    };
  }

  async delete(): Promise<void> {
    this.database.close();
    this.database = new this.sqlite.oo1.DB(':memory:');
  }

  exportBytes(): Uint8Array {
    return this.sqlite.capi.sqlite3_js_db_export(this.database);
  }

  private importBytes(bytes: Uint8Array): void {
    const { capi, wasm } = this.sqlite;
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const pointer = wasm.allocFromTypedArray(bytes);
    this.database.checkRc(
      capi.sqlite3_deserialize(this.database, 'main', pointer, bytes.length, bytes.length, flags),
    );
  }
}
