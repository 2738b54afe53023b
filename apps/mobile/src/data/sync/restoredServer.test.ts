import { note } from '@planner/fake-api/client';
import { setTimeout as wait } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createRecord, editRecord } from '../records';
import { openPair } from '../test/pair';
import { syncInTurn, type Phone } from '../test/phone';

async function reword(phone: Phone, text: string) {
  // Instants are whole milliseconds, and each step here needs its own.
  await wait(2);
  await editRecord(phone.database, 'memories', (await phone.memories())[0], { text });
  await phone.sync();
  await wait(2);
}

async function shareOneMemory() {
  const pair = await openPair();
  await createRecord(pair.first.database, 'memories', note(pair.childId, 'Clapped'));
  await syncInTurn(pair.first, pair.second);
  return pair;
}

test('words that a restore undid survive another phone’s later edits', async () => {
  const { server, first, second } = await shareOneMemory();
  const backup = server.backup();
  await reword(first, 'Clapped for the cat');
  server.restoreBackup(backup);

  await second.signInAgain();
  await reword(second, 'Clapped twice');
  await reword(second, 'Clapped three times');
  await first.signInAgain();
  await syncInTurn(first, second);
  expect((await second.texts()).sort()).toEqual(['Clapped for the cat', 'Clapped three times']);
});

test('a phone that was behind the backup makes no copy of its old words', async () => {
  const { server, first, second } = await shareOneMemory();
  await reword(second, 'Clapped twice');
  server.restoreBackup(server.backup());

  await second.signInAgain();
  await reword(second, 'Clapped three times');
  await first.signInAgain();
  await syncInTurn(first, second);
  expect(await first.texts()).toEqual(['Clapped three times']);
});
