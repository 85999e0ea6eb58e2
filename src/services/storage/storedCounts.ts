import type { SqlExecutor } from '@/types/database';

import type { IndexState } from './indexEntries';

/** Photos that are counted alike. `photoCount` defaults to 1. */
export type StatusGroup = Pick<IndexState, 'status' | 'failCode' | 'hasText' | 'isHidden'> & {
  photoCount?: number;
};

type GroupRow = Omit<StatusGroup, 'hasText' | 'isHidden'> & { hasText: number; isHidden: number };

export async function readStatusGroups(executor: SqlExecutor): Promise<StatusGroup[]> {
  const rows = await executor.queryRows<GroupRow>(
    `SELECT status, fail_code AS failCode, has_text AS hasText, is_hidden AS isHidden,
       count(*) AS photoCount
     FROM scanned_photo GROUP BY status, fail_code, has_text, is_hidden`,
  );
  return rows.map((row) => ({ ...row, hasText: row.hasText === 1, isHidden: row.isHidden === 1 }));
}

/** The number of accessible photos at the last reconciliation. */
export async function readLibraryTotal(executor: SqlExecutor): Promise<number> {
  const [{ total }] = await executor.queryRows<{ total: number }>(
    'SELECT photo_count AS total FROM library_state',
  );
  return total;
}

export function saveLibraryTotal(executor: SqlExecutor, total: number): Promise<void> {
  return executor.execute('UPDATE library_state SET photo_count = ?', [total]);
}
