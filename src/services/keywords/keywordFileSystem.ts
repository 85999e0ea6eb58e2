import type { EpochMs } from '@/types/common';

/** The file operations of a keyword write. */
export interface KeywordFileSystem {
  /** Shows the system's consent dialog and resolves to the user's answer. */
  requestWriteConsent(assetIds: string[]): Promise<boolean>;
  /** Also true for a photo in the trash. */
  hasPhoto(assetId: string): Promise<boolean>;
  /** Reads the file itself, since MediaStore updates its columns some time after a write. */
  getFileInfo(assetId: string): Promise<{ byteLength: number; modifiedAt: EpochMs }>;
  /** Rejects with the code `ERR_ORIGINAL_UNAVAILABLE` if the system would redact the location. */
  readOriginal(assetId: string): Promise<Uint8Array>;
  /** Compares natively, since a loop over megabytes would block the JavaScript thread. */
  hasContent(assetId: string, content: Uint8Array): Promise<boolean>;
  /** Writes in place and syncs. Sets the modification time where the system permits it. */
  overwritePhoto(assetId: string, content: Uint8Array, modifiedAt: EpochMs): Promise<void>;
  /** Writes `<fileName>.tmp` in the no-backup directory, syncs it and renames it. */
  writeBackupFile(fileName: string, content: Uint8Array): Promise<void>;
  readBackupFile(fileName: string): Promise<Uint8Array>;
  listBackupFiles(): Promise<string[]>;
  deleteBackupFile(fileName: string): Promise<void>;
}
