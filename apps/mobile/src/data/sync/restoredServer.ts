import { sameFields, type LiveRecord, type RecordKind } from '@planner/shared';
import { desc, eq } from 'drizzle-orm';
import type { Transaction } from '../database';
import { dropWritesOf, enqueue, writesOf } from '../outbox';
import { findRow, putRows, rowFromServer, type RowInput } from '../rows';
import { records, type AnyFields, type RecordRow } from '../schema';
import { settle } from './settle';

// A server restored from a backup may lack what this phone has already sent it. The phone then
// compares all of its records with the server's, and sends back whatever is missing or older.

export async function doubtEverything({ sql }: Transaction): Promise<void> {
  await sql.update(records).set({ unconfirmed: true });
}

export async function reconcileWithRestored(
  transaction: Transaction,
  row: RecordRow,
  record: LiveRecord<RecordKind>,
  restoredTo = '',
): Promise<void> {
  const theirs = rowFromServer(row.kind, record);
  const phoneIsAhead = (row.updatedAt ?? '') > record.updatedAt;
  // The backup lacked this phone's version, so another phone's later write may not build on it.
  const diverged = record.updatedAt !== row.updatedAt && (row.updatedAt ?? '') > restoredTo;

  if (phoneIsAhead) await resend(transaction, row, theirs, theirs.fields);
  else if (diverged && !theirs.deletedAt) await resend(transaction, row, theirs, null);
  else if ((await writesOf(transaction.sql, row.kind, row.id)).length > 0)
    return putRows(transaction, [row]);
  await settle(transaction, row.kind, record);
}

export async function resendUnconfirmed(transaction: Transaction): Promise<void> {
  const missing = await transaction.sql
    .select()
    .from(records)
    .where(eq(records.unconfirmed, true))
    .orderBy(desc(eq(records.kind, 'children')), records.createdAt);
  for (const row of missing) {
    await resend(transaction, row, null, null);
    await putRows(transaction, [{ ...row, revision: null, updatedAt: null }]);
  }
}

/** Replaces a record's queued writes with those that turn the server's copy into this phone's. */
async function resend(
  transaction: Transaction,
  row: RecordRow,
  theirs: RowInput | null,
  before: AnyFields | null,
): Promise<void> {
  const target = { kind: row.kind, recordId: row.id };
  await dropWritesOf(transaction, row.kind, row.id);
  if (theirs?.deletedAt && !row.deletedAt)
    await enqueue(transaction, { ...target, action: 'restore' });
  if (!theirs || !sameFields(row.fields, theirs.fields)) {
    await enqueue(transaction, { ...target, action: 'put', before, after: row.fields });
  }
  if (row.deletedAt && !theirs?.deletedAt && !(await wentWithChild(transaction, row)))
    await enqueue(transaction, { ...target, action: 'delete' });
}

/** Its child's deletion will take it again. One of its own would outlast the child's Restore. */
async function wentWithChild({ sql }: Transaction, { childId, deletedAt }: RecordRow) {
  const child = childId ? await findRow(sql, 'children', childId) : undefined;
  return Boolean(child?.deletedAt && child.deletedAt === deletedAt);
}
