import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { attempt } from '@/components/toast';
import { useToday } from '@/components/useLocalTime';
import { useSessionState } from '@/data/session';
import { onReconnect } from '@/device/network';
import { reminders } from '@/device/reminders';
import { reminderChoice, syncReminderChoice } from './choice';

export const useNotificationAccess = create(() => ({ allowed: true }));

/** Brings the phone's schedule in line with the choice, the date and the time zone. */
export async function reschedule({ ask } = { ask: false }): Promise<void> {
  if (!reminders) return;
  const allowed = await reminders.permission({ ask });
  useNotificationAccess.setState({ allowed });
  const { reminderOn, reminderTime } = reminderChoice.get();
  const wanted = reminderOn && allowed && useSessionState.getState().status === 'signed-in';
  await (wanted ? reminders.schedule(reminderTime) : reminders.cancel());
}

// Not an effect's clean-up, which Android also runs when it closes the app.
useSessionState.subscribe(({ status }) => status === 'signed-out' && attempt(reschedule));

/** Mounted once for each signed-in account. */
export function useReminderUpkeep(): void {
  const navigation = useNavigation();
  const { reminderOn, reminderTime } = reminderChoice.useValue();
  const today = useToday();

  useEffect(() => {
    // Midnight passing in the background is not an opening of the app.
    if (AppState.currentState !== 'background') void attempt(reschedule);
  }, [reminderOn, reminderTime, today]);

  useEffect(() => {
    syncReminderChoice();
    const foreground = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void attempt(reschedule);
      syncReminderChoice();
    });
    const stopWatchingNetwork = onReconnect(syncReminderChoice);
    const stopWatchingTaps = reminders?.onTap(() =>
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
    );
    return () => {
      foreground.remove();
      stopWatchingNetwork();
      stopWatchingTaps?.();
    };
  }, [navigation]);
}
