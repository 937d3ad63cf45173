import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@daybinder/mobile/src/device/notifications';
import { createEmitter } from '@daybinder/mobile/src/lib/emitter';

const POLL_INTERVAL_MS = 1000;
const BANNER_TIMEOUT_MS = 10_000;
const BANNER_STYLE = `position: fixed; top: 8px; left: 25%; width: 50%; z-index: 10000;
  padding: 8px; border: 0; border-radius: 14px; background: #374151; color: white`;

function getPermission(): Promise<NotificationPermission> {
  return Promise.resolve(window.preview.notificationPermission ?? 'granted');
}

/** Delivers a notification as a banner over the page, while the page is open. */
export function createNotifications(): Notifications {
  const taps = createEmitter<string>();
  const pendingById = new Map<string, LocalNotification>();

  function deliverNotification({ id, title, body }: LocalNotification): void {
    pendingById.delete(id);
    const banner = document.createElement('button');
    banner.textContent = `Reminder: ${title}. ${body}`;
    banner.style.cssText = BANNER_STYLE;
    banner.addEventListener('click', () => {
      banner.remove();
      taps.emit(id);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_TIMEOUT_MS);
  }

  setInterval(() => {
    for (const notification of pendingById.values()) {
      if (notification.triggerAtMs <= Date.now()) deliverNotification(notification);
    }
  }, POLL_INTERVAL_MS);

  return {
    getPermission,
    requestPermission() {
      if (window.preview.notificationPermission === 'requestable') {
        const isAllowed = window.confirm('Allow notifications?');
        window.preview.notificationPermission = isAllowed ? 'granted' : 'denied';
      }
      return getPermission();
    },
    canScheduleExactAlarms: () => !window.preview.areExactAlarmsDenied,
    openExactAlarmSettings: () => window.alert('Alarms & reminders'),
    listScheduledIds: () => Promise.resolve([...pendingById.keys()]),
    scheduleNotification: (notification) =>
      Promise.resolve(void pendingById.set(notification.id, notification)),
    cancelNotification: (id) => Promise.resolve(void pendingById.delete(id)),
    subscribeToTaps: taps.subscribe,
  };
}
