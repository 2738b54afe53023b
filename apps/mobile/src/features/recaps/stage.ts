import {
  ageInMonths,
  ageInWords,
  daysAfter,
  MONTH_NAMES,
  monthOf,
  monthsAfter,
  monthsInWords,
} from '@planner/shared';

/** For a month that came in a link. */
export const isMonth = (text: string) => /^[12]\d{3}-(0[1-9]|1[0-2])$/.test(text);

export const monthAfter = (month: string, months: number) =>
  monthOf(monthsAfter(`${month}-01`, months));

export const lastDayOf = (month: string) => daysAfter(`${monthAfter(month, 1)}-01`, -1);

export const monthName = (month: string) => MONTH_NAMES[Number(month.slice(5)) - 1] ?? month;

/** A recap is finished on the first of the next month, by the carer's own calendar. */
export const isFinished = (month: string, today: string) => month < monthOf(today);

/** How old a child was in a month, as a sentence. */
export function stageInWords(
  { name, birthDate }: { name: string; birthDate: string },
  month: string,
  today: string,
): string {
  if (month < monthOf(birthDate)) return `Before ${name} was born`;
  if (month === monthOf(birthDate)) return `The month ${name} was born`;
  if (!isFinished(month, today)) return `${name} is ${ageInWords(birthDate, today)} old`;
  return `${name} turned ${monthsInWords(ageInMonths(birthDate, lastDayOf(month)))}`;
}
