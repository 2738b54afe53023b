import { customActivitySchema, TIME_SLOTS } from '@planner/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { builderSchema, toBuilderValues, type BuilderValues } from './builderSchema';

const SAVED = customActivitySchema.parse({
  title: 'Jam parade',
  steps: ['March'],
  minutes: 10,
  minAgeMonths: 12,
  maxAgeMonths: 24,
  timeSlots: ['morning'],
  setting: 'indoor',
});
const parse = (typed: Partial<BuilderValues>) =>
  builderSchema.safeParse({ ...toBuilderValues(SAVED), ...typed });
const steps = (...texts: string[]) => texts.map((text) => ({ text }));

test.each<[Partial<BuilderValues>, string]>([
  [{ title: '  ' }, 'title: Title required'],
  [{ steps: steps('', ' ') }, 'steps: Add at least one step'],
  [{ steps: steps(...Array(21).fill('Hop')) }, 'steps: An activity can have up to 20 steps'],
  [{ steps: steps('', 'x'.repeat(501)) }, 'steps.1.text: Step can be up to 500 characters'],
  [{ timeSlots: [] }, 'timeSlots: Choose at least one time of day'],
  [{ maxAgeMonths: 11 }, 'maxAgeMonths: The oldest age can’t be below the youngest'],
  ...['', '0', '181', '2.5', 'ten', '1 hour'].map((minutes): [object, string] => [
    { minutes },
    'minutes: Minutes must be a whole number from 1 to 180',
  ]),
])('fault %# is named beside its field', (typed, fault) => {
  expect(
    parse(typed).error?.issues.map(({ path, message }) => `${path.join('.')}: ${message}`),
  ).toEqual([fault]);
});

test('blank lines, spaces and a unit are tidied away', () => {
  const typed = {
    steps: steps(' March ', '', 'Wave'),
    materials: ' A jar\r\n\nA flag\n',
    minutes: ' 15 Mins ',
    interestTags: { chosen: ['music'], typed: 'Music, trucks' },
  };
  expect(parse(typed).data).toEqual({
    ...SAVED,
    steps: ['March', 'Wave'],
    materials: ['A jar', 'A flag'],
    minutes: 15,
    interestTags: ['music', 'trucks'],
  });
});

test('opening a saved activity and saving it changes nothing', () => {
  const words = fc
    .string({ unit: 'grapheme', minLength: 1, maxLength: 8 })
    .map((text) => text.trim())
    .filter(Boolean);
  const fields = fc.record({
    title: words,
    steps: fc.array(words, { minLength: 1, maxLength: 20, size: 'max' }),
    materials: fc.array(words),
    minutes: fc.integer({ min: 1, max: 180 }),
    timeSlots: fc.subarray([...TIME_SLOTS], { minLength: 1 }),
  });
  fc.assert(
    fc.property(fields, (some) => {
      const saved = customActivitySchema.parse({ ...SAVED, ...some });
      expect(builderSchema.parse(toBuilderValues(saved))).toEqual(saved);
    }),
    { seed: 1 },
  );
});
