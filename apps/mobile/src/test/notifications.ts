import { DeviceEventEmitter, NativeModules } from 'react-native';

const [DENIED, AUTHORISED, PRESS] = [0, 1, 1];

export const notifications = {
  allowed: false,
  prompts: 0,
  triggers: [] as { notification: object; at: Date }[],
  tap(notification: object) {
    const event = { type: PRESS, detail: { notification } };
    DeviceEventEmitter.emit('app.notifee.notification-event', event);
  },
};

const settings = async () => ({ authorizationStatus: notifications.allowed ? AUTHORISED : DENIED });
const cancel = async () => void (notifications.triggers = []);

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 35,
  addListener: () => undefined,
  removeListeners: () => undefined,
  createChannel: async () => undefined,
  getNotificationSettings: settings,
  requestPermission() {
    notifications.prompts += 1;
    return settings();
  },
  async createTriggerNotification(notification: object, { timestamp }: { timestamp: number }) {
    notifications.triggers.push({ notification, at: new Date(timestamp) });
  },
  cancelTriggerNotifications: cancel,
  cancelAllNotifications: cancel,
};
