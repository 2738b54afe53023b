import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { accepted, AVA, Client, newEmail, note, signIn } from '@planner/fake-api/client';
import { describeContract } from '@planner/fake-api/contract';
import { jobs } from '@planner/db';
import { afterAll, describe, expect, test } from 'vitest';
import { createRecord } from '../../../../mobile/src/data/records';
import { openPhone } from '../../../../mobile/src/data/test/phone';
import { runDailyJobIfDue } from '../../lib/daily-job';
import { readSettings } from '../../lib/settings';
import { openStorage } from '../../server/storage';
import { makePhoto, makeVoiceNote } from '../files';
import { runCli, spawnServer } from '../process';
import { daysAhead } from '../server';
import { folderForThisFile, hostingForThisFile } from './fixtures';

const folder = await folderForThisFile();
const { postgres, seaweed, env: shared } = await hostingForThisFile();
const envOf = (copy: string) => ({
  ...shared,
  DATA_DIR: join(folder, copy),
  SECRET: 's'.repeat(32),
  NODE_OPTIONS: '--max-old-space-size=160',
});
// Together and on an empty database, so that both try to migrate it.
const [one, two] = await Promise.all([spawnServer(envOf('one')), spawnServer(envOf('two'))]);
const storage = await openStorage(
  readSettings(envOf('job'), { DATA_DIR: folder, WEB_DIR: folder }),
);
afterAll(storage.close);

async function phoneOnBoth(): Promise<[Client, Client]> {
  const phone = await signIn(one);
  return [phone, new Client(two.url, phone.token)];
}

async function runsOfJob(callers: number): Promise<number> {
  await storage.db.delete(jobs);
  const runs = Array.from({ length: callers }, () => runDailyJobIfDue(storage, daysAhead(31)));
  return (await Promise.all(runs)).filter(Boolean).length;
}

describe('the contract on PostgreSQL and S3', () => {
  describeContract(() => ({ ...one, photo: makePhoto, purge: () => runsOfJob(1) }));
});

test('what one copy takes, the other serves and can end', async () => {
  const [here, there] = await phoneOnBoth();
  const { id: childId } = await here.addChild();
  const voice = makeVoiceNote();
  const { id, mediaKeys } = await there.addFile(childId, 'voice', voice);
  expect((await here.get(await there.mediaUrl(mediaKeys[0]))).bytes).toEqual(voice);
  const link = await here.share({ childId });
  const ranged = await there.get(`/s/${link.token}/${id}/0`, { range: 'bytes=4-7' });
  expect([ranged.status, ranged.body]).toEqual([206, 'ftyp']);
  await accepted(there.remove('share-links', link.id));
  expect((await here.get(`/s/${link.token}`)).status).toBe(404);
  await accepted(there.post('/auth/sign-out'));
  expect((await here.get('/api/v1/me')).status).toBe(401);
});

test('a rate limit and the daily job count across copies', async () => {
  const email = newEmail();
  const asks = Array.from({ length: 16 }, (_, place) =>
    new Client((place % 2 ? one : two).url).post('/auth/code', { email }),
  );
  expect((await Promise.all(asks)).filter(({ status }) => status === 429)).toHaveLength(6);
  expect(await runsOfJob(4)).toBe(1);
});

test('a copy with a secret of its own is refused', async () => {
  const refused = await runCli([], { ...shared, DATA_DIR: join(folder, 'three') });
  expect(refused).toMatchObject({ code: 1, output: expect.stringContaining('Set SECRET') });
});

