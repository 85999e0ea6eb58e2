import type { IndexStorageModule } from '@modules/index-storage';
import { Mutex } from 'async-mutex';
import type { SQLiteDatabase, openDatabaseAsync } from 'expo-sqlite';
import type { PlatformOSType } from 'react-native';

import type { DatabaseConnection, DatabaseFile, SqlValue } from '@/types/database';

import { castIntegerParameters } from './castIntegerParameters';
import { guardAgainstSuspension } from './suspensionGuard';

/** Must equal `IndexLocation.databaseFileName`, which the iOS extension opens. */
export const DATABASE_FILE_NAME = 'index.db';

const OPEN_OPTIONS = {
  // The default finalizes the statements of FTS5, which then frees them a second time.
  finalizeUnusedStatementsBeforeClosing: false,
  // A cached connection would share its transactions with an earlier caller of `open`.
  useNewConnection: true,
};

type Dependencies = {
  sqlite: { openDatabaseAsync: typeof openDatabaseAsync };
  indexStorage: IndexStorageModule;
  platform: PlatformOSType;
};

function createConnection(database: SQLiteDatabase): DatabaseConnection {
  return {
    executeScript: (sql) => database.execAsync(sql),
    execute: async (sql, parameters = []) => {
      await database.runAsync(castIntegerParameters(sql, parameters), parameters);
    },
    queryRows: <Row>(sql: string, parameters: SqlValue[] = []) =>
      database.getAllAsync<Row>(castIntegerParameters(sql, parameters), parameters),
    close: () => database.closeAsync(),
  };
}

export function createDeviceDatabaseFile({
  sqlite,
  indexStorage,
  platform,
}: Dependencies): DatabaseFile {
  const connectionMutex = new Mutex();

  async function openConnection(): Promise<DatabaseConnection> {
    const directoryUrl = await indexStorage.prepareDirectory();
    const database = await sqlite.openDatabaseAsync(DATABASE_FILE_NAME, OPEN_OPTIONS, directoryUrl);
    const connection = createConnection(database);
    return platform === 'ios'
      ? guardAgainstSuspension(connection, () => database.isInTransactionSync(), indexStorage)
      : connection;
  }

  // Android recreates the activity in the same JavaScript runtime, after a font size change for
  // example. The new app must not start its scan until the previous one has closed the index.
  async function open(): Promise<DatabaseConnection> {
    const releaseMutex = await connectionMutex.acquire();
    try {
      const connection = await openConnection();
      return { ...connection, close: () => connection.close().finally(releaseMutex) };
    } catch (error) {
      releaseMutex();
      throw error;
    }
  }

  // expo-sqlite's `deleteDatabaseAsync` would leave recognised text in the write-ahead log.
  return { open, delete: () => indexStorage.deleteDirectory() };
}
