import type { DatabaseConnection, SqlValue } from '@/types/database';

type DatabaseErrorCode = 'full' | 'busy' | 'corrupt' | 'schema' | 'other';

// Only SQLite's message text is the same everywhere. expo-sqlite exposes no result code: it
// formats one into the message on iOS, as a raw byte on Android, and not at all for execAsync.
const MESSAGE_PATTERNS: [DatabaseErrorCode, RegExp][] = [
  ['full', /database or disk is full/],
  ['busy', /database (table |schema )?is locked/],
  ['corrupt', /disk image is malformed|malformed database schema|file is not a database/],
  ['corrupt', /fts5: corrupt|invalid fts5 file format|vtable constructor failed/],
  ['corrupt', /unsupported file format/],
  ['schema', /no such (table|column)|has no column named|already exists/],
];

/** A failed SQLite call. The message is the driver's own. */
export class DatabaseError extends Error {
  readonly code: DatabaseErrorCode;

  constructor(cause: unknown) {
    super(cause instanceof Error ? cause.message : String(cause), { cause });
    this.name = 'DatabaseError';
    this.code = MESSAGE_PATTERNS.find(([, pattern]) => pattern.test(this.message))?.[0] ?? 'other';
  }
}

/** Makes every failed statement of `connection` reject with a `DatabaseError`. */
export function classifyConnectionErrors(
  connection: DatabaseConnection,
  onCorruption: () => void,
): DatabaseConnection {
  function throwDatabaseError(cause: unknown): never {
    const error = new DatabaseError(cause);
    if (error.code === 'corrupt') onCorruption();
    throw error;
  }

  return {
    executeScript: (sql) => connection.executeScript(sql).catch(throwDatabaseError),
    execute: (sql, parameters) => connection.execute(sql, parameters).catch(throwDatabaseError),
    queryRows: <Row>(sql: string, parameters?: SqlValue[]) =>
      connection.queryRows<Row>(sql, parameters).catch(throwDatabaseError),
    close: () => connection.close(),
  };
}
