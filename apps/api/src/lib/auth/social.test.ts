import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { accepted, Client, newEmail, signIn } from '@planner/fake-api/client';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, expect, test } from 'vitest';
import { serverForThisFile } from '../../test/server';

const [keys, strangersKeys] = [await generateKeyPair('RS256'), await generateKeyPair('RS256')];
const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(keys.publicKey)), kid: 'one' }] });
const keyServer = { fetches: [] as string[], down: false };
const http = createServer((request, response) => {
  keyServer.fetches.push(request.url!);
  response.writeHead(keyServer.down ? 500 : 200).end(keySet);
});
await once(http.listen(0, '127.0.0.1'), 'listening');
afterAll(() => http.close().closeAllConnections());
const keysUrl = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;

const server = await serverForThisFile({
  GOOGLE_CLIENT_ID_IOS: 'google-ios',
  GOOGLE_CLIENT_ID_WEB: 'google-web',
  GOOGLE_KEYS_URL: `${keysUrl}/google`,
  APPLE_CLIENT_ID_IOS: 'apple-ios',
  APPLE_KEYS_URL: `${keysUrl}/apple`,
});
const visitor = new Client(server.url);
const APPLE = { iss: 'https://appleid.apple.com', aud: 'apple-ios' };
const now = Math.floor(Date.now() / 1000);

async function credentials(
  claims: object = {},
  nonce: string = randomUUID(),
  key = keys.privateKey,
) {
  const google = { iss: 'https://accounts.google.com', aud: 'google-web' };
  const person = { sub: randomUUID(), email: newEmail(), email_verified: true };
  const payload = { ...google, ...person, iat: now, exp: now + 3000, nonce, ...claims };
  const idToken = await new SignJWT(payload)
    .setProtectedHeader({ alg: 'RS256', kid: 'one' })
    .sign(key);
  return { provider: payload.iss === APPLE.iss ? 'apple' : 'google', idToken, nonce };
}
const send = async (body: Promise<object> | object) => visitor.post('/auth/social', await body);
async function userOf(body: Promise<object>) {
  const { token } = await accepted(send(body));
  return accepted(new Client(server.url, token).get('/api/v1/me'));
}

test('configured providers are offered by platform', async () => {
  expect((await visitor.get('/auth/providers')).body).toEqual({
    apple: { ios: 'apple-ios' },
    google: { ios: 'google-ios', web: 'google-web' },
  });
});

test('a key server that is down is an outage, and its keys are then fetched once', async () => {
  keyServer.down = true;
  expect((await send(credentials())).status).toBe(503);
  keyServer.down = false;
  await userOf(credentials());
  await userOf(credentials({ aud: 'google-ios', iss: 'accounts.google.com' }));
  expect(keyServer.fetches).toEqual(['/google', '/google']);
});

test('a verified email is one account by code, Google and Apple', async () => {
  const phone = await signIn(server);
  const me = await accepted(phone.get('/api/v1/me'));
  expect(await userOf(credentials({ email: phone.email.toUpperCase() }))).toEqual(me);
  const nonce = createHash('sha256').update('kept').digest('hex');
  const apple = { ...APPLE, sub: 'apple-user', email: phone.email, email_verified: 'true', nonce };
  expect(await userOf(credentials(apple, 'kept'))).toEqual(me);
  expect(await userOf(credentials({ ...APPLE, sub: 'apple-user', email: undefined }))).toEqual(me);
});

test.each([false, 'false', undefined])(
  'email_verified %j never reaches an account',
  async (flag) => {
    const { email } = await signIn(server);
    expect((await send(credentials({ email, email_verified: flag }))).status).toBe(403);
  },
);

test.each<[string, object]>([
  ['issuer', { iss: 'https://example.com' }],
  ['audience', { aud: 'apple-ios' }],
  ['expiry', { exp: now - 120 }],
  ['missing expiry', { exp: undefined }],
  ['nonce', { nonce: 'another' }],
  ['missing nonce', { nonce: undefined }],
])('a token with the wrong %s is refused', async (_what, claims) => {
  expect((await send(credentials(claims))).status).toBe(401);
});

test('a forged, mangled or replayed token is refused', async () => {
  expect((await send(credentials({}, 'n', strangersKeys.privateKey))).status).toBe(401);
  const body = await credentials();
  expect((await send({ ...body, idToken: 'a.b.c' })).status).toBe(401);
  expect([(await send(body)).status, (await send(body)).status]).toEqual([200, 401]);
});

test('a token caught on its way back to the app is no use without the nonce behind it', async () => {
  const sealed = `sealed-${createHash('sha256').update('kept by the app').digest('hex')}`;
  const caught = await credentials({}, sealed);
  expect((await send(caught)).status).toBe(401);
  expect((await send({ ...caught, nonce: 'kept by the app' })).status).toBe(200);
});

test.each([
  ['app', 'activityplanner://sign-in'],
  ['web', '/sign-in'],
])('Apple’s posted form is handed back to the %s', async (target, destination) => {
  const body = new URLSearchParams({ state: 'a b', id_token: 'x.y.z', user: '{"name":"Ava"}' });
  const reply = await fetch(`${server.url}/auth/apple/return/${target}`, {
    method: 'POST',
    body,
    redirect: 'manual',
  });
  expect([reply.status, reply.headers.get('location')]).toEqual([
    303,
    `${destination}#state=a+b&id_token=x.y.z`,
  ]);
});
