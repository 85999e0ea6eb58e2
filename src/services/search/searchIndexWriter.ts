import { sortBy } from 'es-toolkit';

import type { SqlExecutor } from '@/types/database';

import { listCandidateTokens } from './close/candidateTokens';
import { foldText } from './text/foldText';
import { listOperatorTokens } from './text/operatorTokens';
import { listGapOperators, splitWords } from './text/words';

/** Increment when the tokens of a text change. An index of another version is rebuilt. */
export const SEARCH_INDEX_VERSION = 1;

const INDEX_TABLES = ['search_index', 'candidate_index'] as const;
const REBUILD_PAGE_SIZE = 50;

type IndexTable = (typeof INDEX_TABLES)[number];

export type SearchIndexEntry = { photoKey: number; text: string };

function tokenizeText(text: string): Record<IndexTable, string[]> {
  const foldedText = foldText(text);
  const words = splitWords(foldedText);
  return {
    search_index: words.concat(listOperatorTokens(words, listGapOperators(foldedText)).flat()),
    candidate_index: listCandidateTokens(words),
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
    tokens: tokenizeText(text),
  }));
  for (const table of INDEX_TABLES) {
    await executor.execute(
      `INSERT INTO ${table} (rowid, tokens) SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
      [JSON.stringify(rows.map(({ photoKey, tokens }) => [photoKey, tokens[table].join(' ')]))],
    );
  }
}

/** Ignores keys that are not in the index. */
export async function removeFromSearchIndex(
  executor: SqlExecutor,
  photoKeys: number[],
): Promise<void> {
  if (photoKeys.length === 0) return;
  for (const table of INDEX_TABLES) {
    await executor.execute(`DELETE FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(photoKeys),
    ]);
  }
}

export async function clearSearchIndex(executor: SqlExecutor): Promise<void> {
  for (const table of INDEX_TABLES) {
    await executor.execute(`INSERT INTO ${table} (${table}) VALUES ('delete-all')`);
  }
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
