import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from '@notifee/react-native';
import { createTurns, isTimely, planReminders, toCalendarDate, toLocalTime } from '@planner/shared';
import { parseISO } from 'date-fns/parseISO';

export interface Reminders {
  /** Replaces whatever was scheduled with one reminder a day at `time`, from tomorrow. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /** Whether notifications are allowed. With `ask`, the system's prompt shows if it still can. */
  permission(options?: { ask: boolean }): Promise<boolean>;
  onTap(listener: () => void): () => void;
}

const CHANNEL = {
  id: 'daily-reminder',
  name: 'Daily reminder',
  importance: AndroidImportance.DEFAULT,
  // No sound either, so that one made early by a flight wakes nobody before it is withdrawn.
  vibration: false,
};

const tapListeners = new Set<() => void>();

/** Otherwise a cancel could land in the middle of a schedule, and leave half of it standing. */
const inTurn = createTurns();

// Dated one-offs, because a repeating trigger can't skip a day and drifts when the clocks change.
const schedule = (time: string) =>
  inTurn(async () => {
    const plan = planReminders(toCalendarDate(new Date()), time);
    await notifee.cancelTriggerNotifications();
    await notifee.createChannel(CHANNEL);
    for (const planned of plan) {
      await notifee.createTriggerNotification(
        {
          id: `reminder-${planned.slice(0, 10)}`,
          title: 'Time to play?',
          body: 'Today’s ideas are one tap away.',
          data: { planned },
          android: { channelId: CHANNEL.id, pressAction: { id: 'default' } },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: parseISO(planned).getTime(),
          // Comes through Doze, and needs no exact-alarm permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      );
    }
  });

/**
 * iOS keeps a trigger's wall-clock time in a new zone, but Android keeps its instant. Android also
 * wakes the app on delivery, which is the chance to put right what a flight has moved.
 */
async function handle({ type, detail: { notification } }: Event): Promise<void> {
  const planned = notification?.data?.planned;
  if (typeof planned !== 'string' || !notification?.id) return;
  if (type === EventType.PRESS) tapListeners.forEach((listener) => listener());
  if (type !== EventType.DELIVERED) return;
  if (!isTimely(planned, toLocalTime(new Date())))
    await notifee.cancelDisplayedNotifications([notification.id]);
  await schedule(planned.slice(11));
}

notifee.onBackgroundEvent(handle);
notifee.onForegroundEvent(handle);

/** Null where nothing can be scheduled on the device. */
export const reminders: Reminders | null = {
  schedule,
  cancel: () => inTurn(() => notifee.cancelAllNotifications()),
  async permission({ ask } = { ask: false }) {
    const { authorizationStatus } = await (ask
      ? notifee.requestPermission()
      : notifee.getNotificationSettings());
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
