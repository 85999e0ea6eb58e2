import { noop } from 'es-toolkit';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { FakeSystemSearchIndex } from '../../../dev/fakes/FakeSystemSearchIndex';
import {
  blockRecognition,
  crashAtDatabaseCall,
  failStatements,
  interceptListing,
  interceptRecognition,
  recordStatements,
  rejectCall,
  startBlockedScan,
} from '../../support/faultInjection';
import { createPhoto, createPhotos, getIds } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

afterEach(() => {
  vi.useRealTimers();
});

test('a crash at any database call of a scan loses and duplicates nothing', async () => {
  const photos = createPhotos(45, (index) => {
    if (index % 9 === 0) return { recognitionError: 'unreadable', lines: [] };
    return index % 3 === 0 ? { lines: [] } : {};
  });
  const idsWithText = getIds(photos.filter((photo) => photo.lines?.length));
  const referenceApp = await TestApp.launch(photos, {
    systemSearchIndex: new FakeSystemSearchIndex(),
  });
  const statements = recordStatements(referenceApp);
  await referenceApp.runScan();

  for (let callIndex = 0; callIndex < statements.length; callIndex++) {
    const systemSearchIndex = new FakeSystemSearchIndex();
    const app = await TestApp.launch(photos, { systemSearchIndex });
    crashAtDatabaseCall(app, callIndex);
    void app.runScan();
    await app.crashed;

    await app.launchProcess();
    const wasJobSaved = callIndex > statements.indexOf('COMMIT');
    const job = await (wasJobSaved ? app.waitForScan() : app.runScan());

    expect(job).toMatchObject({ state: 'done', total: 45, done: 45, failed: 5, withText: 30 });
    expect(app.recognizedIds.length).toBeLessThanOrEqual(45 + 20);
    expect(app.libraryState.counts).toMatchObject({ scanned: 40, failed: 5, withText: 30 });
    expect(await app.findIds('receipt')).toEqual(idsWithText);
    expect(systemSearchIndex.itemsByAssetId.size).toBe(30);
  }
});

describe('a photo that terminates the app', () => {
  async function scanThroughThreeLaunches(fatalId: string) {
    const app = await TestApp.launch(createPhotos(45));
    const fault = { isActive: true };
    interceptRecognition(app, fatalId, () => fault.isActive && app.crashProcess());
    await app.runScan();
    await app.launchProcess();
    await app.crashed;
    await app.launchProcess();
    await app.waitForScan();
    fault.isActive = false;
    return app;
  }

  test.each(['p0', 'p19', 'p27', 'p44'])('fails alone by the third launch: %s', async (assetId) => {
    const app = await scanThroughThreeLaunches(assetId);

    expect(app.scanState.job).toMatchObject({ state: 'done', done: 45, failed: 1 });
    expect(await app.services.photos.listFailedPhotos()).toMatchObject([
      { assetId, failReason: 'Wordlight closed unexpectedly while reading this photo.' },
    ]);
  });

  test('is not retried by a later scan', async () => {
    const app = await scanThroughThreeLaunches('p3');

    expect(await app.runScan()).toMatchObject({ total: 0 });
  });

  test('is read again after an edit', async () => {
    const app = await scanThroughThreeLaunches('p3');
    app.editPhoto('p3');

    expect(await app.runScan()).toMatchObject({ total: 1, withText: 1 });
  });

  test('is read again when the user retries failed photos', async () => {
    const app = await scanThroughThreeLaunches('p3');

    expect(await app.runScan({ type: 'all' }, 'failed')).toMatchObject({ total: 1, withText: 1 });
  });

  test('is not mistaken for a suspect whose read the background interrupted', async () => {
    const app = await TestApp.launch(createPhotos(5));
    await startBlockedScan(app, 'p0');
    app.crashProcess();
    await app.openServices();
    const { blocked } = blockRecognition(app, 'p0');
    await Promise.all([app.services.handleForeground(), blocked]);
    await app.services.handleBackground();
    app.crashProcess();

    await app.launchProcess();

    expect(await app.waitForScan()).toMatchObject({ state: 'done', done: 5, failed: 0 });
  });
});

describe('recognizer faults', () => {
  test('a photo on which the recognizer hangs times out', async () => {
    const app = await TestApp.launch(createPhotos(3));
    interceptRecognition(app, 'p1', () => new Promise(noop));
    vi.useFakeTimers();

    const [job] = await Promise.all([app.runScan(), vi.runAllTimersAsync()]);

    expect(job).toMatchObject({ state: 'done', done: 3, failed: 1 });
    expect((await app.services.photos.getPhotoDetail('p1'))?.scan?.failCode).toBe('timeout');
  });

  async function scanWithErrors(photoCount: number, getErrorCode) {
    const photos = createPhotos(photoCount, (index) => ({ recognitionError: getErrorCode(index) }));
    const app = await TestApp.create(photos);
    app.platform.recognizer.concurrency = 1;
    await app.launchProcess();
    await app.runScan();
    return app;
  }

  test.each(['engine', 'timeout'])('10 consecutive %s errors pause the scan', async (code) => {
    const app = await scanWithErrors(50, (index) => (index >= 15 ? code : undefined));

    expect(app.scanState).toMatchObject({ pauseReason: 'engine-errors', job: { done: 25 } });
  });

  test('a success resets the count of engine errors', async () => {
    const app = await scanWithErrors(30, (index) => (index % 10 === 9 ? undefined : 'engine'));

    expect(app.scanState.job).toMatchObject({ state: 'done', failed: 27 });
  });

  test.each(['unreadable', 'cloud-only'])('%s photos never pause the scan', async (code) => {
    const app = await scanWithErrors(30, () => code);

    expect(app.scanState.job).toMatchObject({ state: 'done', failed: 30 });
  });

  test('engine errors on photos that failed before do not pause the scan', async () => {
    const app = await scanWithErrors(15, () => 'engine');

    expect(await app.runScan()).toMatchObject({ state: 'done', failed: 15 });
  });

  test('a pause for engine errors is not resumed by the foreground', async () => {
    const app = await scanWithErrors(30, () => 'engine');

    await app.services.handleForeground();

    expect(await app.waitForScan()).toMatchObject({ state: 'paused', done: 10 });
  });
});

