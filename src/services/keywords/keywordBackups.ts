import type { PhotoDates } from '@/services/storage/library-writes/keywordWriteRepository';
import type { EpochMs } from '@/types/common';

import { concatBytes, encodeUtf8, type ByteSplice } from './bytes';
import type { KeywordFileSystem } from './keywordFileSystem';

/** Holds all that recovery needs, so it does not depend on the index file. */
export type KeywordBackup = {
  assetId: string;
  /** The dates that the app reported for the photo before the write. */
  dates: PhotoDates;
  fileModifiedAt: EpochMs;
  splice: ByteSplice;
  original: Uint8Array;
};

/** A backup file is this header as one line of JSON, followed by the original file. */
type BackupHeader = Pick<KeywordBackup, 'dates' | 'fileModifiedAt'> & {
  splice: { start: number; end: number; replacement: number[] };
};

const FILE_EXTENSION = '.backup';
const LINE_FEED = 0x0a;

function getFileName(assetId: string): string {
  return encodeURIComponent(assetId) + FILE_EXTENSION;
}

export function saveBackup(files: KeywordFileSystem, backup: KeywordBackup): Promise<void> {
  const { assetId, dates, fileModifiedAt, splice, original } = backup;
  const header: BackupHeader = {
    dates,
    fileModifiedAt,
    splice: { ...splice, replacement: Array.from(splice.replacement) },
  };
  const content = concatBytes(encodeUtf8(JSON.stringify(header)), [LINE_FEED], original);
  return files.writeBackupFile(getFileName(assetId), content);
}

export async function loadBackup(
  files: KeywordFileSystem,
  assetId: string,
): Promise<KeywordBackup> {
  const content = await files.readBackupFile(getFileName(assetId));
  const headerEnd = content.indexOf(LINE_FEED);
  const header: BackupHeader = JSON.parse(new TextDecoder().decode(content.subarray(0, headerEnd)));
  return {
    ...header,
    assetId,
    splice: { ...header.splice, replacement: Uint8Array.from(header.splice.replacement) },
    original: content.subarray(headerEnd + 1),
  };
}

export function deleteBackup(files: KeywordFileSystem, assetId: string): Promise<void> {
  return files.deleteBackupFile(getFileName(assetId));
}

export async function listBackupAssetIds(files: KeywordFileSystem): Promise<string[]> {
  return (await files.listBackupFiles())
    .filter((fileName) => fileName.endsWith(FILE_EXTENSION))
    .map((fileName) => decodeURIComponent(fileName.slice(0, -FILE_EXTENSION.length)));
}

/** Deletes what a crash during `saveBackup` left. The photo was not yet changed at that point. */
export async function deleteIncompleteBackups(files: KeywordFileSystem): Promise<void> {
  for (const fileName of await files.listBackupFiles()) {
    if (fileName.endsWith('.tmp')) await files.deleteBackupFile(fileName);
  }
}
