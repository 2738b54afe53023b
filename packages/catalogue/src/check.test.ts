import { describe, expect, it } from 'vitest';
import { checkSource } from './check';
import { findingLine } from './finding';
import type { WrittenActivity, WrittenGuide } from './schema';
import { FERRY, GUIDE, ROLL, SOCKS, sourceOf } from './test/examples';

type Fields = Partial<WrittenActivity>;

const linesFor = (activities: WrittenActivity[], guides: WrittenGuide[] = []) =>
  checkSource(sourceOf(activities, guides)).map(findingLine);

it('passes good activities and their guide', () => {
  expect(linesFor([FERRY, SOCKS, ROLL], [GUIDE])).toEqual([]);
});

it('names the file, the activity and the cure', () => {
  expect(linesFor([{ ...SOCKS, maxAgeMonths: 32 }])).toEqual([
    'activities/18-23/balls.yaml: sock-toss: maxAgeMonths makes the range too wide for this age: make it 31 or less',
  ]);
});

it.each<[Fields, string]>([
  [{ maxAgeMonths: 17 }, 'below the youngest age'],
  [{ needs: ['jumping'] }, 'jumping, which starts at 24'],
  [{ hazards: ['small-parts'] }, 'only from 36 months'],
  [{ goals: ['gross-motor'] }, 'personal but none of its goals'],
  [{ learningAreas: ['physical'] }, 'relationships, which belongs to personal'],
  [{ timeSlots: ['evening'] }, 'remove evening'],
  [{ timeSlots: ['evening'], energy: 'calm', mess: 'lots' }, 'remove evening'],
  [{ setting: 'outdoor', weatherOk: ['wet'] }, 'never suggested'],
  [{ setting: 'outdoor', weatherOk: ['hot'] }, 'lacks sun'],
  [
    {
      setting: 'outdoor',
      weatherOk: ['hot'],
      hazards: ['sun'],
      minAgeMonths: 5,
      maxAgeMonths: 8,
      needs: [],
    },
    'remove hot',
  ],
  [{ easier: 'Aim for basket' }, 'end it with a full stop'],
  [{ materials: ['A basket', 'or a box'] }, 'start it with a capital'],
  [{ emoji: '🧦🧦' }, 'has no picture'],
])('refuses %j', (fields, message) => {
  expect(linesFor([{ ...SOCKS, ...fields }])).toEqual([expect.stringContaining(message)]);
});

it('says where a misfiled activity belongs', () => {
  const source = {
    ...sourceOf([]),
    activities: [{ file: 'activities/0-2/art.yaml', value: SOCKS }],
  };
  expect(checkSource(source)[0]?.message).toContain('move it to activities/18-23/balls.yaml');
});

it('lets a withdrawn activity break the rules', () => {
  const withdrawn: WrittenActivity = {
    ...SOCKS,
    id: 'old',
    materials: ['A balloon'],
    withdrawn: true,
  };
  expect(linesFor([SOCKS, withdrawn])).toEqual([]);
});

describe('sameness', () => {
  it('refuses a repeated id', () => {
    expect(linesFor([SOCKS, { ...ROLL, id: SOCKS.id }])[0]).toContain('id repeats sock-toss');
  });

  it('refuses a repeated title, however it is spelt', () => {
    expect(linesFor([SOCKS, { ...ROLL, title: 'Socks-Toss!' }])[0]).toContain(
      'title repeats tunnel-roll',
    );
  });

  it.each(['say', 'why', 'easier', 'harder', 'steps'] as const)(
    'allows %s twice, but not three times',
    (field) => {
      const sharing = [FERRY, SOCKS, ROLL].map((activity) => ({
        ...activity,
        [field]: field === 'steps' ? [...activity.steps, 'Have fun.'] : 'Have fun.',
      }));
      expect(linesFor(sharing.slice(1))).toEqual([]);
      expect(linesFor(sharing)).toEqual(Array(3).fill(expect.stringContaining(`${field} repeats`)));
    },
  );

  it('refuses the same game with another noun', () => {
    const steps = SOCKS.steps.map((step) =>
      step.replace('socks', 'gloves').replace('basket', 'box'),
    );
    expect(linesFor([SOCKS, { ...ROLL, steps }])).toEqual([
      expect.stringMatching(/share 73% .* with sock-toss/),
    ]);
  });
});

describe('guides', () => {
  it.each<[Partial<WrittenGuide>, string]>([
    [{ activityIds: ['gone'] }, 'gone, which is not an activity'],
    [{ band: '12-17' }, 'is for 19 to 30 months'],
    [{ band: '36-47' }, 'is for 19 to 30 months'],
    [{ area: 'maths' }, 'lacks the area maths'],
    [{ ways: ['Bat a balloon about.'] }, 'names "balloon"'],
  ])('refuses %j', (fields, message) => {
    expect(linesFor([FERRY, SOCKS, ROLL], [{ ...GUIDE, ...fields }])[0]).toContain(message);
  });

  it('refuses two guides for one age and area', () => {
    expect(linesFor([FERRY, SOCKS, ROLL], [GUIDE, GUIDE])).toEqual([
      expect.stringContaining('written twice'),
    ]);
  });

  it('wants every guide and the full counts only for a release', () => {
    const findings = checkSource(sourceOf([FERRY, SOCKS, ROLL], [GUIDE]), { release: true });
    expect(findings.filter(({ file }) => file.startsWith('guides/'))).toHaveLength(69 + 3);
    expect(findings.map(findingLine)).toContain(
      'activities: all ages: all activities has 3 of the 1300 needed: write 1297 more',
    );
  });
});
