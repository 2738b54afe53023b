import * as tables from '@planner/db';
import { accepted, note, signIn } from '@planner/fake-api/client';
import { eq, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import { afterEach, expect, test, vi } from 'vitest';
import { makePhoto, makeVoiceNote } from '../test/files';
import { daysAhead, serverForThisFile } from '../test/server';
import { runDailyJobIfDue } from './daily-job';

const server = await serverForThisFile();
afterEach(() => void vi.restoreAllMocks());

async function family() {
  const phone = await signIn(server);
  return { phone, childId: (await phone.addChild()).id as string };
}

test('deleting an account leaves no file of it, and no row but its bare id', async () => {
  const { phone, childId } = await family();
  const { id, authId } = await accepted(phone.get('/api/v1/me'));
  await phone.addFile(childId, 'photo', await makePhoto(1));
  await phone.share({ childId });
  await accepted(phone.get(`/api/v1/recaps?childId=${childId}`));
  await accepted(phone.post('/auth/code', { email: phone.email }));
  async function traces() {
    const found = [];
    for (const table of Object.values(tables).filter((table) => is(table, PgTable))) {
      const mentions = sql`to_jsonb(${table})::text ~ ${[id, authId, phone.email].join('|')}`;
      if (await server.db.$count(table, mentions)) found.push(table);
    }
    return [found.length, (await server.storedFiles()).length];
  }
  expect(await traces()).toEqual([8, 3]);
  await accepted(phone.call('DELETE', '/api/v1/account'));
  expect(await traces()).toEqual([1, 0]);
  expect(await server.db.select().from(tables.formerAccounts)).toEqual([{ id, successorId: null }]);
});

test('a deleted memory and its media go after 30 days, unless another memory holds the file', async () => {
  const { phone, childId } = await family();
  const [own, shared] = [
    await phone.upload(await makePhoto(2)),
    await phone.upload(await makePhoto(3)),
  ];
  const { id } = await phone.addNote(childId, { type: 'photo', mediaKeys: [own, shared] });
  await phone.addNote(childId, { type: 'photo', mediaKeys: [shared] });
  await server.runJobAt(new Date());
  await accepted(phone.remove('memories', id));

  await server.runJobAt(daysAhead(29.9));
  expect((await phone.everything()).get(id).mediaKeys).toEqual([own, shared]);
  expect(await server.storedFiles()).toHaveLength(6);
  await server.runJobAt(daysAhead(30.1));
  expect((await phone.everything()).get(id).purged).toBe(true);
  expect(await server.storedFiles()).toHaveLength(3);
  expect((await phone.get(await phone.mediaUrl(shared))).status).toBe(200);
});

test('a file that no memory holds is kept for 30 days from when it was dropped', async () => {
  const { phone, childId } = await family();
  const neverUsed = await phone.upload(makeVoiceNote());
  const { id, mediaKeys } = await phone.addFile(childId, 'voice', makeVoiceNote());
  await server.runJobAt(daysAhead(31));
  expect(await phone.mediaUrl(neverUsed)).toBeUndefined();
  await accepted(phone.put('memories', id, { ...note(childId), baseRevision: 1 }));
  for (const day of [32, 61]) await server.runJobAt(daysAhead(day));
  expect(await phone.mediaUrl(mediaKeys[0])).toBeDefined();
  await server.runJobAt(daysAhead(63));
  expect(await phone.mediaUrl(mediaKeys[0])).toBeUndefined();
});

test('a full disk is a 503, and what it left behind is cleared later', async () => {
  const { phone } = await family();
  const before = await server.storedFiles();
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(console, 'error').mockReturnValue();
  vi.spyOn(server.store, 'put').mockRejectedValueOnce(full);
  vi.spyOn(server.store, 'remove').mockRejectedValueOnce(full);
  expect(await phone.post('/media', await makePhoto(4))).toMatchObject({
    status: 503,
    body: { error: { code: 'disk_full' } },
  });
  expect(await server.storedFiles()).toHaveLength(before.length + 2);
  await server.runJobAt(daysAhead(1));
  expect(await server.storedFiles()).toEqual(before);
});

test('a recap is produced on the first of the month in the carer’s time zone, and then left alone', async () => {
  const { phone, childId } = await family();
  await accepted(phone.call('PATCH', '/api/v1/me', { timezone: 'Pacific/Auckland' }));
  await phone.addNote(childId, { takenOn: '2090-06-30' });
  const stored = () =>
    server.db.select().from(tables.recaps).where(eq(tables.recaps.childId, childId));
  await server.runJobAt(new Date('2090-06-30T11:59:00Z'));
  expect(await stored()).toEqual([]);
  await server.runJobAt(new Date('2090-06-30T12:00:00Z'));
  await server.runJobAt(new Date('2090-08-15T12:00:00Z'));
  expect(await stored()).toMatchObject([
    { month: '2090-06', generatedAt: '2090-06-30T12:00:00.000Z' },
  ]);
});

test('one of several callers runs the job, once a day, catching up after downtime', async () => {
  await server.runJobAt(new Date());
  const runsOn = async (day: number) =>
    (await Promise.all([1, 2, 3].map(() => runDailyJobIfDue(server, daysAhead(day))))).filter(
      Boolean,
    ).length;
  expect([await runsOn(0.9), await runsOn(1.1), await runsOn(1.2), await runsOn(45)]).toEqual([
    0, 1, 0, 1,
  ]);
});
