import type { Entitlement, MediaVariant, Recap, RecordKind } from '@planner/shared';
import type { StoredRecord } from '@planner/shared/backend';
import { sql } from 'drizzle-orm';
import {
  bigint,
  bigserial,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { authUsers } from './auth';
import { CASCADE, instant } from './columns';

const createdAt = () =>
  instant('created_at')
    .notNull()
    .default(sql`now()`);

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  authId: text('auth_id')
    .notNull()
    .unique()
    .references(() => authUsers.id, CASCADE),
  createdAt: createdAt(),
  timezone: text('timezone').notNull().default('UTC'),
  reminderOn: boolean('reminder_on').notNull().default(false),
  reminderTime: text('reminder_time').notNull().default('09:00'),
  pushToken: text('push_token'),
  entitlement: text('entitlement').$type<Entitlement['status']>().notNull().default('none'),
  entitlementUntil: instant('entitlement_until'),
  /** Part of every cursor. A restored backup gets a new one, which is how phones notice. */
  epoch: uuid('epoch').notNull().defaultRandom(),
  /** When the backup that this account was restored from was made; of several, the earliest. */
  restoredTo: instant('restored_to'),
  /** Raised by every change to the account's data. Raising it is what locks the account. */
  version: bigint('version', { mode: 'number' }).notNull().default(0),
  /** The month and the last change that the stored recaps reflect. */
  recapsAsOf: text('recaps_as_of'),
});

/** Ids that no account has any more. One with no successor was deleted, or its successor was. */
export const formerAccounts = pgTable(
  'former_accounts',
  {
    id: uuid('id').primaryKey(),
    successorId: uuid('successor_id').references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index('former_accounts_by_successor').on(table.successorId)],
);

const userId = () =>
  uuid('user_id')
    .notNull()
    .references(() => users.id, CASCADE);

/** Everything that a phone writes. `fields` follows the shared schema for its kind. */
export const records = pgTable(
  'records',
  {
    kind: text('kind').$type<RecordKind>().notNull(),
    id: text('id').notNull(),
    userId: userId(),
    fields: jsonb('fields').$type<StoredRecord['fields']>(),
    revision: integer('revision').notNull(),
    createdAt: createdAt(),
    updatedAt: instant('updated_at').notNull(),
    deletedAt: instant('deleted_at'),
    deletedWithChild: boolean('deleted_with_child').notNull().default(false),
    writeIds: text('write_ids').array().notNull().default([]),
    /** Drawn only while the account is locked, so an account's changes commit in this order. */
    sequence: bigserial('sequence', { mode: 'number' }),
    childId: text('child_id').generatedAlwaysAs(sql`fields ->> 'childId'`),
    takenOn: text('taken_on').generatedAlwaysAs(sql`fields ->> 'takenOn'`),
    onlyMe: boolean('only_me').generatedAlwaysAs(sql`(fields -> 'onlyMe')::boolean`),
  },
  (table) => [
    primaryKey({ columns: [table.kind, table.id] }),
    index('records_changes').on(table.userId, table.sequence),
    index('records_timeline').on(table.childId, table.takenOn, table.createdAt, table.id),
  ],
);

export const NEXT_SEQUENCE = sql`nextval('records_sequence_seq')`;

export type MediaSizes = { original: number } & Partial<Record<MediaVariant, number>>;

export const media = pgTable(
  'media',
  {
    userId: userId(),
    key: text('key').notNull(),
    /** Names the files in the store. It is new for each upload, so a purge can't race with one. */
    fileId: uuid('file_id').notNull(),
    contentType: text('content_type').notNull(),
    /** In bytes. A photo has every variant; a voice note has only its original. */
    sizes: jsonb('sizes').$type<MediaSizes>().notNull(),
    /** Null while a live memory is known to hold it. */
    unusedSince: instant('unused_since'),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

export const shareLinks = pgTable(
  'share_links',
  {
    id: text('id').primaryKey(),
    userId: userId(),
    childId: text('child_id').notNull(),
    token: text('token').notNull().unique(),
    scopeFrom: text('scope_from'),
    expiresAt: instant('expires_at'),
    revoked: boolean('revoked').notNull().default(false),
    createdAt: createdAt(),
    lastViewedAt: instant('last_viewed_at'),
  },
  (table) => [index().on(table.userId)],
);

export const recaps = pgTable(
  'recaps',
  {
    userId: userId(),
    childId: text('child_id').notNull(),
    month: text('month').notNull(),
    summary: jsonb('summary').$type<Recap>().notNull(),
    generatedAt: instant('generated_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.childId, table.month] })],
);
