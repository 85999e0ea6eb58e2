import { clearSearchIndex } from '@/services/search/searchIndexWriter';
import type { Database } from '@/types/database';

import { DatabaseError } from './databaseErrors';
import { setSystemSearchStatus } from './systemSearchOutbox';

// Child tables come first, so that no delete cascades row by row. `result_action` holds queries.
// Settings, album copies and the keyword journal are not part of the index.
const DELETE_INDEX_ROWS = `
  DELETE FROM text_block;
  DELETE FROM detected_item;
  DELETE FROM photo_text;
  DELETE FROM scanned_photo;
  DELETE FROM scan_queue;
  DELETE FROM scan_job;
  DELETE FROM scan_baseline;
  DELETE FROM extension_inbox;
  DELETE FROM result_action;
  UPDATE library_state SET has_baseline = 0;
`;

export function deleteIndexRows(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await setSystemSearchStatus(transaction, 'unknown');
    await clearSearchIndex(transaction);
    await transaction.executeScript(DELETE_INDEX_ROWS);
  });
}

/** Shrinks the file and truncates the write-ahead log, which still holds the deleted text. */
export async function compactDatabase(database: Database): Promise<void> {
  await database.executeScript('VACUUM');
  const [{ busy }] = await database.queryRows<{ busy: number }>('PRAGMA wal_checkpoint(TRUNCATE)');
  if (busy) throw new DatabaseError('wal_checkpoint(TRUNCATE) failed: database is locked');
}
