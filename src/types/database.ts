export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement with positional parameters (`?` or `?1`). */
  execute(sql: string, parameters?: SqlValue[]): Promise<void>;
  /** Runs one statement and returns its rows, keyed by column name. */
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One SQLite connection. A failed call rejects with SQLite's own error message. */
export interface DatabaseConnection extends SqlExecutor {
  close(): Promise<void>;
}

/** The index file on disk. */
export interface DatabaseFile {
  open(): Promise<DatabaseConnection>;
  /** Deletes the file and its journal. Every connection must be closed first. */
  delete(): Promise<void>;
}

/** The migrated index. Calls are serialized, so none joins another caller's transaction. */
export interface Database extends DatabaseConnection {
  /** `callback` must use its argument: a call on the `Database` itself would deadlock. */
  runTransaction<Result>(callback: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}
