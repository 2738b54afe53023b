import type { SqliteFile } from '@/device/sqlite';

/** Add to the end, and never edit one that has been released. The count is the format version. */
const MIGRATIONS = [
  `CREATE TABLE records (
     kind TEXT NOT NULL, id TEXT NOT NULL, child_id TEXT, sort_key TEXT NOT NULL,
     created_at TEXT NOT NULL, deleted_at TEXT, revision INTEGER, updated_at TEXT,
     unconfirmed INTEGER NOT NULL DEFAULT 0, search_text TEXT NOT NULL, fields TEXT NOT NULL,
     PRIMARY KEY (kind, id)
   );
   CREATE INDEX records_newest ON records (kind, deleted_at, sort_key);
   CREATE INDEX records_by_child ON records (kind, child_id, deleted_at, sort_key);
   CREATE TABLE outbox (
     position INTEGER PRIMARY KEY AUTOINCREMENT, write_id TEXT NOT NULL, kind TEXT NOT NULL,
     record_id TEXT NOT NULL, action TEXT NOT NULL, fields_before TEXT, fields_after TEXT,
     sent INTEGER NOT NULL DEFAULT 0, failures INTEGER NOT NULL DEFAULT 0,
     retry_at INTEGER NOT NULL DEFAULT 0, problem TEXT
   );
   CREATE INDEX outbox_by_record ON outbox (record_id, position);
   CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT);`,
];

export async function migrate(file: SqliteFile): Promise<void> {
  const version = Number((await file.query('PRAGMA user_version', []))[0]?.[0]);
  if (version > MIGRATIONS.length) {
    throw new Error(
      'Your journal was saved by a newer version of the app. Update the app to open it.',
    );
  }
  if (version === MIGRATIONS.length) return;
  const steps = MIGRATIONS.slice(version).join('\n');
  await file.execute(`BEGIN; ${steps} PRAGMA user_version = ${MIGRATIONS.length}; COMMIT;`);
}
