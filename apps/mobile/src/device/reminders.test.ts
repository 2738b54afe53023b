import { daysAfter, seededDraw, toLocalTime } from '@planner/shared';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { reminders } from './reminders';

// Stands in for Android, which holds each trigger as an instant and wakes the app on delivery.
const phone = vi.hoisted(() => ({
  triggers: new Map<string, { at: number; notification: any }>(),
  shown: [] as { id: string; at: Date; localTime: string }[],
  onEvent: null as any,
}));

vi.mock('@notifee/react-native', async () => ({
  ...(await import('@notifee/react-native/dist/types/Trigger')),
  ...(await import('@notifee/react-native/dist/types/Notification')),
  ...(await import('@notifee/react-native/dist/types/NotificationAndroid')),
  default: {
    createChannel: async () => undefined,
    async createTriggerNotification(notification: any, { timestamp }: any) {
      if (timestamp <= Date.now()) throw new Error('A trigger must be in the future');
      if (phone.triggers.size === 50) throw new Error('Too many triggers');
      phone.triggers.set(notification.id, { at: timestamp, notification });
    },
    cancelTriggerNotifications: async () => phone.triggers.clear(),
    cancelAllNotifications: async () => phone.triggers.clear(),
    async cancelDisplayedNotifications(ids: string[]) {
      phone.shown = phone.shown.filter(({ id }) => !ids.includes(id));
    },
    onBackgroundEvent: (handler: any) => (phone.onEvent = handler),
    onForegroundEvent: () => undefined,
  },
}));

const [PRESS, DELIVERED] = [1, 3];

async function waitUntil(localTime: string) {
  const end = new Date(localTime).getTime();
  for (;;) {
    const [next] = [...phone.triggers.values()].sort((a, b) => a.at - b.at);
    if (!next || next.at > end) break;
    const { at, notification } = next;
    vi.setSystemTime(at);
    phone.triggers.delete(notification.id);
    phone.shown.push({ id: notification.id, at: new Date(), localTime: toLocalTime(new Date()) });
    await phone.onEvent({ type: DELIVERED, detail: { notification } });
  }
  vi.setSystemTime(end);
}

async function openApp(localTime: string, time: string) {
  await waitUntil(localTime);
  await reminders!.schedule(time);
}

const shownTimes = () => phone.shown.map(({ localTime }) => localTime);

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['Date'] });
  vi.stubEnv('TZ', 'Europe/London');
  phone.triggers.clear();
  phone.shown = [];
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

test('07:00 stays 07:00 when the clocks go back', async () => {
  await openApp('2026-10-23T12:00', '07:00');
  await waitUntil('2026-10-25T23:00');
  expect(phone.shown.map(({ at }) => at.toISOString())).toEqual([
    '2026-10-24T06:00:00.000Z',
    '2026-10-25T07:00:00.000Z',
  ]);
});

test('opening the app in the morning skips that day’s reminder, and only that', async () => {
  await openApp('2027-01-05T20:00', '17:00');
  await openApp('2027-01-06T09:00', '17:00');
  await waitUntil('2027-01-07T23:00');
  expect(shownTimes()).toEqual(['2027-01-07T17:00']);
});

test('a later time, chosen after today’s reminder, brings no second one', async () => {
  await openApp('2027-01-05T20:00', '08:00');
  await openApp('2027-01-06T09:00', '18:00');
  await waitUntil('2027-01-07T23:00');
  expect(shownTimes()).toEqual(['2027-01-06T08:00', '2027-01-07T18:00']);
});

test.each(['06:59', '20:01', '22:30', '7:00'])(
  '%s is refused, and the plan stands',
  async (time) => {
    await openApp('2027-01-05T12:00', '20:00');
    await expect(reminders!.schedule(time)).rejects.toThrow('07:00–20:00');
    await waitUntil('2027-01-06T23:00');
    expect(shownTimes()).toEqual(['2027-01-06T20:00']);
  },
);

test('switching off in the middle of scheduling leaves nothing', async () => {
  await Promise.all([reminders!.schedule('09:00'), reminders!.cancel()]);
  expect(phone.triggers.size).toBe(0);
});

test('after a flight, opening the app moves the reminders to the new zone', async () => {
  await openApp('2027-01-05T12:00', '08:00');
  vi.stubEnv('TZ', 'Australia/Sydney');
  await openApp('2027-01-06T18:00', '08:00');
  await waitUntil('2027-01-08T12:00');
  expect(shownTimes()).toEqual(['2027-01-07T08:00', '2027-01-08T08:00']);
});

test('with the app unopened, one that a flight brings at night is withdrawn and the rest move', async () => {
  await openApp('2027-01-05T12:00', '08:00');
  vi.stubEnv('TZ', 'America/New_York');
  await waitUntil('2027-01-08T12:00');
  expect(shownTimes()).toEqual(['2027-01-07T08:00', '2027-01-08T08:00']);
});

test('a tap reaches its listener until that stops listening', async () => {
  await openApp('2027-01-05T12:00', '08:00');
  const tap = { type: PRESS, detail: [...phone.triggers.values()][0] };
  const listener = vi.fn();
  const stop = reminders!.onTap(listener);
  await phone.onEvent(tap);
  stop();
  await phone.onEvent(tap);
  expect(listener).toHaveBeenCalledOnce();
});

test.each([
  ['Europe/London', '2027-07-01T11:00:00.000Z'],
  ['America/New_York', '2027-07-01T16:00:00.000Z'],
  ['Australia/Sydney', '2027-07-01T02:00:00.000Z'],
])('a year in %s brings one reminder on each day not yet opened', async (zone, julyNoon) => {
  vi.stubEnv('TZ', zone);
  expect(new Date('2027-07-01T12:00').toISOString()).toBe(julyNoon);
  const oneOf = <Value>(values: Value[], lot: string) =>
    values[seededDraw(7, zone + lot) % values.length]!;

  let time = '07:00';
  const expected: string[] = [];
  await openApp('2026-12-31T12:00', time);
  for (let day = 0; day < 365; day++) {
    const date = daysAfter('2027-01-01', day);
    const opensAt = oneOf([null, null, null, '00:10', '06:55', '11:11', '23:50'], `open${day}`);
    if (!opensAt || opensAt > time) expected.push(`${date}T${time}`);
    if (!opensAt) continue;
    time = oneOf([time, time, time, '07:00', '12:35', '20:00'], `time${day}`);
    await openApp(`${date}T${opensAt}`, time);
  }
  await waitUntil('2027-12-31T23:59');
  expect(shownTimes()).toEqual(expected);
  expect(expected.length).toBeGreaterThan(150);
});
