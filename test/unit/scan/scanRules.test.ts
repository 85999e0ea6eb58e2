import { delay } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { FakeSystemSearchIndex } from '../../../dev/fakes/FakeSystemSearchIndex';
import { recordStatements, rejectCall, startBlockedScan } from '../../support/faultInjection';
import { createPhoto, createPhotos, getIds, getTimeDaysAgo } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const LAST_7_DAYS = { type: 'days', days: 7 } as const;
const ALL_PHOTOS = { type: 'all' } as const;

describe('scope', () => {
  test('a finished job has the counts for the toast', async () => {
    const app = await TestApp.launch(createPhotos(10, (index) => (index < 3 ? {} : { lines: [] })));

    const job = await app.runScan(LAST_7_DAYS);

    expect(job).toMatchObject({ state: 'done', total: 10, done: 10, withText: 3, failed: 0 });
  });

  test('"Last 7 days" starts exactly 168 hours ago', async () => {
    const app = await TestApp.launch([
      createPhoto('inside', { createdAt: getTimeDaysAgo(7) }),
      createPhoto('outside', { createdAt: getTimeDaysAgo(7) - 1 }),
    ]);

    await app.runScan(LAST_7_DAYS);

    expect(app.recognizedIds).toEqual(['inside']);
  });

  test('a photo without a creation time is scoped by its modification time', async () => {
    const screenshot = createPhoto('a', { createdAt: null, modifiedAt: getTimeDaysAgo(2) });
    const app = await TestApp.launch([screenshot]);

    expect(await app.services.scan.countScope(LAST_7_DAYS)).toEqual({ total: 1, pending: 1 });
  });

  test('an album scan reads only that album', async () => {
    const photos = [createPhoto('a', { albumTitles: ['Trip'] }), createPhoto('b')];
    const app = await TestApp.launch(photos);

    await app.runScan({ type: 'album', albumId: 'Trip' });

    expect(app.recognizedIds).toEqual(['a']);
  });

  test('videos are not counted', async () => {
    const app = await TestApp.launch([createPhoto('a'), createPhoto('b', { isVideo: true })]);

    expect(await app.runScan()).toMatchObject({ total: 1, done: 1 });
  });

  test('the last scope defaults to 30 days', async () => {
    const app = await TestApp.launch();

    expect(app.services.scan.getLastScope()).toEqual({ type: 'days', days: 30 });
  });

  test.each([LAST_7_DAYS, ALL_PHOTOS, { type: 'album', albumId: 'ph://A:1' } as const])(
    'the last scope survives a retry of failed photos and a restart: %j',
    async (scope) => {
      const app = await TestApp.launch();
      await app.runScan(scope);
      await app.runScan({ type: 'days', days: 90 }, 'failed');

      await app.restartProcess();

      expect(app.services.scan.getLastScope()).toEqual(scope);
    },
  );
});

describe('selection', () => {
  test('photos are read newest first', async () => {
    const photos = createPhotos(45);
    const app = await TestApp.launchAndScan([...photos].reverse());

    expect(app.recognizedIds).toEqual(getIds(photos));
  });

  test('a scanned photo is not pending', async () => {
    const app = await TestApp.launchAndScan(createPhotos(3));

    expect(await app.services.scan.countScope(ALL_PHOTOS)).toEqual({ total: 3, pending: 0 });
  });

  test('a job with nothing to read passes through the store', async () => {
    const app = await TestApp.launchAndScan(createPhotos(3));
    const states: unknown[] = [];
    app.services.scan.store.subscribe(({ job }) => states.push(job?.state));

    await app.runScan();

    expect(states).toEqual(['queued', 'running', 'done']);
  });

  test('a scan replaces the text of an edited photo', async () => {
    const app = await TestApp.launchAndScan(createPhotos(2));
    app.editPhoto('p1', { lines: ['ticket'] });

    expect(await app.runScan()).toMatchObject({ done: 1 });
    expect(await app.findIds('ticket')).toEqual(['p1']);
    expect(await app.findIds('receipt')).toEqual(['p0']);
  });

  test('a failed photo counts as done but not as scanned', async () => {
    const app = await TestApp.launch([createPhoto('a', { recognitionError: 'unreadable' })]);

    expect(await app.runScan()).toMatchObject({ state: 'done', done: 1, failed: 1 });
    expect(app.libraryState.counts).toMatchObject({ scanned: 0, failed: 1, unscanned: 0 });
  });

  test('a failed photo is retried once per later scan', async () => {
    const app = await TestApp.launchAndScan([createPhoto('a', { recognitionError: 'engine' })]);

    await app.runScan();

    expect(app.recognizedIds).toEqual(['a', 'a']);
  });

  test('"other-languages" selects photos scanned with another language set', async () => {
    const app = await TestApp.launchAndScan(createPhotos(2));
    await app.services.settings.updateSettings({ recognitionLanguages: ['en-US', 'de-DE'] });
    await app.services.scan.rescanPhoto('p0');
    await app.services.settings.updateSettings({ recognitionLanguages: ['de-DE', 'en-US'] });

    const counts = await app.services.scan.countScope(ALL_PHOTOS, 'other-languages');

    expect(counts).toEqual({ total: 2, pending: 1 });
  });
});

