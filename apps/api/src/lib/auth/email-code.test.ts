import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { authCodes, authSessions } from '@planner/db';
import { accepted, Client, newEmail, signIn } from '@planner/fake-api/client';
import { eq } from 'drizzle-orm';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, test } from 'vitest';
import { daysAhead, serverForThisFile } from '../../test/server';

const inbox = new Map<string, string>();
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  closeTimeout: 100,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error('No such mailbox') : undefined),
  async onData(stream, { envelope }, done) {
    inbox.set(envelope.rcptTo[0]!.address, await text(stream));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => new Promise<void>((closed) => smtp.close(closed)));

const server = await serverForThisFile({
  SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
  PUBLIC_URL: 'https://family.example.com',
});
const codeFor = (email: string) => /code is (\d{6})/.exec(inbox.get(email) ?? '')?.[1];
const backend = { url: server.url, codeFor };
const visitor = new Client(server.url);
const ask = (email: string) => visitor.post('/auth/code', { email });
const verify = (email: string, code = codeFor(email)) =>
  visitor.post('/auth/verify', { email, code });
const guess = (email: string) => verify(email, codeFor(email) === '111111' ? '222222' : '111111');

test('the code arrives by email, and is not stored as it is', async () => {
  const email = newEmail();
  await accepted(ask(email));
  expect(inbox.get(email)).toContain(
    'From: Parenting Activity Planner <no-reply@family.example.com>',
  );
  const [stored] = await server.db.select().from(authCodes);
  expect(stored?.value).toMatch(/^[\w-]{43}:0$/);
  expect((await verify(email)).status).toBe(200);
});

test('an email that is not sent is reported', async () => {
  expect(await ask('bounce@example.com')).toMatchObject({
    status: 503,
    body: { error: { message: expect.stringContaining('could not be sent') } },
  });
});

test('an expired code is refused', async () => {
  const email = newEmail();
  await accepted(ask(email));
  await server.db.update(authCodes).set({ expiresAt: daysAhead(-0.001) });
  expect((await verify(email)).body.error.code).toBe('wrong_code');
});

test('a code is spent by five wrong guesses, and new codes buy only so many more', async () => {
  const email = newEmail();
  await accepted(ask(email));
  for (let tries = 0; tries < 5; tries += 1) await guess(email);
  expect((await verify(email)).status).toBe(400);
  for (let round = 0; round < 3; round += 1) {
    await accepted(ask(email));
    for (let tries = 0; tries < 3; tries += 1) expect((await guess(email)).status).toBe(400);
  }
  expect(await verify(email)).toMatchObject({
    status: 429,
    body: { error: { message: 'Too many tries. Wait 60 minutes, then try again.' } },
  });
});

test('one inbox gets ten unused codes an hour', async () => {
  const email = newEmail();
  const replies = await Promise.all(Array.from({ length: 12 }, () => ask(email)));
  expect(replies.map(({ status }) => status).sort()).toEqual([...Array(10).fill(200), 429, 429]);
});

test('a token needs its signature, and lasts 90 days from its last use', async () => {
  const phone = await signIn(backend);
  const [token = ''] = phone.token.split('.');
  for (const forged of [token, `${token}.${'A'.repeat(43)}`]) {
    expect((await new Client(server.url, forged).get('/api/v1/me')).status).toBe(401);
  }
  const its = eq(authSessions.token, token);
  await server.db
    .update(authSessions)
    .set({ expiresAt: daysAhead(1) })
    .where(its);
  await accepted(phone.get('/api/v1/me'));
  const [session] = await server.db.select().from(authSessions).where(its);
  expect((session!.expiresAt.getTime() - Date.now()) / 86_400_000).toBeCloseTo(90, 1);
  await server.db
    .update(authSessions)
    .set({ expiresAt: daysAhead(-0.001) })
    .where(its);
  expect((await phone.get('/api/v1/me')).status).toBe(401);
});

// Last, since it uses up this address's allowance.
test('one address is limited, whatever it claims to be forwarded for', async () => {
  const statuses = new Set<number>();
  for (let tries = 0; tries < 201; tries += 1) {
    const claim = { 'x-forwarded-for': `198.51.100.${tries}`, 'x-planner-address': `${tries}` };
    statuses.add((await visitor.call('POST', '/auth/code', {}, claim)).status);
  }
  expect([...statuses]).toEqual([422, 429]);
});
