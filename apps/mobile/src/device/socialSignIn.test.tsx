import { beforeEach, expect, jest, test } from '@jest/globals';
import { openAuthSessionAsync } from 'expo-web-browser';
import app from '../../app.json';
import { askProvider } from './socialSignIn';

const sha256 = (text: string, encoding: string): string =>
  require('node:crypto').createHash('sha256').update(text).digest(encoding);

jest.mock('./serverAddress', () => ({ serverAddress: 'https://family.example.com' }));
jest.mock('expo-web-browser', () => ({
  maybeCompleteAuthSession: () => undefined,
  openAuthSessionAsync: require('@jest/globals').jest.fn(),
}));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64', HEX: 'hex' },
    randomUUID: crypto.randomUUID,
    getRandomValues: (bytes: Uint8Array) => crypto.randomFillSync(bytes),
    digestStringAsync: async (name: string, text: string, { encoding = 'hex' } = {}) =>
      crypto.createHash(name).update(text).digest(encoding),
  };
});

const queryOf = (text: string) =>
  Object.fromEntries(new URLSearchParams(text.replace(/^.*\?/, '')));
let asked: { address: string; returnTo: string; query: Record<string, string> };
let exchanges: Record<string, string>[];

function providerAnswers(answer: (state: string) => string) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (address, returnTo) => {
    asked = { address, returnTo: returnTo!, query: queryOf(address) };
    return { type: 'success', url: returnTo + answer(asked.query.state!) };
  });
}

beforeEach(() => {
  exchanges = [];
  globalThis.fetch = (async (url: string, { body }: { body: string }) => {
    exchanges.push({ url, ...queryOf(body) });
    const tokens = { access_token: 'unused', id_token: 'google.id.token' };
    return { headers: { get: () => 'application/json' }, json: async () => tokens };
  }) as any;
});

test('Apple posts to the server, and the phone waits at its own scheme', async () => {
  providerAnswers((state) => `#state=${state}&id_token=apple.id.token`);
  const result = await askProvider('apple', 'services-id');
  expect(result).toMatchObject({ provider: 'apple', idToken: 'apple.id.token' });
  expect(asked.address).toMatch(/^https:\/\/appleid.apple.com\/auth\/authorize\?.*code%20id_token/);
  expect(asked.query).toEqual({
    client_id: 'services-id',
    redirect_uri: 'https://family.example.com/auth/apple/return/app',
    response_type: 'code id_token',
    response_mode: 'form_post',
    scope: 'email',
    state: expect.any(String),
    nonce: `sealed-${sha256(result!.nonce, 'hex')}`,
  });
  expect(asked.returnTo).toBe(`${app.expo.scheme[0]}://sign-in`);
});

test('Google’s code is exchanged with its PKCE verifier and no secret', async () => {
  providerAnswers((state) => `?state=${state}&code=one-use`);
  const result = await askProvider('google', 'phone-client');
  expect(result).toMatchObject({ provider: 'google', idToken: 'google.id.token' });
  const redirect_uri = `${app.expo.android.package}:/oauthredirect`;
  expect(exchanges).toEqual([
    {
      url: 'https://oauth2.googleapis.com/token',
      grant_type: 'authorization_code',
      client_id: 'phone-client',
      code: 'one-use',
      code_verifier: expect.any(String),
      redirect_uri,
    },
  ]);
  expect(asked.query).toMatchObject({
    redirect_uri,
    response_type: 'code',
    code_challenge_method: 'S256',
    code_challenge: sha256(exchanges[0]!.code_verifier!, 'base64url'),
    nonce: `sealed-${sha256(result!.nonce, 'hex')}`,
  });
  expect(app.expo.ios.bundleIdentifier).toBe(app.expo.android.package);
  expect(app.expo.scheme).toContain(app.expo.android.package);
});

test.each(['apple', 'google'] as const)(
  '%s’s answer to another request is refused',
  async (who) => {
    providerAnswers(() => '?state=another&code=theirs&id_token=their.id.token');
    await expect(askProvider(who, 'client')).rejects.toThrow('could not be confirmed');
    expect(exchanges).toEqual([]);
  },
);

test('backing out is not an error', async () => {
  providerAnswers((state) => `#state=${state}&error=user_cancelled_authorize`);
  expect(await askProvider('apple', 'client')).toBeNull();
  providerAnswers((state) => `?state=${state}&error=access_denied`);
  expect(await askProvider('google', 'client')).toBeNull();
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'cancel' } as any);
  expect(await askProvider('google', 'client')).toBeNull();
});
