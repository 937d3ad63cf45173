import {
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifications } from './notifications';

jest.mock('expo', () => ({ requireNativeModule: () => ({ canScheduleExactAlarms: () => false }) }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined', DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test.each([
  [PermissionStatus.GRANTED, true, 'granted'],
  [PermissionStatus.UNDETERMINED, true, 'requestable'],
  [PermissionStatus.DENIED, true, 'requestable'],
  [PermissionStatus.DENIED, false, 'denied'],
])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expected) => {
  jest
    .mocked(getPermissionsAsync)
    .mockResolvedValue({ status, canAskAgain } as NotificationPermissionsStatus);
  expect(await createNotifications().getPermission()).toBe(expected);
});

test('creates the Android channel', () => {
  createNotifications();
  expect(setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Task reminders',
    importance: 6,
  });
});

test('schedules on the channel, under the given id', async () => {
  const notification = { id: 'task-1', title: 'Call', body: 'Due today', triggerAtMs: 1000 };
  await createNotifications().scheduleNotification(notification);
  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'task-1',
    content: { title: 'Call', body: 'Due today', sound: true },
    trigger: { type: 'date', date: 1000, channelId: 'reminders' },
  });
});

test('reports the tap that launched the app', () => {
  const response = { notification: { request: { identifier: 'task-1' } } };
  jest.mocked(getLastNotificationResponse).mockReturnValue(response as NotificationResponse);
  const listener = jest.fn();
  createNotifications().subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledWith('task-1');
});

test('Android reports that exact alarms are not allowed', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(createNotifications().canScheduleExactAlarms()).toBe(false);
});

test('iOS always schedules exactly', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  expect(createNotifications().canScheduleExactAlarms()).toBe(true);
});
