import type { RecordKind } from '@planner/shared';
import { and, eq, isNotNull, ne, sql as fragment } from 'drizzle-orm';
import type { Database, Sql, Transaction } from './database';
import { outbox, type Write } from './schema';

export const FRESH_START = { failures: 0, retryAt: 0, problem: null };

export const isWriteOf = (kind: RecordKind, id: string) =>
  and(eq(outbox.recordId, id), eq(outbox.kind, kind));

export const writesOf = (sql: Sql, kind: RecordKind, id: string) =>
  sql.select().from(outbox).where(isWriteOf(kind, id)).orderBy(outbox.position);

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
): Promise<void> {
  await sql.delete(outbox).where(isWriteOf(kind, id));
  changed('outbox');
}

/** Puts failed writes back in the queue. A failed memory waits for the carer's own Retry. */
export function retryFailed(
  database: Database,
  { memories }: { memories: boolean },
): Promise<void> {
  return database.write(async ({ sql, changed }) => {
    const which = and(
      isNotNull(outbox.problem),
      memories ? undefined : ne(outbox.kind, 'memories'),
    );
    const revived = await sql
      .update(outbox)
      .set(FRESH_START)
      .where(which)
      .returning({ id: outbox.recordId });
    if (revived.length > 0) changed('outbox');
  });
}

export function retryRecord(database: Database, kind: RecordKind, id: string): Promise<void> {
  return database.write(async ({ sql, changed }) => {
    await sql.update(outbox).set(FRESH_START).where(isWriteOf(kind, id));
    changed('outbox');
  });
}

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
