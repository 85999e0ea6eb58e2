import { delay, noop } from 'es-toolkit';
import { beforeEach, expect, test, vi } from 'vitest';

import { FakeSystemSearchIndex } from '../../../dev/fakes/FakeSystemSearchIndex';
import { crashAtDatabaseCall, recordStatements, rejectCall } from '../../support/faultInjection';
import { createPhoto, createPhotos } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

let app: TestApp;
let systemSearchIndex: FakeSystemSearchIndex;

async function launchWithThreePhotos() {
  systemSearchIndex = new FakeSystemSearchIndex();
  app = await TestApp.launchAndScan(createPhotos(3), { systemSearchIndex });
}

beforeEach(launchWithThreePhotos);

// The fakes settle within one macrotask.
async function getItemIds() {
  await delay(0);
  return [...systemSearchIndex.itemsByAssetId.keys()].sort();
}

function setEnabled(isSystemSearchEnabled: boolean) {
  return app.services.settings.updateSettings({ isSystemSearchEnabled });
}

function deletePhoto(assetId: string) {
  app.library.deletePhoto(assetId);
  return app.services.library.reconcileIndex();
}

test('a scan sends only its own photos with text, titled with their first line', async () => {
  const upsertItems = vi.spyOn(systemSearchIndex, 'upsertItems');
  app.library.putPhoto(createPhoto('menu', { createdAt: 5000, lines: ['Café', 'Tea 2.50'] }));
  app.library.putPhoto(createPhoto('beach', { lines: [] }));

  await app.runScan();

  expect(upsertItems).toHaveBeenCalledExactlyOnceWith([
    { assetId: 'menu', createdAt: 5000, title: 'Café', text: 'Café\nTea 2.50' },
  ]);
});

test('a rescan replaces the item', async () => {
  app.editPhoto('p0', { lines: ['ticket'] });

  await app.runScan();

  expect(systemSearchIndex.itemsByAssetId.get('p0')?.text).toBe('ticket');
});

test('a rescan that finds no text deletes the item', async () => {
  app.editPhoto('p0', { lines: [] });

  await app.services.scan.rescanPhoto('p0');

  expect(await getItemIds()).toEqual(['p1', 'p2']);
});

test('a deleted photo loses its item', async () => {
  await deletePhoto('p1');

  expect(await getItemIds()).toEqual(['p0', 'p2']);
});

test.each([
  ['limited', ['p2']],
  ['denied', []],
] as const)('items follow %s access and return with full access', async (access, expectedIds) => {
  app.library.limitedAssetIds.add('p2');
  app.library.access = access;
  await app.services.library.reconcileIndex();
  expect(await getItemIds()).toEqual(expectedIds);

  app.library.access = 'full';
  await app.services.library.reconcileIndex();

  expect(await getItemIds()).toEqual(['p0', 'p1', 'p2']);
});

test('the setting empties and refills the system index', async () => {
  createPhotos(450).forEach((photo) => app.library.putPhoto(photo));
  await setEnabled(false);
  await app.runScan();
  expect(await getItemIds()).toEqual([]);

  await setEnabled(true);

  await expect.poll(getItemIds, { timeout: 10_000 }).toHaveLength(450);
});

test('Clear index also removes the items of a system write in progress', async () => {
  const upsertItems = systemSearchIndex.upsertItems.bind(systemSearchIndex);
  systemSearchIndex.upsertItems = (items) => delay(20).then(() => upsertItems(items));
  await app.services.scan.rescanPhoto('p0');

  await app.services.clearIndex();
  await delay(40);

  expect(await getItemIds()).toEqual([]);
});

test('Clear index rejects if the system index cannot be emptied, and retries later', async () => {
  vi.spyOn(systemSearchIndex, 'deleteAllItems').mockImplementationOnce(rejectCall);
  await expect(app.services.clearIndex()).rejects.toThrow();

  await app.services.handleForeground();

  expect(await getItemIds()).toEqual([]);
});

test('a failed system write is repeated in the foreground', async () => {
  vi.spyOn(systemSearchIndex, 'deleteItems').mockImplementationOnce(rejectCall);
  await deletePhoto('p1');

  await app.services.handleForeground();

  expect(await getItemIds()).toEqual(['p0', 'p2']);
});

test('a rebuilt index removes the items of the previous one', async () => {
  await app.services.close();
  await app.platform.databaseFile.delete();

  await app.launchProcess();

  expect(await getItemIds()).toEqual([]);
});

test('a platform without system search keeps no outbox', async () => {
  app = await TestApp.launchAndScan(createPhotos(3));

  expect(await app.countRows('system_search_outbox')).toBe(0);
});

test.each([
  ['a deletion', () => deletePhoto('p1')],
  ['Clear index', () => app.services.clearIndex()],
  ['disabling', () => setEnabled(false)],
])('the items match the index after a crash at any call of %s', async (_name, runAction) => {
  const statements = recordStatements(app);
  await runAction();
  await delay(0);

  for (let callIndex = 0; callIndex < statements.length; callIndex++) {
    await launchWithThreePhotos();
    crashAtDatabaseCall(app, callIndex);
    runAction().catch(noop);
    await app.crashed;

    await app.launchProcess();

    const { isSystemSearchEnabled } = app.services.settings.store.getState();
    expect(await getItemIds()).toEqual(isSystemSearchEnabled ? await app.findIds('receipt') : []);
  }
});
