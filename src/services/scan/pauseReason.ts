import { NoAccessError } from '@/services/library/libraryAccess';
import { DatabaseError } from '@/services/storage/databaseErrors';
import type { ScanPauseReason } from '@/types/scan';

export class EngineFailureError extends Error {
  constructor(errorCount: number) {
    super(`The recognizer failed on ${errorCount} consecutive photos`);
    this.name = 'EngineFailureError';
  }
}

/** Maps the error that ended a job's run to the reason that the user sees. */
export function getPauseReason(error: unknown): ScanPauseReason {
  if (error instanceof EngineFailureError) return 'engine-errors';
  if (error instanceof NoAccessError) return 'no-access';
  if (!(error instanceof DatabaseError)) return 'library-error';
  if (error.code === 'full') return 'disk-full';
  return error.code === 'busy' ? 'database-busy' : 'database-error';
}
