import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import { findAccessibleAsset, isAccessGranted } from '@/services/library/libraryAccess';
import type { StoredJob } from '@/services/storage/scanJobs';
import type { ScanFilter, ScanJob } from '@/types/entities';
import type { ScanPauseReason, ScanScope, ScanService } from '@/types/scan';

import { createJobController } from './jobController';
import type { ScanDependencies } from './scanDependencies';
import { parseScope, serializeScope } from './scanScope';
import { createScopeCounter } from './scopeCounter';

// Every other cause may have been resolved while the user was away, and is cheap to try again.
const MANUAL_RESUME_REASONS: ScanPauseReason[] = ['user', 'engine-errors'];

/** `ScanService` with the methods that only other services call. */
type InternalScanService = ScanService & {
  handleForeground(): Promise<void>;
  handleBackground(): Promise<void>;
  /** Cancels any job and erases the index. No scan can start in between. */
  cancelAndEraseIndex(): Promise<void>;
};

export function createScanService(
  dependencies: ScanDependencies,
  recoveredJob: StoredJob | null,
): InternalScanService {
  const { library, libraryService, indexWriter, photoReader, settings } = dependencies;
  const { getCurrentTime, createUuid } = dependencies;
  const controller = createJobController(dependencies, recoveredJob);
  const commandMutex = new Mutex();

  function createJob(scope: ScanScope, filter: ScanFilter): ScanJob {
    return {
      id: createUuid(),
      scopeType: scope.type,
      days: scope.type === 'days' ? scope.days : null,
      albumId: scope.type === 'album' ? scope.albumId : null,
      filter,
      total: 0,
      done: 0,
      failed: 0,
      withText: 0,
      state: 'queued',
      startedAt: new Date(getCurrentTime()).toISOString(),
      finishedAt: null,
    };
  }

  async function hasAccess(): Promise<boolean> {
    // If the library is failing, the job starts on the last known access and pauses with the cause.
    await libraryService.refreshAccess().catch(noop);
    return isAccessGranted(libraryService.store.getState().access);
  }

  async function startScan(scope: ScanScope, filter: ScanFilter = 'pending'): Promise<void> {
    if (controller.isRunning() || !(await hasAccess())) return;
    if (filter === 'pending') {
      // The job reports a database failure itself.
      await settings.updateSettings({ lastScope: serializeScope(scope) }).catch(noop);
    }
    controller.runJob(createJob(scope, filter));
  }

  async function resumeScan(): Promise<void> {
    const { job } = controller.store.getState();
    if (job?.state !== 'paused') return;
    if (!(await hasAccess())) return controller.pauseJob('no-access');
    controller.runJob({ ...job, state: job.total === 0 ? 'queued' : 'running' });
  }

  async function resumeInterruptedScan(): Promise<void> {
    const { pauseReason } = controller.store.getState();
    if (pauseReason && !MANUAL_RESUME_REASONS.includes(pauseReason)) await resumeScan();
  }

  async function interruptScan(): Promise<void> {
    if (controller.isRunning()) await controller.pauseJob('background');
  }

  async function cancelAndEraseIndex(): Promise<void> {
    await controller.cancelJob();
    await indexWriter.eraseIndex();
  }

  return {
    store: controller.store,
    countScope: createScopeCounter(dependencies, controller.waitUntilStopped),
    getLastScope: () => parseScope(settings.store.getState().lastScope),
    startScan: (scope, filter) => commandMutex.runExclusive(() => startScan(scope, filter)),
    pauseScan: () => commandMutex.runExclusive(() => controller.pauseJob('user')),
    resumeScan: () => commandMutex.runExclusive(resumeScan),
    cancelScan: () => commandMutex.runExclusive(controller.cancelJob),
    handleForeground: () => commandMutex.runExclusive(resumeInterruptedScan),
    handleBackground: () => commandMutex.runExclusive(interruptScan),
    cancelAndEraseIndex: () => commandMutex.runExclusive(cancelAndEraseIndex),

    async waitUntilIdle() {
      do {
        await commandMutex.waitForUnlock();
        await controller.waitUntilStopped();
      } while (controller.isRunning());
    },

    async rescanPhoto(assetId) {
      const eraseSignal = indexWriter.getEraseSignal();
      const asset = await findAccessibleAsset(library, assetId);
      if (!asset) return { failReason: 'This photo is no longer available.' };
      const result = await photoReader.readPhoto(asset);
      await indexWriter.saveResults([result], { signal: eraseSignal });
      return { failReason: result.failure?.failReason ?? null };
    },
  };
}
