import {
  INTERESTS,
  LEARNING_AREAS,
  TIME_SLOTS,
  WEATHER_KINDS,
  type Activity,
  type Catalogue,
} from '@planner/shared';
import { activity, anyActivities } from '@planner/shared/test';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { browseActivities, type BrowseContext } from './browse';
import { DEFAULT_FILTERS, type Filters } from './filters';
import { makeLibrary } from './library';

function browse(
  all: Activity[],
  filters: Partial<Filters> = {},
  context: Partial<BrowseContext> = {},
  query = '',
) {
  const from = (source: string) => all.filter((one) => one.source === source);
  return browseActivities(
    makeLibrary({ activities: from('catalogue') } as Catalogue, from('custom')),
    query,
    { ...DEFAULT_FILTERS, ...filters },
    {
      childAge: 14,
      interests: [],
      favouriteIds: new Set(['kept', 'gone']),
      entitled: true,
      ...context,
    },
  );
}
const ids = (...given: Parameters<typeof browse>) => browse(...given).shown.map(({ id }) => id);

const SHELF = [
  activity('baby', { maxAgeMonths: 13 }),
  activity('now', { minAgeMonths: 14, maxAgeMonths: 14, timeSlots: ['evening'] }),
  activity('kept', { minAgeMonths: 15 }),
  activity('gone', { withdrawn: true }),
  activity('park', { setting: 'outdoor', interestTags: ['nature'], learningAreas: ['world'] }),
  activity('anywhere', { setting: 'either', weatherOk: ['dry'] }),
  activity('ours', { source: 'custom', minAgeMonths: 30, interestTags: ['diggers'] }),
];

test.each<[Partial<Filters>, string]>([
  [{}, 'anywhere now park'],
  [{ age: 13 }, 'anywhere baby park'],
  [{ age: 'any' }, 'anywhere baby kept now ours park'],
  [{ timeSlot: 'morning' }, 'anywhere park'],
  [{ setting: 'indoor' }, 'anywhere now'],
  [{ setting: 'outdoor' }, 'anywhere park'],
  [{ weather: 'wet' }, 'now'],
  [{ area: 'world' }, 'park'],
  [{ interest: 'vehicles', age: 30 }, 'ours'],
  [{ favourites: true }, 'gone kept'],
  [{ mine: true }, 'ours'],
  [{ mine: true, age: 14 }, ''],
])('%j shows: %s', (filters, shown) => expect(ids(SHELF, filters).sort().join(' ')).toBe(shown));

test('the family’s own come first, then what the child loves', () => {
  expect(ids(SHELF, { age: 30 }, { interests: ['bugs'] })).toEqual([
    'ours',
    'park',
    'kept',
    'anywhere',
  ]);
});

test('an empty result knows whether clearing the filters would help', () => {
  expect(browse(SHELF, {}, {}, 'baby')).toMatchObject({ shown: [], filteredOut: true });
  expect(browse(SHELF, {}, {}, 'gone')).toMatchObject({ shown: [], filteredOut: false });
});

const anyFilters = fc.record(
  {
    timeSlot: fc.constantFrom(...TIME_SLOTS),
    setting: fc.constantFrom('indoor', 'outdoor'),
    weather: fc.constantFrom(...WEATHER_KINDS),
    interest: fc.constantFrom(...INTERESTS.slice(0, 5)),
    area: fc.constantFrom(...LEARNING_AREAS),
  },
  { requiredKeys: [] },
);

test('filters together show just what each shows alone', () => {
  fc.assert(
    fc.property(anyActivities, anyFilters, (all, filters) => {
      const alone = Object.entries(filters).map(([key, value]) => ids(all, { [key]: value }));
      expect(ids(all, filters)).toEqual(
        ids(all).filter((id) => alone.every((shown) => shown.includes(id))),
      );
    }),
    { seed: 1 },
  );
});

test('without a plan, no filter reaches past the same ten activities', () => {
  fc.assert(
    fc.property(anyActivities, anyFilters, (all, filters) => {
      const free = ids(all, {}, { entitled: false });
      const { shown, lockedCount } = browse(all, { ...filters, age: 'any' }, { entitled: false });
      expect(free).toHaveLength(Math.min(10, ids(all).length));
      expect(shown.filter(({ id }) => !free.includes(id))).toEqual([]);
      expect(shown.length + lockedCount).toBe(ids(all, { ...filters, age: 'any' }).length);
    }),
    { seed: 1 },
  );
});
