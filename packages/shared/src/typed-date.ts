import { isExists } from 'date-fns/isExists';
import { MONTH_NAMES } from './dates';
import { foldText } from './text';

export type DateOrder = 'dmy' | 'mdy' | 'ymd';

export const DATE_PATTERNS: Record<DateOrder, string> = {
  dmy: 'DD/MM/YYYY',
  mdy: 'MM/DD/YYYY',
  ymd: 'YYYY/MM/DD',
};

export type TypedDate =
  { date: string; problem?: undefined } | { date?: undefined; problem: string };

export function formatTypedDate(date: string, order: DateOrder): string {
  return DATE_PATTERNS[order]
    .replace('YYYY', date.slice(0, 4))
    .replace('MM', date.slice(5, 7))
    .replace('DD', date.slice(8, 10));
}

/** Reads "06/11/2025", "6.11.25", "2025-11-06" and "6th Nov 2025". `order` settles bare numbers. */
export function parseTypedDate(text: string, order: DateOrder): TypedDate {
  const parts = splitDate(text, order);
  if (!parts || !/^(\d\d){1,2}$/.test(parts.year)) {
    return { problem: `Enter the whole date, as ${DATE_PATTERNS[order]}` };
  }
  const year = parts.year.padStart(4, '20');
  const [month, day] = [Number(parts.month), Number(parts.day)];
  const monthName = MONTH_NAMES[month - 1];
  if (!monthName) return { problem: `That date doesn’t exist: there is no month ${month}` };
  if (!isExists(Number(year), month - 1, day)) {
    return { problem: `That date doesn’t exist: ${monthName} ${year} has no day ${day}` };
  }
  return { date: [year, month, day].map((part) => String(part).padStart(2, '0')).join('-') };
}

function splitDate(
  text: string,
  order: DateOrder,
): { year: string; month: string; day: string } | null {
  const folded = foldText(text);
  const digitsOnly = order === 'ymd' ? /^(\d{4})(\d\d)(\d\d)$/ : /^(\d\d)(\d\d)(\d{4})$/;
  const numbers = folded.match(digitsOnly)?.slice(1) ?? folded.match(/\d+/g) ?? [];
  const words = folded.match(/[a-z]{3,}/g) ?? [];
  const named = MONTH_NAMES.findIndex((name) =>
    words.some((word) => name.toLowerCase().startsWith(word)),
  );
  const [first = '', second = '', third = ''] = numbers;

  if (named >= 0) {
    if (numbers.length !== 2) return null;
    const [day, year] = first.length === 4 ? [second, first] : [first, second];
    return { year, month: String(named + 1), day };
  }
  if (numbers.length !== 3) return null;
  if (first.length === 4 || (order === 'ymd' && third.length !== 4)) {
    return { year: first, month: second, day: third };
  }
  if (order === 'ymd') return null;
  return order === 'mdy'
    ? { year: third, month: first, day: second }
    : { year: third, month: second, day: first };
}
