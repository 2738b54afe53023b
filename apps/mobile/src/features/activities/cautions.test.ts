import { HAZARD_DETAILS, HAZARDS, monthsAfter } from '@planner/shared';
import { activity } from '@planner/shared/test';
import { expect, test } from 'vitest';
import { familyCautions } from './cautions';

const TODAY = '2027-01-06';
const child = (name: string, months: number, fields = {}) => ({
  name,
  birthDate: monthsAfter(TODAY, -months),
  avoid: [],
  ...fields,
});
const ava = child('Ava', 48);

test.each(HAZARDS.filter((hazard) => HAZARD_DETAILS[hazard].fromMonth > 0))(
  '%s names a sibling until the month that they are old enough',
  (hazard) => {
    const { name, fromMonth } = HAZARD_DETAILS[hazard];
    const family = [ava, child('Leo', fromMonth - 1), child('Mia', fromMonth)];
    expect(familyCautions(activity('a', { hazards: [hazard] }), family, ava, TODAY)).toEqual([
      `${name}: keep away from Leo`,
    ]);
  },
);

test('a sibling born early goes by their corrected age', () => {
  const family = [ava, child('Leo', 7, { dueDate: monthsAfter(TODAY, -5) }), child('Mia', 2)];
  expect(familyCautions(activity('a', { hazards: ['food'] }), family, ava, TODAY)).toEqual([
    'Food: keep away from Leo and Mia',
  ]);
});

test('an allergy comes first, and a player who is too young is told', () => {
  const leo = child('Leo', 14, { avoid: ['egg', 'nuts', 'milk'] });
  const baking = activity('a', { minAgeMonths: 30, hazards: ['heat'], allergens: ['nuts', 'egg'] });
  expect(familyCautions(baking, [ava, leo], leo, TODAY)).toEqual([
    'Involves egg and tree nuts, which Leo avoids',
    'Hot or sharp: keep away from Leo',
    'Made for 2 years 6 months and up. Leo is 14 months',
  ]);
});

test('the age that is too young is the corrected one, where that is used', () => {
  const leo = child('Leo', 7, { dueDate: monthsAfter(TODAY, -5) });
  expect(familyCautions(activity('a', { minAgeMonths: 6 }), [leo], leo, TODAY)).toEqual([
    'Made for 6 months and up. Leo is 5 months, corrected',
  ]);
});
