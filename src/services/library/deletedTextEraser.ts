import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

import { clearErasureRequests, countErasureRequests } from '@/services/storage/erasureRequests';
import {
  continueFullTextMerge,
  startFullTextMerge,
  truncateWriteAheadLog,
} from '@/services/storage/indexErasure';
import type { Database } from '@/types/database';
import type { SystemHandoffs } from '@/types/system';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

/** No method rejects: the next return to the foreground repeats a step that failed. */
type DeletedTextEraser = {
  /** Starts the erasure and returns at once. */
  handleTextDeletion(): void;
  /** Continues an erasure that a crash, a failure or the background interrupted. */
  finishErasure(): Promise<void>;
  /** iOS terminates an app that is suspended during a write, so none starts in the background. */
  setInBackground(isInBackground: boolean): void;
};

/**
 * Erases the text that outlives the rows of a deleted photo: in the full-text segments, in the
 * write-ahead log and in the last shared text document.
 */
export function createDeletedTextEraser(
  database: Database,
  handoffs: SystemHandoffs,
): DeletedTextEraser {
  const mutex = new Mutex();
  let isInBackground = false;

  async function finishMerge(): Promise<void> {
    while (!isInBackground && (await continueFullTextMerge(database))) await yieldToEventLoop();
  }

  async function eraseFromIndex(): Promise<void> {
    const requestCount = await countErasureRequests(database);
    if (requestCount === 0) return;
    // A merge in progress may already have copied the deleted words, so a new one must follow it.
    await finishMerge();
    if (isInBackground) return;
    await startFullTextMerge(database);
    await finishMerge();
    if (isInBackground) return;
    await truncateWriteAheadLog(database);
    await clearErasureRequests(database, requestCount);
  }

  function finishErasure(): Promise<void> {
    return mutex.runExclusive(eraseFromIndex).catch(noop);
  }

  return {
    handleTextDeletion() {
      void finishErasure();
      handoffs.deleteTextDocument().catch(noop);
    },

    finishErasure,

    setInBackground(value) {
      isInBackground = value;
    },
  };
}
