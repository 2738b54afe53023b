import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  ALLERGENS,
  INTERESTS,
  playAge,
  playMomentAt,
  SKILLS,
  suggest,
  WEATHER_KINDS,
  type Activity,
  type SuggestInput,
} from '../index';
import { activity, anyActivities } from '../test/activities';

const ava = { birthDate: '2025-11-06', interests: [] };
const base = {
  child: ava,
  localTime: '2027-01-06T10:00',
  latitude: null,
  weather: null,
  history: [],
  seed: 1,
};
const ids = (activities: Activity[], more: Partial<SuggestInput> = {}) =>
  suggest({ ...base, activities, ...more }).activityIds;
const several = (prefix: string, count: number, fields: Partial<Activity> = {}) =>
  Array.from({ length: count }, (_, index) => activity(`${prefix}${index}`, fields));
const shown = (localTime: string, ...activityIds: string[]) => ({ localTime, activityIds });
const longAgo = shown('2026-12-20T10:00', 'something-else');

describe('for any catalogue', () => {
  const anyInput = fc.record({
    activities: anyActivities,
    child: fc.record({
      birthDate: fc.constantFrom('2027-01-01', '2026-08-01', '2025-11-06', '2019-01-01'),
      interests: fc.subarray(INTERESTS.slice(0, 5)),
      avoid: fc.subarray(ALLERGENS.slice(0, 3)),
      notYet: fc.subarray([...SKILLS], { maxLength: 2 }),
      hiddenIds: fc.subarray(['a0', 'a1', 'a2']),
    }),
    localTime: fc
      .constantFrom('04:59', '11:59', '12:00', '17:00', '21:00')
      .map((time) => `2027-01-06T${time}`),
    latitude: fc.constantFrom(null, 51, -33),
    weather: fc.constantFrom(null, ...WEATHER_KINDS),
    history: fc.constant([]),
    seed: fc.nat(),
  });

  function holds(rule: (facts: any) => void) {
    const property = fc.property(anyInput, (input) => {
      const { child, weather } = input;
      const { date, timeSlot } = playMomentAt(input.localTime);
      const age = playAge(child, date);
      const allowed = input.activities.filter(
        (a) =>
          a.minAgeMonths <= age &&
          age <= a.maxAgeMonths &&
          !(child.hiddenIds as string[]).includes(a.id) &&
          !a.needs!.some((skill) => child.notYet.includes(skill)) &&
          !a.allergens!.some((allergen) => child.avoid.includes(allergen)) &&
          !(age < 6 && weather === 'hot' && a.setting === 'outdoor'),
      );
      const inSlot = allowed.filter((a) => a.timeSlots.includes(timeSlot));
      const fitting = inSlot.filter(
        (a) =>
          (!weather || a.weatherOk!.includes(weather)) &&
          (a.setting !== 'outdoor' || (weather && weather !== 'wet')),
      );
      const pool = fitting.length >= 3 ? fitting : inSlot.length >= 3 ? inSlot : allowed;
      const result = suggest(input);
      const picked = result.activityIds.map((id) => input.activities.find((a) => a.id === id));
      rule({ input, allowed, fitting, pool, picked, result });
    });
    fc.assert(property, { seed: 7, numRuns: 250 });
  }

  test('weather gives way before slot, each only below three, and nothing else ever does', () =>
    holds(({ pool, picked }) => expect(pool).toEqual(expect.arrayContaining(picked))));

  test('there are three to five different ideas whenever three are allowed', () =>
    holds(({ allowed, result }) => {
      expect(new Set(result.activityIds).size).toBe(result.activityIds.length);
      expect(result.activityIds.length).toBeGreaterThanOrEqual(Math.min(3, allowed.length));
      expect(result.activityIds.length).toBeLessThanOrEqual(5);
    }));

  test('two per main interest, as many as that allows, and more only to reach three', () =>
    holds(({ pool, picked }) => {
      const perTag = (list: Activity[]) =>
        INTERESTS.map((tag) => list.filter((a) => a.interestTags[0] === tag).length);
      const underCap = perTag(pool).reduce((sum, count) => sum + Math.min(count, 2), 0);
      expect(picked.length).toBe(Math.min(5, Math.max(underCap, Math.min(3, pool.length))));
      if (underCap >= 3) expect(Math.max(...perTag(picked))).toBeLessThanOrEqual(2);
    }));

  test('nothing left out scores above a pick, unless its interest is full', () =>
    holds(({ input, fitting, picked, result }) => {
      if (fitting.length < 3) return;
      const score = (a: Activity) =>
        2 * a.interestTags.filter((tag) => input.child.interests.includes(tag)).length +
        Number(a.seasons!.includes(result.season));
      const isFull = (a: Activity) =>
        picked.filter((p: Activity) => p.interestTags[0] === a.interestTags[0]).length >= 2;
      const leftOut = fitting.filter((a: Activity) => !picked.includes(a) && !isFull(a));
      expect(Math.max(-1, ...leftOut.map(score))).toBeLessThanOrEqual(
        Math.min(...picked.map(score)),
      );
    }));

  test('the same seed gives the same ideas, in whatever order the catalogue comes', () =>
    holds(({ input, result }) =>
      expect(suggest({ ...input, activities: [...input.activities].reverse() })).toEqual(result),
    ));

  test('a refresh repeats nothing while five interests have a fresh idea', () =>
    holds(({ input, fitting, result }) => {
      const fresh = fitting.filter((a: Activity) => !result.activityIds.includes(a.id));
      if (new Set(fresh.map((a: Activity) => a.interestTags[0])).size < 5) return;
      const next = suggest({ ...input, history: [shown(input.localTime, ...result.activityIds)] });
      expect(next.activityIds.filter((id) => result.activityIds.includes(id))).toEqual([]);
    }));
});

