export const SYSTEM_TABLES = `
  -- Written by the iOS editing extension, whose SQLite may lack our FTS options.
  CREATE TABLE extension_inbox (
    id INTEGER PRIMARY KEY,
    created_at INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    lines_json TEXT NOT NULL
  );

  -- Always one row. A new index starts as 'unknown': it may replace one whose items remain.
  CREATE TABLE system_search_state (
    status TEXT NOT NULL CHECK (status IN ('unknown', 'empty', 'tracking'))
  );
  INSERT INTO system_search_state VALUES ('unknown');

  -- Photos whose system search item is out of date. Triggers fill it, so that a change and its
  -- outbox row commit together.
  CREATE TABLE system_search_outbox (id INTEGER PRIMARY KEY AUTOINCREMENT, asset_id TEXT NOT NULL);

  CREATE TRIGGER track_photo_insert AFTER INSERT ON scanned_photo
  WHEN new.has_text AND (SELECT status FROM system_search_state) = 'tracking'
  BEGIN
    INSERT INTO system_search_outbox (asset_id) VALUES (new.asset_id);
  END;

  CREATE TRIGGER track_photo_update AFTER UPDATE OF is_hidden, created_at ON scanned_photo
  WHEN new.has_text AND (SELECT status FROM system_search_state) = 'tracking'
  BEGIN
    INSERT INTO system_search_outbox (asset_id) VALUES (new.asset_id);
  END;

  CREATE TRIGGER track_photo_delete AFTER DELETE ON scanned_photo
  WHEN old.has_text AND (SELECT status FROM system_search_state) = 'tracking'
  BEGIN
    INSERT INTO system_search_outbox (asset_id) VALUES (old.asset_id);
  END;
`;
