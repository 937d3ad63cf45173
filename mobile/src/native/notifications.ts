import { requireNativeModule } from 'expo';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationPermission, Notifications } from '../device/notifications';
import { i18n } from '../i18n/i18n';

const CHANNEL_ID = 'reminders';

/** modules/exact-alarms, for Android only. */
type ExactAlarms = Pick<Notifications, 'canScheduleExactAlarms' | 'openExactAlarmSettings'>;

function toPermission({
  status,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  // Android 13 and later report the status `denied` before the first prompt.
  return canAskAgain ? 'requestable' : 'denied';
}

export function createNotifications(): Notifications {
  // Without a handler, a notification is dropped while the app is in the foreground.
  setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  // The call has no effect on iOS.
  const channelCreation = setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.channelName'),
    importance: AndroidImportance.HIGH,
  });
  const exactAlarms =
    Platform.OS === 'android' ? requireNativeModule<ExactAlarms>('ExactAlarms') : null;

  return {
    getPermission: async () => toPermission(await getPermissionsAsync()),
    requestPermission: async () => toPermission(await requestPermissionsAsync()),
    canScheduleExactAlarms: () => exactAlarms?.canScheduleExactAlarms() ?? true,
    openExactAlarmSettings: () => exactAlarms?.openExactAlarmSettings(),
    async listScheduledIds() {
      const requests = await getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    async scheduleNotification({ id, title, body, triggerAtMs }) {
      await channelCreation;
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          date: triggerAtMs,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancelNotification: cancelScheduledNotificationAsync,
    subscribeToTaps(listener) {
      function reportTap(response: NotificationResponse): void {
        // Otherwise the next subscriber would receive the same tap.
        clearLastNotificationResponse();
        listener(response.notification.request.identifier);
      }

      const launchResponse = getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      const subscription = addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },
  };
}
