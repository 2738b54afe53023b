import type { FieldsOf, RecordKind } from '@planner/shared';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type AnyFields = FieldsOf<RecordKind>;

/** Every synced record, as this phone shows it: the server's last word plus the edits still queued. */
export const records = sqliteTable(
  'records',
  {
    kind: text().$type<RecordKind>().notNull(),
    id: text().notNull(),
    fields: text({ mode: 'json' }).$type<AnyFields>().notNull(),
    childId: text('child_id'),
    sortKey: text('sort_key').notNull(),
    /** A memory's words, folded in advance so that LIKE ignores case and accents. */
    searchText: text('search_text').notNull(),
    createdAt: text('created_at').notNull(),
    deletedAt: text('deleted_at'),
    /** These two are the server's, and null until it has the record. */
    revision: integer(),
    updatedAt: text('updated_at'),
    /** Set while a server that was restored from a backup has yet to show that it has the record. */
    unconfirmed: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.kind, table.id] })],
);
export type RecordRow = typeof records.$inferSelect;

/** Writes that the server has yet to acknowledge, oldest first. */
export const outbox = sqliteTable('outbox', {
  position: integer().primaryKey({ autoIncrement: true }),
  writeId: text('write_id').notNull(),
  kind: text().$type<RecordKind>().notNull(),
  recordId: text('record_id').notNull(),
  action: text().$type<'put' | 'delete' | 'restore'>().notNull(),
  before: text('fields_before', { mode: 'json' }).$type<AnyFields>(),
  after: text('fields_after', { mode: 'json' }).$type<AnyFields>(),
  /** The server may have applied it, so it must be repeated exactly as it was sent. */
  sent: integer({ mode: 'boolean' }).notNull().default(false),
  failures: integer().notNull().default(0),
  retryAt: integer('retry_at').notNull().default(0),
  /** Why the queue gave up on it, until the carer retries. */
  problem: text(),
});
export type Write = typeof outbox.$inferSelect;

/** What stays on this phone: the sync cursor, preferences and drafts. */
export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});
