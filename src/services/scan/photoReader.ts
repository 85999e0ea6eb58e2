import pLimit from 'p-limit';

import { getCoordinates } from '@/services/library/libraryAccess';
import type { PhotoResult, ReadOutcome } from '@/services/library/photoResult';
import { readPhotoText } from '@/services/recognition/readPhotoText';
import { describeRecognitionFailure } from '@/services/recognition/recognitionFailure';
import { toLanguageSet } from '@/services/settings/recognitionLanguages';
import type { ReadonlyStore } from '@/types/common';
import type { Settings } from '@/types/entities';
import type { PhotoAsset, PhotoLibrary } from '@/types/photoLibrary';
import type { ImageInput, TextRecognizer } from '@/types/textRecognizer';

/** Runs at most `concurrency` reads at once, in call order. A failed read does not reject. */
export type PhotoReader = {
  readonly concurrency: number;
  readImage(image: ImageInput): Promise<ReadOutcome>;
  /** Fails without a read if `signal` is aborted before the recognizer is free. */
  readPhoto(asset: PhotoAsset, signal?: AbortSignal): Promise<PhotoResult>;
};

type Dependencies = {
  library: PhotoLibrary;
  recognizer: TextRecognizer;
  settingsStore: ReadonlyStore<Settings>;
};

export function createPhotoReader(dependencies: Dependencies): PhotoReader {
  const { library, recognizer, settingsStore } = dependencies;
  const limitConcurrency = pLimit(recognizer.concurrency);

  async function readImage(image: ImageInput, signal?: AbortSignal): Promise<ReadOutcome> {
    const { recognitionLanguages, isCloudDownloadAllowed } = settingsStore.getState();
    const options = { languages: recognitionLanguages, allowDownload: isCloudDownloadAllowed };
    try {
      const photoText = await limitConcurrency(() => {
        if (signal?.aborted) throw new Error('The read was aborted before it started');
        return readPhotoText(recognizer, image, options);
      });
      return { photoText, failure: null };
    } catch (error) {
      return { photoText: null, failure: describeRecognitionFailure(error) };
    }
  }

  async function readPhoto(asset: PhotoAsset, signal?: AbortSignal): Promise<PhotoResult> {
    const languageSet = toLanguageSet(settingsStore.getState().recognitionLanguages);
    const image = { uri: library.getPhotoUri(asset.id), width: asset.width, height: asset.height };
    const [outcome, coordinates] = await Promise.all([
      readImage(image, signal),
      getCoordinates(library, asset.id),
    ]);
    return { ...outcome, asset, coordinates, languageSet };
  }

  return { concurrency: recognizer.concurrency, readImage, readPhoto };
}
