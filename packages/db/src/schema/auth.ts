import { boolean, index, pgTable, text, timestamp, unique } from 'drizzle-orm/pg-core';
import { CASCADE } from './columns';

// The tables that better-auth expects.

const date = (name: string) => timestamp(name, { withTimezone: true });

const common = () => ({
  id: text('id').primaryKey(),
  createdAt: date('created_at').notNull().defaultNow(),
  updatedAt: date('updated_at').notNull().defaultNow(),
});

export const authUsers = pgTable('auth_users', {
  ...common(),
  name: text('name').notNull(),
  email: text('email').notNull().unique(),
  emailVerified: boolean('email_verified').notNull(),
  image: text('image'),
});

const authUserId = () =>
  text('user_id')
    .notNull()
    .references(() => authUsers.id, CASCADE);

export const authSessions = pgTable(
  'auth_sessions',
  {
    ...common(),
    userId: authUserId(),
    token: text('token').notNull().unique(),
    expiresAt: date('expires_at').notNull(),
    ipAddress: text('ip_address'),
    userAgent: text('user_agent'),
  },
  (table) => [index().on(table.userId)],
);

/** Apple and Google identities. The providers' tokens are never kept, so those columns stay null. */
export const authAccounts = pgTable(
  'auth_accounts',
  {
    ...common(),
    userId: authUserId(),
    providerId: text('provider_id').notNull(),
    accountId: text('account_id').notNull(),
    accessToken: text('access_token'),
    refreshToken: text('refresh_token'),
    idToken: text('id_token'),
    accessTokenExpiresAt: date('access_token_expires_at'),
    refreshTokenExpiresAt: date('refresh_token_expires_at'),
    scope: text('scope'),
    password: text('password'),
  },
  (table) => [unique().on(table.providerId, table.accountId), index().on(table.userId)],
);

export const authCodes = pgTable(
  'auth_codes',
  {
    ...common(),
    identifier: text('identifier').notNull(),
    value: text('value').notNull(),
    expiresAt: date('expires_at').notNull(),
  },
  (table) => [index().on(table.identifier)],
);
