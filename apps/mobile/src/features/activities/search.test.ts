import { foldedWords, singularKey } from '@planner/shared';
import { activity } from '@planner/shared/test';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { searchActivities } from './search';
import { indexOf, loadSavedIndex } from './searchIndex';

const catalogue = [
  activity('Cardboard castle'),
  activity('Ramp race', { interestTags: ['vehicles'], keywords: ['car'] }),
  activity('Sock puppets', { materials: ['Two socks'] }),
  activity('Laundry day', { summary: 'Pair the socks, roll the socks and throw the socks.' }),
  activity('Rock painting'),
  activity('Peek-a-boo with Zoë’s puppy'),
  activity('Café cookies'),
  activity('Water wheel'),
  activity('Wave hello'),
];
const own = [activity('Łódź parade', { source: 'custom', steps: ['March with a drum'] })];
const search = (query: string) => searchActivities([own, catalogue], query);

test.each([
  ['  SOCKS ', ['Sock puppets', 'Laundry day']],
  ['puppies', ['Peek-a-boo with Zoë’s puppy']],
  ["zoe's", ['Peek-a-boo with Zoë’s puppy']],
  ['peek a boo', ['Peek-a-boo with Zoë’s puppy']],
  ['cafe cooki', ['Café cookies']],
  ['lodz', ['Łódź parade']],
  ['drums', ['Łódź parade']],
  ['cars', ['Ramp race']],
  ['car', ['Cardboard castle', 'Ramp race']],
  ['excavators', ['Ramp race']],
  ['painting with a rock', ['Rock painting']],
  ['watre', ['Water wheel']],
  ['sock pupets', ['Sock puppets']],
  ['cardbaord castel', ['Cardboard castle']],
  ['sock castle', []],
  ['constructor', []],
  ['(*', []],
])('%j finds %j', (query, ids) => expect(search(query)).toEqual(ids));

test('a saved index is used in place of building one, and finds the same', async () => {
  const saved = JSON.stringify(indexOf(catalogue));
  const nothingToBuildFrom = [];
  await loadSavedIndex(nothingToBuildFrom, async () => saved);
  for (const query of ['socks', 'cafe cooki', 'cars', 'car', 'cardbaord castel'])
    expect(searchActivities([nothingToBuildFrom], query)).toEqual(search(query));
});

test('search still works when the saved index can’t be read', async () => {
  const activities = [...catalogue];
  await expect(loadSavedIndex(activities, () => Promise.reject(new Error()))).rejects.toThrow();
  expect(searchActivities([activities], 'watre')).toEqual(['Water wheel']);
});

test('one wrong, missing, extra or swapped letter still finds a word', () => {
  const slips = (word: string, at: number, letter: string) => [
    word.slice(0, at) + letter + word.slice(at + 1),
    word.slice(0, at) + word.slice(at + 1),
    word.slice(0, at) + letter + word.slice(at),
    word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2),
  ];
  fc.assert(
    fc.property(
      fc.constantFrom('laundry', 'cardboard', 'puppets', 'parade', 'hello'),
      fc.nat(),
      fc.constantFrom(...'qxzj'),
      (word, place, letter) => {
        for (const typo of slips(word, place % (word.length - 1), letter))
          expect(search(typo)).toContain(search(word)[0]);
      },
    ),
    { seed: 1 },
  );
});

test('every activity with the word is found, and those with it in the title come first', () => {
  const words = fc.subarray(['ball', 'spoon', 'tunnel', 'mirror', 'box'], { minLength: 1 });
  const line = words.map((some) => some.join(' '));
  fc.assert(
    fc.property(fc.array(fc.tuple(line, line), { maxLength: 20 }), (texts) => {
      const all = texts.map(([title, summary], id) => activity(`${id}`, { title, summary }));
      const has = (text = '') => foldedWords(text).includes(singularKey('boxes'));
      const found = searchActivities([all], 'BOXES').map((id) => all[Number(id)]!);
      expect(new Set(found)).toEqual(
        new Set(all.filter((one) => has(one.title) || has(one.summary))),
      );
      const inTitle = found.map(({ title }) => has(title));
      expect(inTitle).toEqual([...inTitle].sort().reverse());
    }),
    { seed: 1 },
  );
});
