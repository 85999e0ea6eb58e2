import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import { saveJob, type StoredJob } from '@/services/storage/scanJobs';
import type { ReadonlyStore } from '@/types/common';
import type { ScanJob } from '@/types/entities';
import type { ScanPauseReason, ScanState } from '@/types/scan';
import { isJobRunning } from '@/utils/scanJobs';

import { JobRun } from './JobRun';
import { getPauseReason } from './pauseReason';
import type { ScanDependencies } from './scanDependencies';

/** Owns the scan state and its transitions. The caller serializes the commands. None rejects. */
type JobController = {
  readonly store: ReadonlyStore<ScanState>;
  isRunning(): boolean;
  /** Starts or resumes `job` and returns at once. */
  runJob(job: ScanJob): void;
  pauseJob(pauseReason: ScanPauseReason): Promise<void>;
  cancelJob(): Promise<void>;
  waitUntilStopped(): Promise<void>;
};

const IDLE_STATE: ScanState = {
  job: null,
  pauseReason: null,
  currentPhoto: null,
  remainingMs: null,
};

export function createJobController(
  dependencies: ScanDependencies,
  recoveredJob: StoredJob | null,
): JobController {
  const { database, wakeLock, getCurrentTime } = dependencies;
  const store = createStore<ScanState>(() => ({ ...IDLE_STATE, ...recoveredJob }));
  const wakeLockMutex = new Mutex();
  let abortController = new AbortController();
  let runCompletion = Promise.resolve();

  function isRunning(): boolean {
    return isJobRunning(store.getState().job);
  }

  // A scan neither waits for the wake lock nor depends on it.
  function setWakeLock(isHeld: boolean): void {
    wakeLockMutex
      .runExclusive(() => (isHeld ? wakeLock.acquire() : wakeLock.release()))
      .catch(noop);
  }

  async function publishStoppedJob(
    job: ScanJob,
    pauseReason: ScanPauseReason | null,
  ): Promise<void> {
    // If this write fails, the next launch resumes the job from its last commit.
    await saveJob(database, job, pauseReason).catch(noop);
    store.setState({ job, pauseReason, remainingMs: null });
  }

  async function executeRun(run: JobRun): Promise<void> {
    setWakeLock(true);
    try {
      await run.executeJob().finally(() => setWakeLock(false));
      store.setState({ job: run.committedJob, remainingMs: null });
    } catch (error) {
      await publishStoppedJob({ ...run.committedJob, state: 'paused' }, getPauseReason(error));
    }
  }

  /** Resolves to the job, unless there is none or it has ended. */
  async function abortRun(): Promise<ScanJob | null> {
    abortController.abort();
    await runCompletion;
    const { job } = store.getState();
    return job?.finishedAt === null ? job : null;
  }

  return {
    store,
    isRunning,
    waitUntilStopped: () => runCompletion,

    runJob(job) {
      store.setState({ ...IDLE_STATE, job });
      abortController = new AbortController();
      const run = new JobRun(dependencies, job, abortController.signal, store.setState);
      runCompletion = executeRun(run);
    },

    async pauseJob(pauseReason) {
      const job = await abortRun();
      if (job) await publishStoppedJob({ ...job, state: 'paused' }, pauseReason);
    },

    async cancelJob() {
      const job = await abortRun();
      const finishedAt = new Date(getCurrentTime()).toISOString();
      if (job) await publishStoppedJob({ ...job, state: 'cancelled', finishedAt }, null);
    },
  };
}
