import { isDeepStrictEqual } from 'node:util';
import { recaps, records, users, type Db } from '@planner/db';
import {
  buildRecap,
  monthAt,
  type Recap,
  type RecapMemory,
  type StoredRecap,
} from '@planner/shared';
import { and, desc, eq, isNull, lt, max, sql } from 'drizzle-orm';
import { withAccountLock, type Account } from './account-lock';
import { ownRecord } from './records/lifecycle';

export type RecapSource = RecapMemory & { caption: string | null; activityTitle: string | null };

/** A memory without its long text, which no recap needs. */
export const recapSource = sql<RecapSource>`(${records.fields} - 'text') || jsonb_build_object('id', ${records.id})`;

export async function listRecaps(account: Account, childId: string): Promise<StoredRecap[]> {
  await ownRecord(account, { kind: 'children', id: childId });
  await withAccountLock(account, (tx, user) => refreshRecaps(tx, user, new Date()));
  const rows = await account.db
    .select()
    .from(recaps)
    .where(and(eq(recaps.userId, account.userId), eq(recaps.childId, childId)))
    .orderBy(desc(recaps.month));
  return rows.map(({ summary, month, generatedAt }) => ({
    ...summary,
    id: `${childId}-${month}`,
    childId,
    generatedAt,
  }));
}

/** Brings the stored recaps into line with every finished month. The caller holds the lock. */
export async function refreshRecaps(
  tx: Db,
  user: typeof users.$inferSelect,
  now: Date,
): Promise<void> {
  const thisMonth = monthAt(now, user.timezone);
  const [latest] = await tx
    .select({ sequence: max(records.sequence) })
    .from(records)
    .where(eq(records.userId, user.id));
  const recapsAsOf = `${thisMonth}/${latest?.sequence}`;
  if (recapsAsOf === user.recapsAsOf) return;

  const wanted = await finishedMonths(tx, user.id, thisMonth);
  for (const { childId, month, summary } of await tx
    .select()
    .from(recaps)
    .where(eq(recaps.userId, user.id))) {
    const place = `${childId}/${month}`;
    if (isDeepStrictEqual(summary, wanted.get(place)?.summary)) wanted.delete(place);
    else {
      await tx
        .delete(recaps)
        .where(
          and(eq(recaps.userId, user.id), eq(recaps.childId, childId), eq(recaps.month, month)),
        );
    }
  }
  for (const recap of wanted.values()) {
    await tx.insert(recaps).values({ ...recap, userId: user.id, generatedAt: now.toISOString() });
  }
  await tx.update(users).set({ recapsAsOf }).where(eq(users.id, user.id));
}

async function finishedMonths(tx: Db, userId: string, thisMonth: string) {
  const month = sql<string>`left(${records.takenOn}, 7)`;
  const groups = await tx
    .select({
      childId: sql<string>`${records.childId}`,
      month,
      memories: sql<RecapSource[]>`json_agg(${recapSource})`,
    })
    .from(records)
    .where(
      and(
        eq(records.userId, userId),
        isNull(records.deletedAt),
        lt(records.takenOn, `${thisMonth}-01`),
      ),
    )
    .groupBy(records.childId, month);
  return new Map<string, { childId: string; month: string; summary: Recap }>(
    groups.map(({ childId, month, memories }) => [
      `${childId}/${month}`,
      { childId, month, summary: buildRecap(month, memories) },
    ]),
  );
}
