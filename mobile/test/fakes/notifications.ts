import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '../../src/device/notifications';
import { createEmitter } from '../../src/lib/emitter';

interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission;
  allowsExactAlarms: boolean;
  scheduledById: Map<string, LocalNotification>;
  emitTap: (id: string) => void;
}

export function createFakeNotifications(): FakeNotifications {
  const taps = createEmitter<string>();
  const scheduledById = new Map<string, LocalNotification>();
  const fake: FakeNotifications = {
    permission: 'granted',
    promptResult: 'granted',
    allowsExactAlarms: true,
    scheduledById,
    emitTap: taps.emit,
    getPermission: () => Promise.resolve(fake.permission),
    requestPermission() {
      if (fake.permission === 'requestable') fake.permission = fake.promptResult;
      return fake.getPermission();
    },
    canScheduleExactAlarms: () => fake.allowsExactAlarms,
    openExactAlarmSettings: jest.fn(),
    listScheduledIds: () => Promise.resolve([...scheduledById.keys()]),
    scheduleNotification(notification) {
      scheduledById.set(notification.id, notification);
      return Promise.resolve();
    },
    cancelNotification(id) {
      scheduledById.delete(id);
      return Promise.resolve();
    },
    subscribeToTaps: taps.subscribe,
  };
  return fake;
}
