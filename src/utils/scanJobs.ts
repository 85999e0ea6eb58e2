import type { ScanJob } from '@/types/entities';

/** Includes a job that is still being planned. */
export function isJobRunning(job: ScanJob | null): boolean {
  return job?.state === 'queued' || job?.state === 'running';
}

/** Running or paused. */
export function isJobActive(job: ScanJob | null): boolean {
  return job !== null && job.state !== 'done' && job.state !== 'cancelled';
}
