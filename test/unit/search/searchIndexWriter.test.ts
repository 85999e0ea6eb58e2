import { beforeEach, expect, test } from 'vitest';

import { clearSearchIndex, rebuildSearchIndex } from '@/services/search/searchIndexWriter';

import { runSearch, scanTexts } from './searchFixtures';

const PHOTO_COUNT = 120;
let app;
let connection;

beforeEach(async () => {
  app = await scanTexts([...new Array(PHOTO_COUNT - 1).fill('total'), 'subtotal']);
  connection = await app.platform.databaseFile.open();
});

test('a cleared index finds nothing', async () => {
  await clearSearchIndex(connection);

  expect(await runSearch(app, 'total')).toMatchObject({ matchIds: [], closeIds: [] });
});

test('a rebuilt index gives the same results', async () => {
  const expected = await runSearch(app, 'total');
  await clearSearchIndex(connection);

  await rebuildSearchIndex(connection);

  expect(await runSearch(app, 'total')).toEqual(expected);
});

test('an edited photo is found by its new text only', async () => {
  const assetId = `p${PHOTO_COUNT - 1}`;
  app.editPhoto(assetId, { lines: ['overdue'] });

  await app.runScan();

  expect(await runSearch(app, '"subtotal"|due')).toMatchObject({
    matchIds: [],
    closeIds: [assetId],
  });
});
