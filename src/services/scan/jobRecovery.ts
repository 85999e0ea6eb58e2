import { noop } from 'es-toolkit';

import { readUnfinishedJob, saveJob, type StoredJob } from '@/services/storage/scanJobs';
import { recordCrash } from '@/services/storage/scanQueue';
import type { Database } from '@/types/database';
import type { ScanJob } from '@/types/entities';

/** Loads the unfinished job as paused. One that is not stored as paused was ended by a crash. */
export async function recoverJob(database: Database): Promise<StoredJob | null> {
  const stored = await readUnfinishedJob(database);
  if (!stored || stored.job.state === 'paused') return stored;

  const job: ScanJob = { ...stored.job, state: 'paused' };
  const recovery = database.runTransaction(async (transaction) => {
    await recordCrash(transaction);
    await saveJob(transaction, job, 'background');
  });
  // A full disk must not prevent the launch: search needs no write.
  await recovery.catch(noop);
  return { job, pauseReason: 'background' };
}
