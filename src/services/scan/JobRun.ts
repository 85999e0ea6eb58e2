import pLimit from 'p-limit';

import { assertAccessGranted, getAssetsById } from '@/services/library/libraryAccess';
import { CRASH_FAILURE, hasRecognizedText, type PhotoResult } from '@/services/library/photoResult';
import { pruneBaseline } from '@/services/storage/scanBaseline';
import { isJobPlanned, saveJob } from '@/services/storage/scanJobs';
import {
  dequeueItems,
  readQueueHead,
  setCrashState,
  type ScanQueueItem,
} from '@/services/storage/scanQueue';
import type { ScanJob } from '@/types/entities';
import type { PhotoAsset } from '@/types/photoLibrary';
import type { ScanState } from '@/types/scan';
import { getModificationTime } from '@/utils/assetDates';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { planJob } from './jobPlanner';
import { EngineFailureError } from './pauseReason';
import { raceWithAbort } from './raceWithAbort';
import { RemainingTimeEstimator } from './remainingTime';
import type { ScanDependencies } from './scanDependencies';

const MAX_CONSECUTIVE_ENGINE_ERRORS = 10;
const THUMBNAIL_INTERVAL_MS = 500;

function addResults(job: ScanJob, results: PhotoResult[]): ScanJob {
  return {
    ...job,
    done: job.done + results.length,
    failed: job.failed + results.filter((result) => result.failure).length,
    withText: job.withText + results.filter(hasRecognizedText).length,
  };
}

function createCrashResult(asset: PhotoAsset): PhotoResult {
  return { asset, photoText: null, failure: CRASH_FAILURE, coordinates: null, languageSet: '' };
}

/** One execution of a job, from a start or a resume until it is done, aborted or failed. */
export class JobRun {
  private readonly estimator = new RemainingTimeEstimator();
  private consecutiveEngineErrors = 0;
  private hasEngineFailed = false;
  private lastThumbnailTime = -Infinity;

  constructor(
    private readonly dependencies: ScanDependencies,
    /** The job as of the last commit. Published progress runs ahead of it. */
    public committedJob: ScanJob,
    private readonly signal: AbortSignal,
    private readonly onProgress: (progress: Partial<ScanState>) => void,
  ) {}

  /** Resolves when the job is done, or after an abort once the finished photos are committed. */
  async executeJob(): Promise<void> {
    const { database, getCurrentTime } = this.dependencies;
    const job = this.committedJob;
    const isPlanned = await isJobPlanned(database, job.id);
    const total = isPlanned ? job.total : await planJob(this.dependencies, job, this.signal);
    if (total === null) return;
    await this.updateJob({ state: 'running', total });
    this.onProgress({ job: this.committedJob });

    while (!this.signal.aborted) {
      const items = await readQueueHead(database);
      if (items.length === 0) {
        const finishedAt = new Date(getCurrentTime()).toISOString();
        await pruneBaseline(database);
        return this.updateJob({ state: 'done', finishedAt });
      }
      // Started before the batch, so that it has usually elapsed when the batch is committed.
      const eventLoopTurn = yieldToEventLoop();
      // After a crash, each suspect is a batch of its own, so that a second crash identifies it.
      await this.processBatch(items[0].crashState ? [items[0]] : items);
      if (this.hasEngineFailed) throw new EngineFailureError(MAX_CONSECUTIVE_ENGINE_ERRORS);
      // Android runs no timer in the background, so an aborted run must not wait for one.
      await raceWithAbort(eventLoopTurn, this.signal);
    }
  }

  private async updateJob(changes: Partial<ScanJob>): Promise<void> {
    const job = { ...this.committedJob, ...changes };
    await saveJob(this.dependencies.database, job);
    this.committedJob = job;
  }

