import { Mutex } from 'async-mutex';
import { chunk, noop, once } from 'es-toolkit';

import { LibraryWriteError, type WriteErrorCode } from '@/services/library-writes/writeFailReasons';
import { catchWriteError, createWriteResult } from '@/services/library-writes/writeResults';
import type { ProgressListener } from '@/types/common';
import type { AssetWriteResult, LibraryWriter } from '@/types/libraryWriter';

import { deleteIncompleteBackups, listBackupAssetIds } from './keywordBackups';
import { recoverKeywordWrite, writeKeyword, type TransactionContext } from './keywordTransaction';

type Dependencies = Omit<TransactionContext, 'requireConsent'>;

type FileKeywordWriter = Pick<LibraryWriter, 'addKeyword'> & {
  recoverInterruptedWrites(): Promise<void>;
};

/** The limit of `MediaStore.createWriteRequest`. */
const MAX_ASSETS_PER_CONSENT = 2000;

export function createFileKeywordWriter(dependencies: Dependencies): FileKeywordWriter {
  const { files } = dependencies;
  // Recovery must not see the backup of a write that is still running.
  const mutex = new Mutex();

  /** The context asks for consent once, when the first of `assetIds` needs a write. */
  function createContext(assetIds: string[]): TransactionContext {
    const requireConsent = once(async () => {
      if (!(await files.requestWriteConsent(assetIds))) {
        throw new LibraryWriteError('consentDeclined', 'Write request was declined');
      }
    });
    return { ...dependencies, requireConsent };
  }

  async function addKeywordToPhoto(
    context: TransactionContext,
    assetId: string,
    label: string,
  ): Promise<void> {
    // A new backup would replace the only intact copy of a half-written photo.
    if ((await listBackupAssetIds(files)).includes(assetId)) {
      await recoverKeywordWrite(context, assetId);
    }
    await writeKeyword(context, assetId, label);
  }

  async function addKeyword(
    assetIds: string[],
    label: string,
    onProgress: ProgressListener,
  ): Promise<AssetWriteResult[]> {
    const results: AssetWriteResult[] = [];
    let abortCode: WriteErrorCode | null = null;

    for (const batch of chunk(assetIds, MAX_ASSETS_PER_CONSENT)) {
      const context = createContext(batch);
      for (const assetId of batch) {
        const errorCode: WriteErrorCode | null =
          abortCode ?? (await catchWriteError(addKeywordToPhoto(context, assetId, label)));
        if (errorCode === 'consentDeclined') abortCode = 'consentDeclined';
        // Storage that fails a rollback could damage every further photo.
        if (errorCode === 'restoreFailed') abortCode = 'aborted';
        results.push(createWriteResult(assetId, errorCode));
        onProgress(results.length);
      }
    }
    return results;
  }

  async function recoverInterruptedWrites(): Promise<void> {
    for (const assetId of await listBackupAssetIds(files)) {
      // On failure the backup remains, and the next launch tries again.
      await recoverKeywordWrite(createContext([assetId]), assetId).catch(noop);
    }
    await deleteIncompleteBackups(files);
  }

  return {
    addKeyword: (assetIds, label, onProgress) =>
      mutex.runExclusive(() => addKeyword(assetIds, label, onProgress)),
    recoverInterruptedWrites: () => mutex.runExclusive(recoverInterruptedWrites),
  };
}
