import { beforeEach, expect, test } from 'vitest';

import { failStatements, recordStatements, startBlockedScan } from '../../support/faultInjection';
import { createPhotos } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const SECRET_WORD = 'zqxjkvw';
let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launch(createPhotos(30, () => ({ lines: [SECRET_WORD] })));
});

function isWordInFile() {
  // Its first trigram, which the search tables also store.
  return app.isTextInFile(SECRET_WORD.slice(0, 3));
}

test('no recognised word or query is left in the file', async () => {
  await app.runScan();
  await app.services.scan.rescanPhoto('p0');
  await app.services.resultActions.addKeyword('label', {
    assetIds: ['p0'],
    query: SECRET_WORD,
    onProgress: () => {},
  });
  await app.queryRows('INSERT INTO extension_inbox VALUES (1, 0, 0, 0, ?)', [SECRET_WORD]);
  expect(isWordInFile()).toBe(true);

  await app.services.clearIndex();

  expect(isWordInFile()).toBe(false);
});

test('the last shared text document is deleted', async () => {
  await app.services.textActions.shareTextDocument(SECRET_WORD, 0);
  expect(app.platform.handoffs.storedDocumentText).toBe(SECRET_WORD);

  await app.services.clearIndex();

  expect(app.platform.handoffs.storedDocumentText).toBeNull();
});

test('the write-ahead log is truncated even if VACUUM fails', async () => {
  const statements: string[] = [];
  app.onDatabaseCall = (sql) => {
    statements.push(sql);
    if (sql === 'VACUUM') throw new Error('database or disk is full');
  };

  await expect(app.services.clearIndex()).rejects.toThrow('disk is full');

  expect(statements.at(-1)).toBe('PRAGMA wal_checkpoint(TRUNCATE)');
});

test('the next launch truncates the write-ahead log after a crash', async () => {
  app.onDatabaseCall = (sql) => sql === 'VACUUM' && app.crashProcess();
  void app.services.clearIndex();
  await app.crashed;
  const statements = recordStatements(app);

  await app.launchProcess();

  expect(statements).toContain('PRAGMA wal_checkpoint(TRUNCATE)');
});

test('a running scan is cancelled and saves nothing afterwards', async () => {
  const unblock = await startBlockedScan(app, 'p25');

  await app.services.clearIndex();
  unblock();

  expect(await app.waitForScan()).toMatchObject({ state: 'cancelled' });
  expect(isWordInFile()).toBe(false);
});

test('every photo is unscanned afterwards', async () => {
  await app.runScan();

  await app.services.clearIndex();

  expect(app.libraryState.counts).toMatchObject({ total: 30, scanned: 0, unscanned: 30 });
});

test('settings are kept', async () => {
  await app.services.settings.updateSettings({ recognitionLanguages: ['de-DE'] });

  await app.services.clearIndex();
  await app.restartProcess();

  expect(app.services.settings.store.getState().recognitionLanguages).toEqual(['de-DE']);
});

test('a failure rejects and leaves the index intact', async () => {
  await app.runScan();
  failStatements(app, /COMMIT/, 'database is locked');

  await expect(app.services.clearIndex()).rejects.toThrow('locked');

  expect(await app.findIds(SECRET_WORD)).toHaveLength(30);
});