describe('ranking', () => {
  const loved = activity('loved', { interestTags: ['water'] });
  const child = { ...ava, interests: ['water', 'animals'] };

  test('a showing costs three points for seven days', () => {
    const first = (localTime: string) =>
      ids([loved, activity('plain')], {
        child,
        history: [shown(localTime, 'loved'), shown('2027-01-05T10:00', 'x')],
      })[0];
    expect(first('2026-12-30T10:00')).toBe('plain');
    expect(first('2026-12-30T09:59')).toBe('loved');
  });

  test('today’s ideas rank behind all others, and the previous set last', () => {
    const both = several('both', 2, { interestTags: ['water', 'animals'] });
    const history = [shown('2027-01-06T09:30', 'both0'), shown('2027-01-05T22:00', 'both1')];
    expect(ids([...both, activity('plain')], { child, history })).toEqual([
      'plain',
      'both1',
      'both0',
    ]);
  });

  test('equal scores go to the never shown, then the longest ago', () => {
    const history = [shown('2026-11-02T10:00', 'a0'), shown('2026-11-01T10:00', 'a1'), longAgo];
    expect(ids(several('a', 3), { history })).toEqual(['a2', 'a1', 'a0']);
  });

  test('then to the learning area seen least this week', () => {
    const activities = [
      ...several('maths', 9, { learningAreas: ['maths'] }),
      activity('art', { learningAreas: ['arts'] }),
    ];
    for (let seed = 0; seed < 20; seed++) {
      expect(ids(activities, { seed, history: [shown('2027-01-04T10:00', 'maths0')] })[0]).toBe(
        'art',
      );
    }
  });

  test('then to a draw that differs by seed', () => {
    const firsts = Array.from({ length: 200 }, (_, seed) => ids(several('a', 10), { seed })[0]);
    expect(new Set(firsts).size).toBe(10);
  });

  test('two interests that mean one tag score once', () => {
    const activities = [
      activity('digger', { interestTags: ['vehicles'], keywords: ['digger', 'train'] }),
      activity('winter-water', { interestTags: ['water'], seasons: ['winter'] }),
    ];
    expect(
      ids(activities, { child: { ...ava, interests: ['Diggers', 'trains', 'water'] } })[0],
    ).toBe('winter-water');
  });

  test('ideas that fit come before those that needed a rule relaxed', () => {
    const outdoors = several('out', 6, { setting: 'outdoor', seasons: ['winter'] });
    expect(ids([...outdoors, activity('in')], { weather: 'wet' })[0]).toBe('in');
  });
});

describe('age', () => {
  const at = (month: number) => activity(`m${month}`, { minAgeMonths: month, maxAgeMonths: month });
  const ladder = Array.from({ length: 72 }, (_, month) => at(month));

  test.each([
    ['the day before the month turns', ava, '2027-01-05T20:59', 'm13'],
    ['from 21:00, tomorrow’s age', ava, '2027-01-05T21:00', 'm14'],
    ['over range', { ...ava, birthDate: '2020-01-01' }, base.localTime, 'm71'],
    ['born early', { ...ava, dueDate: '2026-01-06' }, base.localTime, 'm12'],
  ])('%s', (_, child, localTime, id) => expect(ids(ladder, { child, localTime })).toEqual([id]));

  test('a young baby stays in on a hot day even when nothing else is left', () => {
    const outdoors = several('out', 3, { setting: 'outdoor' });
    expect(ids(outdoors, { weather: 'hot', child: { ...ava, birthDate: '2026-07-07' } })).toEqual(
      [],
    );
    expect(
      ids(outdoors, { weather: 'hot', child: { ...ava, birthDate: '2026-07-06' } }),
    ).toHaveLength(3);
  });
});

test('a custom activity suits any weather, and a withdrawn one is never offered', () => {
  const mine = activity('mine', { source: 'custom', weatherOk: [] });
  expect(
    ids([mine, activity('gone', { withdrawn: true }), ...several('a', 3)], {
      weather: 'cold',
    }).sort(),
  ).toEqual(['a0', 'a1', 'a2', 'mine']);
});

test('narrowing is never relaxed, and names the choice to loosen', () => {
  const activities = [
    activity('ok'),
    ...several('long', 3, { minutes: 6 }),
    activity('kit', { materials: ['Cup'] }),
  ];
  const result = suggest({ ...base, activities, narrow: ['noMess', 'nothingToFetch', 'quick'] });
  expect(result).toMatchObject({ activityIds: ['ok'], loosen: ['quick', 'nothingToFetch'] });
});

test('a swap keeps the other cards and respects the cap', () => {
  const activities = [...several('wet', 4, { interestTags: ['water'] }), ...several('a', 3)];
  const history = [shown(base.localTime, 'wet0', 'wet1', 'a0', 'a1')];
  const child = { ...ava, interests: ['water'] };
  expect(ids(activities, { child, history, keepIds: ['wet0', 'wet1', 'a0'] })).toEqual([
    'wet0',
    'wet1',
    'a0',
    'a2',
  ]);
});
