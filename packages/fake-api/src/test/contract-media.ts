import { createHash, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { accepted, Client, note, signIn } from './client';
import type { ContractBackend } from './contract';

export function mediaAndLinkContract(backend: () => ContractBackend): void {
  test('a file is known by its bytes, within its own account', async () => {
    const [phone, other] = [await signIn(backend()), await signIn(backend())];
    const photo = await backend().photo(2);
    const key = createHash('sha256').update(photo).digest('hex');
    expect(await other.upload(photo)).toBe(key);

    const memory = { ...note((await phone.addChild()).id), type: 'photo', mediaKeys: [key] };
    expect(await phone.put('memories', randomUUID(), memory)).toMatchObject({
      status: 409,
      body: { error: { code: 'missing_media' }, missing: [key] },
    });
    expect(await phone.mediaUrl(key)).toBeUndefined();
    expect([await phone.upload(photo), await phone.upload(photo)]).toEqual([key, key]);
    await phone.add('memories', memory);
    const download = await new Client(backend().url).get(await phone.mediaUrl(key));
    expect(download.bytes.equals(photo)).toBe(true);
    expect((await phone.post('/media', new Uint8Array())).status).toBe(415);
  });

  test('a recap counts a finished month’s memories, and follows later changes', async () => {
    const phone = await signIn(backend());
    const { id: childId } = await phone.addChild();
    for (const seed of [3, 4, 5])
      await phone.addFile(childId, 'photo', await backend().photo(seed));
    const written = await phone.addNote(childId);
    await phone.addNote(childId, { takenOn: '2999-01-01' });
    const recaps = async () =>
      (await accepted(phone.get(`/api/v1/recaps?childId=${childId}`))).recaps;
    expect(await recaps()).toMatchObject([
      {
        childId,
        month: '2026-03',
        counts: { photo: 3, voice: 0, text: 1 },
        coverMediaKeys: { length: 3 },
      },
    ]);
    await accepted(phone.remove('memories', written.id));
    expect(await recaps()).toMatchObject([{ counts: { photo: 3, voice: 0, text: 0 } }]);
  });

  test('a link is made once for its id, listed and revoked', async () => {
    const phone = await signIn(backend());
    const request = {
      id: randomUUID(),
      childId: (await phone.addChild()).id,
      scopeFrom: '2026-01-01',
    };
    const link = await phone.share({ ...request, expiresAt: '2099-01-01T01:00:00+01:00' });
    expect(link).toEqual({
      ...request,
      token: expect.stringMatching(/^[\w-]{32}$/),
      url: `${backend().url}/s/${link.token}`,
      expiresAt: '2099-01-01T00:00:00.000Z',
      revoked: false,
      createdAt: expect.any(String),
      lastViewedAt: null,
    });
    expect(await phone.share(request)).toEqual(link);
    await accepted(phone.remove('share-links', link.id));
    await accepted(phone.remove('share-links', link.id));
    expect((await phone.get('/api/v1/share-links')).body).toEqual({
      links: [{ ...link, revoked: true }],
    });
  });
}
