import type { RecordKind } from '@planner/shared';
import {
  and,
  eq,
  isNotNull,
  ne,
  or,
  sql as fragment,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { Database, Sql, Transaction } from './database';
import { prepared } from './prepared';
import { outbox, type Write } from './schema';

export const FRESH_START = { failures: 0, retryAt: 0, problem: null };

export const isWriteOf = (kind: RecordKind | Placeholder, id: string | Placeholder) =>
  and(eq(outbox.recordId, id), eq(outbox.kind, kind));

const selectWrites = prepared((sql) =>
  sql
    .select()
    .from(outbox)
    .where(isWriteOf(fragment.placeholder('kind'), fragment.placeholder('id')))
    .orderBy(outbox.position)
    .prepare(),
);

export const writesOf = (sql: Sql, kind: RecordKind, id: string) =>
  selectWrites(sql).all({ kind, id });

type NewWrite = Pick<Write, 'kind' | 'recordId' | 'action'> &
  Partial<Pick<Write, 'before' | 'after'>>;

export async function enqueue(
  { sql, newId, changed }: Transaction,
  write: NewWrite,
): Promise<void> {
  await sql.insert(outbox).values({ ...write, writeId: newId() });
  changed('outbox');
}

export async function amendWrite(
  { sql, changed }: Transaction,
  write: Write,
  patch: Partial<Write>,
): Promise<void> {
  await sql.update(outbox).set(patch).where(eq(outbox.position, write.position));
  changed('outbox');
}

export async function dropWrite({ sql, changed }: Transaction, write: Write): Promise<void> {
  await sql.delete(outbox).where(eq(outbox.position, write.position));
  changed('outbox');
}

export async function dropWritesOf(
  { sql, changed }: Transaction,
  kind: RecordKind,
  id: string,
  which?: SQL,
): Promise<void> {
  await sql.delete(outbox).where(and(isWriteOf(kind, id), which));
  changed('outbox');
}

/** Puts those of the matching writes that have failed back in the queue. */
export async function reviveWrites({ sql, changed }: Transaction, which?: SQL): Promise<void> {
  const revived = await sql
    .update(outbox)
    .set(FRESH_START)
    .where(and(isNotNull(outbox.problem), which))
    .returning({ id: outbox.recordId });
  if (revived.length > 0) changed('outbox');
}

/** No screen offers Retry for these, so the app tries them again by itself. */
const OUT_OF_SIGHT = or(ne(outbox.kind, 'memories'), eq(outbox.action, 'delete'));

/** A failed memory waits for the carer's own Retry. */
export const retryFailed = (database: Database, { memories }: { memories: boolean }) =>
  database.write((transaction) => reviveWrites(transaction, memories ? undefined : OUT_OF_SIGHT));

/** The memory may have failed only because its child did, so that is tried again too. */
export const retryMemory = (database: Database, id: string) =>
  database.write((transaction) =>
    reviveWrites(transaction, or(isWriteOf('memories', id), OUT_OF_SIGHT)),
  );

export type QueueState = 'pending' | 'synced' | 'failed';

// Spelt out, because Drizzle leaves table names off the columns of a one-table query.
const OWN_WRITES = fragment.raw('from outbox where outbox.record_id = records.id');

/** Columns for a `select` from `records`. Each is one look-up in the outbox's index. */
export const queueColumns = {
  queueState: fragment<QueueState>`(select case when count(*) = 0 then 'synced'
    when count(problem) > 0 then 'failed' else 'pending' end ${OWN_WRITES})`,
  queueProblem: fragment<string | null>`(select max(problem) ${OWN_WRITES})`,
};

export type UnsentWrite = Pick<Write, 'kind' | 'recordId' | 'problem'>;

export function listUnsent(sql: Sql): Promise<UnsentWrite[]> {
  const { kind, recordId, problem } = outbox;
  return sql.select({ kind, recordId, problem }).from(outbox).orderBy(outbox.position);
}
