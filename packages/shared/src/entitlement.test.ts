import { expect, test } from 'vitest';
import { daysLeft, entitlementAt, isEntitled, trialFrom } from './index';

const start = new Date('2027-01-06T10:00:00Z');
const end = new Date('2027-01-20T10:00:00Z');
const lastMoment = new Date(end.getTime() - 1);

test('a trial opens the gate for 14 days and no longer', () => {
  const trial = trialFrom(start);
  expect([start, lastMoment, end].map((now) => isEntitled(trial, now))).toEqual([
    true,
    true,
    false,
  ]);
  expect([start, lastMoment, end].map((now) => daysLeft(trial.until!, now))).toEqual([14, 1, 0]);
  expect(entitlementAt(trial, end).status).toBe('expired');
});

test.each([
  ['none', false],
  ['expired', false],
  ['active', true],
] as const)('%s with no end opens the gate: %s', (status, open) => {
  expect(isEntitled({ status, until: null }, start)).toBe(open);
});
