import { expect, test, vi } from 'vitest';

import { createAppServices } from '@/services/createAppServices';
import { DatabaseError } from '@/services/storage/databaseErrors';

import { MemoryDatabaseFile } from '../../../dev/sqlite/MemoryDatabaseFile';
import { failStatements } from '../../support/faultInjection';
import { createPhotos } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const SQLITE_PAGE_SIZE = 8192;

// The ways in which sqlite-wasm and expo-sqlite (iOS, Android, Android's execAsync) report errors.
const MESSAGE_FORMATS = [
  (code, text) => `SQLITE_ERROR: sqlite3 result code ${code}: ${text}`,
  (code, text) => `Calling 'runAsync' has failed\n→ Caused by: Error code ${code}: ${text}`,
  (code, text) => `Call rejected.\n→ Caused by: Error code ${String.fromCharCode(code)}: ${text}`,
  (_code, text) => `Call rejected.\n→ Caused by: ${text}`,
];

test.each([
  [13, 'database or disk is full', 'full'],
  [5, 'database is locked', 'busy'],
  [6, 'database table is locked', 'busy'],
  [11, 'database disk image is malformed', 'corrupt'],
  [26, 'file is not a database', 'corrupt'],
  [1, 'malformed JSON', 'other'],
  [10, 'disk I/O error', 'other'],
])('result code %i, "%s", is classified as %s', (resultCode, text, expectedCode) => {
  for (const formatMessage of MESSAGE_FORMATS) {
    expect(new DatabaseError(new Error(formatMessage(resultCode, text))).code).toBe(expectedCode);
  }
});

test('a file that is not a database is reported as damaged', async () => {
  const databaseFile = await MemoryDatabaseFile.create(new Uint8Array(SQLITE_PAGE_SIZE).fill(7));

  await expect(TestApp.launch([], { databaseFile })).rejects.toMatchObject({ code: 'damaged' });
});

test.each([
  ['PRAGMA user_version = 99', 'newer-version'],
  ['DROP TABLE scan_job', 'damaged'],
])('after "%s" the index is reported as %s, closed and left unchanged', async (sql, code) => {
  const app = await TestApp.launchAndScan(createPhotos(2));
  await app.queryRows(sql);
  const { databaseFile } = app.platform;
  const originalBytes = databaseFile.exportBytes();
  const open = vi.spyOn(databaseFile, 'open');

  await expect(createAppServices(app.platform)).rejects.toMatchObject({ code });

  const connection = await open.mock.results[0].value;
  await expect(connection.queryRows('SELECT 1')).rejects.toThrow('closed');
  expect(Buffer.compare(databaseFile.exportBytes(), originalBytes)).toBe(0);
});

test('a locked index is reported as unavailable', async () => {
  const app = await TestApp.create();
  failStatements(app, /PRAGMA/, 'database is locked');

  await expect(app.launchProcess()).rejects.toMatchObject({ code: 'unavailable' });
});

test('corruption found after the launch is reported in indexHealth', async () => {
  const photos = createPhotos(2);
  const original = await TestApp.launchAndScan(photos);
  const [{ rootpage }] = await original.queryRows<{ rootpage: number }>(
    "SELECT rootpage FROM sqlite_schema WHERE name = 'text_block'",
  );
  const bytes = original.platform.databaseFile.exportBytes();
  bytes.fill(0xff, (rootpage - 1) * SQLITE_PAGE_SIZE, rootpage * SQLITE_PAGE_SIZE);
  const databaseFile = await MemoryDatabaseFile.create(bytes);
  const { services } = await TestApp.launch(photos, { databaseFile });

  await expect(services.photos.getPhotoDetail('p0')).rejects.toThrow('malformed');

  expect(services.indexHealth.getState().isDamaged).toBe(true);
});
