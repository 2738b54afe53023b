import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** Files that no media row holds: uploads under way, and deletions not yet carried out. */
export const looseFiles = pgTable('loose_files', {
  fileId: uuid('file_id').primaryKey(),
  removeAfter: instant('remove_after').notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  key: text('key').primaryKey(),
  points: integer('points').notNull(),
  expire: instant('expire').notNull(),
});

export const jobs = pgTable('jobs', {
  name: text('name').primaryKey(),
  dueAt: instant('due_at').notNull(),
});

/** Facts that every copy of the server must agree on. */
export const serverFacts = pgTable('server_facts', {
  name: text('name').primaryKey(),
  value: text('value').notNull(),
});
