import { randomUUID } from 'node:crypto';
import { authCodes, authSessions, type Db } from '@planner/db';
import { DAY_MS } from '@planner/shared';
import { Refusal, signedOut } from '@planner/shared/backend';
import { eq } from 'drizzle-orm';

// A phone keeps its journal through an ordinary 401, and erases it only when told that the account
// is deleted. So each dead token is kept, with nothing of its owner, among the values that lapse.

const MARK_MS = 365 * DAY_MS;
const markOf = (token: string) => `deleted-account-${token}`;

export async function markSignInsDeleted(tx: Db, authId: string): Promise<void> {
  const sessions = await tx.select().from(authSessions).where(eq(authSessions.userId, authId));
  const expiresAt = new Date(Date.now() + MARK_MS);
  for (const { token } of sessions) {
    await tx
      .insert(authCodes)
      .values({ id: randomUUID(), identifier: markOf(token), value: '', expiresAt });
  }
}

export async function refusalOfUnknown(db: Db, token: string): Promise<Refusal> {
  return (await db.$count(authCodes, eq(authCodes.identifier, markOf(token))))
    ? new Refusal(401, 'account_deleted', 'This account has been deleted')
    : signedOut();
}
