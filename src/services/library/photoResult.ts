import type { IndexEntry } from '@/services/storage/indexEntries';
import type { ScanRecord } from '@/services/storage/photoWrites';
import type { Coordinates, EpochMs } from '@/types/common';
import type { ScanFailureCode } from '@/types/entities';
import type { PhotoAsset } from '@/types/photoLibrary';
import type { PhotoText } from '@/types/textRecognizer';
import { getCreationTime, getModificationTime } from '@/utils/assetDates';

export type ScanFailure = { failCode: ScanFailureCode; failReason: string };

export const CRASH_FAILURE: ScanFailure = {
  failCode: 'crashed',
  failReason: 'Wordlight closed unexpectedly while reading this photo.',
};

export type ReadOutcome =
  { photoText: PhotoText; failure: null } | { photoText: null; failure: ScanFailure };

/** The outcome of reading one library photo. */
export type PhotoResult = ReadOutcome & {
  /** The asset as it was before the read. */
  asset: PhotoAsset;
  coordinates: Coordinates | null;
  languageSet: string;
  /** True for text from the editing extension or a shared image, which a scan must confirm. */
  isProvisional?: boolean;
};

export type PhotoWrite = {
  record: ScanRecord;
  previous: IndexEntry | undefined;
  /** True if only the status of `previous` changes. Otherwise `record` replaces it. */
  keepsText: boolean;
};

export function hasRecognizedText({ photoText }: ReadOutcome): boolean {
  return photoText !== null && photoText.text !== '';
}

function createRecord(
  result: PhotoResult,
  currentAsset: PhotoAsset,
  scannedAt: EpochMs,
): ScanRecord {
  const modifiedAt = getModificationTime(currentAsset);
  const isEdited = modifiedAt !== getModificationTime(result.asset);
  const hasText = hasRecognizedText(result);
  return {
    assetId: currentAsset.id,
    createdAt: getCreationTime(currentAsset),
    modifiedAt,
    status: isEdited || result.isProvisional ? 'stale' : 'scanned',
    failCode: null,
    failReason: null,
    languageSet: result.languageSet,
    hasText,
    isHidden: false,
    isEdited,
    scannedAt,
    coordinates: result.coordinates,
    photoText: hasText ? result.photoText : null,
  };
}

function markFailed(record: ScanRecord, failure: ScanFailure): ScanRecord {
  return { ...record, ...failure, status: 'failed' };
}

/** Decides how `result` changes the photo's row. Returns null if the row stays as it is. */
export function planPhotoWrite(
  result: PhotoResult,
  currentAsset: PhotoAsset,
  previous: IndexEntry | undefined,
  scannedAt: EpochMs,
): PhotoWrite | null {
  const { failure, isProvisional } = result;
  const record = createRecord(result, currentAsset, scannedAt);

  const isUnchanged = previous && !previous.isEdited && previous.modifiedAt === record.modifiedAt;
  // `record.isEdited` means that `result` is of an earlier version of the photo than `previous`.
  if (isUnchanged && (failure || isProvisional || record.isEdited)) {
    if (previous.status === 'scanned') return null;
    if (failure) {
      return { record: markFailed({ ...record, ...previous }, failure), previous, keepsText: true };
    }
    // As a stale photo it would join the next scan and terminate the app again.
    if (previous.failCode === 'crashed') {
      return { record: markFailed(record, CRASH_FAILURE), previous, keepsText: false };
    }
  }
  return { record: failure ? markFailed(record, failure) : record, previous, keepsText: false };
}
