import { chunk } from 'es-toolkit';

import type { SqlExecutor, SqlValue } from '@/types/database';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

/** The rows per call when a whole table is read or written. */
export const PAGE_SIZE = 2000;

/**
 * Binds `rows` as one JSON array for `json_each(?)`, so any row count costs one native call.
 * JSON also keeps integers as INTEGER: expo-sqlite on iOS binds a JavaScript number as REAL.
 */
export async function executeForRows(
  executor: SqlExecutor,
  sql: string,
  rows: unknown[],
): Promise<void> {
  if (rows.length > 0) await executor.execute(sql, [JSON.stringify(rows)]);
}

/** Like `executeForRows`, in pages, so that a search can run between two calls. Not atomic. */
export async function executeInPages(
  executor: SqlExecutor,
  sql: string,
  rows: unknown[],
): Promise<void> {
  for (const page of chunk(rows, PAGE_SIZE)) {
    await executeForRows(executor, sql, page);
    await yieldToEventLoop();
  }
}

/** Returns all rows in one JSON value, which is much cheaper than marshalling each column. */
export async function queryTuples<Tuple>(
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
