import initializeSqlite, { type Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { delay } from 'es-toolkit';
import type { SQLiteDatabase } from 'expo-sqlite';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { createDeviceDatabaseFile } from '@/device/database/databaseFile';
import { createAppServices } from '@/services/createAppServices';
import { createSerializedDatabase } from '@/services/storage/serializedDatabase';
import type { SqlValue } from '@/types/database';

import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { createPhoto } from '../../support/photoFixtures';

const DIRECTORY_URL = 'file:///container/Index/';
const INSERT_SQL = "INSERT INTO note VALUES ('a')";

let sqliteWasm: Sqlite3Static;

beforeAll(async () => {
  sqliteWasm = await initializeSqlite();
});

/** Real SQLite behind expo-sqlite's API. As on iOS, it binds every number as a REAL. */
function createFakeExpoDatabase(events: string[]) {
  const database = new sqliteWasm.oo1.DB(':memory:');
  database.exec('CREATE TABLE note (text TEXT NOT NULL)');

  async function runStatement(sql: string, parameters: SqlValue[] = []) {
    events.push(sql);
    const statement = database.prepare(sql);
    parameters.forEach((value, index) => {
      if (typeof value !== 'number') statement.bind(index + 1, value);
      else sqliteWasm.capi.sqlite3_bind_double(statement, index + 1, value);
    });
    const rows: object[] = [];
    while (statement.step()) rows.push(statement.get({}));
    statement.finalize();
    return rows;
  }

  return {
    execAsync: async (sql: string) => {
      events.push(sql);
      database.exec(sql);
    },
    runAsync: runStatement,
    getAllAsync: runStatement,
    isInTransactionSync: () => sqliteWasm.capi.sqlite3_txn_state(database.affirmOpen(), 'main') > 0,
    closeAsync: async () => {
      events.push('close');
      database.close();
    },
  } as unknown as SQLiteDatabase;
}

async function openDeviceDatabase(platform: 'ios' | 'android' = 'ios') {
  const events: string[] = [];
  const recordEvent = (event: string) => async () => void events.push(event);
  const openDatabaseAsync = vi.fn(async () => createFakeExpoDatabase(events));
  const file = createDeviceDatabaseFile({
    platform,
    sqlite: { openDatabaseAsync },
    indexStorage: {
      prepareDirectory: async () => DIRECTORY_URL,
      deleteDirectory: recordEvent('delete directory'),
      beginBackgroundTask: recordEvent('begin task'),
      endBackgroundTask: recordEvent('end task'),
    },
  });
  return { file, events, openDatabaseAsync, database: createSerializedDatabase(await file.open()) };
}

describe('the index file', () => {
  test('is not opened again until the previous connection is closed', async () => {
    const { file, database, events } = await openDeviceDatabase('android');

    const reopening = file.open().then(() => events.push('reopen'));
    await delay(0);
    await database.close();
    await reopening;

    expect(events).toEqual(['close', 'reopen']);
  });

  test('is opened in the prepared directory, leaving FTS5 to finalize its statements', async () => {
    const { openDatabaseAsync } = await openDeviceDatabase();

    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'index.db',
      expect.objectContaining({ finalizeUnusedStatementsBeforeClosing: false }),
      DIRECTORY_URL,
    );
  });

  test('supports a scan and a search within one year', async () => {
    const { file, database } = await openDeviceDatabase();
    await database.close();
    const photos = [2024, 2025, 2026].map((year) =>
      createPhoto(`from-${year}`, { createdAt: Date.UTC(year, 5) }),
    );
    const platform = await createFakePlatform(photos);
    const { scan, search } = await createAppServices({ ...platform, databaseFile: file });
    await scan.startScan({ type: 'all' });
    await scan.waitUntilIdle();

    const { hits } = await search.findMatches({ query: 'receipt', year: 2025 });

    expect(hits).toMatchObject([{ assetId: 'from-2025' }]);
  });

  test('is deleted with its whole directory', async () => {
    const { file, database, events } = await openDeviceDatabase('android');
    await database.close();

    await file.delete();

    expect(events).toEqual(['close', 'delete directory']);
  });
});

