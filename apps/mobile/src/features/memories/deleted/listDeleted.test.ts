import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { openDatabase } from '@/data/database';
import { createRecord, deleteRecord, restoreRecord } from '@/data/records';
import { emptyDisk } from '@/data/test/disk';
import { daysLeft, listDeleted } from './listDeleted';

test.each([
  ['2026-02-27T12:00Z', 30],
  ['2026-03-02T11:59Z', 30],
  ['2026-03-02T12:00Z', 29],
  ['2026-03-31T11:59Z', 1],
  ['2026-03-31T12:00Z', 0],
])('deleted at noon on 1 March, at %s there are %i days left', (now, days) => {
  expect(daysLeft('2026-03-01T12:00Z', Date.parse(now))).toBe(days);
});

test('a deleted child stands for its memories, and nothing is listed past its time', async () => {
  const database = await openDatabase((await emptyDisk()).sqlite, randomUUID);
  const listed = async (daysOn = 0) => {
    const items = await database.read((sql) => listDeleted(sql, Date.now() + daysOn * 86_400_000));
    return items.map(({ record }) => record.id);
  };
  await createRecord(database, 'children', { name: 'Ava', birthDate: '2025-01-01' }, 'ava');
  const note = { childId: 'ava', type: 'text', text: 'Hi', takenOn: '2026-03-01' } as const;
  for (const id of ['kept', 'binned']) await createRecord(database, 'memories', note, id);

  await deleteRecord(database, 'memories', 'binned');
  expect(await listed()).toEqual(['binned']);
  await deleteRecord(database, 'children', 'ava');
  expect(await listed()).toEqual(['ava']);
  await restoreRecord(database, 'children', 'ava');
  expect([await listed(29), await listed(31)]).toEqual([['binned'], []]);
});
