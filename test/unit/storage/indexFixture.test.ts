import { readFile } from 'node:fs/promises';

import { beforeEach, expect, test } from 'vitest';

import { MemoryDatabaseFile } from '../../../dev/sqlite/MemoryDatabaseFile';
import {
  FIXTURE_LINK,
  FIXTURE_PHOTOS,
  getFixturePath,
} from '../../support/index-fixture/fixtureLibrary';
import { TestApp } from '../../support/TestApp';

let app: TestApp;

beforeEach(async () => {
  const bytes = new Uint8Array(await readFile(getFixturePath(1)));
  const databaseFile = await MemoryDatabaseFile.create(bytes);
  app = await TestApp.launch(FIXTURE_PHOTOS, { databaseFile });
});

test('an index of format 1 migrates to the schema of a new index', async () => {
  const selectSchema = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const newApp = await TestApp.launch();

  expect(await app.queryRows(selectSchema)).toEqual(await newApp.queryRows(selectSchema));
});

test('it passes the integrity checks', async () => {
  expect(await app.queryRows('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await app.queryRows('PRAGMA foreign_key_check')).toEqual([]);
});

test('its photos keep their status', () => {
  expect(app.libraryState.counts).toEqual({
    total: 8,
    scanned: 5,
    failed: 1,
    unscanned: 2,
    withText: 4,
    cloudOnly: 1,
    changed: 1,
  });
});

test.each([
  ['cafe muller+12.50', 'menu'],
  ['京駅', 'sign'],
  ['boarding', 'edited'],
  ['stationery', 'hidden'],
])('the query %s finds %s without a scan', async (query, assetId) => {
  expect(await app.findIds(query)).toEqual([assetId]);
});

test('its blocks, detected items and coordinates are readable', async () => {
  expect(await app.services.photos.getPhotoDetail('menu')).toMatchObject({
    scan: { latitude: 52.52, longitude: 13.405 },
    blocks: [{ line: 'Café Müller', x: 0.1 }, { line: 'Total 12.50' }, { line: FIXTURE_LINK }],
    items: [{ kind: 'link', value: FIXTURE_LINK }],
  });
});

test('its settings and result actions are kept', async () => {
  expect(app.services.settings.store.getState().recognitionLanguages).toEqual(['de-DE', 'ja-JP']);
  expect(await app.queryRows('SELECT label FROM result_action')).toEqual([{ label: 'Menus' }]);
});

test('its paused job resumes with the remaining photo', async () => {
  expect(await app.resumeAndWait()).toMatchObject({ state: 'done', total: 7, done: 7, failed: 1 });
  expect(app.recognizedIds).toEqual(['queued']);
});
