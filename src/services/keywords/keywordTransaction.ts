import { isWholeLibraryAccessible } from '@/services/library/libraryAccess';
import { getPhotoOrThrow } from '@/services/library-writes/getPhotoOrThrow';
import { LibraryWriteError } from '@/services/library-writes/writeFailReasons';
import {
  beginKeywordWrite,
  endKeywordWrite,
} from '@/services/storage/library-writes/keywordWriteRepository';
import type { EpochMs } from '@/types/common';
import type { Database } from '@/types/database';
import type { PhotoLibrary } from '@/types/photoLibrary';

import { applySplice } from './bytes';
import { classifyInterruptedWrite, type InterruptedWriteState } from './interruptedWrite';
import { deleteBackup, loadBackup, saveBackup, type KeywordBackup } from './keywordBackups';
import type { KeywordFileSystem } from './keywordFileSystem';
import { createKeywordSplice } from './keywordSplice';

export type TransactionContext = {
  database: Database;
  /** Must report the dates from before any earlier keyword write. */
  library: PhotoLibrary;
  files: KeywordFileSystem;
  /** Rejects if the user does not allow the write. */
  requireConsent(): Promise<void>;
};

/** The file is held in memory several times over, and the Java heap may be 192 MB. */
export const MAX_FILE_SIZE = 50_000_000;

async function overwriteAndVerify(
  files: KeywordFileSystem,
  { assetId, fileModifiedAt }: KeywordBackup,
  content: Uint8Array,
): Promise<void> {
  await files.overwritePhoto(assetId, content, fileModifiedAt);
  if (!(await files.hasContent(assetId, content))) {
    throw new LibraryWriteError('verificationFailed', `Content of ${assetId} differs after write`);
  }
}

async function beginTransaction(
  { database, files }: TransactionContext,
  backup: KeywordBackup,
): Promise<void> {
  await saveBackup(files, backup);
  try {
    await beginKeywordWrite(database, backup.assetId, backup.dates);
  } catch (error) {
    // The photo is unchanged, and its backup may have used the last free space.
    await deleteBackup(files, backup.assetId);
    throw error;
  }
}

/** Releases the backup of a file that is verified, edited or deleted. */
async function endTransaction(
  { database, files }: TransactionContext,
  { assetId, dates }: KeywordBackup,
  ownModificationTimes: EpochMs[],
): Promise<void> {
  await endKeywordWrite(database, assetId, dates, ownModificationTimes);
  await deleteBackup(files, assetId);
}

/** Records the modification time of a verified file as ours, and ends the transaction. */
async function commitTransaction(
  context: TransactionContext,
  backup: KeywordBackup,
  earlierModificationTimes: EpochMs[] = [],
): Promise<void> {
  try {
    const { modifiedAt } = await context.files.getFileInfo(backup.assetId);
    await endTransaction(context, backup, [...earlierModificationTimes, modifiedAt]);
  } catch {
    // The photo is intact. Its backup remains, so the next launch repeats this step.
  }
}

async function restoreOriginal(context: TransactionContext, backup: KeywordBackup): Promise<void> {
  const { files } = context;
  // MediaStore may still report this time after the restore.
  const { modifiedAt } = await files.getFileInfo(backup.assetId);
  if (!(await files.hasContent(backup.assetId, backup.original))) {
    await overwriteAndVerify(files, backup, backup.original);
  }
  await commitTransaction(context, backup, [modifiedAt]);
}

/** Returns null if the photo already has the keyword. Writes nothing. */
async function prepareBackup(
  { library, files }: TransactionContext,
  assetId: string,
  label: string,
): Promise<KeywordBackup | null> {
  const { createdAt, modifiedAt } = await getPhotoOrThrow(library, assetId);
  const { byteLength, modifiedAt: fileModifiedAt } = await files.getFileInfo(assetId);
  if (byteLength > MAX_FILE_SIZE) {
    throw new LibraryWriteError('fileTooLarge', `File size ${byteLength} exceeds ${MAX_FILE_SIZE}`);
  }
  const original = await files.readOriginal(assetId);
  const splice = createKeywordSplice(original, label);
  return splice && { assetId, dates: { createdAt, modifiedAt }, fileModifiedAt, splice, original };
}

/** Adds `label` to one file. A backup exists for as long as the file can be half-written. */
export async function writeKeyword(
  context: TransactionContext,
  assetId: string,
  label: string,
): Promise<void> {
  const { files } = context;
  const backup = await prepareBackup(context, assetId, label);
  if (!backup) return;
  const updated = applySplice(backup.original, backup.splice);

  await context.requireConsent();
  await beginTransaction(context, backup);
  // This check comes last, because the consent dialog and the database can block for any duration.
  if (!(await files.hasContent(assetId, backup.original))) {
    await endTransaction(context, backup, []);
    throw new LibraryWriteError('concurrentEdit', `Content of ${assetId} changed before write`);
  }

  try {
    await overwriteAndVerify(files, backup, updated);
  } catch (error) {
    await restoreOriginal(context, backup).catch(() => {
      throw new LibraryWriteError('restoreFailed', `Rollback of ${assetId} failed`);
    });
    throw error;
  }
  await commitTransaction(context, backup);
}

async function readWriteState(
  files: KeywordFileSystem,
  { assetId, original, splice }: KeywordBackup,
): Promise<InterruptedWriteState> {
  const updated = applySplice(original, splice);
  // An edited file may be too large to read.
  if ((await files.getFileInfo(assetId)).byteLength > updated.length) return 'edited';
  return classifyInterruptedWrite(await files.readOriginal(assetId), original, updated);
}

/** Ends the interrupted write of `assetId`. Rejects, and keeps the backup, if it cannot yet. */
export async function recoverKeywordWrite(
  context: TransactionContext,
  assetId: string,
): Promise<void> {
  const { library, files } = context;
  const backup = await loadBackup(files, assetId);
  if (!(await files.hasPhoto(assetId))) {
    if (await isWholeLibraryAccessible(library)) return endTransaction(context, backup, []);
    throw new LibraryWriteError('inaccessible', `assetId ${assetId} is not accessible`);
  }

  let writeState = await readWriteState(files, backup);
  if (writeState === 'half-written') {
    await context.requireConsent();
    // Another app may have replaced the file while the consent dialog was open.
    writeState = await readWriteState(files, backup);
  }

  switch (writeState) {
    case 'intact':
      return commitTransaction(context, backup);
    case 'edited':
      return endTransaction(context, backup, []);
    case 'half-written':
      return restoreOriginal(context, backup);
  }
}
