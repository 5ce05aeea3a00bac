/** Entry N takes the schema from version N to N + 1. Never edit a released entry. */
export const MIGRATIONS = [
  `
  CREATE TABLE users (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    is_tone_library_linked INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE sign_in_codes (
    email TEXT PRIMARY KEY,
    code_hash TEXT NOT NULL,
    failure_count INTEGER NOT NULL DEFAULT 0,
    expires_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    refresh_token_hash TEXT NOT NULL UNIQUE,
    previous_token_hash TEXT UNIQUE,
    rotation_count INTEGER NOT NULL DEFAULT 0,
    expires_at INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX sessions_by_user ON sessions (user_id);
  CREATE INDEX sessions_by_expiry ON sessions (expires_at);

  CREATE TABLE purchases (
    store TEXT NOT NULL,
    transaction_id TEXT NOT NULL,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    PRIMARY KEY (store, transaction_id)
  ) STRICT;
  CREATE INDEX purchases_by_user ON purchases (user_id);

  CREATE TABLE backups (
    id TEXT PRIMARY KEY,
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    item_counts TEXT NOT NULL,
    automatic_install_id TEXT
  ) STRICT;
  CREATE INDEX backups_by_user ON backups (user_id);

  CREATE TABLE sync_records (
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    replica_id TEXT NOT NULL,
    edited_at INTEGER NOT NULL,
    content_hash TEXT,
    change_json TEXT NOT NULL,
    PRIMARY KEY (user_id, kind, id)
  ) STRICT;
  CREATE UNIQUE INDEX sync_records_by_revision ON sync_records (user_id, revision);
  CREATE INDEX sync_records_by_media ON sync_records (user_id, content_hash)
    WHERE content_hash IS NOT NULL;

  CREATE TABLE sync_media (
    user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
    content_hash TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    offered_at INTEGER NOT NULL,
    PRIMARY KEY (user_id, content_hash)
  ) STRICT;

  CREATE TABLE tones (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL COLLATE NOCASE,
    kind TEXT NOT NULL,
    architecture TEXT NOT NULL,
    sample_rate INTEGER NOT NULL,
    maker TEXT NOT NULL,
    gear TEXT,
    licence TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    content_hash TEXT NOT NULL UNIQUE
  ) STRICT;
  CREATE INDEX tones_by_name ON tones (name);
  CREATE VIRTUAL TABLE tone_search USING fts5 (
    name, maker, gear, architecture,
    content = '', tokenize = 'unicode61 remove_diacritics 2'
  );
  CREATE TRIGGER index_tone AFTER INSERT ON tones BEGIN
    INSERT INTO tone_search (rowid, name, maker, gear, architecture)
    VALUES (new.row_id, new.name, new.maker, new.gear, new.architecture);
  END;
  CREATE TRIGGER unindex_tone AFTER DELETE ON tones BEGIN
    INSERT INTO tone_search (tone_search, rowid, name, maker, gear, architecture)
    VALUES ('delete', old.row_id, old.name, old.maker, old.gear, old.architecture);
  END;
  `,
  `
  -- Separate from purchases, so that a revocation outlives the account that claimed the purchase.
  CREATE TABLE purchase_statuses (
    store TEXT NOT NULL,
    transaction_id TEXT NOT NULL,
    is_revoked INTEGER NOT NULL,
    signed_at REAL NOT NULL,
    PRIMARY KEY (store, transaction_id)
  ) STRICT;

  CREATE VIEW active_purchases AS
  SELECT store, transaction_id, user_id
  FROM purchases LEFT JOIN purchase_statuses USING (store, transaction_id)
  WHERE is_revoked IS NOT 1;
  `,
]
