import { noop } from 'es-toolkit';

import type { IndexWriter } from '@/services/library/indexWriter';
import type { PhotoReader } from '@/services/scan/photoReader';
import type { ExtractionService } from '@/types/appServices';
import type { PhotoLibrary } from '@/types/photoLibrary';

import { saveProvisionalText } from './provisionalText';

type Dependencies = { library: PhotoLibrary; indexWriter: IndexWriter; photoReader: PhotoReader };

export function createExtractionService(dependencies: Dependencies): ExtractionService {
  const { indexWriter, photoReader } = dependencies;

  return {
    async extractText({ assetId, ...image }) {
      const eraseSignal = indexWriter.getEraseSignal();
      const { photoText, failure } = await photoReader.readImage(image);
      if (failure) return { failReason: failure.failReason };

      if (assetId !== null) {
        // The text is shown even if it cannot be indexed: a later scan reads the photo anyway.
        await saveProvisionalText(dependencies, assetId, photoText, eraseSignal).catch(noop);
      }
      return { photoText };
    },
  };
}
