import { afterEach, beforeEach, expect, test } from 'vitest';

import { createFileLibraryAdapters } from '@/services/library-writes/fileLibraryAdapters';

import { FakeTextRecognizer } from '../../../dev/fakes/FakeTextRecognizer';
import { TestApp } from '../../support/TestApp';
import { PNG } from '../keywords/imageFixtures';
import { FakeMediaStore } from './FakeMediaStore';

const REQUEST = { assetIds: ['older'], query: 'receipt', onProgress: () => {} };
let app: TestApp;
let store: FakeMediaStore;

beforeEach(async () => {
  store = new FakeMediaStore();
  for (const assetId of ['older', 'newer']) {
    // A screenshot has no creation time, so it is ordered by its modification time.
    store.addPhoto(assetId, PNG, { createdAt: null });
    store.library.updatePhoto(assetId, { lines: ['receipt'] });
  }
  app = await TestApp.launchAndScan([], {
    library: store.library,
    recognizer: new FakeTextRecognizer(store.library),
    createLibraryAdapters: (database) =>
      createFileLibraryAdapters({
        database,
        systemLibrary: store.library,
        keywordFiles: store,
        albumFiles: store,
      }),
  });
});

afterEach(() => app.services.close());

async function addKeyword() {
  const summary = await app.services.resultActions.addKeyword('Tax', REQUEST);
  expect(summary.outcome).toBe('ok');
}

async function createAlbum() {
  const target = { type: 'new', title: 'Tax' } as const;
  const summary = await app.services.resultActions.addToAlbum(target, REQUEST);
  expect(summary.outcome).toBe('ok');
}

test.each([
  ['a keyword write', addKeyword],
  ['an album copy', createAlbum],
])('%s leaves nothing to scan after a restart', async (_name, runAction) => {
  await runAction();
  await app.restartProcess();

  await app.runScan();

  expect(app.recognizedIds).toEqual(['newer', 'older']);
});

test('a keyword write does not reorder the results', async () => {
  await addKeyword();

  await app.services.library.reconcileIndex();

  expect(await app.findIds('receipt')).toEqual(['newer', 'older']);
});

test('preserved dates survive Clear index', async () => {
  await addKeyword();
  await app.services.clearIndex();

  await app.runScan();

  expect(await app.findIds('receipt')).toEqual(['newer', 'older']);
});

test('an album copy is not counted after Clear index', async () => {
  await createAlbum();
  await app.services.clearIndex();

  await app.runScan();

  expect(app.libraryState.counts.total).toBe(2);
});

test('a scan of an album of copies indexes their originals', async () => {
  await createAlbum();
  await app.services.clearIndex();

  await app.runScan({ type: 'album', albumId: 'Pictures/Tax/' });

  expect(await app.findIds('receipt')).toEqual(['older']);
});
