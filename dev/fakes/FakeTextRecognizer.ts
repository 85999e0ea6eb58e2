import {
  RecognitionError,
  type Detection,
  type RecognitionLanguage,
  type RecognitionOptions,
  type RecognizedLine,
  type TextRecognizer,
} from '@/types/textRecognizer';

import type { FakePhotoLibrary } from './FakePhotoLibrary';

const MAX_LINE_PITCH = 0.08;

/** Gives each plain string a box, from top to bottom in one centred column. */
export function layOutLines(lines: (string | RecognizedLine)[]): RecognizedLine[] {
  const pitch = Math.min(MAX_LINE_PITCH, 0.8 / lines.length);
  const top = (1 - pitch * lines.length) / 2;
  return lines.map((line, index) =>
    typeof line === 'string'
      ? { text: line, x: 0.1, y: top + index * pitch, w: 0.8, h: pitch * 0.7, confidence: 0.95 }
      : line,
  );
}

/** Returns the fixed `lines` of a fake photo, or throws its `recognitionError`. */
export class FakeTextRecognizer implements TextRecognizer {
  concurrency = 2;
  /** The asset id of every `recognize` call, in call order. */
  readonly recognizedAssetIds: string[] = [];

  constructor(
    private readonly library: FakePhotoLibrary,
    private readonly findDetections: (text: string) => Detection[] = () => [],
  ) {}

  async recognize(
    assetUri: string,
    _languages: string[],
    options: RecognitionOptions = {},
  ): Promise<RecognizedLine[]> {
    const photo = this.library.findAccessiblePhotoByUri(assetUri);
    if (!photo) throw new RecognitionError('unreadable', `No accessible asset at ${assetUri}`);
    this.recognizedAssetIds.push(photo.id);

    const errorCode = photo.recognitionError;
    const isDownloaded = errorCode === 'cloud-only' && options.allowDownload;
    if (errorCode && !isDownloaded) {
      throw new RecognitionError(errorCode, `Simulated ${errorCode} error for asset ${photo.id}`);
    }
    return layOutLines(photo.lines ?? []);
  }

  async detectItems(text: string): Promise<Detection[]> {
    return this.findDetections(text);
  }

  async listLanguages(): Promise<RecognitionLanguage[]> {
    return [
      { code: 'en-US', name: 'English' },
      { code: 'de-DE', name: 'German' },
      { code: 'fr-FR', name: 'French' },
      { code: 'ja-JP', name: 'Japanese' },
    ];
  }
}
