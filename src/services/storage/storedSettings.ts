import type { SqlExecutor } from '@/types/database';
import type { Settings } from '@/types/entities';

import { executeForRows } from './bulkStatements';
import { ERASURE_REQUEST_NAME } from './erasureRequests';

/** Omits a setting that was never saved or whose value is not valid JSON. */
export async function readStoredSettings(executor: SqlExecutor): Promise<Partial<Settings>> {
  const rows = await executor.queryRows<{ name: string; value: string }>(
    'SELECT name, value FROM setting WHERE json_valid(value) AND name != ?',
    [ERASURE_REQUEST_NAME],
  );
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export function saveSettings(executor: SqlExecutor, changes: Partial<Settings>): Promise<void> {
  return executeForRows(
    executor,
    'REPLACE INTO setting (name, value) SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    Object.entries(changes).map(([name, value]) => [name, JSON.stringify(value)]),
  );
}
