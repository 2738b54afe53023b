import { beforeEach, expect, test } from 'vitest';
import { accepted, note, signIn, type Client } from './client';
import type { ContractBackend } from './contract';

export function deletionContract(backend: () => ContractBackend): void {
  let phone: Client;
  let childId: string;
  beforeEach(async () => {
    phone = await signIn(backend());
    childId = (await phone.addChild()).id;
  });
  const liveIds = async () =>
    [...(await phone.everything()).values()]
      .flatMap((record) => (record.deletedAt ? [] : record.id))
      .sort();

  test('delete and restore are safe to repeat, and only restore undeletes', async () => {
    const { id } = await phone.addNote(childId);
    const deleted = await accepted(phone.remove('memories', id));
    expect(deleted).toMatchObject({
      revision: 2,
      text: 'First steps',
      deletedAt: expect.any(String),
    });
    expect(await accepted(phone.remove('memories', id))).toEqual(deleted);
    expect(await phone.put('memories', id, { ...note(childId), baseRevision: 2 })).toMatchObject({
      status: 409,
      body: { current: deleted },
    });
    const restored = await accepted(phone.restore('memories', id));
    expect(restored).toMatchObject({ revision: 3, deletedAt: null });
    expect(await accepted(phone.restore('memories', id))).toEqual(restored);
  });

  test('a child takes its memories and links with it, and brings back only those memories', async () => {
    const [kept, earlier] = [await phone.addNote(childId), await phone.addNote(childId)];
    await phone.share({ childId });
    await accepted(phone.remove('memories', earlier.id));
    await accepted(phone.remove('children', childId));
    const late = await phone.addNote(childId);
    expect(late.deletedAt).toEqual(expect.any(String));
    expect(await liveIds()).toEqual([]);
    expect((await phone.post('/api/v1/share-links', { childId })).status).toBe(404);

    await accepted(phone.restore('children', childId));
    expect(await liveIds()).toEqual([childId, kept.id, late.id].sort());
    expect((await phone.get('/api/v1/share-links')).body.links).toMatchObject([{ revoked: true }]);
  });

  test('a repeated delete or restore can’t undo what another phone did meanwhile', async () => {
    const { id } = await phone.addNote(childId);
    const remove = () => accepted(phone.remove('memories', `${id}?writeId=first`));
    const restore = () => accepted(phone.post(`/api/v1/memories/${id}/restore?writeId=second`));
    await remove();
    await restore();
    expect(await remove()).toMatchObject({ revision: 3, deletedAt: null });
    await accepted(phone.remove('memories', id));
    expect(await restore()).toMatchObject({ revision: 4, deletedAt: expect.any(String) });
    expect((await phone.remove('memories', `${id}?writeId=%00`)).status).toBe(422);
  });

  test('a memory deleted after its child stays deleted when the child is restored', async () => {
    const { id } = await phone.addNote(childId);
    await accepted(phone.remove('children', childId));
    await accepted(phone.remove('memories', id));
    await accepted(phone.restore('children', childId));
    expect(await liveIds()).toEqual([childId]);
  });

  test('restoring a memory restores its child', async () => {
    const { id } = await phone.addNote(childId);
    await accepted(phone.remove('children', childId));
    expect(await accepted(phone.restore('memories', id))).toMatchObject({
      revision: 3,
      deletedAt: null,
    });
    expect(await liveIds()).toEqual([childId, id].sort());
  });

  test('a purged memory stays deleted against a phone that was offline', async () => {
    const { id, mediaKeys } = await phone.addFile(childId, 'photo', await backend().photo(1));
    const { cursor } = await phone.changesPage();
    const { createdAt, deletedAt } = await accepted(phone.remove('memories', id));
    await backend().purge();

    const tombstone = {
      id,
      createdAt,
      deletedAt,
      updatedAt: expect.any(String),
      revision: 3,
      purged: true,
    };
    expect((await phone.changesPage(cursor)).changes).toEqual([
      { kind: 'memories', record: tombstone },
    ]);
    const refused = { status: 409, body: { error: { code: 'conflict' }, current: tombstone } };
    expect(await phone.put('memories', id, { ...note(childId), baseRevision: 1 })).toMatchObject(
      refused,
    );
    expect(await phone.restore('memories', id)).toMatchObject(refused);
    expect(await accepted(phone.remove('memories', id))).toEqual(tombstone);
    expect(await phone.mediaUrl(mediaKeys[0])).toBeUndefined();
  });

  test('a memory of a purged child can’t be restored', async () => {
    await accepted(phone.remove('children', childId));
    await backend().purge();
    const late = await phone.addNote(childId);
    expect((await phone.restore('memories', late.id)).status).toBe(409);
  });
}
