import { mergeEdit, type RecordKind, type ServerRecord } from '@planner/shared';
import type { Transaction } from '../database';
import { amendWrite, dropWrite, dropWritesOf, writesOf } from '../outbox';
import { insertRecord } from '../records';
import { dropRow, findRow, putRows, rowFromServer } from '../rows';

/** Takes the server's word on a record, then replays this phone's queued writes on top of it. */
export async function settle(
  transaction: Transaction,
  kind: RecordKind,
  record: ServerRecord,
): Promise<void> {
  if (record.purged) {
    await dropWritesOf(transaction, kind, record.id);
    return dropRow(transaction, kind, record.id);
  }
  const row = rowFromServer(kind, record);
  const local = await findRow(transaction.sql, kind, record.id);

  for (const write of await writesOf(transaction.sql, kind, record.id)) {
    if (!write.after) {
      row.deletedAt =
        write.action === 'restore' ? null : (row.deletedAt ?? local?.deletedAt ?? record.updatedAt);
    } else if (row.deletedAt) {
      // A deletion holds against an edit: only Restore undeletes.
      await dropWrite(transaction, write);
    } else {
      const { fields, copy } = mergeEdit(kind, write.before, write.after, row.fields);
      if (copy) await insertRecord(transaction, kind, copy);
      await amendWrite(transaction, write, { before: row.fields, after: fields, sent: false });
      row.fields = fields;
    }
  }
  await putRows(transaction, [row]);
}
