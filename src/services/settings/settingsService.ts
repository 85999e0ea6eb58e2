import { createStore } from 'zustand/vanilla';

import { SEARCH_INDEX_VERSION } from '@/services/search/searchIndexWriter';
import { readStoredSettings, saveSettings } from '@/services/storage/storedSettings';
import type { SettingsService } from '@/types/appServices';
import type { Database } from '@/types/database';
import type { Settings } from '@/types/entities';
import type { TextRecognizer } from '@/types/textRecognizer';

import { selectDefaultLanguages } from './recognitionLanguages';

type Dependencies = { database: Database; recognizer: TextRecognizer; deviceLanguages: string[] };

// The default is not saved, so it follows the device until the user chooses languages.
async function getDefaultLanguages(dependencies: Dependencies): Promise<string[]> {
  // Search must work even if the recognizer does not.
  const languages = await dependencies.recognizer.listLanguages().catch(() => []);
  const supportedCodes = languages.map((language) => language.code);
  return selectDefaultLanguages(dependencies.deviceLanguages, supportedCodes);
}

export async function loadSettingsService(dependencies: Dependencies): Promise<SettingsService> {
  const { database, recognizer } = dependencies;
  const stored = await readStoredSettings(database);
  const settings: Settings = {
    lastScope: '',
    isCloudDownloadAllowed: false,
    isSystemSearchEnabled: true,
    ...stored,
    recognitionLanguages: stored.recognitionLanguages ?? (await getDefaultLanguages(dependencies)),
    searchIndexVersion: SEARCH_INDEX_VERSION,
  };
  const store = createStore<Settings>(() => settings);

  return {
    store,
    listLanguages: () => recognizer.listLanguages(),

    async updateSettings(changes) {
      if (changes.recognitionLanguages?.length === 0) {
        throw new RangeError('recognitionLanguages must contain at least one language code');
      }
      await saveSettings(database, changes);
      store.setState(changes);
    },
  };
}
