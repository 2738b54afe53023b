import {
  mergeEdit,
  recordSchemas,
  sameFields,
  type FieldsOf,
  type InputOf,
  type RecordKind,
} from '@planner/shared';
import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Database, Sql, Transaction } from './database';
import { amendWrite, enqueue, isWriteOf, reviveWrites, writesOf } from './outbox';
import { findRow, putRows, storedColumns, toStored, type Stored } from './rows';
import { records, type AnyFields, type RecordRow } from './schema';

export class RecordGoneError extends Error {
  constructor() {
    super('This was deleted on another device.');
  }
}

export const isLive = (kind: RecordKind) => and(eq(records.kind, kind), isNull(records.deletedAt));

export async function getRecord<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  id: string,
): Promise<Stored<Kind> | null> {
  const row = await findRow(sql, kind, id);
  return row ? toStored<Kind>(row) : null;
}

/** The newest `limit` records that are not deleted, oldest first. */
export async function listRecords<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  limit = -1,
): Promise<Stored<Kind>[]> {
  const rows = await sql
    .select(storedColumns)
    .from(records)
    .where(isLive(kind))
    .orderBy(desc(records.sortKey))
    .limit(limit);
  return rows.reverse().map(toStored<Kind>);
}

const checked = <Kind extends RecordKind>(kind: Kind, input: unknown) =>
  recordSchemas[kind].parse(input) as FieldsOf<Kind>;

export async function insertRecord(
  transaction: Transaction,
  kind: RecordKind,
  fields: AnyFields,
  id = transaction.newId(),
): Promise<string> {
  const createdAt = new Date().toISOString();
  await putRows(transaction, [
    { kind, id, fields, createdAt, deletedAt: null, revision: null, updatedAt: null },
  ]);
  await enqueue(transaction, { kind, recordId: id, action: 'put', after: fields });
  return id;
}

/** Saves a new record and queues it for the server, both or neither. */
export function createRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  input: InputOf<Kind>,
  id?: string,
): Promise<string> {
  return database.write((transaction) => insertRecord(transaction, kind, checked(kind, input), id));
}

/**
 * `shown` is the record as the carer saw it. If another phone's edit has arrived since, the two
 * are merged, so that a form left open can't overwrite it.
 */
export function editRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  shown: Stored<Kind>,
  changes: Partial<InputOf<Kind>>,
): Promise<void> {
  return database.write(async (transaction) => {
    const row = await findRow(transaction.sql, kind, shown.id);
    if (!row || row.deletedAt) throw new RecordGoneError();
    const mine = checked(kind, { ...shown, ...changes });
    const { fields, copy } = mergeEdit(
      kind,
      checked(kind, shown),
      mine,
      row.fields as FieldsOf<Kind>,
    );
    if (copy) await insertRecord(transaction, kind, copy);
    if (!sameFields(fields, row.fields)) await applyEdit(transaction, row, fields);
  });
}

async function applyEdit(
  transaction: Transaction,
  row: RecordRow,
  fields: AnyFields,
): Promise<void> {
  const { kind, id } = row;
  await putRows(transaction, [{ ...row, fields }]);
  // The edit may be the cure for an earlier write that failed, and must not wait behind it.
  await reviveWrites(transaction, isWriteOf(kind, id));
  const last = (await writesOf(transaction.sql, kind, id)).at(-1);
  if (last?.action === 'put' && !last.sent) await amendWrite(transaction, last, { after: fields });
  else
    await enqueue(transaction, {
      kind,
      recordId: id,
      action: 'put',
      before: row.fields,
      after: fields,
    });
}

export function deleteRecord(database: Database, kind: RecordKind, id: string): Promise<void> {
  return database.write(async (transaction) => {
    const row = await findRow(transaction.sql, kind, id);
    if (!row || row.deletedAt) return;
    await putRows(transaction, [{ ...row, deletedAt: new Date().toISOString() }]);
    // An edit that is still unsent gets another chance to be there after a Restore.
    await reviveWrites(transaction, isWriteOf(kind, id));
    await enqueue(transaction, { kind, recordId: id, action: 'delete' });
  });
}

/** A memory can't be seen without its child, so restoring one restores a deleted child too. */
export function restoreRecord(
  database: Database,
  kind: 'children' | 'memories',
  id: string,
): Promise<void> {
  return database.write((transaction) => restore(transaction, kind, id));
}

async function restore(transaction: Transaction, kind: RecordKind, id: string): Promise<void> {
  const row = await findRow(transaction.sql, kind, id);
  if (!row) throw new RecordGoneError();
  if (row.childId) await restore(transaction, 'children', row.childId);
  if (!row.deletedAt) return;
  await putRows(transaction, [{ ...row, deletedAt: null }]);
  await reviveWrites(transaction, isWriteOf(kind, id));
  await enqueue(transaction, { kind, recordId: id, action: 'restore' });
}
