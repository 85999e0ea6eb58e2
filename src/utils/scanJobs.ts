import type { ScanJob } from '@/types/entities';

export function isJobActive(job: ScanJob | null): boolean {
  return job !== null && job.state !== 'done' && job.state !== 'cancelled';
}
