import { parseTypedDate } from '@planner/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankDraft, draftOf, isWorthKeeping, type Draft } from './draft';
import { tagsOf } from './tags';
import { toMemories, typesSetAside } from './toMemories';

const circumstances = {
  today: '2026-03-14',
  readDate: (text: string) => parseTypedDate(text, 'dmy'),
  knownTags: [],
};
const keyOf = (n: number) => n.toString(16).padStart(64, '0');
const photos = (count: number) =>
  Array.from({ length: count }, (_, n) => ({ key: keyOf(n), takenOn: null }));
const voice = { key: keyOf(99), seconds: 40 };
const draftWith = (changes: Partial<Draft>) => ({ ...blankDraft('ava', '14/03/2026'), ...changes });
const save = (changes: Partial<Draft>, keepAll = true) =>
  toMemories(draftWith(changes), keepAll, circumstances);

test('"We did this" is a memory as it opens, but not yet a draft', () => {
  const draft = blankDraft('ava', '14/03/2026', { id: 'splash', title: 'Splash' });
  expect(isWorthKeeping(draft)).toBe(false);
  expect(toMemories(draft, true, circumstances).memories).toMatchObject([
    { type: 'text', text: null, activityId: 'splash', activityTitle: 'Splash' },
  ]);
});

test.each<[Partial<Draft>, object]>([
  [{ caption: 'Look' }, { mediaKeys: 'Add at least one photo' }],
  [{ type: 'voice' }, { mediaKeys: 'Record one voice note' }],
  [{ type: 'text', text: ' \n ' }, { text: 'Write a few words' }],
  [{ text: 'a'.repeat(5001) }, { text: 'Text can be up to 5,000 characters' }],
  [{ photos: photos(11) }, { mediaKeys: 'A memory holds up to 10 photos' }],
  [{ text: 'Hi', dateText: '' }, { takenOn: 'Enter a date' }],
  [{ text: 'Hi', dateText: '15/03/2026' }, { takenOn: 'Choose today or an earlier date' }],
  [{ text: 'Hi', dateText: '30/02/2026' }, { takenOn: expect.stringContaining('no day 30') }],
  [{ text: 'Hi', tags: { chosen: [], typed: 'x'.repeat(41) } }, { tags: expect.any(String) }],
])('refusal %#', (changes, problems) => {
  expect(save(changes)).toEqual({ memories: [], problems });
});

test('5,000 emoji fit, and a date may be typed in words', () => {
  expect(save({ text: '🦕'.repeat(5000), dateText: '1st Mar 26' }).memories).toMatchObject([
    { type: 'text', takenOn: '2026-03-01' },
  ]);
});

test('whatever the type, everything entered is saved once or is asked about', () => {
  const drafts = fc.record({
    type: fc.constantFrom('photo', 'voice', 'text'),
    photos: fc.nat(10).map(photos),
    voice: fc.constantFrom(voice, null),
    text: fc.constantFrom('', 'She roared'),
    onlyMe: fc.boolean(),
  });
  const keysIn = ({ memories }: ReturnType<typeof save>) =>
    memories.flatMap(({ mediaKeys }) => mediaKeys).sort();
  fc.assert(
    fc.property(drafts, (entered) => {
      const keys = [...entered.photos, entered.voice ?? []].flat().map(({ key }) => key);
      const whole = save(entered);
      expect(keysIn(whole)).toEqual(keys);
      expect(whole.memories.map(({ text }) => text ?? '').join('')).toBe(entered.text);
      expect(whole.memories.every(({ onlyMe }) => onlyMe === entered.onlyMe)).toBe(true);
      const dropsAFile = keysIn(save(entered, false)).length < keys.length;
      expect(typesSetAside(draftWith(entered)).length > 0).toBe(dropsAFile);
    }),
    { seed: 6 },
  );
});

test.each<Partial<Draft>>([{ photos: photos(3) }, { type: 'voice', voice }, { text: 'Hi' }])(
  'an untouched edit changes nothing, even a day behind the date (%#)',
  (changes) => {
    const tags = { chosen: ['beach'], typed: '' };
    const [memory] = save({ ...changes, tags, caption: 'Look', starred: true }).memories;
    const draft = draftOf({ ...memory!, id: 'm', createdAt: '', deletedAt: null }, '14/03/2026');
    const flownWest = { ...circumstances, today: '2026-03-13' };
    expect(toMemories(draft, true, flownWest).memories).toEqual([memory]);
  },
);

test.each([
  'beach, first steps',
  '#beach #first steps',
  '#Beach#first  steps',
  ' BEACH ;; first steps,\nbeaches,',
])('tags typed as %j', (typed) => {
  expect(tagsOf({ chosen: [], typed }, ['beach'])).toEqual(['beach', 'first steps']);
});

test('a tag that is also an interest stays as it was typed', () => {
  expect(tagsOf({ chosen: [], typed: 'Dinosaur, animal' }, [])).toEqual(['Dinosaur', 'animal']);
});
