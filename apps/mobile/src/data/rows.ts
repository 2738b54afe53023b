import { foldText, type FieldsOf, type LiveRecord, type RecordKind } from '@planner/shared';
import { and, eq, getTableColumns, sql as fragment, type Placeholder } from 'drizzle-orm';
import type { Sql, Transaction } from './database';
import { prepared } from './prepared';
import { records, type AnyFields, type RecordRow } from './schema';

/** A record as screens see it. */
export type Stored<Kind extends RecordKind> = FieldsOf<Kind> & {
  id: string;
  createdAt: string;
  deletedAt: string | null;
};

export type RowInput = Omit<RecordRow, 'childId' | 'sortKey' | 'searchText' | 'unconfirmed'>;

/** The columns that `toStored` needs, for `select`. */
export const storedColumns = {
  id: records.id,
  fields: records.fields,
  createdAt: records.createdAt,
  deletedAt: records.deletedAt,
};

export function toStored<Kind extends RecordKind>(
  row: Pick<RecordRow, keyof typeof storedColumns>,
): Stored<Kind> {
  const { id, createdAt, deletedAt } = row;
  return { ...(row.fields as FieldsOf<Kind>), id, createdAt, deletedAt };
}

export function rowFromServer(kind: RecordKind, record: LiveRecord<RecordKind>): RowInput {
  const { id, createdAt, updatedAt, revision, deletedAt, purged, ...fields } = record;
  return { kind, id, createdAt, updatedAt, revision, deletedAt, fields };
}

export const isRecord = (kind: RecordKind | Placeholder, id: string | Placeholder) =>
  and(eq(records.kind, kind), eq(records.id, id));

const selectRow = prepared((sql) =>
  sql
    .select()
    .from(records)
    .where(isRecord(fragment.placeholder('kind'), fragment.placeholder('id')))
    .prepare(),
);

export const findRow = (sql: Sql, kind: RecordKind, id: string) => selectRow(sql).get({ kind, id });

function searchTextOf(fields: AnyFields): string {
  if (!('takenOn' in fields)) return '';
  return foldText([fields.text, fields.caption, fields.activityTitle, ...fields.tags].join(' '));
}

function withDerivedColumns(row: RowInput): RecordRow {
  const { fields, createdAt, id } = row;
  return {
    ...row,
    childId: 'childId' in fields ? fields.childId : null,
    sortKey: `${'takenOn' in fields ? fields.takenOn : ''} ${createdAt} ${id}`,
    searchText: searchTextOf(fields),
    unconfirmed: false,
  };
}

const replaceEveryColumn = Object.fromEntries(
  Object.entries(getTableColumns(records)).map(([key, { name }]) => [
    key,
    fragment.raw(`excluded.${name}`),
  ]),
);

export async function putRows(
  { sql, changed }: Transaction,
  rows: readonly RowInput[],
): Promise<void> {
  if (rows.length === 0) return;
  await sql
    .insert(records)
    .values(rows.map(withDerivedColumns))
    .onConflictDoUpdate({ target: [records.kind, records.id], set: replaceEveryColumn });
  for (const { kind } of rows) changed(kind);
}

export async function dropRow(
  { sql, changed }: Transaction,
  kind: RecordKind,
  id: string,
): Promise<void> {
  await sql.delete(records).where(isRecord(kind, id));
  changed(kind);
}
