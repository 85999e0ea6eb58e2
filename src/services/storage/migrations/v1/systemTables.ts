export const SYSTEM_TABLES = `
  -- Written by the iOS editing extension, whose SQLite may lack our FTS options.
  CREATE TABLE extension_inbox (
    id INTEGER PRIMARY KEY,
    created_at INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    lines_json TEXT NOT NULL
  );
`;
