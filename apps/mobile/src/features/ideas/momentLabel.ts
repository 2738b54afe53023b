import { playMomentAt } from '@planner/shared';

/** "this morning", or after 21:00 "tomorrow morning". */
export function momentLabel(drawnAt: string, localTime: string): string {
  const { date, timeSlot } = playMomentAt(drawnAt);
  const today = localTime.slice(0, 10);
  if (date < today) return 'an earlier day';
  return `${date > today ? 'tomorrow' : 'this'} ${timeSlot}`;
}