describe('photos that are only in iCloud', () => {
  const photos = [
    createPhoto('cloud', { recognitionError: 'cloud-only' }),
    createPhoto('corrupt', { recognitionError: 'unreadable' }),
  ];

  test('are not downloaded by default', async () => {
    const app = await TestApp.launchAndScan(photos);

    expect(app.libraryState.counts).toMatchObject({ failed: 2, cloudOnly: 1 });
  });

  test('are read by the "cloud-only" filter once downloads are allowed', async () => {
    const app = await TestApp.launchAndScan(photos);
    await app.services.settings.updateSettings({ isCloudDownloadAllowed: true });

    expect(await app.runScan(ALL_PHOTOS, 'cloud-only')).toMatchObject({ done: 1, withText: 1 });
    expect(app.libraryState.counts).toMatchObject({ failed: 1, cloudOnly: 0 });
  });
});

describe('batches', () => {
  test('progress runs ahead of the commit of 20', async () => {
    const app = await TestApp.launch(createPhotos(50));

    await startBlockedScan(app, 'p25');

    expect(app.scanState.job).toMatchObject({ total: 50, done: 39 });
    expect(await app.countRows('scanned_photo')).toBe(20);
  });

  test('a batch makes at most 20 database calls, however many lines it has', async () => {
    const lines = Array.from({ length: 100 }, () => 'https://example.com');
    async function countRescanCalls(photoCount) {
      const photos = createPhotos(photoCount);
      const systemSearchIndex = new FakeSystemSearchIndex();
      const app = await TestApp.launchAndScan(photos, { systemSearchIndex });
      app.platform.recognizer.detectItems = async () => [
        { kind: 'link', value: lines[0], start: 0, end: lines[0].length },
      ];
      photos.forEach((photo) => app.editPhoto(photo.id, { lines }));
      const statements = recordStatements(app);
      await app.runScan();
      return statements.length;
    }

    expect((await countRescanCalls(40)) - (await countRescanCalls(20))).toBeLessThanOrEqual(20);
  });

  test('a batch without text does not change the index revision', async () => {
    const app = await TestApp.launchAndScan(createPhotos(5, () => ({ lines: [] })));

    expect(app.libraryState.indexRevision).toBe(0);
  });

  test.each([1, 2])('scan, rescan and extraction share a concurrency of %i', async (limit) => {
    const app = await TestApp.create(createPhotos(30));
    let activeCount = 0;
    let maxActiveCount = 0;
    app.platform.recognizer.concurrency = limit;
    app.platform.recognizer.recognize = async () => {
      maxActiveCount = Math.max(maxActiveCount, ++activeCount);
      await delay(1);
      activeCount--;
      return [];
    };
    await app.launchProcess();

    await Promise.all([
      app.runScan(),
      ...['p0', 'p1', 'p2', 'p3', 'p4'].map((id) => app.services.scan.rescanPhoto(id)),
      app.services.extraction.extractText({ uri: 'a', width: 0, height: 0, assetId: null }),
    ]);

    expect(maxActiveCount).toBe(limit);
  });

  test('a location failure does not fail the photo', async () => {
    const app = await TestApp.launch(createPhotos(1));
    app.library.getLocation = rejectCall;

    expect(await app.runScan()).toMatchObject({ failed: 0, withText: 1 });
  });
});

test('a cloud-only photo is never the current photo, whose display would download it', async () => {
  const app = await TestApp.launch(
    createPhotos(2, (index) => (index === 0 ? { recognitionError: 'cloud-only' } : {})),
  );
  const displayedIds = new Set();
  app.services.scan.store.subscribe(({ currentPhoto }) => {
    if (currentPhoto) displayedIds.add(currentPhoto.assetId);
  });

  await app.runScan();

  expect([...displayedIds]).toEqual(['p1']);
});
