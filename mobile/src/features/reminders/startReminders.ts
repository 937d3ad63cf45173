import { millisecondsInHour } from 'date-fns/constants';
import type { ChangeTag, Database } from '../../db/database';
import type { DeviceServices } from '../../device/DeviceServices';
import type { LocalNotification, NotificationPermission } from '../../device/notifications';
import { i18n } from '../../i18n/i18n';
import { createObservable, type Observable } from '../../lib/observable';
import { createSerialQueue } from '../../lib/serialQueue';
import type { ScreenRequests } from '../../navigation/screenRequests';
import { isBackupReminder, listBackupReminders } from '../backup/cloud/backupReminders';
import { createTimeFormatter } from '../calendar/timeFormatter';
import { listUpcomingReminders } from './remindersRepository';

const RECONCILED_TAGS: ChangeTag[] = ['tab', 'task', 'settings'];

/** How long after its trigger time Android may deliver an inexact alarm. */
const MAX_DELIVERY_DELAY_MS = millisecondsInHour;

export interface Reminders {
  /** Null until the system has reported it. */
  permission: Observable<NotificationPermission | null>;
  /** False while reminders can arrive late. */
  hasExactAlarms: Observable<boolean>;
  requestPermission: () => Promise<void>;
  /** Resolves once the reconciliations that are already queued have finished. */
  stop: () => Promise<void>;
}

type ReminderServices = Pick<
  DeviceServices,
  'clock' | 'lifecycle' | 'localization' | 'notifications'
>;

/**
 * Keeps the scheduled notifications equal to the nearest open tasks and the backup reminders. It
 * reconciles at startup, on resume and after each commit, whether an edit, a pull or a restore made it.
 * A task's notification has the task's id, and its title unless a password is set.
 */
export function startReminders(
  database: Database,
  { clock, lifecycle, localization, notifications }: ReminderServices,
  screenRequests: ScreenRequests,
  hasPassword: Observable<boolean>,
): Reminders {
  const permission = createObservable<NotificationPermission | null>(null);
  const hasExactAlarms = createObservable(true);
  // Empty at startup, so that everything is scheduled again: a force stop on Android cancels
  // the alarms but leaves them listed.
  const scheduledJsonById = new Map<string, string>();
  const enqueueOperation = createSerialQueue();

  async function listNotificationsAfter(timeMs: number): Promise<LocalNotification[]> {
    const formatTime = createTimeFormatter(localization.getRegionalFormat());
    const reminders = await listUpcomingReminders(database, new Date(timeMs));
    const taskNotifications = reminders.map(({ id, title, allDay, triggerAtMs }) => ({
      id,
      title: hasPassword.get() ? i18n.t('lock.neutralReminder') : title,
      body: allDay
        ? i18n.t('reminders.dueToday')
        : i18n.t('reminders.dueAt', { time: formatTime(new Date(triggerAtMs)) }),
      triggerAtMs,
    }));
    return [...taskNotifications, ...(await listBackupReminders(database, new Date(timeMs)))];
  }

  /** Lists the notifications that are due and unchanged, which the system may still deliver. */
  async function listDelayedNotifications(nowMs: number): Promise<LocalNotification[]> {
    return (await listNotificationsAfter(nowMs - MAX_DELIVERY_DELAY_MS)).filter(
      (notification) =>
        notification.triggerAtMs <= nowMs &&
        scheduledJsonById.get(notification.id) === JSON.stringify(notification),
    );
  }

  async function reconcileNotifications(): Promise<void> {
    permission.set(await notifications.getPermission());
    hasExactAlarms.set(notifications.canScheduleExactAlarms());
    const nowMs = clock.getNow().getTime();
    const expected = permission.get() === 'granted' ? await listNotificationsAfter(nowMs) : [];
    const retained = [...expected, ...(await listDelayedNotifications(nowMs))];
    for (const id of await notifications.listScheduledIds()) {
      if (retained.some((notification) => notification.id === id)) continue;
      await notifications.cancelNotification(id);
      scheduledJsonById.delete(id);
    }
    for (const notification of expected) {
      const json = JSON.stringify(notification);
      if (scheduledJsonById.get(notification.id) === json) continue;
      await notifications.scheduleNotification(notification);
      scheduledJsonById.set(notification.id, json);
    }
  }

  function enqueueReconciliation(): void {
    // The next commit or resume repeats a reconciliation that failed.
    enqueueOperation(reconcileNotifications).catch(() => undefined);
  }

  enqueueReconciliation();
  const unsubscribeFunctions = [
    database.subscribeToCommits((tags) => {
      if (tags.some((tag) => RECONCILED_TAGS.includes(tag))) enqueueReconciliation();
    }),
    // An inexact alarm stays inexact until it is scheduled again.
    hasExactAlarms.subscribe(() => scheduledJsonById.clear()),
    hasPassword.subscribe(enqueueReconciliation),
    lifecycle.subscribe((state) => {
      if (state === 'active') enqueueReconciliation();
    }),
    notifications.subscribeToTaps((id) =>
      screenRequests.enqueue(() =>
        isBackupReminder(id)
          ? { screen: 'BackupCloud' }
          : { screen: 'Task', params: { taskId: id } },
      ),
    ),
  ];

  return {
    permission,
    hasExactAlarms,
    async requestPermission() {
      await notifications.requestPermission();
      enqueueReconciliation();
    },
    stop() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      return enqueueOperation(() => Promise.resolve());
    },
  };
}
