import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageInMonths, ageInWords, birthDateProblem, daysAfter, playAge } from './index';

test.each([
  ['2024-01-29', '2024-02-28', 0],
  ['2024-01-29', '2024-02-29', 1],
  ['2026-07-31', '2026-09-30', 2],
  ['2026-07-31', '2026-10-30', 2],
  ['2024-02-29', '2025-02-28', 12],
  ['2025-11-06', '2027-01-05', 13],
  ['2025-11-06', '2027-01-06', 14],
  ['2027-02-01', '2027-01-06', 0],
])('born %s, on %s, is %i months', (birthDate, onDate, months) => {
  expect(ageInMonths(birthDate, onDate)).toBe(months);
});

test('age rises by one exactly on the birth day-of-month, or a short month’s last day', () => {
  const property = fc.property(fc.nat(1500), fc.nat(2300), (birthOffset, lived) => {
    const birthDate = daysAfter('2020-01-01', birthOffset);
    const [yesterday, today, tomorrow] = [0, 1, 2].map((day) => daysAfter(birthDate, lived + day));
    const [birthDay, day] = [birthDate.slice(8), today.slice(8)];
    const turns = day === birthDay || (day < birthDay && tomorrow.endsWith('01'));
    expect(ageInMonths(birthDate, today) - ageInMonths(birthDate, yesterday)).toBe(Number(turns));
  });
  fc.assert(property, { seed: 3, numRuns: 2000 });
});

test.each([
  ['2026-01-21', '2026-07-01', 6],
  ['2026-01-22', '2026-07-01', 5],
  ['2026-03-01', '2026-02-01', 0],
  ['2026-03-01', '2027-12-31', 21],
  ['2026-03-01', '2028-01-01', 24],
])('born 2026-01-01 and due %s, on %s plays as %i months', (dueDate, onDate, months) => {
  expect(playAge({ birthDate: '2026-01-01', dueDate }, onDate)).toBe(months);
});

test.each([
  ['2027-01-06', 'newborn'],
  ['2027-01-05', '1 day'],
  ['2026-12-16', '3 weeks'],
  ['2025-11-06', '14 months'],
  ['2023-12-06', '3 years 1 month'],
])('born %s is "%s"', (birthDate, words) =>
  expect(ageInWords(birthDate, '2027-01-06')).toBe(words),
);

test('a birth date must give an age of 0 to 5', () => {
  expect(birthDateProblem('2027-01-07', '2027-01-06')).toMatch(/future/);
  expect(birthDateProblem('2021-01-06', '2027-01-06')).toMatch(/too early/);
  expect(birthDateProblem('2021-01-07', '2027-01-06')).toBeNull();
  expect(birthDateProblem('2027-01-06', '2027-01-06')).toBeNull();
});
