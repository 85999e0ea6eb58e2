import type { EpochMs } from '@/types/common';
import type { SqlExecutor } from '@/types/database';

import { getBasePhotoKey, KEYS_PER_SECOND } from './photoKey';

// For each base key in ?1, skips the seconds that have fewer than ?2 free keys at their end, and
// returns the key after the last used one.
const SELECT_FIRST_FREE_KEYS = `
  WITH RECURSIVE candidate (photo_index, base_key) AS (
    SELECT key, value FROM json_each(?1)
    UNION ALL
    SELECT photo_index, base_key + ${KEYS_PER_SECOND} FROM candidate
    WHERE EXISTS (
      SELECT 1 FROM scanned_photo
      WHERE photo_key >= base_key + ${KEYS_PER_SECOND} - ?2
        AND photo_key < base_key + ${KEYS_PER_SECOND}
    )
  )
  SELECT coalesce(
    (
      SELECT max(photo_key) + 1 FROM scanned_photo
      WHERE photo_key >= base_key AND photo_key < base_key + ${KEYS_PER_SECOND}
    ),
    base_key
  ) AS firstFreeKey
  FROM (SELECT photo_index, max(base_key) AS base_key FROM candidate GROUP BY photo_index)
  ORDER BY photo_index
`;

/** Returns one unused key per photo. `creationTimes.length` must be below `KEYS_PER_SECOND`. */
export async function allocatePhotoKeys(
  transaction: SqlExecutor,
  creationTimes: EpochMs[],
): Promise<number[]> {
  if (creationTimes.length === 0) return [];
  const rows = await transaction.queryRows<{ firstFreeKey: number }>(SELECT_FIRST_FREE_KEYS, [
    JSON.stringify(creationTimes.map(getBasePhotoKey)),
    creationTimes.length,
  ]);

  const allocatedKeys = new Set<number>();
  for (const { firstFreeKey } of rows) {
    let photoKey = firstFreeKey;
    while (allocatedKeys.has(photoKey)) photoKey++;
    allocatedKeys.add(photoKey);
  }
  return [...allocatedKeys];
}
