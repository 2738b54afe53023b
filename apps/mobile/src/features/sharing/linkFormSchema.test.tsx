import { expect, jest, test } from '@jest/globals';
import { toLocalTime } from '@planner/shared';
import { linkFormSchema } from './linkFormSchema';

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'en-GB' }] }));
jest.mock('@/components/useLocalTime', () => ({ today: () => '2027-01-31' }));

const submit = (values: object) =>
  linkFormSchema.safeParse({
    childId: 'ava',
    scope: 'all',
    from: '',
    expiry: 'never',
    until: '',
    ...values,
  });

test.each([
  [{ expiry: 'week' }, '2027-02-07T23:59'],
  [{ expiry: 'month' }, '2027-02-28T23:59'],
  [{ expiry: 'date', until: '31 Jan 27' }, '2027-01-31T23:59'],
])('%j works to the end of its last day, on the carer’s clock', (values, end) => {
  expect(toLocalTime(new Date(submit(values).data!.expiresAt!))).toBe(end);
});

test('text left in a hidden date field is ignored', () => {
  expect(submit({ from: '31/02', until: '01/01/2020' }).data).toEqual({
    childId: 'ava',
    scopeFrom: null,
    expiresAt: null,
  });
});

test.each([
  [{ scope: 'from' }, 'from', 'Enter the whole date'],
  [{ expiry: 'date' }, 'until', 'Enter the whole date'],
  [{ expiry: 'date', until: '30/01/2027' }, 'until', 'That day has passed'],
])('%j is refused, and never becomes a wider link', (values, field, words) => {
  expect(submit(values).error?.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(words) },
  ]);
});
