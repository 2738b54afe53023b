import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { accepted, AVA, daysAgo, note, signIn } from './client';
import type { ContractBackend } from './contract';

export function writeContract(backend: () => ContractBackend): void {
  test('every kind of record is saved and reaches a second device', async () => {
    const phone = await signIn(backend());
    const child = await phone.addChild({ name: ' Zoë ', createdAt: daysAgo(3) });
    expect(child).toMatchObject({ name: 'Zoë', interests: [], revision: 1, deletedAt: null });
    const saved = [
      child,
      await phone.addNote(child.id, { text: 'Said "dada" \\ 🐣' }),
      await phone.add('favourites', { activityId: 'bubbles' }),
      await phone.add('activities', {
        title: 'Sock ball',
        steps: ['Roll it'],
        minutes: 5,
        minAgeMonths: 6,
        maxAgeMonths: 20,
        timeSlots: ['morning'],
        setting: 'indoor',
      }),
      await phone.add('suggestion-sets', {
        childId: child.id,
        localTime: '2027-01-06T10:00',
        timeSlot: 'morning',
        season: 'winter',
        activityIds: ['a', 'b', 'c'],
      }),
    ];
    const page = await (await signIn(backend(), phone.email)).changesPage();
    expect(page.changes.map((change) => change.record)).toEqual(saved);
    expect(page.changes[4]?.kind).toBe('suggestion-sets');
    expect(await phone.changesPage(page.cursor)).toEqual({
      changes: [],
      cursor: page.cursor,
      hasMore: false,
      reset: false,
    });
  });

  test('an edit needs the current revision', async () => {
    const phone = await signIn(backend());
    const first = await phone.addChild();
    const edit = (name: string, baseRevision?: number) =>
      phone.put('children', first.id, { ...AVA, name, baseRevision });
    const second = await accepted(edit('Avie', 1));
    expect(second).toMatchObject({ revision: 2, createdAt: first.createdAt });
    expect(second.updatedAt > first.updatedAt).toBe(true);
    for (const base of [1, 3, undefined]) {
      expect(await edit('Eva', base)).toMatchObject({
        status: 409,
        body: { error: { code: 'conflict' }, current: second },
      });
    }
    expect(await accepted(edit('Avie'))).toEqual(second);
  });

  test('of many edits at once from one revision, exactly one wins', async () => {
    const phone = await signIn(backend());
    const { id } = await phone.addChild();
    const edits = [...'abcdefgh'].map((name) =>
      phone.put('children', id, { ...AVA, name, baseRevision: 1 }),
    );
    const statuses = (await Promise.all(edits)).map((reply) => reply.status);
    expect(statuses.sort()).toEqual([200, ...Array(7).fill(409)]);
  });

  test('a write repeated after a lost reply changes nothing, whatever has happened since', async () => {
    const phone = await signIn(backend());
    const [child, id] = [await phone.addChild(), randomUUID()];
    const write = () => accepted(phone.put('memories', id, { ...note(child.id), writeId: 'w1' }));
    expect(await write()).toEqual(await write());
    const edited = await accepted(
      phone.put('memories', id, { ...note(child.id, 'Edited'), baseRevision: 1, writeId: 'w2' }),
    );
    expect(await write()).toEqual(edited);
    const deleted = await accepted(phone.remove('memories', id));
    expect(await write()).toEqual(deleted);
  });

  test('an id that the server never had is created, whatever its base revision', async () => {
    const phone = await signIn(backend());
    expect(await phone.addChild({ baseRevision: 7 })).toMatchObject({ revision: 1 });
  });

  test('a birth date is judged when it was entered', async () => {
    const phone = await signIn(backend());
    const born = (days: number) => ({ name: 'Ben', birthDate: daysAgo(days).slice(0, 10) });
    const status = async (body: object) => (await phone.put('children', randomUUID(), body)).status;
    expect(await status(born(2300))).toBe(422);
    expect(await status(born(-3))).toBe(422);
    expect(await status(born(-1))).toBe(200);
    expect(await status({ name: 'Ben', birthDate: '2026-02-30' })).toBe(422);
    expect(await status({ ...born(5), createdAt: daysAgo(40) })).toBe(200);
    const { id } = await phone.addChild({ ...born(2300), createdAt: daysAgo(400) });
    expect(
      (await phone.put('children', id, { ...born(2300), name: 'Benny', baseRevision: 1 })).status,
    ).toBe(200);
    expect((await phone.put('children', id, { ...born(3000), baseRevision: 2 })).status).toBe(422);
  });

  test('another account’s ids answer 404', async () => {
    const [owner, other] = [await signIn(backend()), await signIn(backend())];
    const child = await owner.addChild();
    const replies = await Promise.all([
      other.put('children', child.id, { ...AVA, baseRevision: 1 }),
      other.put('memories', randomUUID(), note(child.id)),
      other.remove('children', child.id),
      other.restore('children', child.id),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual([404, 404, 404, 404]);
    expect((await other.everything()).size).toBe(0);
  });

  test('changes come 500 to a page, and a cursor from another epoch starts again', async () => {
    const phone = await signIn(backend());
    for (let made = 0; made < 501; made += 1)
      await phone.add('favourites', { activityId: `a${made}` });
    const first = await phone.changesPage();
    expect([first.changes.length, first.hasMore]).toEqual([500, true]);
    expect(await phone.changesPage(first.cursor)).toMatchObject({
      changes: [{ record: { activityId: 'a500' } }],
      hasMore: false,
    });
    expect(await phone.changesPage('earlier.999999')).toEqual({ ...first, reset: true });
    expect((await phone.get('/api/v1/changes?after=nonsense')).status).toBe(422);
  });
}
