import type { FieldsOf } from '@planner/shared';
import type { Database } from '@/data/database';
import { writeValue } from '@/data/keyValues';
import { editRecord, insertRecord } from '@/data/records';
import { slotOf, type Draft } from './draft';

/** New memories arrive in the transaction that ends their draft, so a kill can't leave both. */
export async function commitDraft(
  database: Database,
  draft: Draft,
  memories: readonly FieldsOf<'memories'>[],
  asNew = false,
): Promise<void> {
  const original = asNew ? null : draft.original;
  if (original) await editRecord(database, 'memories', original, memories[0] ?? {});
  await database.write(async (transaction) => {
    for (const memory of memories.slice(original ? 1 : 0)) {
      await insertRecord(transaction, 'memories', memory);
    }
    await writeValue(transaction.sql, slotOf(draft), undefined);
  });
}
