import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { expect, test } from 'vitest';
import { MIGRATIONS } from './migrations';
import { authUsers, formerAccounts, users } from './schema';

test('a database from the first version is upgraded whole', { timeout: 60_000 }, async () => {
  const client = new PGlite();
  const db = drizzle(client);
  const { dialect, session } = db as any;
  await dialect.migrate(readMigrationFiles(MIGRATIONS).slice(0, 1), session, MIGRATIONS);
  await db
    .insert(authUsers)
    .values({ id: 'a', name: '', email: 'carer@example.com', emailVerified: true });
  const [user] = await db.insert(users).values({ authId: 'a' }).returning();
  await expect(db.select().from(formerAccounts)).rejects.toThrow();

  await migrate(db, MIGRATIONS);
  expect(await db.select().from(users)).toEqual([user]);
  expect(await db.select().from(formerAccounts)).toEqual([]);
  await client.close();
});
