import type { Database as WasmDatabase } from '@sqlite.org/sqlite-wasm';

import type { DatabaseConnection, SqlValue } from '@/types/database';

// sqlite-wasm rejects an empty parameter list.
function toBindings(parameters: SqlValue[] = []): SqlValue[] | undefined {
  return parameters.length > 0 ? parameters : undefined;
}

export function createWasmConnection(database: WasmDatabase): DatabaseConnection {
  return {
    executeScript: async (sql) => {
      database.exec(sql);
    },
    execute: async (sql, parameters) => {
      database.exec({ sql, bind: toBindings(parameters) });
    },
    queryRows: async <Row>(sql: string, parameters?: SqlValue[]) =>
      database.selectObjects(sql, toBindings(parameters)).map((row) => ({ ...row }) as Row),
    close: async () => database.close(),
  };
}
