import type { EpochMs } from '@/types/common';
import type { Database, SqlExecutor } from '@/types/database';
import type { ScanJob } from '@/types/entities';
import type { ScanPauseReason } from '@/types/scan';

export type StoredJob = { job: ScanJob; pauseReason: ScanPauseReason | null };

type JobRow = Omit<ScanJob, 'startedAt' | 'finishedAt'> & {
  startedAt: EpochMs;
  pauseReason: ScanPauseReason | null;
};

const IS_UNFINISHED = "state IN ('queued', 'running', 'paused')";

// A job first runs when its queue is complete, which `is_planned` remembers through a pause.
const UPSERT_JOB = `
  INSERT INTO scan_job (
    id, scope_type, days, album_id, filter, total, done, failed, with_text, state, started_at,
    finished_at, pause_reason
  )
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE
  SET total = excluded.total, done = excluded.done, failed = excluded.failed,
    with_text = excluded.with_text, state = excluded.state, finished_at = excluded.finished_at,
    pause_reason = excluded.pause_reason, is_planned = is_planned OR excluded.state = 'running'
`;

export function saveJob(
  executor: SqlExecutor,
  job: ScanJob,
  pauseReason: ScanPauseReason | null = null,
): Promise<void> {
  return executor.execute(UPSERT_JOB, [
    job.id,
    job.scopeType,
    job.days,
    job.albumId,
    job.filter,
    job.total,
    job.done,
    job.failed,
    job.withText,
    job.state,
    Date.parse(job.startedAt),
    job.finishedAt === null ? null : Date.parse(job.finishedAt),
    pauseReason,
  ]);
}

/** Saves `job` as the only unfinished job, with an empty queue. */
export function replaceUnfinishedJob(database: Database, job: ScanJob): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      `UPDATE scan_job SET state = 'cancelled', pause_reason = NULL, finished_at = ?
       WHERE ${IS_UNFINISHED}`,
      [Date.parse(job.startedAt)],
    );
    await transaction.execute('DELETE FROM scan_queue');
    await saveJob(transaction, job);
  });
}

/** True if `scan_queue` was filled completely for this job. */
export async function isJobPlanned(executor: SqlExecutor, jobId: string): Promise<boolean> {
  const sql = 'SELECT 1 FROM scan_job WHERE id = ? AND is_planned';
  return (await executor.queryRows(sql, [jobId])).length > 0;
}

/** The latest job, unless it is done or cancelled. */
export async function readUnfinishedJob(executor: SqlExecutor): Promise<StoredJob | null> {
  const [row] = await executor.queryRows<JobRow>(
    `SELECT id, scope_type AS scopeType, days, album_id AS albumId, filter, total, done, failed,
       with_text AS withText, state, started_at AS startedAt, pause_reason AS pauseReason
     FROM scan_job WHERE rowid = (SELECT max(rowid) FROM scan_job) AND ${IS_UNFINISHED}`,
  );
  if (!row) return null;
  const { pauseReason, startedAt, ...fields } = row;
  const job = { ...fields, startedAt: new Date(startedAt).toISOString(), finishedAt: null };
  return { job, pauseReason };
}
