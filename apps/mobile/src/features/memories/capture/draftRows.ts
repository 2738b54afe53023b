import type { FieldsOf } from '@planner/shared';
import { eq } from 'drizzle-orm';
import type { Database, Sql } from '@/data/database';
import { writeValue } from '@/data/keyValues';
import { editRecord, insertRecord } from '@/data/records';
import { settings } from '@/data/schema';
import { mediaKeysOf, slotOf, type Draft } from './draft';

export async function writeDraft(sql: Sql, slot: string, draft: Draft | undefined): Promise<void> {
  if (!draft) return void (await sql.delete(settings).where(eq(settings.key, slot)));
  // The sweep of unused files spares those named here.
  const mediaKeys = [...mediaKeysOf(draft, 'photo'), ...mediaKeysOf(draft, 'voice')];
  await writeValue(sql, slot, { ...draft, mediaKeys });
}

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
    await writeDraft(transaction.sql, slotOf(draft), undefined);
  });
}
