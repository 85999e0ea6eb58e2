import { delay, uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';

import { RemainingTimeEstimator } from '@/services/scan/remainingTime';

import {
  blockRecognition,
  failStatements,
  interceptListing,
  rejectCall,
  startBlockedScan,
} from '../../support/faultInjection';
import { createPhotos } from '../../support/photoFixtures';
import { TestApp } from '../../support/TestApp';

const ALL_PHOTOS = { type: 'all' } as const;
const FINISHED_JOB = { state: 'done', total: 50, done: 50, withText: 50 };
let app: TestApp;

beforeEach(async () => {
  app = await TestApp.launch(createPhotos(50));
});

describe('start', () => {
  test('a second start does nothing', async () => {
    await Promise.all([app.runScan(), app.runScan()]);

    expect(app.recognizedIds).toHaveLength(50);
    expect(await app.countRows('scan_job')).toBe(1);
  });

  test.each(['denied', 'undetermined'] as const)(
    'no scan starts if access is %s',
    async (access) => {
      app.library.access = access;

      expect(await app.runScan()).toBeNull();
    },
  );

  test('a start replaces a paused job', async () => {
    await startBlockedScan(app, 'p5');
    await app.services.scan.pauseScan();

    expect(await app.runScan()).toMatchObject({ state: 'done', total: 31 });
    expect(await app.queryRows('SELECT state FROM scan_job ORDER BY rowid')).toEqual([
      { state: 'cancelled' },
      { state: 'done' },
    ]);
  });
});

describe('pause and cancel', () => {
  test('a pause commits the finished photos without waiting for a hung read', async () => {
    await startBlockedScan(app, 'p5');

    await app.services.scan.pauseScan();

    expect(app.scanState).toMatchObject({ pauseReason: 'user', job: { done: 19 } });
    expect(await app.countRows('scanned_photo')).toBe(19);
  });

  test('a resumed job continues its counts', async () => {
    await startBlockedScan(app, 'p25');
    await app.services.scan.pauseScan();

    expect(await app.resumeAndWait()).toMatchObject(FINISHED_JOB);
  });

  test('a resumed job does not retry its own failures', async () => {
    app.library.updatePhoto('p0', { recognitionError: 'unreadable' });
    await startBlockedScan(app, 'p25');

    await app.restartProcess();

    expect(await app.waitForScan()).toMatchObject({ state: 'done', done: 50, failed: 1 });
    expect(app.recognizedIds.filter((id) => id === 'p0')).toHaveLength(1);
  });

  test('a job paused during its listing is planned when it resumes', async () => {
    const restoreListing = interceptListing(app, async (page) => {
      await app.services.scan.pauseScan();
      return page;
    });
    expect(await app.runScan()).toMatchObject({ state: 'paused', total: 0 });
    restoreListing();

    expect(await app.resumeAndWait()).toMatchObject(FINISHED_JOB);
  });

  test('a job that the user paused stays paused across launches', async () => {
    await startBlockedScan(app, 'p5');
    await app.services.scan.pauseScan();
    await app.services.handleBackground();

    await app.restartProcess();

    expect(app.scanState).toMatchObject({ pauseReason: 'user', job: { done: 19, total: 50 } });
  });

  test('a job pauses in the background and resumes in the foreground', async () => {
    await startBlockedScan(app, 'p5');

    await app.services.handleBackground();
    expect(app.scanState.pauseReason).toBe('background');
    await app.services.handleForeground();

    expect(await app.waitForScan()).toMatchObject(FINISHED_JOB);
  });

  test('a cancelled job keeps its photos and does not resume', async () => {
    await startBlockedScan(app, 'p5');
    await app.services.scan.cancelScan();

    await app.restartProcess();

    expect(app.scanState.job).toBeNull();
    expect(app.libraryState.counts).toMatchObject({ scanned: 19, unscanned: 31, changed: 0 });
  });

  test('commands in any order leave a consistent index', async () => {
    const commands: Record<string, () => Promise<unknown>> = {
      start: () => app.services.scan.startScan(ALL_PHOTOS),
      pause: () => app.services.scan.pauseScan(),
      resume: () => app.services.scan.resumeScan(),
      cancel: () => app.services.scan.cancelScan(),
      rescan: () => app.services.scan.rescanPhoto('p21'),
      clear: () => app.services.clearIndex(),
      background: () => app.services.handleBackground(),
      foreground: () => app.services.handleForeground(),
    };
    const stepArbitrary = fc.record({
      command: fc.constantFrom(...Object.keys(commands)),
      macrotaskCount: fc.nat(3),
      microtaskCount: fc.nat(300),
    });
    const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 3 }), async (steps) => {
      app = await TestApp.launch(createPhotos(50));
      const pendingCommands = [commands.start()];
      for (const { command, macrotaskCount, microtaskCount } of steps) {
        for (let count = 0; count < macrotaskCount; count++) await delay(0);
        for (let count = 0; count < microtaskCount; count++) await Promise.resolve();
        pendingCommands.push(commands[command]());
      }
      await Promise.all(pendingCommands);
      await app.waitForScan();

      expect([null, 'user', 'background']).toContain(app.scanState.pauseReason);
      expect(app.platform.wakeLock.isHeld).toBe(false);
      expect(app.libraryState.counts.scanned).toBe(await app.countRows('scanned_photo'));
      await app.runScan();
      expect(uniq(await app.findIds('receipt'))).toHaveLength(50);
      expect(await app.countRows('search_index')).toBe(50);
    });

    await fc.assert(property, { seed: 6, numRuns: 50 });
  });
});

