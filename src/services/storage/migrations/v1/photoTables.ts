// Timestamps are epoch milliseconds and box values are in units of 1/10,000: integers keep the
// file at half the size of ISO strings and REAL columns.
export const PHOTO_TABLES = `
  CREATE TABLE scanned_photo (
    photo_key INTEGER PRIMARY KEY,
    asset_id TEXT NOT NULL UNIQUE,
    created_at INTEGER NOT NULL,
    asset_modified_at INTEGER NOT NULL,
    is_edited INTEGER NOT NULL DEFAULT 0,
    is_hidden INTEGER NOT NULL DEFAULT 0,
    has_text INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('scanned', 'failed', 'stale')),
    scanned_at INTEGER NOT NULL,
    latitude REAL,
    longitude REAL,
    language_set TEXT NOT NULL,
    fail_code TEXT,
    fail_reason TEXT
  );

  -- Covers the counts that are read at launch.
  CREATE INDEX scanned_photo_by_status ON scanned_photo (status, fail_code, has_text, is_hidden);

  -- Separate from scanned_photo, so that counts and reconciliation read no recognised text.
  -- Only photos with text have a row.
  CREATE TABLE photo_text (
    photo_key INTEGER PRIMARY KEY REFERENCES scanned_photo ON DELETE CASCADE ON UPDATE CASCADE,
    text TEXT NOT NULL
  );

  CREATE TABLE text_block (
    photo_key INTEGER NOT NULL REFERENCES scanned_photo ON DELETE CASCADE ON UPDATE CASCADE,
    line_index INTEGER NOT NULL,
    id BLOB NOT NULL,
    line TEXT NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    w INTEGER NOT NULL,
    h INTEGER NOT NULL,
    confidence INTEGER NOT NULL,
    PRIMARY KEY (photo_key, line_index)
  ) WITHOUT ROWID;

  CREATE TABLE detected_item (
    photo_key INTEGER NOT NULL REFERENCES scanned_photo ON DELETE CASCADE ON UPDATE CASCADE,
    item_index INTEGER NOT NULL,
    id BLOB NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('address', 'phone', 'link')),
    value TEXT NOT NULL,
    start_offset INTEGER NOT NULL,
    end_offset INTEGER NOT NULL,
    PRIMARY KEY (photo_key, item_index)
  ) WITHOUT ROWID;

  CREATE TABLE scan_job (
    id TEXT PRIMARY KEY,
    scope_type TEXT NOT NULL CHECK (scope_type IN ('days', 'album', 'all')),
    days INTEGER,
    album_id TEXT,
    filter TEXT NOT NULL,
    total INTEGER NOT NULL,
    done INTEGER NOT NULL,
    failed INTEGER NOT NULL,
    with_text INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('queued', 'running', 'paused', 'done', 'cancelled')),
    started_at INTEGER NOT NULL,
    finished_at INTEGER,
    pause_reason TEXT,
    is_planned INTEGER NOT NULL DEFAULT 0
  );

  -- The photos that the latest job has yet to commit, newest first.
  CREATE TABLE scan_queue (
    position INTEGER PRIMARY KEY,
    asset_id TEXT NOT NULL,
    has_failed_before INTEGER NOT NULL,
    crash_state TEXT CHECK (crash_state IN ('suspect', 'reading', 'crashed'))
  );

  -- The unscanned photos that the library held at the last scan. Any other one was added since.
  CREATE TABLE scan_baseline (id INTEGER PRIMARY KEY, asset_id TEXT NOT NULL);

  -- Always one row.
  CREATE TABLE library_state (has_baseline INTEGER NOT NULL, photo_count INTEGER NOT NULL);
  INSERT INTO library_state VALUES (0, 0);

  -- One row per field of Settings, with the value as JSON, and one for erasureRequests.ts.
  CREATE TABLE setting (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
`;
