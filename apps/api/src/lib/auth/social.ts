import { randomUUID } from 'node:crypto';
import { authAccounts, authUsers, type Db } from '@planner/db';
import type { socialSignInSchema } from '@planner/shared';
import { Refusal } from '@planner/shared/backend';
import { and, eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { Services } from '../services';
import { badIdToken, verifyIdToken } from './id-token';
import { finishSignIn } from './sessions';

export async function signInWithProvider(
  services: Services,
  { provider, idToken, nonce }: z.output<typeof socialSignInSchema>,
) {
  const { db, identity, limits, settings } = services;
  const offered = settings.providers.find((known) => known.provider === provider);
  if (!offered) {
    throw new Refusal(400, 'provider_not_offered', 'This server doesn’t offer that sign-in');
  }
  const claims = await verifyIdToken(offered, idToken, nonce);
  const replayed = await limits.count(
    'usesPerNonce',
    `${provider}:${claims.subject}:${claims.nonce}`,
  );
  if (replayed) throw badIdToken();
  const authId = await accountFor(db, provider, claims.subject, claims.verifiedEmail);
  const { internalAdapter } = await identity.$context;
  return finishSignIn(services, authId, (await internalAdapter.createSession(authId)).token);
}

/** The account that this identity has used before or else, for a verified email, that email's. */
async function accountFor(db: Db, providerId: string, accountId: string, email?: string) {
  const [known] = await db
    .select()
    .from(authAccounts)
    .where(and(eq(authAccounts.providerId, providerId), eq(authAccounts.accountId, accountId)));
  if (known) return known.userId;
  if (!email) {
    throw new Refusal(
      403,
      'unverified_email',
      'That account has no verified email address. Sign in with an email code instead.',
    );
  }
  const [user] = await db
    .insert(authUsers)
    .values({ id: randomUUID(), name: '', email, emailVerified: true })
    .onConflictDoUpdate({ target: authUsers.email, set: { emailVerified: true } })
    .returning();
  if (!user) throw badIdToken();
  await db
    .insert(authAccounts)
    .values({ id: randomUUID(), userId: user.id, providerId, accountId })
    .onConflictDoNothing();
  return user.id;
}
