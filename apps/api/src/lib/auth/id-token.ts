import { createHash } from 'node:crypto';
import { emailSchema, SEALED_NONCE, type SocialProvider } from '@planner/shared';
import { Refusal } from '@planner/shared/backend';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { unavailable } from '../outage';
import type { Settings } from '../settings';

const PROVIDERS: Record<SocialProvider, { issuer: string[]; keysUrl: string }> = {
  apple: { issuer: ['https://appleid.apple.com'], keysUrl: 'https://appleid.apple.com/auth/keys' },
  google: {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
  },
};

export const badIdToken = () =>
  new Refusal(401, 'bad_id_token', 'That sign-in could not be confirmed. Please try again.');

const keySets = new Map<string, JWTVerifyGetKey>();

/** A provider's keys, cached. Failing to fetch them is an outage, not a bad token. */
function keysAt(url: string): JWTVerifyGetKey {
  const keys = keySets.get(url) ?? createRemoteJWKSet(new URL(url));
  keySets.set(url, keys);
  return async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      const tokenIsAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      if (tokenIsAtFault) throw error;
      throw unavailable('That sign-in service can’t be reached. Try again, or use your email.');
    }
  };
}

/**
 * What a token may carry for this nonce. Anyone who catches a token can read its claim, so a sealed
 * claim is never taken as its own nonce: only the app that began the sign-in can finish it.
 */
function formsOf(nonce: string): string[] {
  const digest = createHash('sha256').update(nonce).digest('hex');
  return nonce.startsWith(SEALED_NONCE) ? [] : [SEALED_NONCE + digest, digest, nonce];
}

export async function verifyIdToken(
  { provider, clientIds, keysUrl }: Settings['providers'][number],
  idToken: string,
  nonce: string,
) {
  const { payload } = await jwtVerify(idToken, keysAt(keysUrl ?? PROVIDERS[provider].keysUrl), {
    algorithms: ['RS256'],
    issuer: PROVIDERS[provider].issuer,
    audience: Object.values(clientIds),
    requiredClaims: ['exp'],
    maxTokenAge: '1h',
    clockTolerance: 60,
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? badIdToken() : error;
  });
  const claimedNonce = formsOf(nonce).find((form) => form === payload.nonce);
  if (!payload.sub || !claimedNonce) throw badIdToken();
  // Apple may send the flag as a string.
  const verified = String(payload.email_verified) === 'true';
  return {
    subject: payload.sub,
    nonce: claimedNonce,
    verifiedEmail: verified ? emailSchema.safeParse(payload.email).data : undefined,
  };
}
