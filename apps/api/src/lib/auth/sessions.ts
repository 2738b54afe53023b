import { authSessions, prepared, users, type Db } from '@planner/db';
import { signedOut } from '@planner/shared/backend';
import { eq, sql } from 'drizzle-orm';
import { ADDRESS_HEADER } from '../http';
import { services, type Services } from '../services';
import { isSigned, sign } from '../signing';
import { refusalOfUnknown } from './deleted-sign-ins';
import { SESSION_DAYS } from './lifetimes';

const HOUR_MS = 3_600_000;
const SESSION_MS = SESSION_DAYS * 24 * HOUR_MS;

export interface Caller {
  db: Db;
  userId: string;
  epoch: string;
  restoredTo: string | null;
  sessionId: string;
}

const findSession = prepared((db) =>
  db
    .select({
      sessionId: authSessions.id,
      expiresAt: authSessions.expiresAt,
      userId: users.id,
      epoch: users.epoch,
      restoredTo: users.restoredTo,
    })
    .from(authSessions)
    .innerJoin(users, eq(users.authId, authSessions.userId))
    .where(eq(authSessions.token, sql.placeholder('token')))
    .prepare('find_session'),
);

/** Checks the bearer token's signature and its session, and keeps that session alive. */
export async function authenticate(request: Request): Promise<Caller> {
  const { db, secret, limits } = services();
  const [, token, signature] =
    /^Bearer +(\w+)\.([\w-]+)$/i.exec(request.headers.get('authorization') ?? '') ?? [];
  if (!token || !signature || !isSigned(secret, 'session', token, signature)) throw signedOut();
  await limits.enforceRequests(token);
  const [session] = await findSession(db).execute({ token });
  const now = Date.now();
  if (!session) throw await refusalOfUnknown(db, token);
  if (session.expiresAt.getTime() <= now) throw signedOut();
  if (session.expiresAt.getTime() < now + SESSION_MS - HOUR_MS) {
    await db
      .update(authSessions)
      .set({ expiresAt: new Date(now + SESSION_MS) })
      .where(eq(authSessions.id, session.sessionId));
  }
  return { db, ...session };
}

/** Gives a new session its bearer token, and a first-time user their account. */
export async function finishSignIn({ db, secret }: Services, authId: string, token: string) {
  await db.insert(users).values({ authId }).onConflictDoNothing();
  return { token: `${token}.${sign(secret, 'session', token)}` };
}

export async function signOut({ db, sessionId }: Caller): Promise<void> {
  await db.delete(authSessions).where(eq(authSessions.id, sessionId));
}

/** On one's own machine or network every request may come from a single address. */
export async function limitSignInsByAddress(request: Request): Promise<void> {
  const { limits, settings } = services();
  if (!settings.isPublic) return;
  await limits.enforce('signInsPerAddress', request.headers.get(ADDRESS_HEADER) ?? '');
}
