import { oncePer } from '@planner/shared';
import { scratchPadOf } from '@/device/scratchPad';
import type { Database } from './database';
import { writeValue } from './keyValues';
import { useMirror } from './mirror';

// A reload can overtake a write to the database, so each value is also on a pad until it is in.

interface Store {
  database: Database;
  storeId: string;
}
type Unwritten = { key: string; value?: unknown };

const unwrittenIn = oncePer<Database, Map<string, Unwritten>>(() => new Map());

function jotUnwritten({ database, storeId }: Store): void {
  const unwritten = [...unwrittenIn(database).values()];
  scratchPadOf?.(storeId).write(unwritten.length > 0 ? JSON.stringify(unwritten) : null);
}

/** Shows at once, and resolves when stored. Changes that outrun the disk share one write. */
export async function keepValue(store: Store, key: string, value: unknown): Promise<void> {
  const unwritten = unwrittenIn(store.database).set(key, { key, value });
  useMirror.setState(({ values }) => ({ values: { ...values, [key]: value } }));
  let newest: Unwritten | undefined;
  const writing = store.database.write(async ({ sql }) => {
    newest = unwritten.get(key);
    if (newest) await writeValue(sql, key, newest.value);
  });
  jotUnwritten(store);
  await writing.finally(() => {
    if (unwritten.get(key) === newest && unwritten.delete(key)) jotUnwritten(store);
  });
}

export const forgetUnwritten = (storeId: string) => scratchPadOf?.(storeId).write(null);

/** Finishes the writes that a reload cut off. Call it before anything reads the values. */
export async function recoverUnwritten({ database, storeId }: Store): Promise<void> {
  const jotted = scratchPadOf?.(storeId).read();
  if (!jotted) return;
  await database.write(async ({ sql }) => {
    for (const { key, value } of JSON.parse(jotted) as Unwritten[])
      await writeValue(sql, key, value);
  });
  forgetUnwritten(storeId);
}
