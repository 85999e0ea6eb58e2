import type { ReadonlyStore } from './common';
import type { ScanFilter, ScanJob } from './entities';
import type { PhotoReference } from './photoLibrary';

export type ScanScope =
  { type: 'days'; days: number } | { type: 'album'; albumId: string } | { type: 'all' };

export type ScopeCounts = { total: number; pending: number };

export type ScanPauseReason =
  | 'user'
  | 'background'
  | 'no-access'
  | 'library-error'
  | 'engine-errors'
  | 'disk-full'
  | 'database-busy'
  | 'database-error';

export type ScanState = {
  /**
   * The active job, or the last one that ended since launch. Its counters advance with each
   * photo, ahead of the batch commit.
   */
  job: ScanJob | null;
  /** Set while `job.state` is `paused`. */
  pauseReason: ScanPauseReason | null;
  /** A photo that the job has just read successfully. */
  currentPhoto: PhotoReference | null;
  /** Null until there is enough data for an estimate. */
  remainingMs: number | null;
};

/** Commands are safe in any order. A scan failure pauses the job and never rejects a command. */
export interface ScanService {
  readonly store: ReadonlyStore<ScanState>;
  countScope(scope: ScanScope, filter?: ScanFilter): Promise<ScopeCounts>;
  /** The scope of the last scan started with the `pending` filter, or the last 30 days. */
  getLastScope(): ScanScope;
  /**
   * Resolves once the job is in the store. It does nothing while a job is queued or running,
   * and replaces a paused job. `filter` defaults to `pending`.
   */
  startScan(scope: ScanScope, filter?: ScanFilter): Promise<void>;
  pauseScan(): Promise<void>;
  resumeScan(): Promise<void>;
  cancelScan(): Promise<void>;
  /** Resolves when no job is queued or running. */
  waitUntilIdle(): Promise<void>;
  /** Reads and saves one photo, also during a scan. Rejects if the result cannot be saved. */
  rescanPhoto(assetId: string): Promise<{ failReason: string | null }>;
}
