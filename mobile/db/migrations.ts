import { UserError } from '@tonekiln/rig/user-error'
import type { SqlDatabase } from '@/services/storage/storage-services'

/** Entry N takes the schema from version N to N + 1. A released entry never changes. */
const MIGRATIONS = [
  `
  CREATE TABLE records (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    -- Increases with every write of the record, whatever the device clock says.
    updated_at INTEGER NOT NULL,
    -- The device clock at the last local write.
    edited_at INTEGER NOT NULL DEFAULT 0,
    -- JSON, or NULL for a tombstone.
    body TEXT,
    PRIMARY KEY (kind, id)
  ) STRICT;

  -- The records that sync has to send. As a column of records, clearing it would rewrite the bodies.
  CREATE TABLE outbox (
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    -- The number of local writes that sync has not sent.
    pending_version INTEGER NOT NULL DEFAULT 1,
    PRIMARY KEY (kind, id),
    FOREIGN KEY (kind, id) REFERENCES records ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE install_settings (key TEXT PRIMARY KEY, body TEXT NOT NULL) STRICT;

  -- No foreign key: a draft outlives a preset that another device deletes.
  CREATE TABLE drafts (
    preset_id TEXT PRIMARY KEY,
    updated_at INTEGER NOT NULL,
    body TEXT NOT NULL
  ) STRICT;
  `,
]

/** Call inside a transaction. */
export async function applyMigrations(database: SqlDatabase): Promise<void> {
  const [{ user_version: version }] = await database.query<{ user_version: number }>(
    'PRAGMA user_version'
  )
  if (version > MIGRATIONS.length) {
    throw new UserError('Your data was saved by a newer Tonekiln. Update the app to open it.')
  }
  for (let index = version; index < MIGRATIONS.length; index++) {
    await database.execute(`${MIGRATIONS[index]} PRAGMA user_version = ${index + 1};`)
  }
}
