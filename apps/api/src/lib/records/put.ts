import { media, NEXT_SEQUENCE, prepared, records, users, type Db } from '@planner/db';
import type { ServerRecord } from '@planner/shared';
import {
  applyWrite,
  childIdOf,
  invalid,
  mediaKeysOf,
  notFound,
  signedOut,
  toServerRecord,
  type Write,
} from '@planner/shared/backend';
import { and, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { withAccountLock, type Account } from '../account-lock';

const given = sql.placeholder;
const children = alias(records, 'children');

/** All that bears on a write, from one snapshot, with the account's version at that moment. */
const readContext = prepared((db) =>
  db
    .select({
      version: users.version,
      current: records,
      child: { userId: children.userId, deletedAt: children.deletedAt },
      contentTypes: sql<Record<string, string> | null>`(
        select json_object_agg(${media.key}, ${media.contentType}) from ${media}
        where ${media.userId} = ${users.id} and ${media.key} = any(${given('mediaKeys')}::text[]))`,
    })
    .from(users)
    .leftJoin(records, and(eq(records.kind, given('kind')), eq(records.id, given('id'))))
    .leftJoin(children, and(eq(children.kind, 'children'), eq(children.id, given('childId'))))
    .where(eq(users.id, given('userId')))
    .prepare('read_write_context'),
);

/** Locks the account and saves the record in one statement, unless the version has moved on. */
const saveIfUnchanged = prepared((db) => {
  const locked = db.$with('locked').as(
    db
      .update(users)
      .set({ version: sql`${users.version} + 1` })
      .where(and(eq(users.id, given('userId')), eq(users.version, given('version'))))
      .returning({ id: users.id }),
  );
  return db
    .with(locked)
    .insert(records)
    .select(
      // In the order of the table's columns.
      sql`select ${given('kind')}, ${given('id')}, id, ${given('json')}::jsonb, ${given('revision')}::int,
        ${given('createdAt')}::timestamptz, ${given('updatedAt')}::timestamptz, ${given('deletedAt')}::timestamptz,
        ${given('deletedWithChild')}::boolean, ${given('writeIds')}::text[], ${NEXT_SEQUENCE} from locked`,
    )
    .onConflictDoUpdate({
      target: [records.kind, records.id],
      set: {
        fields: sql`excluded.fields`,
        revision: sql`excluded.revision`,
        updatedAt: sql`excluded.updated_at`,
        deletedAt: sql`excluded.deleted_at`,
        deletedWithChild: sql`excluded.deleted_with_child`,
        writeIds: sql`excluded.write_ids`,
        sequence: sql`excluded.sequence`,
      },
      setWhere: sql`${records.userId} = excluded.user_id`,
    })
    .returning({ id: records.id })
    .prepare('save_record');
});

/** Nearly every write has its account to itself and takes two queries. The rest queue for the lock. */
export async function putRecord(account: Account, write: Write): Promise<ServerRecord> {
  const attempt = (db: Db) => tryWrite(db, account.userId, write);
  const saved = (await attempt(account.db)) ?? (await withAccountLock(account, attempt));
  // Under the lock it can only have lost a new id to another account.
  if (!saved) throw notFound();
  return toServerRecord(saved);
}

async function tryWrite(db: Db, userId: string, write: Write) {
  const { kind, id, fields } = write;
  const lookup = { userId, kind, id, childId: childIdOf(fields), mediaKeys: mediaKeysOf(fields) };
  const [context] = await readContext(db).execute(lookup);
  if (!context) throw signedOut();
  const { version, current, child } = context;
  const contentTypes = context.contentTypes ?? {};
  const heldKeys = Object.keys(contentTypes);
  const next = applyWrite(write, { userId, current, child, heldKeys, now: new Date() });
  if (next === current) return next;
  if ('type' in fields) checkFilesSuit(fields.type, Object.values(contentTypes));
  const saved = await saveIfUnchanged(db).execute({
    ...next,
    version,
    json: JSON.stringify(fields),
  });
  return saved.length > 0 ? next : undefined;
}

function checkFilesSuit(memoryType: string, contentTypes: string[]): void {
  const wanted = memoryType === 'photo' ? 'image/' : 'audio/';
  if (contentTypes.every((type) => type.startsWith(wanted))) return;
  throw invalid(
    memoryType === 'photo'
      ? 'A photo memory holds only photos'
      : 'A voice note must be a recording',
  );
}
