/** The values of `AssetWriteResult.failReason`. Each is shown for a group of one or more photos. */
export const WRITE_FAIL_REASONS = {
  inaccessible: 'No longer in your library, or not shared with Wordlight.',
  refused: 'The photo library refused the change.',
  storageFull: 'There isn’t enough free space. Free up some storage and try again.',
  originalUnavailable:
    'Android hides photo locations from Wordlight, so they would be lost. Allow access to all photos in Settings.',
  albumUnavailable: 'The album is gone or can’t be added to.',
  keywordsUnsupported: 'This device can’t add keywords to photos. Create an album instead.',
  consentDeclined: 'Wordlight wasn’t allowed to change the photos. Try again and choose Allow.',
  unsupportedFormat: 'Only JPEG and PNG photos can take a keyword. Create an album instead.',
  secondImage: 'A keyword could damage HDR and portrait photos. Create an album instead.',
  motionVideo: 'A keyword could damage motion photos. Create an album instead.',
  extendedXmp: 'A keyword could damage the camera’s extra data. Create an album instead.',
  contentCredentials: 'A keyword would break the Content Credentials. Create an album instead.',
  unsupportedMetadata: 'The details stored in the file can’t be changed safely.',
  metadataFull: 'The file has no room for another keyword.',
  malformedFile: 'The file is damaged or incomplete.',
  fileTooLarge: 'Files over 50 MB can’t take a keyword. Create an album instead.',
  concurrentEdit: 'Another app was changing the photo. Try again.',
  verificationFailed: 'The keyword didn’t save correctly, so the change was undone.',
  restoreFailed: 'Saving was interrupted. Restart Wordlight to repair the photo from its backup.',
  aborted: 'Left unchanged, because another photo couldn’t be saved.',
} as const;

export type WriteErrorCode = keyof typeof WRITE_FAIL_REASONS;

/** Android reports errno, and SQLite its result code, only in the message of an error. */
const STORAGE_FULL_PATTERN = /ENOSPC|database or disk is full/;

/** A write that was refused or failed for a known cause. */
export class LibraryWriteError extends Error {
  constructor(
    readonly code: WriteErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'LibraryWriteError';
  }
}

export function getWriteErrorCode(error: unknown): WriteErrorCode {
  if (error instanceof LibraryWriteError) return error.code;
  if (!(error instanceof Error)) return 'refused';
  if ('code' in error && error.code === 'ERR_ORIGINAL_UNAVAILABLE') return 'originalUnavailable';
  return STORAGE_FULL_PATTERN.test(error.message) ? 'storageFull' : 'refused';
}