  private async processBatch(items: ScanQueueItem[]): Promise<void> {
    const { library, photoReader } = this.dependencies;
    const assetIds = items.map((item) => item.assetId);
    const assets = await getAssetsById(library, assetIds);
    if (assets.size < items.length) assertAccessGranted(await library.getAccess());

    const results = new Map<ScanQueueItem, PhotoResult>();
    // The batch has its own limit, so that a rescan waits for one photo instead of all 20.
    await pLimit(photoReader.concurrency).map(items, async (item) => {
      const asset = assets.get(item.assetId);
      if (!asset || this.signal.aborted || this.hasEngineFailed) return;
      const result = await this.readItem(item, asset);
      if (!result) return;
      results.set(item, result);
      this.trackEngineErrors(item, result);
      this.publishCurrentPhoto(result);
      this.publishProgress([...results.values()]);
    });

    await this.commitBatch(
      items.filter((item) => results.has(item) || !assets.has(item.assetId)),
      // Queue order, so that photos of the same second get their keys newest first.
      items.flatMap((item) => results.get(item) ?? []),
    );
  }

  private async readItem(item: ScanQueueItem, asset: PhotoAsset): Promise<PhotoResult | null> {
    if (item.crashState === null) return this.readAsset(asset);
    if (item.crashState === 'crashed') return createCrashResult(asset);

    const { database } = this.dependencies;
    await setCrashState(database, item, 'reading');
    const result = await this.readAsset(asset);
    await setCrashState(database, item, 'suspect');
    return result;
  }

  /** Resolves to null on an abort, without waiting for a recognizer that may hang. */
  private readAsset(asset: PhotoAsset): Promise<PhotoResult | null> {
    return raceWithAbort(this.dependencies.photoReader.readPhoto(asset, this.signal), this.signal);
  }

  // A photo that is unreadable, is only in iCloud or has failed before says nothing about the
  // engine, so it neither increments nor resets the count.
  private trackEngineErrors(item: ScanQueueItem, { failure }: PhotoResult): void {
    const isEngineError = failure?.failCode === 'engine' || failure?.failCode === 'timeout';
    if (!failure) this.consecutiveEngineErrors = 0;
    if (isEngineError && !item.hasFailedBefore) this.consecutiveEngineErrors++;
    if (this.consecutiveEngineErrors >= MAX_CONSECUTIVE_ENGINE_ERRORS) this.hasEngineFailed = true;
  }

  // Only a photo that was read is safe to display: the image view would download a cloud-only
  // photo without consent. Each thumbnail is a second decode, so their rate is limited.
  private publishCurrentPhoto({ asset, failure }: PhotoResult): void {
    const currentTime = this.dependencies.getCurrentTime();
    if (failure || currentTime - this.lastThumbnailTime < THUMBNAIL_INTERVAL_MS) return;
    this.lastThumbnailTime = currentTime;
    this.onProgress({
      currentPhoto: { assetId: asset.id, modifiedAt: getModificationTime(asset) },
    });
  }

  private publishProgress(uncommittedResults: PhotoResult[]): void {
    const job = addResults(this.committedJob, uncommittedResults);
    this.estimator.recordPhoto(this.dependencies.getCurrentTime());
    this.onProgress({ job, remainingMs: this.estimator.estimateMs(job.total - job.done) });
  }

  /** Saves the results, the queue and the job's counters in one transaction. */
  private async commitBatch(finishedItems: ScanQueueItem[], results: PhotoResult[]): Promise<void> {
    if (finishedItems.length === 0) return;
    let job = this.committedJob;
    await this.dependencies.indexWriter.saveResults(results, {
      beforeCommit: async (transaction, accessibleResults) => {
        // A photo that was deleted or hidden since the job started is no longer part of it.
        const total = job.total - (finishedItems.length - accessibleResults.length);
        job = { ...addResults(job, accessibleResults), total };
        await dequeueItems(transaction, finishedItems);
        await saveJob(transaction, job);
      },
    });
    this.committedJob = job;
    this.onProgress({ job });
  }
}
