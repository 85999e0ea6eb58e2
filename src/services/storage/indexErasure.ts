import { clearSearchIndex } from '@/services/search/searchIndexWriter';
import type { Database, SqlExecutor } from '@/types/database';

import { DatabaseError } from './databaseErrors';
import { addErasureRequest } from './erasureRequests';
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

const FULL_TEXT_TABLES = ['search_index', 'candidate_index'];
/** About 400 KB per table, which bounds the time for which one step blocks a search. */
const MERGE_STEP_PAGE_COUNT = 100;

export function deleteIndexRows(database: Database): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await setSystemSearchStatus(transaction, 'unknown');
    await clearSearchIndex(transaction);
    await transaction.executeScript(DELETE_INDEX_ROWS);
    await addErasureRequest(transaction);
  });
}

/** The log keeps earlier versions of each page, and so deleted text, until it is truncated. */
export async function truncateWriteAheadLog(database: Database): Promise<void> {
  const [{ busy }] = await database.queryRows<{ busy: number }>('PRAGMA wal_checkpoint(TRUNCATE)');
  if (busy) throw new DatabaseError('wal_checkpoint(TRUNCATE) failed: database is locked');
}

export async function compactDatabase(database: Database): Promise<void> {
  try {
    await database.executeScript('VACUUM');
  } finally {
    // VACUUM fails on a full disk.
    await truncateWriteAheadLog(database);
  }
}

async function readTotalChanges(executor: SqlExecutor): Promise<number> {
  const [row] = await executor.queryRows<{ total: number }>('SELECT total_changes() AS total');
  return row.total;
}

/** Resolves to false if no table had work to do. See https://sqlite.org/fts5.html#the_merge_command */
function runMergeCommand(database: Database, pageCount: number): Promise<boolean> {
  return database.runTransaction(async (transaction) => {
    const initialChanges = await readTotalChanges(transaction);
    for (const table of FULL_TEXT_TABLES) {
      await transaction.execute(
        `INSERT INTO ${table} (${table}, rank) VALUES ('merge', ${pageCount})`,
      );
    }
    // A command without work counts as one change.
    return (await readTotalChanges(transaction)) - initialChanges > FULL_TEXT_TABLES.length;
  });
}

/**
 * Starts to merge all segments of each full-text table into one, which omits the words of deleted
 * rows. FTS5 stores the progress, so the merge can continue after a restart.
 */
export async function startFullTextMerge(database: Database): Promise<void> {
  await runMergeCommand(database, -1);
}

/** Runs one step. Resolves to false once no merge is in progress. */
export function continueFullTextMerge(database: Database): Promise<boolean> {
  return runMergeCommand(database, MERGE_STEP_PAGE_COUNT);
}
