import { authCodes, authUsers, users } from '@planner/db';
import { entitlementAt, trialFrom, type User, type UserPatch } from '@planner/shared';
import { signedOut } from '@planner/shared/backend';
import { and, eq } from 'drizzle-orm';
import { withAccountLock, type Account } from './account-lock';
import { markSignInsDeleted } from './auth/deleted-sign-ins';
import { noteAccountDeleted } from './former-accounts';
import { releaseMedia, removeFiles } from './media/loose-files';
import type { MediaStore } from './media/store';

export async function readUser({ db, userId }: Account): Promise<User> {
  const [row] = await db
    .select({ user: users, email: authUsers.email })
    .from(users)
    .innerJoin(authUsers, eq(authUsers.id, users.authId))
    .where(eq(users.id, userId));
  if (!row) throw signedOut();
  const { epoch, restoredTo, version, recapsAsOf, ...user } = row.user;
  const stored = { status: user.entitlement, until: user.entitlementUntil };
  return { ...user, email: row.email, entitlement: entitlementAt(stored, new Date()).status };
}

export async function updateUser({ db, userId }: Account, patch: UserPatch): Promise<void> {
  if (Object.keys(patch).length === 0) return;
  await db.update(users).set(patch).where(eq(users.id, userId));
}

/** Only an account that has never had a trial or a plan is changed. */
export async function startTrial({ db, userId }: Account): Promise<void> {
  const { status, until } = trialFrom(new Date());
  await db
    .update(users)
    .set({ entitlement: status, entitlementUntil: until })
    .where(and(eq(users.id, userId), eq(users.entitlement, 'none')));
}

export async function deleteAccount(account: Account, store: MediaStore): Promise<void> {
  const fileIds = await withAccountLock(account, async (tx, { authId }) => {
    const released = await releaseMedia(tx, account.userId);
    await markSignInsDeleted(tx, authId);
    await noteAccountDeleted(tx, account.userId);
    // Every other row of the account's goes with this one, by cascade.
    const [gone] = await tx.delete(authUsers).where(eq(authUsers.id, authId)).returning();
    await tx.delete(authCodes).where(eq(authCodes.identifier, `sign-in-otp-${gone?.email}`));
    return released;
  });
  await removeFiles({ db: account.db, store }, fileIds);
}
