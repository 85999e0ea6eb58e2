import { createStore, type StoreApi } from 'zustand/vanilla';

import { readLibraryTotal, readStatusGroups } from '@/services/storage/storedCounts';
import type { Database } from '@/types/database';
import type { LibraryState } from '@/types/library';
import type { PhotoLibrary } from '@/types/photoLibrary';

import { adjustCounts, createUnscannedCounts } from './libraryCounts';

/** Starts with the current access, the index's counts and the last known library total. */
export async function loadLibraryStore(
  database: Database,
  library: PhotoLibrary,
): Promise<StoreApi<LibraryState>> {
  const [access, total, groups] = await Promise.all([
    library.getAccess(),
    readLibraryTotal(database),
    readStatusGroups(database),
  ]);
  return createStore<LibraryState>(() => ({
    access,
    reconciliation: 'pending',
    counts: adjustCounts(createUnscannedCounts(total), groups),
    indexRevision: 0,
  }));
}
