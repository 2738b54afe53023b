import { join } from 'node:path';
import {
  authAccounts,
  authUsers,
  formerAccounts,
  media,
  recaps,
  records,
  shareLinks,
  users,
} from '@planner/db';
import { getTableName } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import * as z from 'zod';

// A backup is a folder: a file of JSON lines for each table, the media, the secret and, written
// last, a manifest. Sessions and codes are left out, so a restore can't revive a sign-in.

/** Each comes after those that it refers to. */
export const BACKED_UP_TABLES: PgTable[] = [
  authUsers,
  authAccounts,
  users,
  formerAccounts,
  records,
  media,
  shareLinks,
  recaps,
];

export const manifestSchema = z.object({
  format: z.literal(1),
  madeAt: z.iso.datetime(),
  rows: z.record(z.string(), z.number()),
});
export type Manifest = z.output<typeof manifestSchema>;

export const backupPaths = (folder: string) => ({
  manifest: join(folder, 'manifest.json'),
  secret: join(folder, 'secret'),
  table: (table: PgTable) => join(folder, `${getTableName(table)}.jsonl`),
  file: (name: string) => join(folder, 'media', name),
});
export type BackupPaths = ReturnType<typeof backupPaths>;
