import type { IsoDateTime, NormalizedBox, TextRange } from './common';
import type { DetectedItemKind, RecognitionErrorCode } from './textRecognizer';

export type ScanStatus = 'scanned' | 'failed' | 'stale';

/** `crashed`: reading this photo terminated the app. */
export type ScanFailureCode = RecognitionErrorCode | 'crashed';

export type ScannedPhoto = {
  assetId: string;
  scannedAt: IsoDateTime;
  assetModifiedAt: IsoDateTime;
  creationDate: IsoDateTime;
  latitude: number | null;
  longitude: number | null;
  /** The photo's lines in reading order, joined with "\n". */
  text: string;
  hasText: boolean;
  languageSet: string;
  status: ScanStatus;
  /** A sentence for the user. */
  failReason: string | null;
  failCode: ScanFailureCode | null;
};

export type TextBlock = NormalizedBox & {
  id: string;
  assetId: string;
  line: string;
  confidence: number;
};

/** `start` and `end` index into `ScannedPhoto.text`. */
export type DetectedItem = TextRange & {
  id: string;
  assetId: string;
  kind: DetectedItemKind;
  value: string;
};

export type ScanJobState = 'queued' | 'running' | 'paused' | 'done' | 'cancelled';

/**
 * Which photos of the scope a job reads.
 * - `pending`: unscanned, stale and failed photos.
 * - `changed`: photos added or edited since the last scan.
 * - `failed`: every failed photo, including one that crashed the app.
 * - `cloud-only`: photos that failed because they are only in iCloud.
 * - `other-languages`: photos scanned with a different language set.
 */
export type ScanFilter = 'pending' | 'changed' | 'failed' | 'cloud-only' | 'other-languages';

export type ScanJob = {
  id: string;
  scopeType: 'days' | 'album' | 'all';
  days: number | null;
  albumId: string | null;
  filter: ScanFilter;
  total: number;
  /** Includes failed photos. */
  done: number;
  failed: number;
  withText: number;
  state: ScanJobState;
  startedAt: IsoDateTime;
  finishedAt: IsoDateTime | null;
};

export type ResultAction = {
  id: string;
  type: 'keyword' | 'album';
  label: string;
  query: string;
  assetCount: number;
  createdAt: IsoDateTime;
  outcome: 'ok' | 'partial' | 'failed';
};

export type Settings = {
  /** Language codes of the recognizer, in priority order. Never empty. */
  recognitionLanguages: string[];
  /** The scope of the last scan, serialized. */
  lastScope: string;
  searchIndexVersion: number;
  isCloudDownloadAllowed: boolean;
  isSystemSearchEnabled: boolean;
};
