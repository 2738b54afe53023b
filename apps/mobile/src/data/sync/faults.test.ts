import { mediaKeysOf, type StoredRecord } from '@planner/shared/backend';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { records } from '../schema';
import { openHousehold, type Household } from '../test/household';
import { story } from '../test/story';

const textOf = ({ fields }: StoredRecord) => (fields && 'text' in fields ? fields.text : null);
const byId = <Row extends { id: string }>(rows: Row[]) =>
  rows.sort((a, b) => (a.id < b.id ? -1 : 1));
const essence = ({ id, fields, revision, deletedAt }: Record<string, any>) => ({
  id,
  fields,
  revision,
  deletedAt,
});

async function expectPhonesToEqualServer({ server, phones }: Household) {
  const onServer = byId([...server.state.records.values()].map(essence));
  for (const { app } of phones) {
    expect(await app.unsent()).toEqual([]);
    const rows = await app.database.read((sql) => sql.select().from(records));
    // One that was deleted before it could be sent waits in this phone's Recently deleted alone.
    const shared = rows.filter(({ revision, deletedAt }) => revision !== null || !deletedAt);
    expect(byId(shared.map(essence))).toEqual(onServer);
  }
}

function expectNothingLostOrDoubled({ server, diary, childId }: Household) {
  const memories = [...server.state.records.values()].filter(({ kind }) => kind === 'memories');
  const texts = memories.map(textOf);
  expect(texts, 'doubled').toEqual([...new Set(texts)]);

  const wasDeleted = (id: string) => diary.lifecycle.some((tap) => [id, childId].includes(tap.id));
  const liveTexts = memories.filter(({ deletedAt }) => !deletedAt).map(textOf);
  const copyWasDeleted = diary.lifecycle.some(({ id }) => !diary.created.includes(id));
  for (const [text, id] of diary.words) {
    // A deletion holds against an edit, so only words whose memory nobody deleted are promised.
    if (!wasDeleted(id)) expect(copyWasDeleted ? texts : liveTexts, 'lost').toContain(text);
  }
  for (const { userId, fields } of memories) {
    for (const key of mediaKeysOf(fields))
      expect(server.state.media.get(`${userId}/${key}`)).toEqual(diary.files.get(key));
  }
}

function expectDeletionsToHold({ server, diary, childId }: Household, comebacks: string[]) {
  const childWasDeleted = diary.lifecycle.some(({ id }) => id === childId);
  for (const id of new Set(diary.lifecycle.map((tap) => tap.id))) {
    if (id === childId) continue;
    const taps = diary.lifecycle.filter((tap) => tap.id === id);
    const restores = taps.filter(({ does }) => does === 'restore').length;
    const isLive = server.state.records.get(`memories/${id}`)?.deletedAt === null;
    if (restores === 0) expect(isLive, 'brought back').toBe(false);
    if (childWasDeleted) continue;
    expect(comebacks.filter((back) => back === id).length, 'restored twice').toBeLessThanOrEqual(
      restores,
    );
    if (taps.every(({ phone }) => phone === taps[0]!.phone))
      expect(isLive, 'the last tap').toBe(taps.at(-1)!.does === 'restore');
  }
}

/** Notes each undeletion on the server, and any words that turn up in a second record. */
function watchServer({ server }: Household) {
  const seen = { comebacks: [] as string[], copiedWords: [] as string[] };
  const homes = new Map<string, string>();
  const stored = server.state.records;
  stored.set = (key, record) => {
    if (stored.get(key)?.deletedAt && !record.deletedAt) seen.comebacks.push(record.id);
    const text = textOf(record);
    if (text && (homes.get(text) ?? key) !== key) seen.copiedWords.push(text);
    if (text) homes.set(text, key);
    return Map.prototype.set.call(stored, key, record);
  };
  return seen;
}

test('two phones on bad lines end equal to the server, with nothing lost, doubled or brought back', async () => {
  await fc.assert(
    fc.asyncProperty(story, async (steps) => {
      const household = await openHousehold();
      const { comebacks, copiedWords } = watchServer(household);
      for (const step of steps) await household.play(step);
      await household.calmDown();
      await expectPhonesToEqualServer(household);
      expectNothingLostOrDoubled(household);
      expect(copiedWords).toEqual([]);
      expectDeletionsToHold(household, comebacks);
      for (const { app } of household.phones) await app.database.close();
    }),
    {
      seed: Number(process.env.FAULT_SEED ?? 6),
      numRuns: 1000,
      unbiased: true,
      endOnFailure: true,
    },
  );
}, 600_000);

test('two phones refill a server that is restored from any earlier moment', async () => {
  await fc.assert(
    fc.asyncProperty(story, fc.nat(6), fc.nat(6), async (steps, backUpAt, stepsAfter) => {
      const household = await openHousehold();
      const { server, play } = household;
      const restoreAt = Math.max(backUpAt, steps.length - stepsAfter);
      for (const step of steps.slice(0, backUpAt)) await play(step);
      const backup = server.backup();
      for (const step of steps.slice(backUpAt, restoreAt)) await play(step);
      server.restoreBackup(backup);
      for (const step of steps.slice(restoreAt)) await play(step);
      await household.calmDown();
      await expectPhonesToEqualServer(household);
      expectNothingLostOrDoubled(household);
      for (const { app } of household.phones) await app.database.close();
    }),
    { seed: Number(process.env.FAULT_SEED ?? 6), numRuns: 100, unbiased: true, endOnFailure: true },
  );
}, 600_000);
