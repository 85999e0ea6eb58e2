import { createStore, type StoreApi } from 'zustand/vanilla';

import { readStoredCounts } from '@/services/storage/storedCounts';
import type { Database } from '@/types/database';
import type { LibraryState } from '@/types/library';
import type { PhotoLibrary } from '@/types/photoLibrary';

import { createUnscannedCounts } from './libraryCounts';

/** Starts with the current access and the counts that the previous launch saved. */
export async function loadLibraryStore(
  database: Database,
  library: PhotoLibrary,
): Promise<StoreApi<LibraryState>> {
  const [access, counts] = await Promise.all([library.getAccess(), readStoredCounts(database)]);
  return createStore<LibraryState>(() => ({
    access,
    reconciliation: 'pending',
    counts: counts ?? createUnscannedCounts(0),
    indexRevision: 0,
  }));
}
