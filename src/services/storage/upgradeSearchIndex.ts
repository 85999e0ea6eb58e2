import { rebuildSearchIndex, SEARCH_INDEX_VERSION } from '@/services/search/searchIndexWriter';
import type { Database } from '@/types/database';

import { readStoredSettings, saveSettings } from './storedSettings';

/** Rebuilds the search tables if the stored `searchIndexVersion` is not the current one. */
export async function upgradeSearchIndex(database: Database): Promise<void> {
  const { searchIndexVersion } = await readStoredSettings(database);
  if (searchIndexVersion === SEARCH_INDEX_VERSION) return;
  await database.runTransaction(async (transaction) => {
    await rebuildSearchIndex(transaction);
    await saveSettings(transaction, { searchIndexVersion: SEARCH_INDEX_VERSION });
  });
}
