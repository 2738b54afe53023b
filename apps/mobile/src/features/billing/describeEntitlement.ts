import {
  dateInWords,
  daysLeft,
  plural,
  toCalendarDate,
  TRIAL_DAYS,
  type Entitlement,
} from '@planner/shared';

export function describeEntitlement(
  { status, until }: Entitlement,
  now: Date,
): { title: string; detail: string } {
  // The server's clock began the trial, and one that runs ahead must not make it read as 15 days.
  const most = status === 'trial' ? TRIAL_DAYS : Infinity;
  const left = until && plural(Math.min(daysLeft(until, now), most), 'day');
  if (status === 'none')
    return { title: 'Free trial', detail: `${TRIAL_DAYS} days, when you’re ready` };
  if (status === 'trial') return { title: 'Free trial', detail: left ? `${left} left` : 'Running' };
  if (status === 'expired')
    return { title: 'Trial or plan ended', detail: 'Your memories are still here' };
  const end = until && dateInWords(toCalendarDate(new Date(until)));
  return { title: 'Family plan', detail: end ? `${left} left · until ${end}` : 'Active' };
}
