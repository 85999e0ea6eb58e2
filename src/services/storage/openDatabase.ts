import { IndexOpenError } from '@/types/appServices';
import type { Database, DatabaseFile } from '@/types/database';

import { MIGRATIONS } from './migrations';
import { createSerializedDatabase } from './serializedDatabase';

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 3000;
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

export async function openDatabase(file: DatabaseFile): Promise<Database> {
  const database = createSerializedDatabase(await file.open());
  await database.executeScript(CONNECTION_PRAGMAS);
  await applyMigrations(database);
  return database;
}
