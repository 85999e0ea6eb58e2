import type { EpochMs } from '@/types/common';
import type { SqlExecutor } from '@/types/database';
import type { PhotoAsset } from '@/types/photoLibrary';
import { getModificationTime } from '@/utils/assetDates';

export type AlbumCopy = {
  copyId: string;
  /** Null until the copy is published. */
  copyModifiedAt: EpochMs | null;
  originalId: string;
  isOriginalDeleted: 0 | 1;
};

const SELECT_COPIES = `
  SELECT copy_asset_id AS copyId, copy_modified_at AS copyModifiedAt,
    original_asset_id AS originalId, is_original_deleted AS isOriginalDeleted
  FROM album_copy`;

export function insertPendingCopy(
  executor: SqlExecutor,
  copyId: string,
  originalId: string,
): Promise<void> {
  return executor.execute(
    'INSERT OR REPLACE INTO album_copy (copy_asset_id, original_asset_id) VALUES (?, ?)',
    [copyId, originalId],
  );
}

export function markCopyPublished(executor: SqlExecutor, copy: PhotoAsset): Promise<void> {
  return executor.execute('UPDATE album_copy SET copy_modified_at = ? WHERE copy_asset_id = ?', [
    getModificationTime(copy),
    copy.id,
  ]);
}

export function deleteCopyRecord(executor: SqlExecutor, copyId: string): Promise<void> {
  return executor.execute('DELETE FROM album_copy WHERE copy_asset_id = ?', [copyId]);
}

export function setOriginalDeleted(
  executor: SqlExecutor,
  originalId: string,
  isDeleted: boolean,
): Promise<void> {
  return executor.execute(
    'UPDATE album_copy SET is_original_deleted = ? WHERE original_asset_id = ?',
    [Number(isDeleted), originalId],
  );
}

export function findPendingCopies(executor: SqlExecutor): Promise<AlbumCopy[]> {
  return executor.queryRows<AlbumCopy>(`${SELECT_COPIES} WHERE copy_modified_at IS NULL`);
}

export function findCopiesById(executor: SqlExecutor, copyIds: string[]): Promise<AlbumCopy[]> {
  return executor.queryRows<AlbumCopy>(
    `${SELECT_COPIES} WHERE copy_asset_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(copyIds)],
  );
}

/** Oldest copy first. */
export function findCopiesByOriginal(
  executor: SqlExecutor,
  originalIds: string[],
): Promise<AlbumCopy[]> {
  return executor.queryRows<AlbumCopy>(
    `${SELECT_COPIES} WHERE original_asset_id IN (SELECT value FROM json_each(?)) ORDER BY id`,
    [JSON.stringify(originalIds)],
  );
}
