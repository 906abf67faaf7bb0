import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, PushGateway } from '@/lib/client/ports';

let quiet = false;
let prompted = false;

// Without a handler, a notification that arrives while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: !quiet,
    shouldPlaySound: !quiet,
    shouldShowList: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 reports "denied" before it has ever asked, so only `canAskAgain` tells the two apart. */
function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain && !prompted ? 'undetermined' : 'denied';
}

/** Reminders as the device's own notifications: dated one-offs, whose ticket is their id. */
export const pushGateway: PushGateway = {
  // The device rings by itself, so there is no vendor to tell of the user.
  register: async () => undefined,

  schedule: ({ id, fireAt, channel, title, body, path }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: 'default', data: { path } },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: channel },
    }),

  cancel: (ticketId) => Notifications.cancelScheduledNotificationAsync(ticketId),

  async pending() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => ({ id: identifier, ticketId: identifier }));
  },

  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    const answer = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    prompted = true;
    return permissionOf(answer);
  },

  async nameChannels(names) {
    if (Platform.OS !== 'android') return;
    for (const [id, name] of Object.entries(names)) {
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
  },

  setQuiet(value) {
    quiet = value;
  },

  subscribeToTaps(listener) {
    const open = (response: Notifications.NotificationResponse | null): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      // Or a reload of the app would open the same screen again.
      Notifications.clearLastNotificationResponse();
      listener(path);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
