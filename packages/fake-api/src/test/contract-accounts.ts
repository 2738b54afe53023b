import { expect, test } from 'vitest';
import { accepted, Client, newEmail, signIn } from './client';
import type { ContractBackend } from './contract';

export function accountContract(backend: () => ContractBackend): void {
  test('a code is in no reply, must be right, and works once', async () => {
    const [visitor, email] = [new Client(backend().url), newEmail()];
    const asked = await visitor.post('/auth/code', { email });
    const code = (await backend().codeFor(email))!;
    expect(asked).toMatchObject({ status: 200, body: { ok: true } });
    expect(asked.bytes.toString()).not.toContain(code);
    const wrong = await visitor.post('/auth/verify', {
      email,
      code: code === '111111' ? '222222' : '111111',
    });
    expect(wrong).toMatchObject({ status: 400, body: { error: { code: 'wrong_code' } } });
    const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
    expect((await visitor.post('/auth/verify', { email, code: spaced })).body.token).toBeTruthy();
    expect((await visitor.post('/auth/verify', { email, code })).status).toBe(400);
  });

  test('an email is one account however it is typed', async () => {
    const first = await signIn(backend());
    const second = await signIn(backend(), ` ${first.email.toUpperCase()} `);
    const me = await accepted(first.get('/api/v1/me'));
    expect(await accepted(second.get('/api/v1/me'))).toEqual(me);
    expect(me).toEqual({
      id: expect.any(String),
      authId: expect.any(String),
      createdAt: expect.stringMatching(/Z$/),
      email: first.email,
      timezone: 'UTC',
      reminderOn: false,
      reminderTime: '09:00',
      pushToken: null,
      entitlement: 'none',
      entitlementUntil: null,
    });
  });

  test('bad requests are refused in plain words', async () => {
    const visitor = new Client(backend().url);
    expect(await visitor.post('/auth/code', { email: 'ava@' })).toMatchObject({
      status: 422,
      body: { error: { message: 'Enter an email address, like name@example.com' } },
    });
    expect((await visitor.post('/auth/code', Buffer.from('{"email"'))).status).toBe(400);
    expect((await visitor.post('/auth/code', { email: 'a'.repeat(256 * 1024) })).status).toBe(413);
    expect((await visitor.get('/api/v1/me')).status).toBe(401);
    expect((await visitor.get('/auth/providers')).body).toEqual({});
  });

  test('signing out ends that sign-in only', async () => {
    const phone = await signIn(backend());
    const tablet = await signIn(backend(), phone.email);
    await accepted(phone.post('/auth/sign-out'));
    expect((await phone.get('/api/v1/me')).status).toBe(401);
    expect((await tablet.get('/api/v1/me')).status).toBe(200);
  });

  test('settings can be changed, but not the entitlement', async () => {
    const phone = await signIn(backend());
    const patch = (body: object) => phone.call('PATCH', '/api/v1/me', body);
    const settings = { timezone: 'Europe/London', reminderOn: true, reminderTime: '20:00' };
    expect((await patch(settings)).body).toMatchObject(settings);
    expect((await patch({ entitlement: 'active' })).status).toBe(422);
    expect((await patch({ reminderTime: '22:30' })).body.error.message).toContain('07:00–20:00');
    expect((await patch({})).body).toMatchObject({ ...settings, entitlement: 'none' });
  });

  test('there is one trial, of 14 days', async () => {
    const phone = await signIn(backend());
    const user = await accepted(phone.post('/api/v1/trial'));
    expect(user.entitlement).toBe('trial');
    expect((Date.parse(user.entitlementUntil) - Date.now()) / 86_400_000).toBeCloseTo(14, 1);
    expect(await accepted(phone.post('/api/v1/trial'))).toEqual(user);
  });

  test('a deleted account starts again from nothing', async () => {
    const phone = await signIn(backend());
    await phone.addChild();
    await accepted(phone.call('DELETE', '/api/v1/account'));
    expect((await phone.get('/api/v1/me')).status).toBe(401);
    expect((await (await signIn(backend(), phone.email)).everything()).size).toBe(0);
  });
}
