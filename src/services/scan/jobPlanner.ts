import { assertAccessGranted } from '@/services/library/libraryAccess';
import { replaceUnfinishedJob } from '@/services/storage/scanJobs';
import { enqueueItems } from '@/services/storage/scanQueue';
import type { ScanJob } from '@/types/entities';
import { getCreationTime } from '@/utils/assetDates';

import { raceWithAbort } from './raceWithAbort';
import type { ScanDependencies } from './scanDependencies';
import { getJobScope, selectByFilter, selectByScope } from './scanScope';

/**
 * Saves `job` and fills the queue with its photos, newest first.
 * Resolves to the photo count, or to null if `signal` is aborted during the listing.
 */
export async function planJob(
  { database, library, libraryService, indexWriter, settings }: ScanDependencies,
  job: ScanJob,
  signal: AbortSignal,
): Promise<number | null> {
  await replaceUnfinishedJob(database, { ...job, state: 'queued' });
  const snapshot = await raceWithAbort(libraryService.takeSnapshot(), signal);
  if (!snapshot) return null;
  assertAccessGranted(snapshot.access);

  const startTime = Date.parse(job.startedAt);
  const photosInScope = await selectByScope(snapshot.photos, getJobScope(job), library, startTime);
  const { recognitionLanguages } = settings.store.getState();
  const items = selectByFilter(photosInScope, job.filter, recognitionLanguages)
    .map(({ asset, state }) => ({
      assetId: asset.id,
      createdAt: getCreationTime(asset),
      hasFailedBefore: state?.status === 'failed',
    }))
    .sort((first, second) => second.createdAt - first.createdAt);

  // A retry of failed photos, for example, must not withdraw the offer to scan added ones.
  if (job.filter === 'pending') await indexWriter.recordBaseline(snapshot);
  await enqueueItems(database, items);
  return items.length;
}
