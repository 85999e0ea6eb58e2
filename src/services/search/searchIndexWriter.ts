import { sortBy } from 'es-toolkit';

import type { SqlExecutor } from '@/types/database';

import { listCandidateTokens } from './close/candidateTokens';
import { foldText } from './text/foldText';
import { listOperatorTokens } from './text/operatorTokens';
import { listGapOperators, splitWords } from './text/words';

/** Increment when the tokens of a text change. An index of another version is rebuilt. */
export const SEARCH_INDEX_VERSION = 1;

const REBUILD_PAGE_SIZE = 50;

type SearchIndexEntry = { photoKey: number; text: string };

/** The space-separated tokens of `search_index` and of `candidate_index`. */
export function tokenizeText(text: string): { searchTokens: string; candidateTokens: string } {
  const foldedText = foldText(text);
  const words = splitWords(foldedText);
  const operatorTokens = listOperatorTokens(words, listGapOperators(foldedText)).flat();
  return {
    searchTokens: words.concat(operatorTokens).join(' '),
    candidateTokens: listCandidateTokens(words).join(' '),
  };
}

/** No key of `entries` may be in the index already. */
export async function addToSearchIndex(
  executor: SqlExecutor,
  entries: SearchIndexEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  // FTS5 starts a new segment whenever a rowid is lower than the previous one.
  const rows = sortBy(entries, ['photoKey']).map(({ photoKey, text }) => ({
    photoKey,
    ...tokenizeText(text),
  }));
  await executor.execute(
    'INSERT INTO search_index (rowid, tokens) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(rows.map((row) => [row.photoKey, row.searchTokens]))],
  );
  await executor.execute('INSERT INTO candidate_photo (photo_key) SELECT value FROM json_each(?)', [
    JSON.stringify(rows.map((row) => row.photoKey)),
  ]);
  await executor.execute(
    `INSERT INTO candidate_index (rowid, tokens) SELECT candidate_photo.id, value ->> 1
     FROM json_each(?) CROSS JOIN candidate_photo ON photo_key = value ->> 0`,
    [JSON.stringify(rows.map((row) => [row.photoKey, row.candidateTokens]))],
  );
}

/** Ignores keys that are not in the index. */
export async function removeFromSearchIndex(
  executor: SqlExecutor,
  photoKeys: number[],
): Promise<void> {
  if (photoKeys.length === 0) return;
  const parameters = [JSON.stringify(photoKeys)];
  const keyList = '(SELECT value FROM json_each(?))';
  await executor.execute(`DELETE FROM search_index WHERE rowid IN ${keyList}`, parameters);
  await executor.execute(
    `DELETE FROM candidate_index
     WHERE rowid IN (SELECT id FROM candidate_photo WHERE photo_key IN ${keyList})`,
    parameters,
  );
  await executor.execute(`DELETE FROM candidate_photo WHERE photo_key IN ${keyList}`, parameters);
}

export async function clearSearchIndex(executor: SqlExecutor): Promise<void> {
  await executor.executeScript(`
    INSERT INTO search_index (search_index) VALUES ('delete-all');
    INSERT INTO candidate_index (candidate_index) VALUES ('delete-all');
    DELETE FROM candidate_photo;
  `);
}

/** Indexes every row of `photo_text` anew. */
export async function rebuildSearchIndex(executor: SqlExecutor): Promise<void> {
  await clearSearchIndex(executor);
  let entries: SearchIndexEntry[] = [];
  do {
    entries = await executor.queryRows<SearchIndexEntry>(
      `SELECT photo_key AS photoKey, text FROM photo_text
       WHERE photo_key > ? ORDER BY photo_key LIMIT ${REBUILD_PAGE_SIZE}`,
      [entries.at(-1)?.photoKey ?? -1],
    );
    await addToSearchIndex(executor, entries);
  } while (entries.length === REBUILD_PAGE_SIZE);
}
