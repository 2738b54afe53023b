import { monthsInWords, OLDEST_MONTH } from '@planner/shared';

export const MONTH_OPTIONS = Array.from({ length: OLDEST_MONTH + 1 }, (_, value) => ({
  value,
  label: value === 0 ? 'Newborn' : monthsInWords(value),
}));
