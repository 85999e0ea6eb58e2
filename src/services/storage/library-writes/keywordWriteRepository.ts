import type { EpochMs } from '@/types/common';
import type { Database, SqlExecutor } from '@/types/database';
import type { PhotoAsset } from '@/types/photoLibrary';

export type PhotoDates = Pick<PhotoAsset, 'createdAt' | 'modifiedAt'>;

/** `fileModifiedAt` is null while the write is pending. */
type KeywordWrite = PhotoDates & { assetId: string; fileModifiedAt: EpochMs | null };

function insertKeywordWrite(executor: SqlExecutor, write: KeywordWrite): Promise<void> {
  return executor.execute(
    `INSERT OR REPLACE INTO keyword_write (asset_id, file_modified_at, created_at, modified_at)
     VALUES (?, ?, ?, ?)`,
    [write.assetId, write.fileModifiedAt, write.createdAt, write.modifiedAt],
  );
}

export function beginKeywordWrite(
  executor: SqlExecutor,
  assetId: string,
  dates: PhotoDates,
): Promise<void> {
  return insertKeywordWrite(executor, { ...dates, assetId, fileModifiedAt: null });
}

/** Replaces the pending row with one row for each modification time that the write caused. */
export function endKeywordWrite(
  database: Database,
  assetId: string,
  dates: PhotoDates,
  fileModificationTimes: EpochMs[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.execute(
      'DELETE FROM keyword_write WHERE asset_id = ? AND file_modified_at IS NULL',
      [assetId],
    );
    for (const fileModifiedAt of fileModificationTimes) {
      await insertKeywordWrite(transaction, { ...dates, assetId, fileModifiedAt });
    }
  });
}

export function findKeywordWrites(
  executor: SqlExecutor,
  assetIds: string[],
): Promise<KeywordWrite[]> {
  return executor.queryRows<KeywordWrite>(
    `SELECT asset_id AS assetId, file_modified_at AS fileModifiedAt,
       created_at AS createdAt, modified_at AS modifiedAt
     FROM keyword_write WHERE asset_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(assetIds)],
  );
}
