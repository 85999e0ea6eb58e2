import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';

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
  let isMergeRequired = false;
  let isInBackground = false;

  async function finishMerge(): Promise<void> {
    while (!isInBackground && (await continueFullTextMerge(database))) await yieldToEventLoop();
  }

  async function eraseFromIndex(): Promise<void> {
    // A merge in progress may already have copied the deleted words, so a new one must follow it.
    await finishMerge();
    if (isMergeRequired && !isInBackground) {
      await startFullTextMerge(database);
      isMergeRequired = false;
      await finishMerge();
    }
    if (!isInBackground) await truncateWriteAheadLog(database);
  }

  function finishErasure(): Promise<void> {
    return mutex.runExclusive(eraseFromIndex).catch(noop);
  }

  return {
    handleTextDeletion() {
      isMergeRequired = true;
      void finishErasure();
      handoffs.deleteTextDocument().catch(noop);
    },

    finishErasure,

    setInBackground(value) {
      isInBackground = value;
    },
  };
}
