import type * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from './types';

/** Scheduling with an existing identifier replaces that notification. */
const REMINDER_ID = 'backup-reminder';
const CHANNEL_ID = 'backup-reminders';

/** Evaluating expo-notifications starts its push-token listener, so that waits for the first use. */
function loadModule(): typeof ExpoNotifications {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('expo-notifications');
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { setNotificationChannelAsync, AndroidImportance } = loadModule();
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Backup reminders',
    importance: AndroidImportance.DEFAULT,
  });
}

function toPermission(
  status: ExpoNotifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

export const notifications: Notifications = {
  getPermission: async () => toPermission(await loadModule().getPermissionsAsync()),
  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    await createAndroidChannel();
    const request = { ios: { allowAlert: true, allowSound: true } };
    return toPermission(await loadModule().requestPermissionsAsync(request));
  },
  async scheduleReminder({ date, title, body }) {
    // Before Android 13 the permission is granted without a request.
    await createAndroidChannel();
    const { scheduleNotificationAsync, SchedulableTriggerInputTypes } = loadModule();
    await scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { title, body },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  },
  cancelReminder: () => loadModule().cancelScheduledNotificationAsync(REMINDER_ID),
};
