import type { NormalizedBox, TextRange } from './common';

export type RecognizedLine = NormalizedBox & {
  text: string;
  /** 0 to 1. */
  confidence: number;
  /** Clockwise rotation of the text in degrees, if the recognizer reports it. */
  angle?: number;
};

export type DetectedItemKind = 'address' | 'phone' | 'link';

export type Detection = TextRange & { kind: DetectedItemKind; value: string };

/** `code` is a BCP 47 tag. `name` is for display. */
export type RecognitionLanguage = { code: string; name: string };

export type RecognitionOptions = {
  /** The part of the photo to read. The returned boxes are then relative to this region. */
  region?: NormalizedBox;
  /** Allows the download of a photo that is only in iCloud. */
  allowDownload?: boolean;
};

/** `unreadable` and `cloud-only` concern one photo. `engine` concerns the recognizer itself. */
export type RecognitionErrorCode = 'cloud-only' | 'unreadable' | 'engine' | 'timeout';

export class RecognitionError extends Error {
  constructor(
    readonly code: RecognitionErrorCode,
    message: string,
    /** Replaces the default failure sentence that the user sees for `code`. */
    readonly userMessage?: string,
  ) {
    super(message);
    this.name = 'RecognitionError';
  }
}

export interface TextRecognizer {
  /** How many `recognize` calls may run at once. */
  readonly concurrency: number;
  /** Returns lines in no set order. Rejects with a `RecognitionError`. */
  recognize(
    assetUri: string,
    languages: string[],
    options?: RecognitionOptions,
  ): Promise<RecognizedLine[]>;
  /** The platform data detector's matches, not yet validated. */
  detectItems(text: string): Promise<Detection[]>;
  listLanguages(): Promise<RecognitionLanguage[]>;
}

/** An image to read. The size is that of the upright image in pixels, or 0 when unknown. */
export type ImageInput = { uri: string; width: number; height: number };

export type PhotoText = {
  /** In reading order. No line is empty or contains a line break, NUL or a lone surrogate. */
  lines: RecognizedLine[];
  /** The lines joined with "\n". */
  text: string;
  /** Valid detections, without duplicates. */
  detections: Detection[];
};
