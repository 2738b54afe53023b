import { daysBetween, monthsAfter } from './dates';
import { capitalise, plural } from './text';
import { OLDEST_MONTH } from './vocabulary';

const EARLY_BY_DAYS = 21;
const CORRECTED_UNTIL_MONTH = 24;

const monthNumber = (date: string) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** Whole months. One is complete on the birth day-of-month, or the last day of a shorter month. */
export function ageInMonths(birthDate: string, onDate: string): number {
  const months = monthNumber(onDate) - monthNumber(birthDate);
  return Math.max(0, monthsAfter(birthDate, months) > onDate ? months - 1 : months);
}

export interface BirthDates {
  birthDate: string;
  dueDate?: string | null;
}

export function usesCorrectedAge({ birthDate, dueDate }: BirthDates, onDate: string): boolean {
  if (!dueDate || daysBetween(birthDate, dueDate) < EARLY_BY_DAYS) return false;
  return ageInMonths(birthDate, onDate) < CORRECTED_UNTIL_MONTH;
}

/** The age that ideas are matched to: corrected for an early birth, and 71 months at most. */
export function playAge(child: BirthDates, onDate: string): number {
  const from = child.dueDate && usesCorrectedAge(child, onDate) ? child.dueDate : child.birthDate;
  return Math.min(ageInMonths(from, onDate), OLDEST_MONTH);
}

export function isOverRange(birthDate: string, onDate: string): boolean {
  return ageInMonths(birthDate, onDate) > OLDEST_MONTH;
}

/** "14 months", "2 years", "3 years 1 month". */
export function monthsInWords(months: number): string {
  if (months < 24) return plural(months, 'month');
  const years = plural(Math.floor(months / 12), 'year');
  return months % 12 === 0 ? years : `${years} ${plural(months % 12, 'month')}`;
}

/** As `monthsInWords`, but a baby's first month is told in days and weeks. */
export function ageInWords(birthDate: string, onDate: string): string {
  const months = ageInMonths(birthDate, onDate);
  if (months > 0) return monthsInWords(months);
  const days = daysBetween(birthDate, onDate);
  if (days < 0) return 'before birth';
  if (days === 0) return 'newborn';
  return days < 7 ? plural(days, 'day') : plural(Math.floor(days / 7), 'week');
}

/** The age that goes beside a memory: "14 months old", "Newborn" or "Before birth". */
export function howOld(birthDate: string, onDate: string): string {
  const age = ageInWords(birthDate, onDate);
  return /^\d/.test(age) ? `${age} old` : capitalise(age);
}

/** Why a birth date that is being entered or changed can't be taken, or null if it can. */
export function birthDateProblem(birthDate: string, today: string): string | null {
  if (birthDate > today) return 'That date is in the future';
  if (isOverRange(birthDate, today))
    return 'That date is too early: ideas are for children aged 0 to 5';
  return null;
}
