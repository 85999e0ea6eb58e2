import type { SqlExecutor, SqlValue } from '@/types/database';
import type { SearchHit } from '@/types/search';

import type { SearchPeriod } from './searchPeriod';

export type KeyedHit = SearchHit & { photoKey: number };
export type AssetText = { assetId: string; text: string };

type HitTuple = [photoKey: number, assetId: string, createdAt: number, modifiedAt: number];

const HIT_COLUMNS = 'photo_key, asset_id, created_at, asset_modified_at';

/** Returns all rows in one JSON value, which is much cheaper than marshalling each column. */
async function queryTuples<Tuple>(
  executor: SqlExecutor,
  columns: string,
  source: string,
  parameters: SqlValue[],
): Promise<Tuple[]> {
  const [{ tuples }] = await executor.queryRows<{ tuples: string }>(
    `SELECT json_group_array(json_array(${columns})) AS tuples
     FROM (SELECT ${columns} FROM ${source})`,
    parameters,
  );
  return JSON.parse(tuples);
}

/** Takes ?1 to ?4 from `listPeriodParameters`. FTS5 ignores a rowid bound that is a REAL. */
function selectVisiblePhotos(table: string): string {
  return `${table} CROSS JOIN scanned_photo ON photo_key = ${table}.rowid
    WHERE ${table}.rowid BETWEEN CAST(?1 AS INTEGER) AND CAST(?2 AS INTEGER)
      AND created_at BETWEEN ?3 AND ?4 AND is_hidden = 0`;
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
      ? `scanned_photo WHERE photo_key BETWEEN ?1 AND ?2 AND created_at BETWEEN ?3 AND ?4
           AND is_hidden = 0 AND has_text = 1 ORDER BY photo_key`
      : `${selectVisiblePhotos('search_index')}
           AND search_index MATCH ?5 ORDER BY search_index.rowid`;
  const tuples = await queryTuples<HitTuple>(
    executor,
    HIT_COLUMNS,
    `${source} LIMIT ${limit}`,
    listPeriodParameters(period).concat(expression ?? []),
  );
  return tuples.map(toKeyedHit);
}

export function readAssetTexts(executor: SqlExecutor, assetIds: string[]): Promise<AssetText[]> {
  return executor.queryRows<AssetText>(
    `SELECT asset_id AS assetId, text FROM scanned_photo CROSS JOIN photo_text USING (photo_key)
     WHERE asset_id IN (SELECT value FROM json_each(?)) AND is_hidden = 0`,
    [JSON.stringify(assetIds)],
  );
}
