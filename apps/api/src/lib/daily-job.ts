import {
  authCodes,
  authSessions,
  jobs,
  media,
  rateLimits,
  records,
  users,
  type Db,
} from '@planner/db';
import { DAYS_UNTIL_PURGE } from '@planner/shared';
import { isRefusal } from '@planner/shared/backend';
import { eq, lte, sql } from 'drizzle-orm';
import { withAccountLock } from './account-lock';
import { releaseMedia, removeOverdueFiles } from './media/loose-files';
import { refreshRecaps } from './recaps';
import { purgeRecords } from './records/lifecycle';
import type { Storage } from './services';

const HOUR_MS = 3_600_000;
const hoursAfter = (time: Date, hours: number) =>
  new Date(time.getTime() + hours * HOUR_MS).toISOString();

/**
 * Runs the job if it is due and no other copy has claimed it. A claim lapses after an hour, so a
 * run that was killed is taken up again. Every step is safe to repeat.
 */
export async function runDailyJobIfDue(
  storage: Storage,
  now: Date,
  stop?: AbortSignal,
): Promise<boolean> {
  const { db } = storage;
  const claim = { name: 'daily', dueAt: hoursAfter(now, 1) };
  const claimed = await db
    .insert(jobs)
    .values(claim)
    .onConflictDoUpdate({
      target: jobs.name,
      set: claim,
      setWhere: lte(jobs.dueAt, now.toISOString()),
    })
    .returning();
  if (claimed.length === 0) return false;

  for (const { id } of await db.select({ id: users.id }).from(users)) {
    if (stop?.aborted) return false;
    await tendAccount(db, id, now);
  }
  await db.delete(authSessions).where(lte(authSessions.expiresAt, now));
  await db.delete(authCodes).where(lte(authCodes.expiresAt, now));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.toISOString()));
  await removeOverdueFiles(storage, now);
  await db
    .update(jobs)
    .set({ dueAt: hoursAfter(now, 24) })
    .where(eq(jobs.name, claim.name));
  return true;
}

async function tendAccount(db: Db, userId: string, now: Date): Promise<void> {
  const cutoff = hoursAfter(now, -24 * DAYS_UNTIL_PURGE);
  try {
    await withAccountLock({ db, userId }, async (tx, user) => {
      await noteUnusedMedia(tx, userId, now);
      await purgeRecords({ db: tx, userId }, cutoff, now);
      await releaseMedia(tx, userId, lte(media.unusedSince, cutoff));
      await refreshRecaps(tx, user, now);
    });
  } catch (error) {
    // A refusal means that the account was deleted while the job ran.
    if (!isRefusal(error)) throw error;
  }
}

/**
 * A file is unused from when its last memory was deleted, so both are purged together. One that an
 * edit dropped gets the same 30 days, since a phone that is offline may still name it.
 */
async function noteUnusedMedia(tx: Db, userId: string, now: Date): Promise<void> {
  await tx.execute(sql`
    with uses as (
      select key, bool_or(deleted_at is null) as live, max(deleted_at) as deleted_at
      from ${records}, jsonb_array_elements_text(fields -> 'mediaKeys') as key
      where user_id = ${userId} group by key
    ), verdicts as (
      select key, case when live then null
        else coalesce(greatest(deleted_at, unused_since), ${now.toISOString()}::timestamptz) end as since
      from ${media} left join uses using (key) where user_id = ${userId}
    )
    update ${media} set unused_since = since from verdicts
    where user_id = ${userId} and media.key = verdicts.key and unused_since is distinct from since`);
}
