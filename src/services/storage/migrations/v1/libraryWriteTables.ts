// Clear index empties result_action only. The other tables describe files in the photo library,
// which are still there afterwards.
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

  -- Android album copies. copy_modified_at is NULL until the copy is published.
  CREATE TABLE album_copy (
    id INTEGER PRIMARY KEY,
    copy_asset_id TEXT NOT NULL UNIQUE,
    copy_modified_at INTEGER,
    original_asset_id TEXT NOT NULL,
    is_original_deleted INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX album_copy_by_original ON album_copy (original_asset_id);

  -- The dates of an Android photo before a keyword write. They apply while the file has the
  -- modification time file_modified_at, which is NULL until the write ends.
  CREATE TABLE keyword_write (
    asset_id TEXT NOT NULL,
    file_modified_at INTEGER,
    created_at INTEGER,
    modified_at INTEGER,
    UNIQUE (asset_id, file_modified_at)
  );
`;
