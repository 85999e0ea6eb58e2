import type { SqlExecutor } from '@/types/database';
import type { ResultAction } from '@/types/entities';

export function insertResultAction(executor: SqlExecutor, action: ResultAction): Promise<void> {
  const { id, type, label, query, assetCount, createdAt, outcome } = action;
  return executor.execute(
    `INSERT INTO result_action (id, type, label, query, asset_count, created_at, outcome)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [id, type, label, query, assetCount, Date.parse(createdAt), outcome],
  );
}
