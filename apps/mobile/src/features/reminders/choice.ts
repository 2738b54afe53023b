import { createTurns, type User } from '@planner/shared';
import { definePreference } from '@/data/preference';
import { currentSession } from '@/data/session';

type ReminderChoice = Pick<User, 'reminderOn' | 'reminderTime'>;

export const reminderChoice = definePreference<ReminderChoice & { unsent: boolean }>('reminder', {
  reminderOn: false,
  reminderTime: '09:00',
  unsent: false,
});

/** Sends a choice made here to the account, or else takes up one made on another device. */
async function exchange(): Promise<void> {
  const { api } = currentSession();
  const before = reminderChoice.get();
  const { unsent, ...choice } = before;
  const { reminderOn, reminderTime } = await (unsent ? api.patchUser(choice) : api.getUser());
  const changedMeanwhile = reminderChoice.get() !== before || currentSession().api !== api;
  if (!changedMeanwhile) await reminderChoice.set({ reminderOn, reminderTime, unsent: false });
}

const inTurn = createTurns();

/** One at a time, so that the last choice arrives last. A failure is left for the next to mend. */
export function syncReminderChoice(): void {
  inTurn(exchange).catch(console.warn);
}

export async function chooseReminder(change: Partial<ReminderChoice>): Promise<void> {
  await reminderChoice.set({ ...reminderChoice.get(), ...change, unsent: true });
  syncReminderChoice();
}
