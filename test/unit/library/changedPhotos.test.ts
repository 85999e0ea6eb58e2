import { beforeEach, expect, test } from 'vitest';

import { createPhoto, getTimeDaysAgo } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const LAST_7_DAYS = { type: 'days', days: 7 } as const;
let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launch([
    createPhoto('recent'),
    createPhoto('old', { createdAt: getTimeDaysAgo(400) }),
  ]);
});

function importOldPhoto() {
  app.library.putPhoto(createPhoto('imported', { createdAt: getTimeDaysAgo(3000) }));
  return app.restartProcess();
}

test('no photo counts as changed before the first scan', async () => {
  await importOldPhoto();

  expect(app.libraryState.counts.changed).toBe(0);
});

test('photos outside the scope of the last scan do not count as changed', async () => {
  await app.runScan(LAST_7_DAYS);
  await app.restartProcess();

  expect(app.libraryState.counts).toMatchObject({ unscanned: 1, changed: 0 });
});

test('a photo imported with an old creation time counts as changed', async () => {
  await app.runScan(LAST_7_DAYS);

  await importOldPhoto();

  expect(app.libraryState.counts.changed).toBe(1);
});

test('the "changed" filter reads only added and edited photos', async () => {
  await app.runScan(LAST_7_DAYS);
  app.editPhoto('recent');
  await importOldPhoto();

  await app.runScan({ type: 'all' }, 'changed');

  expect(app.recognizedIds).toEqual(['recent', 'recent', 'imported']);
  expect(app.libraryState.counts.changed).toBe(0);
});

test('a retry of failed photos leaves added photos counted', async () => {
  await app.runScan(LAST_7_DAYS);
  await importOldPhoto();

  await app.runScan({ type: 'all' }, 'failed');

  expect(app.libraryState.counts.changed).toBe(1);
});

test('a scan under limited access does not make the other photos count as added', async () => {
  await app.runScan(LAST_7_DAYS);
  app.library.access = 'limited';
  await app.runScan();

  app.library.access = 'full';
  await app.services.handleForeground();

  expect(app.libraryState.counts.changed).toBe(0);
});
