import type { Coordinates, EpochMs } from '@/types/common';
import type { RecognitionErrorCode, RecognizedLine } from '@/types/textRecognizer';

export const DEFAULT_PHOTO_SIZE = { width: 1200, height: 1600 };

/** One asset of the fake library, with the fake recognizer's result for it. Plain JSON. */
export type FakePhoto = {
  id: string;
  createdAt: EpochMs | null;
  /** Defaults to `createdAt`. */
  modifiedAt?: EpochMs | null;
  width?: number;
  height?: number;
  /** Defaults to `fake://<id>`. Must be unique. */
  uri?: string;
  isVideo?: boolean;
  coordinates?: Coordinates;
  albumTitles?: string[];
  keywords?: string[];
  /** Makes keyword and album writes fail for this asset. */
  isReadOnly?: boolean;
  /** Strings are laid out from top to bottom. */
  lines?: (string | RecognizedLine)[];
  /** Makes recognition throw. */
  recognitionError?: RecognitionErrorCode;
};
