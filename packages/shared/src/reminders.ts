import { daysAfter } from './dates';
import { EARLIEST_REMINDER, reminderTimeSchema } from './schemas/account';

/** Within what a phone will hold: 50 on Android and 64 on iOS. */
const DAYS_AHEAD = 45;
/** A phone may hold a 20:00 reminder back for a while, to save its battery. */
const NIGHTFALL = '21:00';

/**
 * The wall-clock times of the coming reminders. They are planned on a day when the app was opened
 * or a reminder came, so today's is either not needed or already sent, and they start tomorrow.
 */
export function planReminders(today: string, time: string): string[] {
  const allowed = reminderTimeSchema.parse(time);
  return Array.from({ length: DAYS_AHEAD }, (_, day) => `${daysAfter(today, day + 1)}T${allowed}`);
}

/** False when a flight or a flat battery has brought a reminder on another day, or at night. */
export function isTimely(planned: string, localTime: string): boolean {
  const day = planned.slice(0, 10);
  return localTime >= `${day}T${EARLIEST_REMINDER}` && localTime < `${day}T${NIGHTFALL}`;
}
