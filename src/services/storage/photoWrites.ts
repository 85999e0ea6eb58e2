import { addToSearchIndex, removeFromSearchIndex } from '@/services/search/searchIndexWriter';
import type { Coordinates, EpochMs } from '@/types/common';
import type { SqlExecutor } from '@/types/database';
import type { PhotoText } from '@/types/textRecognizer';

import { executeForRows } from './bulkStatements';
import type { IndexEntry, IndexState } from './indexEntries';
import { allocatePhotoKeys } from './photoKeyAllocation';

/** Box values and confidence are stored as integer multiples of 1 / FIXED_POINT_SCALE. */
export const FIXED_POINT_SCALE = 10_000;

export type ScanRecord = IndexState & {
  scannedAt: EpochMs;
  coordinates: Coordinates | null;
  failReason: string | null;
  /** Null if there is no new text to store. */
  photoText: PhotoText | null;
};

const UPSERT_PHOTOS = `
  INSERT INTO scanned_photo (
    photo_key, asset_id, created_at, asset_modified_at, is_edited, has_text, status, scanned_at,
    latitude, longitude, language_set, fail_code, fail_reason
  )
  SELECT value ->> 'photoKey', value ->> 'assetId', value ->> 'createdAt', value ->> 'modifiedAt',
    value ->> 'isEdited', value ->> 'hasText', value ->> 'status', value ->> 'scannedAt',
    value ->> '$.coordinates.latitude', value ->> '$.coordinates.longitude',
    value ->> 'languageSet', value ->> 'failCode', value ->> 'failReason'
  FROM json_each(?) WHERE true
  ON CONFLICT (asset_id) DO UPDATE
  SET status = excluded.status, fail_code = excluded.fail_code, fail_reason = excluded.fail_reason
`;

const INSERT_TEXTS = `
  INSERT INTO photo_text (photo_key, text) SELECT value ->> 0, value ->> 1 FROM json_each(?)
`;

const INSERT_BLOCKS = `
  INSERT INTO text_block (photo_key, line_index, id, line, x, y, w, h, confidence)
  SELECT value ->> 0, value ->> 1, unhex(value ->> 2, '-'), value ->> 3,
    value ->> 4, value ->> 5, value ->> 6, value ->> 7, value ->> 8
  FROM json_each(?)
`;

const INSERT_ITEMS = `
  INSERT INTO detected_item (photo_key, item_index, id, kind, value, start_offset, end_offset)
  SELECT value ->> 0, value ->> 1, unhex(value ->> 2, '-'), value ->> 3,
    value ->> 4, value ->> 5, value ->> 6
  FROM json_each(?)
`;

function toFixedPoint(fraction: number): number {
  return Math.round(fraction * FIXED_POINT_SCALE);
}

async function insertTexts(
  transaction: SqlExecutor,
  texts: (PhotoText & { photoKey: number })[],
  createUuid: () => string,
): Promise<void> {
  if (texts.length === 0) return;
  const textRows = texts.map(({ photoKey, text }) => [photoKey, text]);
  const blockRows = texts.flatMap(({ photoKey, lines }) =>
    lines.map(({ text, x, y, w, h, confidence }, lineIndex) => {
      const fixedPointValues = [x, y, w, h, confidence].map(toFixedPoint);
      return [photoKey, lineIndex, createUuid(), text, ...fixedPointValues];
    }),
  );
  const itemRows = texts.flatMap(({ photoKey, detections }) =>
    detections.map(({ kind, value, start, end }, itemIndex) => {
      return [photoKey, itemIndex, createUuid(), kind, value, start, end];
    }),
  );
  await executeForRows(transaction, INSERT_TEXTS, textRows);
  await executeForRows(transaction, INSERT_BLOCKS, blockRows);
  await executeForRows(transaction, INSERT_ITEMS, itemRows);
  await addToSearchIndex(transaction, texts);
}

/**
 * Inserts photos with their text. A photo that already has a row keeps it, with its text, and
 * takes only the record's status and failure: to replace its text, call `deletePhotos` first.
 */
export async function upsertPhotos(
  transaction: SqlExecutor,
  records: ScanRecord[],
  createUuid: () => string,
): Promise<void> {
  const creationTimes = records.map((record) => record.createdAt);
  const photoKeys = await allocatePhotoKeys(transaction, creationTimes);
  const photoRows = records.map((record, index) => ({
    ...record,
    photoKey: photoKeys[index],
    photoText: undefined,
  }));
  const texts = records.flatMap(({ photoText }, index) =>
    photoText ? [{ ...photoText, photoKey: photoKeys[index] }] : [],
  );
  await executeForRows(transaction, UPSERT_PHOTOS, photoRows);
  await insertTexts(transaction, texts, createUuid);
}

/** Deletes photos with their text, blocks, detected items and search rows. */
export async function deletePhotos(transaction: SqlExecutor, entries: IndexEntry[]): Promise<void> {
  const keysWithText = entries.filter((entry) => entry.hasText).map((entry) => entry.photoKey);
  if (keysWithText.length > 0) await removeFromSearchIndex(transaction, keysWithText);
  await executeForRows(
    transaction,
    'DELETE FROM scanned_photo WHERE photo_key IN (SELECT value FROM json_each(?))',
    entries.map((entry) => entry.photoKey),
  );
}

/** Writes `modifiedAt`, `status`, `isEdited` and `isHidden` of each entry. */
export function updateEntries(transaction: SqlExecutor, entries: IndexEntry[]): Promise<void> {
  return executeForRows(
    transaction,
    `UPDATE scanned_photo
     SET asset_modified_at = value ->> 'modifiedAt', status = value ->> 'status',
       is_edited = value ->> 'isEdited', is_hidden = value ->> 'isHidden'
     FROM json_each(?) WHERE photo_key = value ->> 'photoKey'`,
    entries,
  );
}

/** Writes `createdAt` of each entry, and moves the photo to a key of that date. */
export async function updateCreationTimes(
  transaction: SqlExecutor,
  entries: IndexEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  const oldKeys = entries.map((entry) => entry.photoKey);
  const creationTimes = entries.map((entry) => entry.createdAt);
  const newKeys = await allocatePhotoKeys(transaction, creationTimes);

  await removeFromSearchIndex(transaction, oldKeys);
  await executeForRows(
    transaction,
    `UPDATE scanned_photo SET photo_key = value ->> 1, created_at = value ->> 2
     FROM json_each(?) WHERE photo_key = value ->> 0`,
    oldKeys.map((oldKey, index) => [oldKey, newKeys[index], creationTimes[index]]),
  );
  const texts = await transaction.queryRows<{ photoKey: number; text: string }>(
    `SELECT photo_key AS photoKey, text FROM photo_text
     WHERE photo_key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(newKeys)],
  );
  await addToSearchIndex(transaction, texts);
}
