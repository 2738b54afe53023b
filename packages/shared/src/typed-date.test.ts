import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateInWords, daysAfter, formatTypedDate, parseTypedDate } from './index';

test.each([
  '06/11/2025',
  '6.11.25',
  ' 6 - 11 - 2025 ',
  '06112025',
  '2025-11-06',
  '6 Nov 2025',
  'Thursday 6th NOVEMBER 2025',
  'Nov 6, 2025',
  '６/１１/２０２５',
])('"%s" is 6 November 2025', (text) =>
  expect(parseTypedDate(text, 'dmy')).toEqual({ date: '2025-11-06' }),
);

test('bare numbers follow the device’s order', () => {
  expect(parseTypedDate('6.11.25', 'mdy')).toEqual({ date: '2025-06-11' });
  expect(parseTypedDate('25.11.6', 'ymd')).toEqual({ date: '2025-11-06' });
});

test.each([
  ['31/02/2025', /February 2025 has no day 31/],
  ['29/02/2025', /no day 29/],
  ['11/13/2025', /no month 13/],
  ['06/11/202', /whole date, as DD\/MM\/YYYY/],
  ['November 2025', /whole date/],
  ['', /whole date/],
])('"%s" is refused with its cause', (text, cause) => {
  expect(parseTypedDate(text, 'dmy').problem).toMatch(cause);
});

test('whatever the app writes, it reads back', () => {
  const property = fc.property(
    fc.nat(9000),
    fc.constantFrom('dmy', 'mdy', 'ymd'),
    (days, order) => {
      const date = daysAfter('2010-01-01', days);
      for (const text of [date, dateInWords(date), formatTypedDate(date, order)]) {
        expect(parseTypedDate(text, order)).toEqual({ date });
      }
    },
  );
  fc.assert(property, { seed: 5, numRuns: 300 });
});
