import pTimeout from 'p-timeout';

import {
  RecognitionError,
  type ImageInput,
  type PhotoText,
  type RecognitionOptions,
  type RecognizedLine,
  type TextRecognizer,
} from '@/types/textRecognizer';

import { buildPhotoText } from './buildPhotoText';
import { sanitizeLines } from './sanitizeLines';
import { mergeTiles, type Tile } from './tiles/mergeTiles';
import { planTiles } from './tiles/planTiles';

/** Vision compiles its models during the first call, which can take a minute. */
export const RECOGNITION_TIMEOUT_MS = 90_000;
/** Also covers the download of an original from iCloud on a slow connection. */
export const DOWNLOAD_TIMEOUT_MS = 300_000;

type ReadOptions = { languages: string[]; allowDownload: boolean };

/** Reads the text of one image. Pass a rejection to `describeRecognitionFailure`. */
export async function readPhotoText(
  recognizer: TextRecognizer,
  { uri, width, height }: ImageInput,
  { languages, allowDownload }: ReadOptions,
): Promise<PhotoText> {
  const timeoutMs = allowDownload ? DOWNLOAD_TIMEOUT_MS : RECOGNITION_TIMEOUT_MS;
  const recognizeLines = (options: RecognitionOptions): Promise<RecognizedLine[]> =>
    pTimeout(recognizer.recognize(uri, languages, options), {
      milliseconds: timeoutMs,
      fallback: () => {
        throw new RecognitionError('timeout', `recognize did not settle within ${timeoutMs} ms`);
      },
    });

  const aspectRatio = width > 0 && height > 0 ? width / height : 1;
  const regions = planTiles(width, height);
  if (regions.length === 0) {
    return buildPhotoText(recognizer, await recognizeLines({ allowDownload }), aspectRatio);
  }

  // Sequential, because the caller counts one photo as one of the recognizer's concurrent calls.
  const tiles: Tile[] = [];
  for (const region of regions) {
    tiles.push({ region, lines: sanitizeLines(await recognizeLines({ allowDownload, region })) });
  }
  return buildPhotoText(recognizer, mergeTiles(tiles, aspectRatio), aspectRatio);
}
