import { AVA, note } from '@planner/fake-api/client';
import { memorySchema } from '@planner/shared';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { mediaFileName } from '../mediaNames';
import { queueColumns, retryFailed, retryMemory } from '../outbox';
import { createRecord, deleteRecord, editRecord, getRecord, restoreRecord } from '../records';
import { records } from '../schema';
import { bytesOf, openPair } from '../test/pair';
import { syncInTurn, syncPatiently, type Phone } from '../test/phone';

const UPLOAD = /^POST \/media$/;

const stateOf = (phone: Phone, id: string) =>
  phone.database.read((sql) =>
    sql.select(queueColumns).from(records).where(eq(records.id, id)).get(),
  );
const write = (phone: Phone, childId: string, text: string, fields = {}) =>
  createRecord(
    phone.database,
    'memories',
    memorySchema.parse({ ...note(childId, text), ...fields }),
  );

test('memories upload in order, with progress over all of their files', async () => {
  const { server, first, snap } = await openPair();
  const saved = [await snap('Bath', ['a', 'b']), await snap('Park'), await snap('Bed')];
  const [{ id }] = saved;
  expect(await stateOf(first, id)).toEqual({ queueState: 'pending', queueProblem: null });
  await first.sync();

  expect([...server.state.records.values()].slice(1)).toMatchObject(
    saved.map(({ id }) => ({ id })),
  );
  const progress = first.sendings.flatMap((now) => (now?.recordId === id ? now.progress : []));
  expect(progress).toEqual([...progress].sort());
  expect(progress).toEqual(expect.arrayContaining([0, 0.5, 1]));
  expect(first.sendings.at(-1)).toBeNull();
  expect(await stateOf(first, id)).toEqual({ queueState: 'synced', queueProblem: null });
});

test.each<[string, (phone: Phone, name: string) => unknown]>([
  ['missing', ({ disk }, name) => disk.files.delete(name)],
  ['damaged', ({ disk }, name) => disk.files.set(name, bytesOf('noise'))],
  [
    'locked',
    ({ disk: { folder, files } }, name) =>
      (folder.read = async (asked) => (asked === name ? Promise.reject('EIO') : files.get(asked)!)),
  ],
])('a photo that is %s fails with the reason, and holds up no other', async (_, spoil) => {
  const { first, second, snap } = await openPair();
  const [, bad] = [await snap('A'), await snap('B'), await snap('C')];
  spoil(first, mediaFileName(bad.mediaKeys[0], 'photo'));
  await syncInTurn(first, second);
  expect(await second.texts()).toEqual(['A', 'C']);
  expect(await stateOf(first, bad.id)).toEqual({
    queueState: 'failed',
    queueProblem: 'A photo or recording in it can’t be read on this device.',
  });
});

test('a lost reply to an upload or to its memory leaves one memory and one file', async () => {
  const { server, first, second, snap, countOf } = await openPair();
  await snap('Bath');
  server.failNext('drop-reply', { match: UPLOAD });
  await expect(first.sync()).rejects.toMatchObject({ problem: 'unreachable' });
  server.failNext('drop-reply', { match: /^PUT/ });
  await expect(first.sync()).rejects.toMatchObject({ problem: 'unreachable' });
  await syncInTurn(first, second);
  expect(await second.texts()).toEqual(['Bath']);
  expect([server.state.media.size, countOf(UPLOAD)]).toEqual([1, 1]);
});

test('tries that find no network never count towards the five', async () => {
  const { server, first, snap } = await openPair();
  const { id } = await snap('Bath');
  server.failNext('drop-reply', { times: 12 });
  for (let tries = 0; tries < 12; tries += 1) await expect(first.sync()).rejects.toThrow('reach');
  expect(await stateOf(first, id)).toMatchObject({ queueState: 'pending' });
  server.failNext(503, { times: 5 });
  expect(await syncPatiently(first)).toHaveLength(5);
  expect(await stateOf(first, id)).toMatchObject({ queueState: 'synced' });
});

test('a clock that is put back does not stall a retry', async () => {
  const { server, first, snap } = await openPair();
  await snap('Bath');
  server.failNext(500);
  expect(await first.sync(Date.UTC(2031, 0))).toBe(Date.UTC(2031, 0) + 2000);
  await first.sync(Date.UTC(2027, 0));
  expect(await first.unsent()).toEqual([]);
});

