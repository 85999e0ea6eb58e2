import { queryTuples } from '@/services/storage/bulkStatements';
import type { SqlExecutor, SqlValue } from '@/types/database';
import type { SearchHit } from '@/types/search';

import type { SearchPeriod } from './searchPeriod';

export type KeyedHit = SearchHit & { photoKey: number };
type Candidate = KeyedHit & { text: string };
type AssetText = { assetId: string; text: string };

type HitTuple = [photoKey: number, assetId: string, createdAt: number, modifiedAt: number];

const HIT_COLUMNS = 'photo_key, asset_id, created_at, asset_modified_at';

/** Takes ?1 to ?4 from `listPeriodParameters`. */
function requireVisibleInPeriod(keyColumn: string): string {
  return `${keyColumn} BETWEEN ?1 AND ?2 AND created_at BETWEEN ?3 AND ?4 AND is_hidden = 0`;
}

function listPeriodParameters({ minKey, maxKey, start, end }: SearchPeriod): SqlValue[] {
  return [minKey, maxKey, start, end];
}

function toKeyedHit([photoKey, assetId, createdAt, modifiedAt]: HitTuple): KeyedHit {
  return { photoKey, assetId, createdAt, modifiedAt };
}

/** In key order. A null `expression` selects every photo with text. */
export async function readHits(
  executor: SqlExecutor,
  expression: string | null,
  period: SearchPeriod,
  limit: number,
): Promise<KeyedHit[]> {
  const source =
    expression === null
      ? `scanned_photo WHERE has_text = 1 AND ${requireVisibleInPeriod('photo_key')}
         ORDER BY photo_key`
      : `search_index(?5) CROSS JOIN scanned_photo ON photo_key = search_index.rowid
         WHERE ${requireVisibleInPeriod('search_index.rowid')} ORDER BY search_index.rowid`;
  const tuples = await queryTuples<HitTuple>(
    executor,
    HIT_COLUMNS,
    `${source} LIMIT ${limit}`,
    listPeriodParameters(period).concat(expression ?? []),
  );
  return tuples.map(toKeyedHit);
}

async function queryKeys(
  executor: SqlExecutor,
  source: string,
  parameters: SqlValue[],
): Promise<number[]> {
  const [{ keys }] = await executor.queryRows<{ keys: string }>(
    `SELECT json_group_array(photo_key) AS keys FROM (${source})`,
    parameters,
  );
  return JSON.parse(keys);
}

/** The keys of all photos that match the `search_index` expression, hidden or not. */
export function readMatchKeys(executor: SqlExecutor, expression: string): Promise<number[]> {
  return queryKeys(executor, 'SELECT rowid AS photo_key FROM search_index(?)', [expression]);
}

/** The keys of the photos that match the `candidate_index` expression, in indexing order. */
export function readCandidateKeys(
  executor: SqlExecutor,
  expression: string,
  period: SearchPeriod,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<number[]> {
  return queryKeys(
    executor,
    `SELECT photo_key FROM candidate_index(?5)
     CROSS JOIN candidate_photo ON id = candidate_index.rowid
     CROSS JOIN scanned_photo USING (photo_key)
     WHERE ${requireVisibleInPeriod('photo_key')} LIMIT ${limit}`,
    [...listPeriodParameters(period), expression],
  );
}

export async function readCandidates(
  executor: SqlExecutor,
  photoKeys: number[],
): Promise<Candidate[]> {
  const tuples = await queryTuples<[text: string, ...HitTuple]>(
    executor,
    `text, ${HIT_COLUMNS}`,
    `photo_text CROSS JOIN scanned_photo USING (photo_key)
     WHERE photo_key IN (SELECT value FROM json_each(?)) AND is_hidden = 0`,
    [JSON.stringify(photoKeys)],
  );
  return tuples.map(([text, ...hit]) => ({ ...toKeyedHit(hit), text }));
}

export function readAssetTexts(executor: SqlExecutor, assetIds: string[]): Promise<AssetText[]> {
  return executor.queryRows<AssetText>(
    `SELECT asset_id AS assetId, text FROM scanned_photo CROSS JOIN photo_text USING (photo_key)
     WHERE asset_id IN (SELECT value FROM json_each(?)) AND is_hidden = 0`,
    [JSON.stringify(assetIds)],
  );
}
