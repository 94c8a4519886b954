import {
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const reminder = { date: new Date(2027, 0, 14, 16), title: 'Back up', body: 'It has been 2 days.' };
const expectedChannelCalls =
  Platform.OS === 'android'
    ? [['backup-reminders', { name: 'Backup reminders', importance: 5 }]]
    : [];

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the status %j to %s', async (status, expectedPermission) => {
  jest.mocked(getPermissionsAsync).mockResolvedValue(status as never);
  jest.mocked(requestPermissionsAsync).mockResolvedValue(status as never);

  expect(await notifications.getPermission()).toBe(expectedPermission);
  expect(await notifications.requestPermission()).toBe(expectedPermission);
});

test('creates the channel before the permission request, on Android only', async () => {
  let channelCallsAtRequest;
  jest.mocked(requestPermissionsAsync).mockImplementation(async () => {
    channelCallsAtRequest = [...jest.mocked(setNotificationChannelAsync).mock.calls];
    return { granted: true } as never;
  });

  await notifications.requestPermission();

  expect(channelCallsAtRequest).toEqual(expectedChannelCalls);
});

test('creates the channel when scheduling, on Android only', async () => {
  await notifications.scheduleReminder(reminder);

  expect(jest.mocked(setNotificationChannelAsync).mock.calls).toEqual(expectedChannelCalls);
});

test('schedules a date trigger with a fixed identifier', async () => {
  await notifications.scheduleReminder(reminder);

  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'backup-reminder',
    content: { title: 'Back up', body: 'It has been 2 days.' },
    trigger: { type: 'date', date: reminder.date, channelId: 'backup-reminders' },
  });
});

test('rejects when scheduling fails', async () => {
  jest.mocked(scheduleNotificationAsync).mockRejectedValue(new Error('invalid trigger'));

  await expect(notifications.scheduleReminder(reminder)).rejects.toThrow('invalid trigger');
});

test('cancels the reminder by its identifier', async () => {
  await notifications.cancelReminder();

  expect(cancelScheduledNotificationAsync).toHaveBeenCalledWith('backup-reminder');
});
