import { dateInWords } from '@planner/shared';
import type { DateRange } from './queries';

/** Null when both ends are open. */
export function rangeInWords({ from, to }: DateRange): string | null {
  if (from && to)
    return from === to ? dateInWords(from) : `${dateInWords(from)} to ${dateInWords(to)}`;
  if (from) return `From ${dateInWords(from)}`;
  return to ? `Up to ${dateInWords(to)}` : null;
}
