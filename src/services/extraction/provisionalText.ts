import type { IndexWriter } from '@/services/library/indexWriter';
import { findAccessibleAsset, getCoordinates } from '@/services/library/libraryAccess';
import type { PhotoResult } from '@/services/library/photoResult';
import type { PhotoLibrary } from '@/types/photoLibrary';
import type { PhotoText } from '@/types/textRecognizer';

type Dependencies = { library: PhotoLibrary; indexWriter: IndexWriter };

/** Indexes text that was read outside a scan, unless the photo has a current scan. */
export async function saveProvisionalText(
  { library, indexWriter }: Dependencies,
  assetId: string,
  photoText: PhotoText,
  eraseSignal: AbortSignal,
): Promise<void> {
  if (photoText.text === '') return;
  const asset = await findAccessibleAsset(library, assetId);
  if (!asset) return;

  const result: PhotoResult = {
    asset,
    photoText,
    failure: null,
    coordinates: await getCoordinates(library, assetId),
    languageSet: '',
    isProvisional: true,
  };
  await indexWriter.saveResults([result], { signal: eraseSignal });
}
