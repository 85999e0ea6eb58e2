import { chunk, noop, once } from 'es-toolkit';

import { LibraryWriteError, type WriteErrorCode } from '@/services/library-writes/writeFailReasons';
import { catchWriteError, createWriteResult } from '@/services/library-writes/writeResults';
import type { ProgressListener } from '@/types/common';
import type { AssetWriteResult, LibraryWriter } from '@/types/libraryWriter';

import { deleteIncompleteBackups, listBackupAssetIds } from './keywordBackups';
import { recoverKeywordWrite, writeKeyword, type TransactionContext } from './keywordTransaction';

type Dependencies = Omit<TransactionContext, 'requireConsent'>;

type FileKeywordWriter = Pick<LibraryWriter, 'addKeyword'> & {
  /** Ends an interrupted write of `assetId`, if any. Rejects if the file may be half-written. */
  recoverPhoto(assetId: string): Promise<void>;
  recoverInterruptedWrites(): Promise<void>;
};

/** The limit of `MediaStore.createWriteRequest`. */
const MAX_ASSETS_PER_CONSENT = 2000;

/** Calls must not overlap: recovery would take a running write for an interrupted one. */
export function createFileKeywordWriter(dependencies: Dependencies): FileKeywordWriter {
  const { files, library } = dependencies;

  async function requestConsent(assetIds: string[]): Promise<void> {
    if (!(await files.requestWriteConsent(assetIds))) {
      throw new LibraryWriteError('consentDeclined', 'Write request was declined');
    }
  }

  /** The context asks for consent once, when the first of `assetIds` needs a write. */
  function createBatchContext(assetIds: string[]): TransactionContext {
    const requireConsent = once(async () => {
      // MediaStore rejects the whole request if it names one deleted photo.
      const photos = await library.getPhotos(assetIds);
      await requestConsent(photos.map((photo) => photo.id));
    });
    return { ...dependencies, requireConsent };
  }

  async function recoverPhoto(assetId: string): Promise<void> {
    if (!(await listBackupAssetIds(files)).includes(assetId)) return;
    const requireConsent = (): Promise<void> => requestConsent([assetId]);
    await recoverKeywordWrite({ ...dependencies, requireConsent }, assetId);
  }

  async function addKeywordToPhoto(
    context: TransactionContext,
    assetId: string,
    label: string,
  ): Promise<void> {
    // A new backup would replace the only intact copy of a half-written photo.
    await recoverPhoto(assetId);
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
      const context = createBatchContext(batch);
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
      await recoverPhoto(assetId).catch(noop);
    }
    await deleteIncompleteBackups(files);
  }

  return { addKeyword, recoverPhoto, recoverInterruptedWrites };
}
