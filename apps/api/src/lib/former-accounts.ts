import { formerAccounts, users, type Db } from '@planner/db';
import { Refusal } from '@planner/shared/backend';
import { and, eq, isNull } from 'drizzle-orm';
import { withAccountLock, type Account } from './account-lock';

const MAX_FORMER_IDS = 20;

/** Keeps the bare id for good, so that no phone can bring the account's journal back. */
export async function noteAccountDeleted(tx: Db, userId: string): Promise<void> {
  await tx.insert(formerAccounts).values({ id: userId }).onConflictDoNothing();
}

export async function wasDeleted(db: Db, id: string): Promise<boolean> {
  const { id: formerId, successorId } = formerAccounts;
  return (await db.$count(formerAccounts, and(eq(formerId, id), isNull(successorId)))) > 0;
}

/**
 * Whether the caller may carry on the journal that its phone holds under `formerId`: only if this
 * server has lost that account, as a restore does, and has not deleted it. It grants no data.
 */
export function succeedAccount(account: Account, formerId: string): Promise<boolean> {
  const { userId } = account;
  return withAccountLock(account, async (tx) => {
    if (await tx.$count(users, eq(users.id, formerId))) return false;
    await tx
      .insert(formerAccounts)
      .values({ id: formerId, successorId: userId })
      .onConflictDoNothing();
    const own = await tx
      .select()
      .from(formerAccounts)
      .where(eq(formerAccounts.successorId, userId));
    if (own.length > MAX_FORMER_IDS)
      throw new Refusal(409, 'too_many', `An account can succeed up to ${MAX_FORMER_IDS} others`);
    return own.some(({ id }) => id === formerId);
  });
}
