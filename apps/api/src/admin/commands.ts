import { authUsers, users } from '@planner/db';
import { calendarDateSchema, dateInWords, emailSchema } from '@planner/shared';
import { eq, inArray } from 'drizzle-orm';
import { OperatorError } from '../lib/operator-error';
import type { Storage } from '../lib/services';
import { backUp } from './backup';
import { restore } from './restore';
import { verify } from './verify';

export type Command =
  | { name: 'grant'; email: string; until: string }
  | { name: 'backup' | 'restore'; folder: string }
  | { name: 'verify' };

export interface Report {
  ok: boolean;
  lines: string[];
}

export function runCommand(storage: Storage, command: Command): Promise<Report> {
  switch (command.name) {
    case 'grant':
      return grant(storage, command);
    case 'backup':
      return backUp(storage, command.folder);
    case 'restore':
      return restore(storage, command.folder);
    case 'verify':
      return verify(storage);
  }
}

async function grant({ db }: Storage, given: { email: string; until: string }): Promise<Report> {
  const email = emailSchema.safeParse(given.email).data;
  const until = calendarDateSchema.safeParse(given.until).data;
  if (!email) throw new OperatorError(`${given.email} is not an email address.`);
  if (!until || until < '1970')
    throw new OperatorError('--until must be a real date, written YYYY-MM-DD.');
  const entitlementUntil = `${until}T23:59:59.999Z`;
  const granted = await db
    .update(users)
    .set({ entitlement: 'active', entitlementUntil })
    .where(
      inArray(
        users.authId,
        db.select({ id: authUsers.id }).from(authUsers).where(eq(authUsers.email, email)),
      ),
    )
    .returning();
  if (granted.length === 0)
    throw new OperatorError(`No account has the email ${email}. They need to sign in once first.`);
  const line =
    Date.parse(entitlementUntil) > Date.now()
      ? `${email} is active until the end of ${dateInWords(until)} (UTC). Restore purchases in the app picks it up.`
      : `${dateInWords(until)} has passed, so the plan of ${email} has now expired.`;
  return { ok: true, lines: [line] };
}
