import { randomInt, randomUUID } from 'node:crypto';
import { entitlementAt, trialFrom, type User } from '@planner/shared';
import { signedOut, wrongCode } from '@planner/shared/backend';
import type { Call, SignedInCall, State } from './state';

export const tokenOf = ({ request }: Call) =>
  request.headers.get('authorization')?.replace(/^Bearer /i, '') ?? '';

export function authenticate(call: Call): SignedInCall {
  const user = call.state.users.get(call.state.sessions.get(tokenOf(call)) ?? '');
  if (!user) throw signedOut();
  return { ...call, user };
}

export function issueCode({ state }: Call, email: string): void {
  state.codes.set(email, String(randomInt(100_000, 1_000_000)));
}

export function signIn({ state, now }: Call, { email, code }: { email: string; code: string }) {
  if (state.codes.get(email) !== code) throw wrongCode();
  state.codes.delete(email);
  return { token: newToken(state, email, now) };
}

export function newToken(state: State, email: string, now: Date): string {
  const user = [...state.users.values()].find((known) => known.email === email) ?? {
    id: randomUUID(),
    authId: randomUUID(),
    email,
    createdAt: now.toISOString(),
    timezone: 'UTC',
    reminderOn: false,
    reminderTime: '09:00',
    pushToken: null,
    entitlement: 'none',
    entitlementUntil: null,
  };
  state.users.set(user.id, user);
  const token = randomUUID();
  state.sessions.set(token, user.id);
  return token;
}

export function currentUser({ user, now }: SignedInCall): User {
  const { status } = entitlementAt({ status: user.entitlement, until: user.entitlementUntil }, now);
  return { ...user, entitlement: status };
}

export function startTrial({ user, now }: SignedInCall): void {
  if (user.entitlement !== 'none') return;
  user.entitlement = 'trial';
  user.entitlementUntil = trialFrom(now).until;
}

export function deleteAccount({ state, user }: SignedInCall): void {
  state.users.delete(user.id);
  for (const rows of [state.records, state.links]) {
    for (const [id, row] of rows) if (row.userId === user.id) rows.delete(id);
  }
  for (const name of state.media.keys()) if (name.startsWith(user.id)) state.media.delete(name);
}
