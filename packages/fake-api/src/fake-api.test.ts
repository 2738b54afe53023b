import { afterAll, describe, expect, test } from 'vitest';
import { createFakeApi } from './index';
import { AVA, signIn } from './test/client';
import { describeContract } from './test/contract';

const api = createFakeApi();
const { url, close } = await api.listen();
const backend = { ...api, url, photo: async (seed: number) => Uint8Array.of(seed) };
afterAll(close);

describeContract(() => backend);

describe('faults', () => {
  test.each([401, 500])(
    '%i strikes only what it matches, as often as asked, and changes nothing',
    async (status) => {
      const phone = await signIn(backend);
      api.failNext(status, { times: 2, match: /^PUT/ });
      for (let tries = 0; tries < 2; tries += 1) {
        expect((await phone.put('children', `struck-${status}`, AVA)).status).toBe(status);
        expect((await phone.everything()).size).toBe(0);
      }
      expect((await phone.put('children', `struck-${status}`, AVA)).status).toBe(200);
    },
  );

  test('a timeout never answers', async () => {
    api.failNext('timeout');
    const request = new Request(`${url}/api/v1/health`, { signal: AbortSignal.timeout(20) });
    await expect(api.fetch(request)).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  test('a dropped reply has still been committed', async () => {
    const phone = await signIn(backend);
    api.failNext('drop-reply');
    await expect(phone.put('children', 'dropped', AVA)).rejects.toThrow();
    expect([...(await phone.everything()).keys()]).toEqual(['dropped']);
  });

  test('a restored backup ends sign-ins, loses later writes and resets cursors', async () => {
    const phone = await signIn(backend);
    const child = await phone.addChild();
    const backup = api.backup();
    await phone.addNote(child.id);
    const { cursor } = await phone.changesPage();
    api.restoreBackup(backup);
    expect((await phone.get('/api/v1/me')).status).toBe(401);
    const page = await (await signIn(backend, phone.email)).changesPage(cursor);
    expect(page).toMatchObject({ reset: true, changes: [{ record: child }] });
  });
});
