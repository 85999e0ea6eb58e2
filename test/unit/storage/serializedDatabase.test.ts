import { beforeEach, expect, test } from 'vitest';

import { openDatabase } from '@/services/storage/openDatabase';

import { MemoryDatabaseFile } from '../../../dev/sqlite/MemoryDatabaseFile';

const INSERT_SETTING = 'INSERT INTO setting VALUES (?, ?)';
let database;

beforeEach(async () => {
  database = await openDatabase(await MemoryDatabaseFile.create());
});

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(INSERT_SETTING, ['inside', '1']);
    throw new Error('Simulated failure');
  });
}

test('a failed transaction is rolled back', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('Simulated failure');

  expect(await database.queryRows('SELECT name FROM setting')).toEqual([]);
});

test('a concurrent statement does not join an open transaction', async () => {
  await Promise.allSettled([
    runFailingTransaction(),
    database.execute(INSERT_SETTING, ['outside', '1']),
  ]);

  expect(await database.queryRows('SELECT name FROM setting')).toEqual([{ name: 'outside' }]);
});