test('saves in the hour that repeats are both kept, in order, with their date', async () => {
  const { first, second, childId } = await openPair();
  vi.stubEnv('TZ', 'America/Chicago');
  onTestFinished(() => void vi.useRealTimers().unstubAllEnvs());
  for (const instant of ['2026-11-01T06:06Z', '2026-11-01T06:50Z', '2026-11-01T07:06Z']) {
    vi.setSystemTime(instant);
    await write(first, childId, instant.slice(11), { takenOn: '2026-11-01' });
  }
  vi.useRealTimers();
  await syncInTurn(first, second);
  expect((await second.memories()).map(({ takenOn, text }) => `${takenOn} ${text}`)).toEqual([
    '2026-11-01 06:06Z',
    '2026-11-01 06:50Z',
    '2026-11-01 07:06Z',
  ]);
});

test('Retry sends that memory and the child that it waits for, and no other', async () => {
  const { server, first, second } = await openPair();
  const childId = await createRecord(first.database, 'children', { ...AVA, name: 'Ben' });
  const [id] = [await write(first, childId, 'Rolled'), await write(first, childId, 'Sat')];
  server.failNext(500, { times: 6, match: /children/ });
  await syncPatiently(first);
  expect((await stateOf(first, id))?.queueProblem).toMatch(/child’s profile/);
  await retryMemory(first.database, id);
  await syncInTurn(first, second);
  expect(await second.texts()).toEqual(['Rolled']);
});

test('a failed deletion is tried again unasked, since no screen shows it', async () => {
  const { server, first, second, snap } = await openPair();
  const { id } = await snap('Bath');
  await first.sync();
  await deleteRecord(first.database, 'memories', id);
  server.failNext(500, { times: 6, match: /^DELETE/ });
  await syncPatiently(first);
  await retryFailed(first.database, { memories: false });
  await syncInTurn(first, second);
  expect(await second.texts()).toEqual([]);
});

test('a failed restore does not undo the deletion that overtook it', async () => {
  const { server, first, childId } = await openPair();
  const id = await write(first, childId, 'Waved');
  for (const change of [deleteRecord, restoreRecord, deleteRecord])
    await change(first.database, 'memories', id);
  server.failNext(500, { times: 6, match: /restore/ });
  await syncPatiently(first);
  expect([await first.texts(), await first.unsent()]).toEqual([[], []]);
});

test('a restore that comes after its child’s purge is given up', async () => {
  const { server, first, second, childId } = await openPair();
  await deleteRecord(second.database, 'children', childId);
  await second.sync();
  server.purge();
  const id = await write(first, childId, 'Waved');
  await deleteRecord(first.database, 'memories', id);
  await restoreRecord(first.database, 'memories', id);
  await first.sync();
  expect([await first.texts(), await first.unsent()]).toEqual([[], []]);
});

test('a memory that arrives a page before its child is kept', async () => {
  const { server, first, second } = await openPair();
  const childId = await createRecord(first.database, 'children', { ...AVA, name: 'Ben' });
  await write(first, childId, 'Rolled');
  await first.sync();
  const child = () => second.database.read((sql) => getRecord(sql, 'children', childId));
  const shown = await first.database.read((sql) => getRecord(sql, 'children', childId));
  const { changesAfter } = second.api;
  await editRecord(first.database, 'children', shown!, { name: 'Benji' });
  await first.sync();
  second.api.changesAfter = async (after) => {
    const page = await changesAfter(after);
    second.api.changesAfter = changesAfter;
    server.failNext('drop-reply');
    const cursor = page.cursor.replace(/\d+$/, (sequence) => String(Number(sequence) - 1));
    return { ...page, changes: page.changes.slice(0, 1), cursor, hasMore: true };
  };
  await expect(second.sync()).rejects.toThrow('reach');
  expect([await second.texts(), await child()]).toEqual([['Rolled'], null]);
  await second.sync();
  expect([await second.texts(), (await child())?.name]).toEqual([['Rolled'], 'Benji']);
});
