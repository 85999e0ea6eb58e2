import { beforeEach, expect, test } from 'vitest';

import { layOutLines } from '../../../dev/fakes/fakeLines';
import { failStatements } from '../../support/faultInjection';
import { createPhoto, getTimeDaysAgo } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const PHOTO_METADATA = { createdAt: getTimeDaysAgo(3), width: 3024, height: 4032 };
let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launch([createPhoto('target', PHOTO_METADATA), createPhoto('other')]);
});

async function importInboxRow(fields = {}) {
  const row = { ...PHOTO_METADATA, linesJson: JSON.stringify(layOutLines(['ticket'])), ...fields };
  await app.queryRows(
    'INSERT INTO extension_inbox (created_at, width, height, lines_json) VALUES (?, ?, ?, ?)',
    [row.createdAt, row.width, row.height, row.linesJson],
  );
  await app.services.handleForeground();
}

async function expectRowToBeDropped() {
  expect(await app.findIds('ticket')).toEqual([]);
  expect(await app.countRows('extension_inbox')).toBe(0);
}

test('a row becomes searchable under the photo with its date and size', async () => {
  await importInboxRow();

  expect(await app.findIds('ticket')).toEqual(['target']);
  expect(await app.countRows('extension_inbox')).toBe(0);
});

test('the photo is stale but not edited', async () => {
  await importInboxRow();

  expect(await app.services.photos.getPhotoDetail('target')).toMatchObject({
    scan: { status: 'stale' },
    isEditedSinceScan: false,
  });
});

test('the next scan replaces the text', async () => {
  await importInboxRow();

  await app.runScan();

  expect(await app.findIds('ticket')).toEqual([]);
  expect(await app.findIds('receipt')).toContain('target');
});

test('a failed scan keeps the text', async () => {
  await importInboxRow();
  app.library.updatePhoto('target', { recognitionError: 'cloud-only' });

  await app.runScan();

  expect(await app.findIds('ticket')).toEqual(['target']);
  expect(app.libraryState.counts).toMatchObject({ cloudOnly: 1, withText: 2, changed: 0 });
});

test('a photo that crashed the app gets the text but no new scan', async () => {
  await app.runScan();
  await app.queryRows("UPDATE scanned_photo SET status = 'failed', fail_code = 'crashed'");

  await importInboxRow();

  expect(await app.runScan()).toMatchObject({ total: 0 });
  expect(await app.findIds('ticket')).toEqual(['target']);
});

test('a row does not replace a current scan', async () => {
  await app.runScan();

  await importInboxRow();

  await expectRowToBeDropped();
});

test('a row replaces the scan of a photo that was edited since', async () => {
  await app.runScan();
  app.editPhoto('target');

  await importInboxRow();

  expect(await app.findIds('ticket')).toEqual(['target']);
});

test.each([
  ['another date', { createdAt: PHOTO_METADATA.createdAt + 1 }],
  ['another size', { width: 3000 }],
  ['invalid JSON', { linesJson: '[{"text": "ticket"' }],
  ['lines of the wrong type', { linesJson: '[null, "ticket", {"text": 1}]' }],
])('a row with %s is dropped', async (_name, fields) => {
  await importInboxRow(fields);

  await expectRowToBeDropped();
});

test('a row that matches two photos is dropped', async () => {
  app.library.putPhoto(createPhoto('duplicate', PHOTO_METADATA));

  await importInboxRow();

  await expectRowToBeDropped();
});

test('a row is dropped under limited access', async () => {
  app.library.access = 'limited';
  app.library.limitedAssetIds.add('target');

  await importInboxRow();

  await expectRowToBeDropped();
});

test('a row that cannot be saved is imported by the next reconciliation', async () => {
  const restoreDatabase = failStatements(app, /INSERT INTO photo_text/, 'database is locked');
  await importInboxRow();
  restoreDatabase();

  await app.services.handleForeground();

  expect(await app.findIds('ticket')).toEqual(['target']);
});
