import { expect, it } from 'vitest';
import { checkSource, withdrawalGaps } from '../check';
import { findingLine } from '../finding';
import { coverageTable } from '../review/coverage-table';
import type { WrittenActivity } from '../schema';
import { SOCKS, sourceOf } from '../test/examples';
import { coverageFindings, monthQuotas } from './coverage';

const copies = (count: number, fields: Partial<WrittenActivity> = {}) =>
  Array.from({ length: count }, (_, place) => ({ ...SOCKS, id: `copy-${place}`, ...fields }));

const isShort = (activities: WrittenActivity[], subject: string, field: string) =>
  coverageFindings(activities).some((each) => each.subject === subject && each.field === field);

it.each<[string, string, number, Partial<WrittenActivity>]>([
  ['all ages', 'band 18-23', 126, {}],
  ['all ages', 'season winter', 50, { seasons: ['winter'] }],
  ['all ages', 'goal writing', 15, { goals: ['writing'] }],
  ['month 18', 'starting this month', 4, {}],
  ['month 0', 'starting this month', 32, { minAgeMonths: 0 }],
  ['month 2', 'morning in wet weather', 25, { minAgeMonths: 0 }],
  ['month 30', 'morning in unknown weather', 35, {}],
  ['month 20', 'no materials', 15, { materials: [] }],
  ['month 20', 'outdoor', 10, { setting: 'outdoor' }],
  ['month 20', 'main area physical', 8, {}],
  ['month 24', 'main area maths', 8, { learningAreas: ['maths'] }],
  ['month 23', 'interest balls', 4, {}],
  ['month 24', 'interest balls', 8, {}],
  ['month 24', 'interest space', 4, { interestTags: ['space'] }],
  ['month 36', 'interest space', 8, { interestTags: ['space'], maxAgeMonths: 36 }],
])('at %s, %s needs %i', (subject, field, need, fields) => {
  expect(isShort(copies(need - 1, fields), subject, field)).toBe(true);
  expect(isShort(copies(need, fields), subject, field)).toBe(false);
});

it('counts an outdoor game only in the weather in which it is suggested', () => {
  const met = monthQuotas(copies(1, { setting: 'outdoor' }), 20).filter(
    ({ kind, have }) => kind === 'moment' && have > 0,
  );
  expect(met.map(({ name }) => name)).toEqual(['morning in dry weather']);
});

it('reports a gap left by a withdrawal without failing the release for it', () => {
  const source = sourceOf([...copies(3), { ...SOCKS, withdrawn: true }]);
  const gap = 'activities: month 18: starting this month has 3 of the 4 needed: write 1 more';
  expect(withdrawalGaps(source).map(findingLine)).toContain(gap);
  expect(checkSource(source, { release: true }).map(findingLine)).not.toContain(gap);
});

it('prints a row for each month, marking shortfalls', () => {
  expect(coverageTable(copies(5))[19]).toMatch(/^18 +5 +5 +0\/15! +0\/10! /);
});
