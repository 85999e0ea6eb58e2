import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { recordStatements } from '../../support/faultInjection';
import { createPhoto, createPhotos } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

// One trigram, which both full-text tables store whole.
const SECRET_WORD = 'qxj';
const POLL_OPTIONS = { timeout: 10_000 };
let app: TestApp;

beforeEach(async () => {
  // Enough rows that one deletion stays below the threshold of FTS5's own merge, and enough
  // distinct words that a merge takes more than one page.
  const otherPhotos = createPhotos(60, (index) => ({
    lines: ['receipt', ...range(20).map((lineIndex) => `item${index}n${lineIndex}`)],
  }));
  app = await TestApp.launchAndScan([
    ...otherPhotos,
    createPhoto('secret', { createdAt: otherPhotos[10].createdAt, lines: [SECRET_WORD] }),
  ]);
});

function deletePhoto(assetId: string) {
  app.library.deletePhoto(assetId);
  return app.services.library.reconcileIndex();
}

test('the words of a deleted photo leave the file', async () => {
  expect(app.isTextInFile(SECRET_WORD)).toBe(true);

  await deletePhoto('secret');

  await expect.poll(() => app.isTextInFile(SECRET_WORD), POLL_OPTIONS).toBe(false);
  expect(await app.findIds('receipt')).toHaveLength(60);
});

test.each(["'merge', -1", 'wal_checkpoint'])(
  'the next launch finishes an erasure that crashed at %s',
  async (sqlFragment) => {
    app.onDatabaseCall = (sql) => sql.includes(sqlFragment) && app.crashProcess();
    await deletePhoto('secret');
    await app.crashed;
    const statements = recordStatements(app);

    await app.launchProcess();

    expect(app.isTextInFile(SECRET_WORD)).toBe(false);
    expect(statements).toContain('PRAGMA wal_checkpoint(TRUNCATE)');
  },
);

test('words are also erased from the single segment that an earlier erasure left', async () => {
  await deletePhoto('p0');
  await app.services.handleForeground();

  await deletePhoto('secret');
  await app.services.handleForeground();

  expect(app.isTextInFile(SECRET_WORD)).toBe(false);
});

test('a finished erasure is not repeated', async () => {
  await deletePhoto('secret');
  await app.services.handleForeground();
  const statements = recordStatements(app);

  await app.services.handleForeground();

  expect(statements.join()).not.toContain('merge');
});

test('a deletion in the background is erased in the foreground', async () => {
  await app.services.handleBackground();
  await deletePhoto('secret');

  await app.services.handleForeground();

  expect(app.isTextInFile(SECRET_WORD)).toBe(false);
});

test('the last shared text document is deleted with a photo', async () => {
  await app.services.textActions.shareTextDocument(SECRET_WORD, 0);

  await deletePhoto('secret');

  await expect.poll(() => app.platform.handoffs.storedDocumentText, POLL_OPTIONS).toBeNull();
});

test('a return to the foreground keeps the document for the receiving app', async () => {
  await app.services.textActions.shareTextDocument(SECRET_WORD, 0);

  await app.services.handleForeground();

  expect(app.platform.handoffs.storedDocumentText).toBe(SECRET_WORD);
});

test('opening the index, at a launch or a rebuild, deletes the document', async () => {
  await app.services.textActions.shareTextDocument(SECRET_WORD, 0);

  await app.restartProcess();

  expect(app.platform.handoffs.storedDocumentText).toBeNull();
});
