import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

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
  // Runs the merges that the scan left pending.
  await app.services.handleForeground();
});

function deleteSecretPhoto() {
  app.library.deletePhoto('secret');
  return app.services.library.reconcileIndex();
}

test('the words of a deleted photo leave the file', async () => {
  expect(app.isTextInFile(SECRET_WORD)).toBe(true);

  await deleteSecretPhoto();

  await expect.poll(() => app.isTextInFile(SECRET_WORD), POLL_OPTIONS).toBe(false);
  expect(await app.findIds('receipt')).toHaveLength(60);
});

test('the next launch finishes a merge that a crash interrupted', async () => {
  let hasMergeStarted = false;
  app.onDatabaseCall = (sql) => {
    if (hasMergeStarted && sql.startsWith('BEGIN')) app.crashProcess();
    hasMergeStarted ||= sql.includes("'merge', -1");
  };
  await deleteSecretPhoto();
  await app.crashed;
  expect(app.isTextInFile(SECRET_WORD)).toBe(true);
  app.onDatabaseCall = () => {};

  await app.launchProcess();

  expect(app.isTextInFile(SECRET_WORD)).toBe(false);
});

test('a deletion in the background is erased in the foreground', async () => {
  await app.services.handleBackground();
  await deleteSecretPhoto();

  await app.services.handleForeground();

  expect(app.isTextInFile(SECRET_WORD)).toBe(false);
});

test('the last shared text document is deleted with a photo', async () => {
  await app.services.textActions.shareTextDocument(SECRET_WORD, 0);

  await deleteSecretPhoto();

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
