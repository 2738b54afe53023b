import { NEXT_SEQUENCE, records, shareLinks, type Db } from '@planner/db';
import {
  conflict,
  isRepeat,
  owned,
  toServerRecord,
  withWriteId,
  type LifecycleWrite,
  type RecordAddress,
} from '@planner/shared/backend';
import { and, eq, isNotNull, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { withAccountLock, type Account } from '../account-lock';

const at = ({ kind, id }: RecordAddress) => and(eq(records.kind, kind), eq(records.id, id));

export async function ownRecord({ db, userId }: Account, address: RecordAddress) {
  const [record] = await db.select().from(records).where(at(address));
  return owned(record, userId);
}

/** Gives every matching record a new revision. The caller holds the account's lock. */
async function revise(
  { db, userId }: Account,
  which: SQL | undefined,
  change: Partial<typeof records.$inferInsert>,
  now = new Date(),
): Promise<void> {
  await db
    .update(records)
    .set({
      ...change,
      revision: sql`${records.revision} + 1`,
      updatedAt: sql`greatest(${now.toISOString()}::timestamptz, ${records.updatedAt} + interval '1 millisecond')`,
      sequence: NEXT_SEQUENCE,
    })
    .where(and(eq(records.userId, userId), isNotNull(records.fields), which));
}

function changeOnce(
  { db, userId }: Account,
  write: LifecycleWrite,
  change: (locked: Account, current: typeof records.$inferSelect) => Promise<void>,
) {
  return withAccountLock({ db, userId }, async (tx) => {
    const locked = { db: tx, userId };
    const current = await ownRecord(locked, write);
    if (isRepeat(current, write.writeId)) return toServerRecord(current);
    await change(locked, current);
    // Either way the record's state is now its own, and no longer follows its child's.
    await tx
      .update(records)
      .set({ writeIds: withWriteId(current, write.writeId), deletedWithChild: false })
      .where(at(write));
    return toServerRecord(await ownRecord(locked, write));
  });
}

export function deleteRecord(account: Account, write: LifecycleWrite) {
  return changeOnce(account, write, async (locked, current) => {
    if (current.deletedAt) return;
    const deletedAt = new Date().toISOString();
    await revise(locked, at(write), { deletedAt });
    if (write.kind !== 'children') return;
    const itsLiveRecords = and(eq(records.childId, write.id), isNull(records.deletedAt));
    await revise(locked, itsLiveRecords, { deletedAt, deletedWithChild: true });
    await endLinks(locked.db, locked.userId, write.id);
  });
}

async function endLinks(tx: Db, userId: string, childId: string): Promise<void> {
  await tx
    .update(shareLinks)
    .set({ revoked: true })
    .where(and(eq(shareLinks.userId, userId), eq(shareLinks.childId, childId)));
}

/** A memory can't come back without its child, nor a child without what was deleted with it. */
export function restoreRecord(account: Account, write: LifecycleWrite) {
  return changeOnce(account, write, async (locked, current) => {
    if (!current.fields) throw conflict(current);
    const child = await ownRecord(locked, { kind: 'children', id: current.childId ?? current.id });
    if (!child.fields) throw conflict(current);
    const alive = { deletedAt: null, deletedWithChild: false };
    if (child.deletedAt) {
      await revise(locked, at(child), alive);
      await revise(
        locked,
        and(eq(records.childId, child.id), eq(records.deletedWithChild, true)),
        alive,
      );
    }
    await revise(locked, and(at(write), isNotNull(records.deletedAt)), alive);
  });
}

/** Leaves tombstones of what was deleted by `cutoff`. The caller holds the account's lock. */
export function purgeRecords(locked: Account, cutoff: string, now: Date): Promise<void> {
  return revise(locked, lte(records.deletedAt, cutoff), { fields: null }, now);
}
