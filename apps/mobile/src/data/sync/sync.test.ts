import type { FakeApi } from '@planner/fake-api';
import { memorySchema } from '@planner/shared';
import { beforeEach, expect, test } from 'vitest';
import { retryFailed } from '../outbox';
import { createRecord, deleteRecord, editRecord, getRecord, insertRecord } from '../records';
import { openPair } from '../test/pair';
import { syncInTurn, syncPatiently, type Phone } from '../test/phone';

const MEMORY_PUT = /^PUT .*memories/;

let server: FakeApi;
let first: Phone;
let second: Phone;
let childId: string;

beforeEach(async () => void ({ server, first, second, childId } = await openPair()));

const note = (text: string) =>
  memorySchema.parse({ childId, type: 'text', text, takenOn: '2026-03-04' });
const save = (phone: Phone, text: string) => createRecord(phone.database, 'memories', note(text));

async function reword(phone: Phone, text: string) {
  const [shown] = await phone.memories();
  await editRecord(phone.database, 'memories', shown, { text });
}

test('saves made offline reach a second phone', async () => {
  await save(first, 'Clapped');
  await save(first, 'Waved');
  await second.sync();
  expect(await first.texts()).toEqual(['Clapped', 'Waved']);
  expect(await second.texts()).toEqual([]);

  await syncInTurn(first, second);
  expect(await second.texts()).toEqual(['Clapped', 'Waved']);
  expect(await first.unsent()).toEqual([]);
});

test('a dropped reply makes one record', async () => {
  await save(first, 'Waved');
  server.failNext('drop-reply', { match: MEMORY_PUT });
  await expect(first.sync()).rejects.toMatchObject({ problem: 'unreachable' });
  expect(await first.unsent()).toHaveLength(1);
  await second.sync();
  expect(await second.texts()).toEqual(['Waved']);

  await syncInTurn(first, second);
  expect(await first.texts()).toEqual(['Waved']);
  expect(await second.texts()).toEqual(['Waved']);
  expect(await first.unsent()).toEqual([]);
});

test('two edits of one memory keep both texts', async () => {
  await save(first, 'Waved');
  await syncInTurn(first, second);
  await reword(first, 'Waved at Gran');
  await reword(second, 'Waved at the bus');

  await syncInTurn(first, second, first);
  expect(await first.texts()).toEqual(['Waved at Gran', 'Waved at the bus']);
  expect(await second.texts()).toEqual(['Waved at Gran', 'Waved at the bus']);
});

test('a deletion holds against an edit that arrives after the purge', async () => {
  const id = await save(first, 'Waved');
  await syncInTurn(first, second);
  await reword(second, 'Waved twice');
  await deleteRecord(first.database, 'memories', id);
  await first.sync();
  server.purge();

  await syncInTurn(second, first);
  for (const phone of [first, second]) {
    expect(await phone.database.read((sql) => getRecord(sql, 'memories', id))).toBeNull();
    expect(await phone.texts()).toEqual([]);
    expect(await phone.unsent()).toEqual([]);
  }
});

test('a write is retried five times, then fails and steps aside until Retry', async () => {
  const stuck = await save(first, 'Clapped');
  await save(first, 'Waved');
  server.failNext(500, { times: 100, match: new RegExp(stuck) });

  expect(await syncPatiently(first)).toEqual([2000, 4000, 8000, 16_000, 32_000]);
  expect(server.requests.filter((line) => line.includes(stuck))).toHaveLength(6);
  expect(await first.unsent()).toEqual([
    { kind: 'memories', recordId: stuck, problem: 'The server answered 500' },
  ]);
  await second.sync();
  expect(await second.texts()).toEqual(['Waved']);

  server.clearFaults();
  await retryFailed(first.database, { memories: true });
  await syncInTurn(first, second);
  expect(await second.texts()).toEqual(['Clapped', 'Waved']);
});

test('a throw in a transaction leaves neither the record nor its queued write', async () => {
  const saving = first.database.write(async (transaction) => {
    await insertRecord(transaction, 'memories', note('Waved'));
    throw new Error('The disk is full');
  });
  await expect(saving).rejects.toThrow('The disk is full');
  expect(await first.texts()).toEqual([]);
  expect(await first.unsent()).toEqual([]);
});

test('a 401 keeps the queue for the next sign-in', async () => {
  const id = await save(first, 'Waved');
  server.endSessions();
  await expect(first.sync()).rejects.toMatchObject({ problem: 'signed-out' });
  expect(await first.unsent()).toEqual([{ kind: 'memories', recordId: id, problem: null }]);

  await first.signInAgain();
  await second.signInAgain();
  await syncInTurn(first, second);
  expect(await second.texts()).toEqual(['Waved']);
});
