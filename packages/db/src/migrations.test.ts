import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, test } from 'vitest';
import { MIGRATIONS } from './migrations';
import { formerAccounts, records, users } from './schema';

const USER = '00000000-0000-4000-8000-000000000001';

// Plain SQL, since today's schema names columns that the first version lacks.
const FIRST_VERSION_ROWS = {
  auth_users: `(id, name, email, email_verified) values ('a', '', 'carer@example.com', true)`,
  auth_sessions: `(id, user_id, token, expires_at) values ('s', 'a', 'token', now())`,
  auth_accounts: `(id, user_id, provider_id, account_id) values ('g', 'a', 'google', '1')`,
  users: `(id, auth_id, timezone, entitlement) values ('${USER}', 'a', 'Europe/London', 'active')`,
  records: `(kind, id, user_id, fields, revision, updated_at) values
    ('children', 'zoe', '${USER}', '{"name": "Zoë"}', 2, now()),
    ('memories', 'm', '${USER}', '{"childId": "zoe", "text": "Waved", "onlyMe": true}', 1, now())`,
  media: `(user_id, key, file_id, content_type, sizes)
    values ('${USER}', 'key', gen_random_uuid(), 'audio/mp4', '{"original": 9}')`,
  share_links: `(id, user_id, child_id, token) values ('l', '${USER}', 'zoe', 'token')`,
  recaps: `(user_id, child_id, month, summary, generated_at)
    values ('${USER}', 'zoe', '2026-03', '{}', now())`,
};

test('a first-version database keeps every row at each step', { timeout: 60_000 }, async () => {
  const client = new PGlite();
  const db = drizzle(client);
  const { dialect, session } = db as any;
  const steps = readMigrationFiles(MIGRATIONS);
  const migrateTo = (count: number) => dialect.migrate(steps.slice(0, count), session, MIGRATIONS);
  const tables = Object.keys(FIRST_VERSION_ROWS);
  const everyRow = () =>
    Promise.all(tables.map(async (name) => (await client.query(`table ${name} order by 1`)).rows));

  await migrateTo(1);
  for (const [table, rows] of Object.entries(FIRST_VERSION_ROWS))
    await client.exec(`insert into ${table} ${rows}`);
  const stored = await everyRow();
  await expect(db.select().from(formerAccounts)).rejects.toThrow();

  for (let count = 2; count <= steps.length; count++) {
    await migrateTo(count);
    expect(await everyRow(), `after ${count} migrations`).toMatchObject(stored);
  }

  await migrate(db, MIGRATIONS);
  expect(await db.select().from(users)).toMatchObject([{ id: USER, restoredTo: null }]);
  expect(await db.select().from(records)).toHaveLength(2);
  expect(await db.select().from(formerAccounts)).toEqual([]);
  await client.close();
});
