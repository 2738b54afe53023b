import { authAccounts, authCodes, authSessions, authUsers, type Db } from '@planner/db';
import { betterAuth } from 'better-auth/minimal';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { sign } from '../signing';
import { CODE_MINUTES, SESSION_DAYS } from './lifetimes';

export type Identity = ReturnType<typeof createIdentity>;

/** better-auth keeps accounts, codes and sessions. None of its own HTTP routes is exposed. */
export function createIdentity(db: Db, secret: string, baseURL: string) {
  return betterAuth({
    baseURL,
    secret,
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: {
        user: authUsers,
        session: authSessions,
        account: authAccounts,
        verification: authCodes,
      },
    }),
    session: { expiresIn: SESSION_DAYS * 86_400 },
    telemetry: { enabled: false },
    // Its errors are thrown to us, and its own log would quote emails and tokens.
    logger: { disabled: true },
    plugins: [
      emailOTP({
        expiresIn: CODE_MINUTES * 60,
        allowedAttempts: 5,
        storeOTP: { hash: async (code) => sign(secret, 'code', code) },
        // It reports a failed email as sent, so we ask it for the code and send that ourselves.
        sendVerificationOTP: () => Promise.reject(new Error('Codes are sent by sendSignInCode')),
      }),
    ],
  });
}
