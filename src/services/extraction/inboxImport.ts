import { attempt, isPlainObject } from 'es-toolkit';

import type { IndexWriter } from '@/services/library/indexWriter';
import type { LibraryListing } from '@/services/library/librarySnapshot';
import { buildPhotoText } from '@/services/recognition/buildPhotoText';
import { deleteInboxRow, readInboxRows, type InboxRow } from '@/services/storage/extensionInbox';
import type { Database } from '@/types/database';
import type { PhotoAsset, PhotoLibrary } from '@/types/photoLibrary';
import type { RecognizedLine, TextRecognizer } from '@/types/textRecognizer';
import { getCreationTime } from '@/utils/assetDates';

import { saveProvisionalText } from './provisionalText';

const NUMERIC_LINE_FIELDS = ['x', 'y', 'w', 'h', 'confidence'];

type Dependencies = {
  database: Database;
  library: PhotoLibrary;
  recognizer: TextRecognizer;
  indexWriter: IndexWriter;
};

function isRecognizedLine(value: unknown): value is RecognizedLine {
  return (
    isPlainObject(value) &&
    typeof value.text === 'string' &&
    NUMERIC_LINE_FIELDS.every((field) => typeof value[field] === 'number')
  );
}

function parseLines(linesJson: string): RecognizedLine[] {
  const [, value] = attempt((): unknown => JSON.parse(linesJson));
  return Array.isArray(value) ? value.filter(isRecognizedLine) : [];
}

// The extension is given no asset id. Only a listing under full access proves a match unique.
function findUniqueAsset(row: InboxRow, listing: LibraryListing): PhotoAsset | null {
  if (listing.access !== 'full') return null;
  const matches = [...listing.assetsById.values()].filter(
    (asset) =>
      asset.width === row.width &&
      asset.height === row.height &&
      getCreationTime(asset) === row.createdAt,
  );
  return matches.length === 1 ? matches[0] : null;
}

/** Indexes each row that the editing extension wrote, or drops it if its photo is not certain. */
export async function importExtensionInbox(
  dependencies: Dependencies,
  listing: LibraryListing,
): Promise<void> {
  const { database, recognizer, indexWriter } = dependencies;
  const eraseSignal = indexWriter.getEraseSignal();
  for (const row of await readInboxRows(database)) {
    const asset = findUniqueAsset(row, listing);
    if (asset) {
      const lines = parseLines(row.linesJson);
      const photoText = await buildPhotoText(recognizer, lines, row.width / row.height);
      await saveProvisionalText(dependencies, asset.id, photoText, eraseSignal);
    }
    await deleteInboxRow(database, row);
  }
}