test('the cursor misses nothing while both copies commit at once', async () => {
  const phones = await phoneOnBoth();
  const { id: childId } = await phones[0].addChild();
  const acknowledged = new Map([[childId, 1]]);
  let writing = true;
  const writers = Promise.all(
    Array.from({ length: 16 }, async (_, writer) => {
      const phone = phones[writer % 2]!;
      for (let round = 0; round < 40; round += 1) {
        let record = await phone.addNote(childId);
        if (round % 5 === 0) record = await accepted(phone.remove('memories', record.id));
        acknowledged.set(record.id, record.revision);
      }
    }),
  ).finally(() => (writing = false));

  async function follow(phone: Client) {
    const seen = new Map<string, number>();
    for (let cursor = '', last = false; !last;) {
      const finished = !writing;
      const page = await phone.changesPage(cursor);
      for (const { record } of page.changes) seen.set(record.id, record.revision);
      [cursor, last] = [page.cursor, finished && !page.hasMore];
    }
    return seen;
  }
  const [followers] = await Promise.all([Promise.all([...phones, ...phones].map(follow)), writers]);
  for (const seen of followers) expect(seen).toEqual(acknowledged);
});

test('no memory outlives its child when both change at once', async () => {
  const [here, there] = await phoneOnBoth();
  for (let round = 0; round < 20; round += 1) {
    const { id } = await here.addChild();
    await Promise.all([
      here.addNote(id),
      there.addNote(id),
      accepted(there.remove('children', id)),
      here.addNote(id),
    ]);
  }
  expect([...(await here.everything()).values()].filter((record) => !record.deletedAt)).toEqual([]);
});

test('oversized and deeply nested bodies, many at once, are refused under a 160 MB heap', async () => {
  const [phone] = await phoneOnBoth();
  const bodies = [
    Buffer.alloc(31 * 1024 * 1024),
    Buffer.from('['.repeat(120_000) + ']'.repeat(120_000)),
  ];
  const paths = [
    ['POST', '/media'],
    ['POST', '/auth/code'],
    ['PUT', '/api/v1/memories/m'],
    ['PATCH', '/api/v1/me'],
  ] as const;
  const calls = [...paths, ...paths].flatMap(([method, path]) =>
    bodies.map((body) => phone.call(method, path, body)),
  );
  for (const { status } of await Promise.all(calls)) expect([413, 415, 422]).toContain(status);
  await accepted(phone.get('/api/v1/health'));
});

test('a database outage is a 503, and both copies recover by themselves', async () => {
  const phones = await phoneOnBoth();
  const { id: childId } = await phones[0].addChild();
  const busy = Array.from({ length: 24 }, async (_, writer) => {
    for (;;) {
      const { status } = await phones[writer % 2]!.put('memories', randomUUID(), note(childId));
      if (status !== 200) return status;
    }
  });
  await phones[0].addNote(childId);
  const app = await openPhone(one, one.url);
  const memory = note(await createRecord(app.database, 'children', AVA), 'Kept');
  await app.sync();
  await createRecord(app.database, 'memories', { ...memory, type: 'text' });
  await postgres.crash();
  expect(new Set(await Promise.all(busy))).toEqual(new Set([503]));
  const visitor = new Client(one.url);
  const replies = await Promise.all([
    visitor.get('/api/v1/health'),
    visitor.get('/s/any'),
    visitor.post('/auth/verify', { email: newEmail(), code: '123456' }),
    phones[1].post('/media', makeVoiceNote()),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([503, 503, 503, 503]);
  const retryAt = await app.sync();
  expect(await app.unsent()).toMatchObject([{ kind: 'memories', problem: null }]);
  await postgres.recover();
  for (const phone of phones) await phone.addNote(childId);
  await app.sync(retryAt!);
  const second = await openPhone(two, two.url);
  await second.sync();
  expect(await second.texts()).toEqual(['Kept']);
});

test('a store outage is a 503 for files, while written memories carry on', async () => {
  const [phone] = await phoneOnBoth();
  const url = await phone.mediaUrl(await phone.upload(makeVoiceNote()));
  await seaweed.crash();
  expect([
    (await phone.post('/media', makeVoiceNote())).status,
    (await phone.get(url)).status,
  ]).toEqual([503, 503]);
  await phone.addNote((await phone.addChild()).id);
});
