import fc from 'fast-check';
import {
  ALLERGENS,
  INTERESTS,
  LEARNING_AREAS,
  SEASONS,
  SETTINGS,
  SKILLS,
  TIME_SLOTS,
  WEATHER_KINDS,
  type Activity,
} from '../index';

export function activity(id: string, overrides: Partial<Activity> = {}): Activity {
  return {
    id,
    source: 'catalogue',
    version: 1,
    title: id,
    steps: ['Play'],
    materials: [],
    minutes: 5,
    minAgeMonths: 0,
    maxAgeMonths: 71,
    timeSlots: [...TIME_SLOTS],
    setting: 'indoor',
    weatherOk: [...WEATHER_KINDS],
    interestTags: [],
    ...overrides,
  };
}

export const anyActivities = fc
  .array(
    fc.record({
      minAgeMonths: fc.integer({ min: 0, max: 16 }),
      maxAgeMonths: fc.integer({ min: 12, max: 71 }),
      timeSlots: fc.subarray([...TIME_SLOTS], { minLength: 1 }),
      setting: fc.constantFrom(...SETTINGS),
      weatherOk: fc.subarray([...WEATHER_KINDS], { minLength: 1 }),
      seasons: fc.subarray([...SEASONS], { maxLength: 1 }),
      interestTags: fc.shuffledSubarray(INTERESTS.slice(0, 5), { minLength: 1, maxLength: 3 }),
      learningAreas: fc.subarray([...LEARNING_AREAS], { minLength: 1, maxLength: 1 }),
      needs: fc.subarray([...SKILLS], { maxLength: 1 }),
      allergens: fc.subarray(ALLERGENS.slice(0, 3), { maxLength: 1 }),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((all) => all.map((fields, index) => activity(`a${index}`, fields)));
