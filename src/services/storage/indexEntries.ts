import type { EpochMs } from '@/types/common';
import type { SqlExecutor, SqlValue } from '@/types/database';
import type { ScanFailureCode, ScanStatus } from '@/types/entities';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { PAGE_SIZE, queryTuples } from './bulkStatements';

/** What the index records about a photo, without its recognised text. */
export type IndexState = {
  assetId: string;
  createdAt: EpochMs;
  /** The modification time that the library last reported. */
  modifiedAt: EpochMs;
  status: ScanStatus;
  failCode: ScanFailureCode | null;
  languageSet: string;
  hasText: boolean;
  isHidden: boolean;
  /** True if `modifiedAt` changed after the photo was read. */
  isEdited: boolean;
};

export type IndexEntry = IndexState & { photoKey: number };

type EntryTuple = [
  photoKey: number,
  assetId: string,
  createdAt: EpochMs,
  modifiedAt: EpochMs,
  status: ScanStatus,
  failCode: ScanFailureCode | null,
  languageSet: string,
  hasText: number,
  isHidden: number,
  isEdited: number,
];

const ENTRY_COLUMNS = `photo_key, asset_id, created_at, asset_modified_at, status, fail_code,
  language_set, has_text, is_hidden, is_edited`;

function toIndexEntry(tuple: EntryTuple): IndexEntry {
  return {
    photoKey: tuple[0],
    assetId: tuple[1],
    createdAt: tuple[2],
    modifiedAt: tuple[3],
    status: tuple[4],
    failCode: tuple[5],
    languageSet: tuple[6],
    hasText: tuple[7] === 1,
    isHidden: tuple[8] === 1,
    isEdited: tuple[9] === 1,
  };
}

async function queryEntries(
  executor: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<IndexEntry[]> {
  const tuples = await queryTuples<EntryTuple>(
    executor,
    ENTRY_COLUMNS,
    `scanned_photo ${clauses}`,
    parameters,
  );
  return tuples.map(toIndexEntry);
}

/** Keyed by asset id. */
export async function readEntries(
  executor: SqlExecutor,
  assetIds: string[],
): Promise<Map<string, IndexEntry>> {
  const entries = await queryEntries(
    executor,
    'WHERE asset_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(assetIds)],
  );
  return new Map(entries.map((entry) => [entry.assetId, entry]));
}

/** Visits every entry. One that `visitPage` moves to a higher photo key is visited again. */
export async function forEachEntryPage(
  executor: SqlExecutor,
  visitPage: (entries: IndexEntry[]) => Promise<void>,
): Promise<void> {
  const clauses = `WHERE photo_key > ? ORDER BY photo_key LIMIT ${PAGE_SIZE}`;
  let lastPhotoKey = -1;
  while (true) {
    const entries = await queryEntries(executor, clauses, [lastPhotoKey]);
    await visitPage(entries);
    if (entries.length < PAGE_SIZE) return;
    lastPhotoKey = Math.max(...entries.map((entry) => entry.photoKey));
    await yieldToEventLoop();
  }
}
