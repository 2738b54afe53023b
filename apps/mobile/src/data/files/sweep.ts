import { DAY_MS, DAYS_UNTIL_PURGE, RECORD_KINDS } from '@planner/shared';
import { and, eq, inArray, lt, notExists, sql as fragment } from 'drizzle-orm';
import type { Database, Sql } from '../database';
import { outbox, records } from '../schema';
import type { MediaLibrary } from './library';

async function keysIn(sql: Sql, query: string): Promise<string[]> {
  return (await sql.values<[string]>(fragment.raw(query))).map(([key]) => key);
}

const DRAFT_KEYS = `select named.value from settings, json_each(settings.value, '$.mediaKeys') named
  where settings.key like 'draft.%'`;
const NAMED_KEYS = `${DRAFT_KEYS}
  union select value from records, json_each(fields, '$.mediaKeys') where kind = 'memories'
  union select value from outbox, json_each(fields_after, '$.mediaKeys')`;

/** Call it before any screen opens: a draft's files are named by nothing while it is being saved. */
export async function spareDrafts(database: Database, library: MediaLibrary): Promise<void> {
  library.spare(await database.read((sql) => keysIn(sql, DRAFT_KEYS)));
}

/** Forgets what was deleted over 30 days ago, then removes the files that nothing names. */
export async function sweep(database: Database, library: MediaLibrary, now: Date): Promise<void> {
  const cutoff = new Date(now.getTime() - DAYS_UNTIL_PURGE * DAY_MS).toISOString();
  await database.write(async ({ sql, changed }) => {
    const queued = sql.select().from(outbox).where(eq(outbox.recordId, records.id));
    const purged = await sql
      .delete(records)
      .where(
        and(inArray(records.kind, RECORD_KINDS), lt(records.deletedAt, cutoff), notExists(queued)),
      )
      .returning({ kind: records.kind });
    for (const { kind } of purged) changed(kind);
  });
  await library.removeAllBut(() => database.read((sql) => keysIn(sql, NAMED_KEYS)));
}
