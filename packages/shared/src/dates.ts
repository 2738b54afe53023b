import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// prettier-ignore
export const MONTH_NAMES = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
] as const;

/** Noon, because some zones skip midnight when the clocks change. */
const noonOn = (date: string) => parseISO(`${date}T12:00`);

export const toCalendarDate = (instant: Date) => lightFormat(instant, 'yyyy-MM-dd');
export const toLocalTime = (instant: Date) => lightFormat(instant, "yyyy-MM-dd'T'HH:mm");

export const daysAfter = (date: string, days: number) =>
  toCalendarDate(addDays(noonOn(date), days));

export const monthsAfter = (date: string, months: number) =>
  toCalendarDate(addMonths(noonOn(date), months));

export const daysBetween = (earlier: string, later: string) =>
  differenceInCalendarDays(noonOn(later), noonOn(earlier));

/** "November 2025", from a month or a date. */
export function monthInWords(month: string): string {
  return `${MONTH_NAMES[Number(month.slice(5, 7)) - 1]} ${month.slice(0, 4)}`;
}

/** "6 November 2025", read from the text itself so that no time zone can shift it. */
export function dateInWords(date: string): string {
  return `${Number(date.slice(8, 10))} ${monthInWords(date)}`;
}

/** "today at 14:05", "yesterday at 09:30" or "on 6 November 2025", on this device's clock. */
export function momentInWords(instant: Date, today: string): string {
  const date = toCalendarDate(instant);
  const day = ['today', 'yesterday'][daysBetween(date, today)];
  return day ? `${day} at ${lightFormat(instant, 'HH:mm')}` : `on ${dateInWords(date)}`;
}

export const DAY_MS = 86_400_000;

export const monthOf = (date: string) => date.slice(0, 7);

/** The month, as YYYY-MM, that it is in a time zone. Swedish writes its dates that way round. */
export const monthAt = (now: Date, timeZone: string) =>
  monthOf(now.toLocaleDateString('sv', { timeZone }));
