import { noop } from 'es-toolkit';

import { IndexOpenError } from '@/types/appServices';
import type { Database, DatabaseFile } from '@/types/database';

import { classifyConnectionErrors, DatabaseError } from './databaseErrors';
import { MIGRATIONS } from './migrations';
import { createSerializedDatabase } from './serializedDatabase';

// page_size applies only to a new file, and only before WAL. Its default differs between builds.
const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 3000;
  PRAGMA page_size = 8192;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
`;

async function applyMigrations(database: Database): Promise<void> {
  const [{ user_version: version }] = await database.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  if (version > MIGRATIONS.length) {
    throw new IndexOpenError(
      'newer-version',
      `user_version ${version} exceeds the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let index = version; index < MIGRATIONS.length; index++) {
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${MIGRATIONS[index]}\nPRAGMA user_version = ${index + 1};`),
    );
  }
}

export function toIndexOpenError(cause: unknown): IndexOpenError {
  if (cause instanceof IndexOpenError) return cause;
  const { code, message } = new DatabaseError(cause);
  const isDamaged = code === 'corrupt' || code === 'schema';
  return new IndexOpenError(isDamaged ? 'damaged' : 'unavailable', message, { cause });
}

/** Opens and migrates the index. Rejects with an `IndexOpenError`, with the connection closed. */
export async function openDatabase(
  file: DatabaseFile,
  onCorruption: () => void = noop,
): Promise<Database> {
  let database: Database | undefined;
  try {
    database = createSerializedDatabase(classifyConnectionErrors(await file.open(), onCorruption));
    await database.executeScript(CONNECTION_PRAGMAS);
    await applyMigrations(database);
    return database;
  } catch (error) {
    await database?.close().catch(noop);
    throw toIndexOpenError(error);
  }
}
