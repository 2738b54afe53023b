import { createHmac, timingSafeEqual } from 'node:crypto';

/** Signed into each signature, so that one made for a file can never pass as a sign-in. */
type Purpose = 'session' | 'code' | 'media' | 'limit' | 'fingerprint';

export function sign(secret: string, purpose: Purpose, text: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url');
}

export function isSigned(secret: string, purpose: Purpose, text: string, signature: string) {
  const expected = Buffer.from(sign(secret, purpose, text));
  const given = Buffer.from(signature);
  return given.length === expected.length && timingSafeEqual(given, expected);
}
