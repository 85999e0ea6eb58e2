import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import pTimeout from 'p-timeout';

import type { LibrarySnapshot } from '@/services/library/librarySnapshot';
import type { EpochMs } from '@/types/common';
import type { ScanService } from '@/types/scan';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { ScanDependencies } from './scanDependencies';
import { selectByFilter, selectByScope } from './scanScope';

/** The wait between two snapshots during a scan, as a multiple of the first one's duration. */
const COOLDOWN_FACTOR = 9;

/**
 * A screen may count again after every batch, and each snapshot delays the next commit. So while
 * a job runs, counts are throttled to a tenth of its time.
 */
export function createScopeCounter(
  { library, libraryService, settings, getCurrentTime }: ScanDependencies,
  waitUntilJobStops: () => Promise<void>,
): ScanService['countScope'] {
  const taskMutex = new Mutex();
  let cooldown = Promise.resolve();

  async function waitForCooldown(snapshotStartTime: EpochMs): Promise<void> {
    const milliseconds = (getCurrentTime() - snapshotStartTime) * COOLDOWN_FACTOR;
    if (milliseconds > 0) await pTimeout(waitUntilJobStops(), { milliseconds, fallback: noop });
  }

  async function takeThrottledSnapshot(): Promise<LibrarySnapshot> {
    await cooldown;
    const startTime = getCurrentTime();
    const snapshot = libraryService.takeSnapshot();
    cooldown = snapshot.then(() => waitForCooldown(startTime), noop);
    return snapshot;
  }

  return async (scope, filter = 'pending') => {
    const { photos } = await takeThrottledSnapshot();
    // Counts that share a snapshot would otherwise run as one long task.
    await taskMutex.runExclusive(yieldToEventLoop);
    const photosInScope = await selectByScope(photos, scope, library, getCurrentTime());
    const { recognitionLanguages } = settings.store.getState();
    const pendingPhotos = selectByFilter(photosInScope, filter, recognitionLanguages);
    return { total: photosInScope.length, pending: pendingPhotos.length };
  };
}
