import type { Notifications } from '@/services/types';

const PERMISSION_KEY = 'chalktally.notificationPermission';
const REMINDER_KEY = 'chalktally.reminder';

/** Grants the permission on request and records the reminder in `localStorage`. Shows nothing. */
export const browserNotifications: Notifications = {
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) ? 'granted' : 'requestable'),
  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  scheduleReminder: async (reminder) =>
    localStorage.setItem(REMINDER_KEY, JSON.stringify(reminder)),
  cancelReminder: async () => localStorage.removeItem(REMINDER_KEY),
};
