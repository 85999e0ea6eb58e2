import { Mutex } from 'async-mutex';
import { noop, uniqBy } from 'es-toolkit';
import pTimeout from 'p-timeout';

import { isAccessGranted } from '@/services/library/libraryAccess';
import {
  deleteOutboxRows,
  readOutboxRows,
  readSystemSearchStatus,
  setSystemSearchStatus,
  type OutboxRow,
  type SystemSearchStatus,
} from '@/services/storage/systemSearchOutbox';
import type { ReadonlyStore } from '@/types/common';
import type { Database } from '@/types/database';
import type { Settings } from '@/types/entities';
import type { LibraryState } from '@/types/library';
import type { SystemSearchIndex, SystemSearchItem } from '@/types/system';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

const OUTBOX_PAGE_SIZE = 200;
const MAX_TITLE_LENGTH = 80;
const SYSTEM_CALL_TIMEOUT_MS = 30_000;

type SystemSearchSync = {
  /** Empties, refills or updates the system index, as the setting and photo access require. */
  synchronizeItems(): Promise<void>;
  close(): void;
};

type Dependencies = {
  database: Database;
  systemSearchIndex: SystemSearchIndex;
  libraryStore: ReadonlyStore<LibraryState>;
  settingsStore: ReadonlyStore<Settings>;
};

function createTitle(text: string): string {
  const [firstLine] = text.split('\n', 1);
  return [...firstLine].slice(0, MAX_TITLE_LENGTH).join('');
}

function applyTimeout(systemCall: Promise<void>): Promise<void> {
  return pTimeout(systemCall, { milliseconds: SYSTEM_CALL_TIMEOUT_MS });
}

/**
 * Mirrors the visible photos with text into system search, following both stores. Progress is
 * recorded after each system call, so a crash or a failure only repeats an idempotent call.
 */
export function startSystemSearchSync(dependencies: Dependencies): SystemSearchSync {
  const { database, systemSearchIndex, libraryStore, settingsStore } = dependencies;
  const mutex = new Mutex();

  function isEnabled(): boolean {
    const { access } = libraryStore.getState();
    return settingsStore.getState().isSystemSearchEnabled && isAccessGranted(access);
  }

  function setStatus(status: SystemSearchStatus): Promise<void> {
    return database.runTransaction((transaction) => setSystemSearchStatus(transaction, status));
  }

  async function sendRows(rows: OutboxRow[]): Promise<void> {
    const items: SystemSearchItem[] = [];
    const deletedIds: string[] = [];
    for (const { assetId, createdAt, text } of uniqBy(rows, (row) => row.assetId)) {
      if (text === null) deletedIds.push(assetId);
      else items.push({ assetId, createdAt, text, title: createTitle(text) });
    }
    if (deletedIds.length > 0) await applyTimeout(systemSearchIndex.deleteItems(deletedIds));
    if (items.length > 0) await applyTimeout(systemSearchIndex.upsertItems(items));
  }

  async function flushOutbox(): Promise<void> {
    while (isEnabled()) {
      const rows = await readOutboxRows(database, OUTBOX_PAGE_SIZE);
      if (rows.length === 0) return;
      await sendRows(rows);
      await deleteOutboxRows(database, rows[rows.length - 1].id);
      if (rows.length < OUTBOX_PAGE_SIZE) return;
      await yieldToEventLoop();
    }
  }

  async function updateStatus(): Promise<void> {
    const status = await readSystemSearchStatus(database);
    const targetStatus = isEnabled() ? 'tracking' : 'empty';
    if (status === targetStatus) return;
    if (status === 'tracking') await setStatus('unknown');
    if (status !== 'empty') await applyTimeout(systemSearchIndex.deleteAllItems());
    await setStatus(targetStatus);
  }

  function synchronizeItems(): Promise<void> {
    return mutex.runExclusive(async () => {
      await updateStatus();
      await flushOutbox();
    });
  }

  // Work that fails here is repeated on the next return to the foreground.
  const unsubscribeFromLibrary = libraryStore.subscribe((state, previous) => {
    if (state.access !== previous.access) synchronizeItems().catch(noop);
    if (state.indexRevision !== previous.indexRevision) mutex.runExclusive(flushOutbox).catch(noop);
  });
  const unsubscribeFromSettings = settingsStore.subscribe(({ isSystemSearchEnabled }, previous) => {
    if (isSystemSearchEnabled !== previous.isSystemSearchEnabled) synchronizeItems().catch(noop);
  });

  return {
    synchronizeItems,

    close() {
      unsubscribeFromLibrary();
      unsubscribeFromSettings();
    },
  };
}