describe('database faults', () => {
  test('a full disk pauses the scan, which completes once there is space', async () => {
    const app = await TestApp.launch(createPhotos(200, () => ({ lines: ['receipt '.repeat(99)] })));
    const [{ page_count: pageCount }] = await app.queryRows('PRAGMA page_count');
    await app.queryRows(`PRAGMA max_page_count = ${Number(pageCount) + 40}`);

    const pausedJob = await app.runScan();
    expect(app.scanState.pauseReason).toBe('disk-full');
    expect(pausedJob?.done).toBe(await app.countRows('scanned_photo'));
    await app.queryRows('PRAGMA max_page_count = 100000');

    expect(await app.resumeAndWait()).toMatchObject({ state: 'done', done: 200, withText: 200 });
    expect(await app.findIds('receipt')).toHaveLength(200);
  });

  test('a busy database at any call of a scan loses nothing', async () => {
    const photos = createPhotos(25);
    const referenceApp = await TestApp.launch(photos);
    const statements = recordStatements(referenceApp);
    await referenceApp.runScan();

    for (let callIndex = 0; callIndex < statements.length; callIndex++) {
      const app = await TestApp.launch(photos);
      let callCount = 0;
      app.onDatabaseCall = (sql) => {
        if (callCount++ >= callIndex && sql !== 'ROLLBACK') throw new Error('database is locked');
      };
      await app.runScan();
      expect(app.scanState.pauseReason).toBe('database-busy');
      app.onDatabaseCall = noop;

      expect(await app.resumeAndWait()).toMatchObject({ state: 'done', total: 25, done: 25 });
      expect(await app.findIds('receipt')).toEqual(getIds(photos));
    }
  });

  test('any other database failure pauses the scan', async () => {
    const app = await TestApp.launch(createPhotos(5));
    failStatements(app, /INSERT INTO text_block/, 'disk I/O error');

    await app.runScan();

    expect(app.scanState).toMatchObject({ pauseReason: 'database-error', job: { done: 0 } });
  });

  test('the app launches and searches on a full disk after a crash', async () => {
    const app = await TestApp.launch(createPhotos(30));
    await startBlockedScan(app, 'p25');
    app.crashProcess();
    failStatements(app, /INSERT|UPDATE|DELETE|REPLACE/, 'database or disk is full');

    await app.launchProcess();

    expect(await app.findIds('receipt')).toHaveLength(20);
  });
});

describe('library changes during a scan', () => {
  async function scanWithChange(changeLibrary: (app: TestApp) => unknown) {
    const app = await TestApp.launch(createPhotos(60));
    const unblock = await startBlockedScan(app, 'p25');
    changeLibrary(app);
    await app.services.library.reconcileIndex();
    unblock();
    await app.waitForScan();
    return app;
  }

  test('an added photo is offered afterwards', async () => {
    const app = await scanWithChange(({ library }) => library.putPhoto(createPhoto('added')));

    expect(app.libraryState.counts).toMatchObject({ total: 61, scanned: 60, changed: 1 });
  });

  test.each(['p5', 'p25'])('a photo edited after its read is stale: %s', async (assetId) => {
    const app = await scanWithChange((app) => app.editPhoto(assetId));

    expect((await app.services.photos.getPhotoDetail(assetId))?.scan?.status).toBe('stale');
    expect(app.libraryState.counts.changed).toBe(1);
  });

  test('a photo edited before its read is current', async () => {
    const app = await scanWithChange((app) => app.editPhoto('p50'));

    expect(await app.services.scan.countScope({ type: 'all' })).toMatchObject({ pending: 0 });
  });

  test.each(['p25', 'p50'])('a photo deleted before its commit is dropped: %s', async (assetId) => {
    const app = await scanWithChange(({ library }) => library.deletePhoto(assetId));

    expect(app.scanState.job).toMatchObject({ state: 'done', total: 59, done: 59, failed: 0 });
    expect(await app.findIds('receipt')).not.toContain(assetId);
  });

  test('narrowed access finishes the accessible photos and removes no row', async () => {
    const app = await scanWithChange(({ library }) => {
      library.access = 'limited';
      library.limitedAssetIds = new Set(['p0', 'p59']);
    });

    expect(app.scanState.job).toMatchObject({ state: 'done', failed: 0 });
    expect(await app.findIds('receipt')).toEqual(['p0', 'p59']);
    expect(await app.countRows('photo_text')).toBe(21);
  });

  test('withdrawn access pauses the scan until access returns', async () => {
    const app = await scanWithChange(({ library }) => (library.access = 'denied'));
    expect(app.scanState.pauseReason).toBe('no-access');

    app.library.access = 'full';
    await app.services.handleForeground();

    expect(await app.waitForScan()).toMatchObject({ state: 'done', done: 60, failed: 0 });
  });

  test('a failed listing pauses the job, which is planned again on resume', async () => {
    const app = await TestApp.launch(createPhotos(5));
    const restoreListing = interceptListing(app, rejectCall);
    await app.runScan();
    expect(app.scanState.pauseReason).toBe('library-error');
    restoreListing();

    expect(await app.resumeAndWait()).toMatchObject({ state: 'done', done: 5 });
  });
});
