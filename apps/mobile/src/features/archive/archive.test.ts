import type { InputOf } from '@planner/shared';
import fc from 'fast-check';
import { describe, expect, test, vi } from 'vitest';
import { deleteRecord } from '@/data/records';
import { outbox } from '@/data/schema';
import { openFeed, type FeedState } from './feed';
import { withMonthHeadings } from './months';
import { mosaicBands } from './mosaicBands';
import { listTags, matching, readMemories, type MemoryFilter } from './queries';
import { openJournal } from './test/journal';

async function journalOf(memories: Partial<InputOf<'memories'>>[]) {
  const journal = await openJournal();
  for (const memory of memories) await journal.add(memory);
  const find = (filter: Partial<MemoryFilter>) =>
    journal.database.read(async (sql) =>
      readMemories(sql, await matching(sql, { childId: 'ava', ...filter })),
    );
  const texts = async (filter: Partial<MemoryFilter>) => (await find(filter)).map((m) => m.text);
  return { ...journal, find, texts };
}

describe('search', async () => {
  const written = [
    'Zoë',
    'ÉMILE',
    'Łucja',
    'Ava’s hat',
    'peek-a-boo',
    '100% mud',
    '100 ducks',
    'a_b',
  ];
  const { texts } = await journalOf([
    ...written.map((text) => ({ text })),
    { text: 'All four', caption: 'Paddling', tags: ['beach'], activityTitle: 'Shell sorting' },
    { text: 'Wow!' },
  ]);

  test.each([
    ['zoe', 'Zoë'],
    ['émile', 'ÉMILE'],
    ['lucja', 'Łucja'],
    ["Ava's", 'Ava’s hat'],
    ['avas', 'Ava’s hat'],
    ['peek-a-boo', 'peek-a-boo'],
    ['peek a boo', 'peek-a-boo'],
    ['100%', '100% mud'],
    ['%', '100% mud'],
    ['_', 'a_b'],
    ['!', 'Wow!'],
    ['  SHELL  four, #beach paddling. ', 'All four'],
  ])('%j finds only %j', async (search, found) => {
    expect(await texts({ search })).toEqual([found]);
  });

  test.each(['beach ducks', "' or 1=1 --", 'childId'])('%j finds nothing', async (search) => {
    expect(await texts({ search })).toEqual([]);
  });
});

test('filters combine, and a range includes both of its ends', async () => {
  const { texts, database } = await journalOf([
    { text: 'february', takenOn: '2026-02-28', tags: ['Café'] },
    { text: 'first', takenOn: '2026-03-01', tags: ['cafe'] },
    { text: 'in a cafe', takenOn: '2026-03-09', tags: ['cafe trip', 'cafe trip'] },
    {
      text: 'last',
      takenOn: '2026-03-31',
      tags: ['cafe'],
      type: 'voice',
      mediaKeys: ['a'.repeat(64)],
    },
    { text: 'ben', takenOn: '2026-03-15', tags: ['zoo'], childId: 'ben' },
  ]);
  expect(await texts({ from: '2026-03-01', to: '2026-03-31' })).toEqual([
    'last',
    'in a cafe',
    'first',
  ]);
  expect(await texts({ tag: 'CAFÉ' })).toEqual(['last', 'first', 'february']);
  expect(await texts({ tag: 'cafe', type: 'text', from: '2026-03' })).toEqual(['first']);
  expect(await texts({ tag: 'zoo' })).toEqual([]);
  expect(await database.read((sql) => listTags(sql, null))).toEqual(['cafe', 'cafe trip', 'zoo']);

  expect(await texts({ childId: null, from: '2026-03-10' })).toEqual(['last', 'ben']);
  await deleteRecord(database, 'children', 'ben');
  expect(await texts({ childId: null, from: '2026-03-10' })).toEqual(['last']);
});

test('a listed memory carries its place in the queue', async () => {
  const { find, database } = await journalOf([{}]);
  expect(await find({})).toMatchObject([{ queueState: 'pending' }]);
  await database.write(({ sql }) => sql.update(outbox).set({ problem: 'Full' }));
  expect(await find({})).toMatchObject([{ queueState: 'failed', queueProblem: 'Full' }]);
  await database.write(({ sql }) => sql.delete(outbox));
  expect(await find({})).toMatchObject([{ queueState: 'synced' }]);
});

test.each(['ava', null])('the feed of %s pages by its index, and stays live', async (childId) => {
  const days = Array.from({ length: 25 }, (_, day) => ({ takenOn: `2026-03-${10 + (day % 7)}` }));
  const { database, sqlite, add, find } = await journalOf(days);
  let state!: FeedState;
  const feed = openFeed(database, { childId }, 10, (next) => (state = next));
  await feed.showMore();
  expect(state.memories).toHaveLength(20);

  const query = vi.spyOn(sqlite, 'query');
  await feed.showMore();
  await feed.showMore();
  expect(query).toHaveBeenCalledOnce();
  expect(await query.mock.results[0]!.value).toHaveLength(5);
  const [statement, values] = query.mock.calls[0]!;
  const plan = String(await sqlite.query(`explain query plan ${statement}`, values));
  expect(plan).toContain('sort_key<?');
  expect(plan).not.toContain('TEMP B-TREE');
  expect(state).toEqual({ memories: await find({}), hasMore: false });

  await add({ takenOn: '2026-03-12' });
  await deleteRecord(database, 'memories', state.memories[0]!.id);
  await feed.showMore();
  expect(state.memories).toEqual(await find({}));
  feed.close();
});

test('each month gets one heading, naming the children in it', () => {
  const memories = [
    { takenOn: '2026-03-31', childId: 'ava' },
    { takenOn: '2026-03-01', childId: 'ben' },
    { takenOn: '2025-03-01', childId: 'ava' },
  ];
  expect(withMonthHeadings(memories)).toEqual([
    { id: '2026-03', childIds: ['ava', 'ben'] },
    memories[0],
    memories[1],
    { id: '2025-03', childIds: ['ava'] },
    memories[2],
  ]);
});

test('a mosaic places every photo once', () => {
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(), { maxLength: 12 }), (photos) => {
      const placed = mosaicBands(photos)
        .flatMap(({ columns }) => columns.flatMap(({ items }) => items))
        .sort((a, b) => a.place - b.place);
      expect(placed.map(({ item }) => item)).toEqual(photos);
    }),
    { seed: 1 },
  );
});
