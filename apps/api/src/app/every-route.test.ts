import { RECORD_KINDS } from '@planner/shared';
import { accepted, AVA, Client, note, signIn } from '@planner/fake-api/client';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makePhoto } from '../test/files';
import { ALL_ROUTES } from '../test/routes';
import { serverForThisFile } from '../test/server';

const server = await serverForThisFile();

/** An account with one of everything, and a well-formed request to each route that names it. */
async function furnishedAccount() {
  const phone = await signIn(server);
  const { id: childId } = await phone.addChild({ name: 'PRIVATE' });
  const photo = await phone.addFile(childId, 'photo', await makePhoto(1), { caption: 'PRIVATE' });
  const [key] = photo.mediaKeys;
  const bodies: Record<string, object> = {
    children: AVA,
    memories: note(childId),
    favourites: { activityId: 'a' },
    activities: {
      title: 'A',
      steps: ['B'],
      minutes: 5,
      minAgeMonths: 0,
      maxAgeMonths: 9,
      timeSlots: ['morning'],
      setting: 'indoor',
    },
    'suggestion-sets': {
      childId,
      localTime: '2027-01-06T10:00',
      timeSlot: 'morning',
      season: 'winter',
      activityIds: ['a'],
    },
  };
  const saved = await Promise.all(
    RECORD_KINDS.map(async (kind) => ({
      path: `/api/v1/${kind}/${(await phone.add(kind, bodies[kind]!)).id}`,
      body: { ...bodies[kind], baseRevision: 1, writeId: 'w', createdAt: '2026-12-01T00:00:00Z' },
    })),
  );
  const link = await phone.share({ childId });
  const wrongToken = link.token.replace(/^./, (first: string) => (first === 'a' ? 'b' : 'a'));
  const requests: Record<string, { path?: string; body?: object }[]> = {
    'GET /api/v1/health': [{}],
    'GET /auth/providers': [{}],
    'POST /auth/code': [{ body: { email: phone.email } }],
    'POST /auth/verify': [{ body: { email: phone.email, code: '000000' } }],
    'POST /auth/social': [{ body: { provider: 'google', idToken: 'a.b.c', nonce: 'n' } }],
    'POST /auth/apple/return/[target]': [{ path: '/auth/apple/return/elsewhere' }],
    'GET /media/[key]': [
      { path: `/media/${key}` },
      { path: (await phone.mediaUrl(key)).replace(/signature=.*/, '') },
    ],
    'GET /s/[token]': [{ path: `/s/${wrongToken}` }, { path: `/s/${link.id}` }],
    'GET /s/[token]/[memoryId]/[place]': [{ path: `/s/${wrongToken}/${photo.id}/0` }],
    'GET /api/v1/me': [{}],
    'PATCH /api/v1/me': [
      {
        body: {
          timezone: 'Europe/London',
          reminderOn: true,
          reminderTime: '10:00',
          pushToken: 'p',
        },
      },
    ],
    'POST /api/v1/trial': [{}],
    'POST /api/v1/former-accounts': [{ body: { id: (await phone.get('/api/v1/me')).body.id } }],
    'GET /api/v1/changes': [
      { path: `/api/v1/changes?after=${(await phone.changesPage()).cursor.replace(/\d+$/, '0')}` },
    ],
    'GET /api/v1/recaps': [{ path: `/api/v1/recaps?childId=${childId}` }],
    'POST /media': [{ body: await makePhoto(2) }],
    'POST /api/v1/media-urls': [{ body: { keys: [key], variant: 'original' } }],
    'GET /api/v1/share-links': [{}],
    'POST /api/v1/share-links': [
      { body: { childId, scopeFrom: '2026-01-01', expiresAt: '2099-01-01T00:00:00Z' } },
      { body: { id: link.id, childId } },
    ],
    'DELETE /api/v1/share-links/[id]': [{ path: `/api/v1/share-links/${link.id}` }],
    'PUT /api/v1/[kind]/[id]': [
      ...saved,
      { path: `/api/v1/memories/new-${childId}`, body: saved[1]!.body },
    ],
    'DELETE /api/v1/[kind]/[id]': saved,
    'POST /api/v1/[kind]/[id]/restore': saved.map(({ path }) => ({ path: `${path}/restore` })),
    'POST /auth/sign-out': [{}],
    'DELETE /api/v1/account': [{}],
  };
  const calls = Object.entries(requests).flatMap(([route, variants]) => {
    const [method, path] = route.split(' ') as [string, string];
    return variants.map((variant) => ({ route, method, path, ...variant }));
  });
  return {
    phone,
    calls,
    link,
    photo,
    secrets: ['PRIVATE', phone.email, childId, key, link.token, photo.id],
  };
}

