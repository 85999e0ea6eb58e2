import {
  RecognitionError,
  type Detection,
  type RecognitionLanguage,
  type RecognitionOptions,
  type RecognizedLine,
  type TextRecognizer,
} from '@/types/textRecognizer';

import { cropLines, layOutLines } from './fakeLines';
import type { FakePhotoLibrary } from './FakePhotoLibrary';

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
    const lines = layOutLines(photo.lines ?? []);
    return options.region ? cropLines(lines, options.region) : lines;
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
