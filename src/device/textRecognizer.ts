import type { ImageErrorCode, TextRecognitionModule } from '@modules/text-recognition';
import { sortBy } from 'es-toolkit';

import { FULL_IMAGE_BOX } from '@/services/recognition/boxes';
import {
  listMlKitLanguages,
  orderVisionLanguages,
  selectMlKitScripts,
} from '@/services/recognition/engineLanguages';
import { mergeModelResults } from '@/services/recognition/mergeModelResults';
import {
  RecognitionError,
  type RecognitionErrorCode,
  type TextRecognizer,
} from '@/types/textRecognizer';

/** 64 MiB as a bitmap. A 12 or 16 MP photo is read at its full resolution. */
const MAX_PIXEL_COUNT = 4096 * 4096;
/** For the whole of a tiled image, of which the engine receives only one region. */
const MAX_TILED_PIXEL_COUNT = 2 * MAX_PIXEL_COUNT;
/** One photo is decoded while another is recognized. Vision is reported to hang above two. */
const CONCURRENCY = 2;

type ImageFailure = {
  nativeCode: ImageErrorCode;
  code: RecognitionErrorCode;
  userMessage?: string;
};

const IMAGE_FAILURES: ImageFailure[] = [
  { nativeCode: 'ERR_IMAGE_UNAVAILABLE', code: 'unreadable' },
  {
    nativeCode: 'ERR_IMAGE_DECODE',
    code: 'unreadable',
    userMessage: 'This photo is damaged, or in a format that this device cannot read.',
  },
  { nativeCode: 'ERR_IMAGE_IN_CLOUD', code: 'cloud-only' },
  {
    nativeCode: 'ERR_IMAGE_DOWNLOAD',
    code: 'cloud-only',
    userMessage: 'This photo could not be downloaded from iCloud. Check your connection.',
  },
];

function toRecognitionError(error: unknown): RecognitionError {
  const nativeCode = error instanceof Error && 'code' in error ? error.code : undefined;
  const failure = IMAGE_FAILURES.find((candidate) => candidate.nativeCode === nativeCode);
  return new RecognitionError(failure?.code ?? 'engine', String(error), failure?.userMessage);
}

export function createDeviceTextRecognizer(nativeModule: TextRecognitionModule): TextRecognizer {
  const isVision = nativeModule.engine === 'vision';

  return {
    concurrency: CONCURRENCY,

    async recognize(assetUri, languages, { region, allowDownload = false } = {}) {
      const engineLanguages = isVision
        ? orderVisionLanguages(languages)
        : selectMlKitScripts(languages);
      const options = {
        region: region ?? FULL_IMAGE_BOX,
        maxPixelCount: region ? MAX_TILED_PIXEL_COUNT : MAX_PIXEL_COUNT,
        allowDownload,
      };
      try {
        return mergeModelResults(await nativeModule.recognize(assetUri, engineLanguages, options));
      } catch (error) {
        throw toRecognitionError(error);
      }
    },

    async detectItems(text) {
      const matches = await nativeModule.detectItems(text);
      return matches.map((match) => ({ ...match, value: text.slice(match.start, match.end) }));
    },

    async listLanguages() {
      return sortBy(isVision ? await nativeModule.listLanguages() : listMlKitLanguages(), ['name']);
    },
  };
}