const ENDS_SIGN_IN = /sign-out|account$/;

test('no route gives a second account, or no account, anything of the first’s', async () => {
  const { phone, calls, secrets, photo } = await furnishedAccount();
  expect([...new Set(calls.map(({ route }) => route))].sort()).toEqual(ALL_ROUTES);
  const snapshot = async () => [
    await phone.everything(),
    await accepted(phone.get('/api/v1/me')),
    await accepted(phone.get('/api/v1/share-links')),
    (await phone.get(await phone.mediaUrl(photo.mediaKeys[0]))).bytes,
  ];
  const before = await snapshot();

  for (const { route, method, path, body } of calls) {
    const anonymous = await new Client(server.url).call(method, path, body);
    const second = await (await signIn(server)).call(method, path, body);
    const isOpen = /health|auth\/(?!sign-out)|GET \/(s|media)\//.test(route);
    if (!isOpen) expect(anonymous.status, route).toBe(401);
    if (/\[|recaps|POST .*share-links/.test(route)) expect(second.status, route).toBe(404);
    for (const secret of secrets)
      expect(`${anonymous.bytes}${second.bytes}`, route).not.toContain(secret);
  }

  const other = await signIn(server);
  const ownLink = await other.share({ childId: (await other.addChild()).id });
  expect((await other.get(`/s/${ownLink.token}/${photo.id}/0`)).status).toBe(404);
  expect(await snapshot()).toEqual(before);
});

const AWKWARD = [
  '',
  '\0',
  '\ud83d',
  'x'.repeat(70_000),
  '__proto__',
  "'; drop table records; --",
  '0000-01-01',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2026-02-30',
  '+01:00',
  2 ** 31,
  -1,
  1e308,
  0.5,
  Array(60_000).fill(0),
];
const RAW_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '\xff\xfe\0',
  '{"__proto__":{"name":1}}',
  ' '.repeat(3_000_000),
  '['.repeat(120_000) + ']'.repeat(120_000),
  `${'{"name":'.repeat(25_000)}1${'}'.repeat(25_000)}`,
].map((text) => Buffer.from(text, 'latin1'));
const PATH_PARTS = [
  '%',
  '%00',
  '%E0%A4%A',
  '%ED%A0%BD',
  '..%2f..%2fsecret',
  '__proto__',
  'length',
  '-1',
  '😀',
  'x'.repeat(5000),
  '9999-12-31.-9999999999999.a',
  'a.99999999999999999999',
];

test('no route answers 500 to malformed, oversized or deeply nested input', async () => {
  const { phone, calls, link, photo } = await furnishedAccount();
  const junk = [...AWKWARD, ...fc.sample(fc.jsonValue({ maxDepth: 3 }), { seed: 8, numRuns: 8 })];
  const live = [`/s/${link.token}?before=a`, `/s/${link.token}/${photo.id}/0`].map((path) => ({
    route: path,
    method: 'GET',
    path,
    body: undefined,
  }));
  const failures: string[] = [];
  let sent = 0;
  async function send(method: string, path: string, body?: unknown) {
    const { status } = await phone.call(method, path, body);
    sent += 1;
    if (status >= 500 || status === 401)
      failures.push(
        `${status} ${method} ${path.slice(0, 80)} ${JSON.stringify(body)?.slice(0, 200)}`,
      );
  }

  for (const { method, path, body } of [
    ...live,
    ...calls.filter(({ route }) => !ENDS_SIGN_IN.test(route)),
  ]) {
    for (const part of PATH_PARTS) await send(method, path.replace(/[^/=]*$/, part), body);
    if (method === 'GET' || method === 'DELETE') continue;
    for (const raw of RAW_BODIES) await send(method, path, raw);
    for (const field of body instanceof Uint8Array ? [] : Object.keys(body ?? {})) {
      // A new id each time, so that a write gets past the revision check.
      for (const value of junk)
        await send(method, method === 'PUT' ? `${path}-${sent}` : path, {
          ...body,
          [field]: value,
        });
    }
  }
  expect(failures).toEqual([]);
  expect(sent).toBeGreaterThan(1500);
});
