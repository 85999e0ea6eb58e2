export const LIBRARY_WRITE_TABLES = `
  CREATE TABLE result_action (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('keyword', 'album')),
    label TEXT NOT NULL,
    query TEXT NOT NULL,
    asset_count INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    outcome TEXT NOT NULL CHECK (outcome IN ('ok', 'partial', 'failed'))
  );
`;
