import { expect, test } from 'vitest';
import { isFinished, isMonth, lastDayOf, monthAfter, stageInWords } from './stage';

test.each([
  ['2024-12', 'Before Ava was born'],
  ['2025-01', 'The month Ava was born'],
  ['2025-02', 'Ava turned 1 month'],
  ['2026-03', 'Ava turned 14 months'],
  ['2027-01', 'Ava turned 2 years'],
  ['2027-03', 'Ava is 2 years 1 month old'],
])('born on 31 January 2025, %s is "%s"', (month, words) => {
  expect(stageInWords({ name: 'Ava', birthDate: '2025-01-31' }, month, '2027-03-10')).toBe(words);
});

test('a recap is finished on the first of the next month', () => {
  expect(isFinished('2026-12', '2026-12-31')).toBe(false);
  expect(isFinished('2026-12', '2027-01-01')).toBe(true);
});

test('months step across years and know their length', () => {
  expect(monthAfter('2027-01', -1)).toBe('2026-12');
  expect(['2024-02', '2026-02'].map(lastDayOf)).toEqual(['2024-02-29', '2026-02-28']);
  expect(['2026-03', '2026-13', '2026-3', '', 'March'].filter(isMonth)).toEqual(['2026-03']);
});