describe('parameters', () => {
  test.each<[string, SqlValue[], SqlValue]>([
    ['typeof(?)', [2 ** 46], 'integer'],
    ['?', [Number.MAX_SAFE_INTEGER], Number.MAX_SAFE_INTEGER],
    ['?', [-33.86], -33.86],
    ['?', [1e300], 1e300],
    ['?', ['007'], '007'],
    ['?', [null], null],
    ['? / 2', [7], 3],
    ['1 -?', [-7], 8],
    ["'05' = ?", [5], 0],
    ['1 LIMIT ? OFFSET ?', [1, 0], 1],
    ["?2 || ' ' || ?1 || ' ' || ?", [0.5, 2, 3], '2 0.5 3'],
    ["'it''s ?' || ?", [5], "it's ?5"],
    ["/* ? */ ? -- isn't ?\n || ' ' || ?", [1, 2.5], '1 2.5'],
  ])('SELECT %j with %j returns %j', async (expression, parameters, expectedValue) => {
    const { database } = await openDeviceDatabase();

    const [row] = await database.queryRows<object>(`SELECT ${expression}`, parameters);

    expect(Object.values(row)).toEqual([expectedValue]);
  });

  test('stores an integer in a TEXT column without a fraction', async () => {
    const { database } = await openDeviceDatabase();

    await database.execute('INSERT INTO note VALUES (?)', [5]);

    expect(await database.queryRows('SELECT text FROM note')).toEqual([{ text: '5' }]);
  });
});

describe('the background task', () => {
  test('covers a single write', async () => {
    const { database, events } = await openDeviceDatabase();

    await database.execute(INSERT_SQL);

    expect(events).toEqual(['begin task', INSERT_SQL, 'end task']);
  });

  test('covers a transaction from BEGIN to COMMIT', async () => {
    const { database, events } = await openDeviceDatabase();

    await database.runTransaction((transaction) => transaction.execute(INSERT_SQL));

    expect(events).toEqual(['begin task', 'BEGIN IMMEDIATE', INSERT_SQL, 'COMMIT', 'end task']);
  });

  test('covers the rollback of a failed transaction', async () => {
    const { database, events } = await openDeviceDatabase();

    const result = database.runTransaction(() => Promise.reject(new Error('Simulated failure')));

    await expect(result).rejects.toThrow('Simulated failure');
    expect(events).toEqual(['begin task', 'BEGIN IMMEDIATE', 'ROLLBACK', 'end task']);
  });

  test('ends after a failed write', async () => {
    const { database, events } = await openDeviceDatabase();

    await expect(database.execute('INSERT INTO note VALUES (NULL)')).rejects.toThrow('NOT NULL');

    expect(events.at(-1)).toBe('end task');
  });

  test.each(['DELETE FROM note RETURNING text', 'PRAGMA wal_checkpoint(TRUNCATE)'])(
    'covers the query %j',
    async (sql) => {
      const { database, events } = await openDeviceDatabase();

      await database.queryRows(sql);

      expect(events).toEqual(['begin task', sql, 'end task']);
    },
  );

  test('covers closing the connection', async () => {
    const { database, events } = await openDeviceDatabase();

    await database.close();

    expect(events).toEqual(['begin task', 'close', 'end task']);
  });

  test('is not started for a read', async () => {
    const { database, events } = await openDeviceDatabase();

    await database.queryRows('SELECT text FROM note');

    expect(events).toEqual(['SELECT text FROM note']);
  });

  test('is not started on Android', async () => {
    const { database, events } = await openDeviceDatabase('android');

    await database.execute(INSERT_SQL);

    expect(events).toEqual([INSERT_SQL]);
  });
});
