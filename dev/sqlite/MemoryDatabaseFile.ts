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
    return { ...createWasmConnection(this.database), close: async () => undefined };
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