describe('rescan', () => {
  test('saves its photo while a scan is running', async () => {
    await startBlockedScan(app, 'p5');

    expect(await app.services.scan.rescanPhoto('p49')).toEqual({ failReason: null });
    expect(await app.findIds('receipt')).toEqual(['p49']);
  });

  test('is not overwritten by a batch that read the photo before an edit', async () => {
    const unblock = await startBlockedScan(app, 'p5');
    app.editPhoto('p0', { lines: ['ticket'] });
    await app.services.scan.rescanPhoto('p0');

    unblock();
    await app.waitForScan();

    expect(await app.findIds('ticket')).toEqual(['p0']);
  });

  test('a failed rescan of an unchanged photo keeps its text', async () => {
    await app.services.scan.rescanPhoto('p0');
    app.library.updatePhoto('p0', { recognitionError: 'engine' });

    expect(await app.services.scan.rescanPhoto('p0')).toEqual({ failReason: expect.any(String) });
    expect(await app.findIds('receipt')).toEqual(['p0']);
  });

  test('a failed rescan of an edited photo removes the previous text', async () => {
    await app.services.scan.rescanPhoto('p0');
    app.editPhoto('p0', { recognitionError: 'engine' });

    await app.services.scan.rescanPhoto('p0');

    expect(await app.findIds('receipt')).toEqual([]);
  });

  test('reports a deleted photo', async () => {
    const { failReason } = await app.services.scan.rescanPhoto('deleted');

    expect(failReason).toBe('This photo is no longer available.');
  });

  test('rejects if the result cannot be saved', async () => {
    failStatements(app, /COMMIT/, 'database or disk is full');

    await expect(app.services.scan.rescanPhoto('p0')).rejects.toThrow('disk is full');
  });

  test('is discarded if the index is cleared during the read', async () => {
    const { blocked, unblock } = blockRecognition(app, 'p0');
    const rescan = app.services.scan.rescanPhoto('p0');
    await blocked;

    await app.services.clearIndex();
    unblock();
    await rescan;

    expect(await app.countRows('photo_text')).toBe(0);
  });
});

describe('wake lock', () => {
  test('is held only while a job runs', async () => {
    const unblock = await startBlockedScan(app, 'p5');
    expect(app.platform.wakeLock.isHeld).toBe(true);

    unblock();
    await app.waitForScan();

    expect(app.platform.wakeLock.isHeld).toBe(false);
  });

  test('its failure does not stop a scan', async () => {
    app.platform.wakeLock.acquire = rejectCall;
    app.platform.wakeLock.release = rejectCall;

    expect(await app.runScan()).toMatchObject(FINISHED_JOB);
  });
});

describe('remaining time', () => {
  function estimateFor100Photos(finishTimes: number[]) {
    const estimator = new RemainingTimeEstimator();
    finishTimes.forEach((time) => estimator.recordPhoto(time));
    return estimator.estimateMs(100);
  }

  test('is unknown for the first photos', () => {
    expect(estimateFor100Photos([0, 200])).toBeNull();
  });

  test('follows the mean interval between photos', () => {
    expect(estimateFor100Photos([60_000, 60_000, 60_400, 60_400, 60_800])).toBe(20_000);
  });

  test('is unknown after the clock was set back', () => {
    expect(estimateFor100Photos([5000, 5200, 5400, 5600, 0])).toBeNull();
  });
});
