import { NEXT_SEQUENCE, records, shareLinks, type Db } from '@planner/db';
import { conflict, owned, toServerRecord, type RecordAddress } from '@planner/shared/backend';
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

export function deleteRecord({ db, userId }: Account, address: RecordAddress) {
  return withAccountLock({ db, userId }, async (tx) => {
    const locked = { db: tx, userId };
    const current = await ownRecord(locked, address);
    if (current.deletedAt) return toServerRecord(current);
    const deletedAt = new Date().toISOString();
    await revise(locked, at(address), { deletedAt });
    if (address.kind === 'children') {
      const itsLiveRecords = and(eq(records.childId, address.id), isNull(records.deletedAt));
      await revise(locked, itsLiveRecords, { deletedAt, deletedWithChild: true });
      await endLinks(tx, userId, address.id);
    }
    return toServerRecord(await ownRecord(locked, address));
  });
}

async function endLinks(tx: Db, userId: string, childId: string): Promise<void> {
  await tx
    .update(shareLinks)
    .set({ revoked: true })
    .where(and(eq(shareLinks.userId, userId), eq(shareLinks.childId, childId)));
}

/** A memory can't come back without its child, nor a child without what was deleted with it. */
export function restoreRecord({ db, userId }: Account, address: RecordAddress) {
  return withAccountLock({ db, userId }, async (tx) => {
    const locked = { db: tx, userId };
    const current = await ownRecord(locked, address);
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
    await revise(locked, and(at(address), isNotNull(records.deletedAt)), alive);
    return toServerRecord(await ownRecord(locked, address));
  });
}

/** Leaves tombstones of what was deleted by `cutoff`. The caller holds the account's lock. */
export function purgeRecords(locked: Account, cutoff: string, now: Date): Promise<void> {
  return revise(locked, lte(records.deletedAt, cutoff), { fields: null }, now);
}
