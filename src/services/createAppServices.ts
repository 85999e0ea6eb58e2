import { noop, once } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';

import type { AppServices } from '@/types/appServices';
import type { Database } from '@/types/database';
import type { PlatformServices } from '@/types/platformServices';

import { createResultActionService } from './actions/resultActionService';
import { createTextActionService } from './actions/textActionService';
import { createExtractionService } from './extraction/extractionService';
import { importExtensionInbox } from './extraction/inboxImport';
import { createDeletedTextEraser } from './library/deletedTextEraser';
import { createIndexWriter } from './library/indexWriter';
import { isAccessGranted } from './library/libraryAccess';
import { createLibraryService } from './library/libraryService';
import { loadLibraryStore } from './library/libraryStore';
import { createPhotoService } from './photos/photoService';
import { recoverJob } from './scan/jobRecovery';
import { createPhotoReader } from './scan/photoReader';
import { createScanService } from './scan/scanService';
import { createSearchService } from './search/searchService';
import { loadSettingsService } from './settings/settingsService';
import { openDatabase, toIndexOpenError } from './storage/openDatabase';
import { upgradeSearchIndex } from './storage/upgradeSearchIndex';
import { startSystemSearchSync } from './system-search/systemSearchSync';

async function composeServices(
  platform: PlatformServices,
  database: Database,
): Promise<Omit<AppServices, 'indexHealth'>> {
  const { recognizer, handoffs, systemSearchIndex, wakeLock, deviceLanguages } = platform;
  const adapters = platform.createLibraryAdapters(database);
  const common = {
    database,
    library: adapters.library,
    recognizer,
    getCurrentTime: () => platform.getCurrentTime(),
    createUuid: () => platform.createUuid(),
  };

  await upgradeSearchIndex(database);
  const settings = await loadSettingsService({ ...common, deviceLanguages });
  const settingsStore = settings.store;
  const libraryStore = await loadLibraryStore(database, adapters.library);
  const recoveredJob = await recoverJob(database);
  // A failure must not prevent the launch. The next share deletes the document again.
  await handoffs.deleteTextDocument().catch(noop);

  const textEraser = createDeletedTextEraser(database, handoffs);
  const indexWriter = createIndexWriter({
    ...common,
    libraryStore,
    onTextDeletion: textEraser.handleTextDeletion,
  });
  const photoReader = createPhotoReader({ ...common, settingsStore });
  const libraryService = createLibraryService({
    ...common,
    libraryStore,
    indexWriter,
    importInbox: (listing) => importExtensionInbox({ ...common, indexWriter }, listing),
  });
  const { filterAccessible } = libraryService;
  const scan = createScanService(
    { ...common, libraryService, indexWriter, photoReader, settings, wakeLock },
    recoveredJob,
  );
  const systemSearch =
    systemSearchIndex &&
    startSystemSearchSync({ database, systemSearchIndex, libraryStore, settingsStore });

  // Nothing waits for the recovery, which may prompt the user. The next launch retries a failure.
  const recoverWritesOnce = once(() => adapters.recoverInterruptedWrites().catch(noop));
  const unsubscribeFromLibrary = libraryStore.subscribe(({ access }) => {
    if (isAccessGranted(access)) void recoverWritesOnce();
  });

  return {
    library: libraryService,
    scan,
    settings,
    photos: createPhotoService({ ...common, filterAccessible }),
    search: createSearchService({ database, filterAccessible }),
    textActions: createTextActionService(handoffs),
    resultActions: createResultActionService({ ...common, writer: adapters.writer }),
    extraction: createExtractionService({ ...common, indexWriter, photoReader }),

    async handleForeground() {
      textEraser.setInBackground(false);
      await Promise.all([libraryService.handleForeground(), scan.handleForeground()]);
      await systemSearch?.synchronizeItems().catch(noop);
      await textEraser.finishErasure();
    },

    async handleBackground() {
      libraryService.handleBackground();
      textEraser.setInBackground(true);
      await scan.handleBackground();
    },

    async clearIndex() {
      try {
        await scan.cancelAndEraseIndex();
      } finally {
        // Compaction can fail after the rows were deleted.
        await Promise.all([systemSearch?.synchronizeItems(), handoffs.deleteTextDocument()]);
      }
    },

    async close() {
      unsubscribeFromLibrary();
      libraryService.close();
      systemSearch?.close();
      textEraser.setInBackground(true);
      await scan.handleBackground();
      await database.close();
    },
  };
}

/**
 * Opens the index and builds the services on it, without listing the library.
 * Rejects with an `IndexOpenError`, with the connection closed.
 */
export async function createAppServices(platform: PlatformServices): Promise<AppServices> {
  const indexHealth = createStore(() => ({ isDamaged: false }));
  const reportDamage = (): void => indexHealth.setState({ isDamaged: true });
  const database = await openDatabase(platform.databaseFile, reportDamage);
  try {
    return { ...(await composeServices(platform, database)), indexHealth };
  } catch (error) {
    await database.close().catch(noop);
    throw toIndexOpenError(error);
  }
}
