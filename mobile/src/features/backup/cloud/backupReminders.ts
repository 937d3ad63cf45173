import type { Queryable } from '../../../db/database';
import type { LocalNotification } from '../../../device/notifications';
import { i18n } from '../../../i18n/i18n';
import { countDaysBetween, DAYS_PER_WEEK, shiftDays, toLocalDate } from '../../calendar/localDate';
import { getSettings } from '../../settings/settingsRepository';
import { createTimedDue } from '../../tasks/dueDate';

const ID_PREFIX = 'backup-';
const REMINDER_TIME = '18:00';
/** iOS keeps 64 pending notifications, and tasks take 60. */
const REMINDER_COUNT = 4;

export function isBackupReminder(notificationId: string): boolean {
  return notificationId.startsWith(ID_PREFIX);
}

/** Returns the next reminders, which fall whole weeks after the last export. */
export async function listBackupReminders(
  source: Queryable,
  now: Date,
): Promise<LocalNotification[]> {
  const { hasBackupReminder, lastBackupAt } = await getSettings(source);
  if (!hasBackupReminder || lastBackupAt === null) return [];

  const backupDate = toLocalDate(new Date(lastBackupAt));
  const elapsedWeekCount = Math.floor(
    countDaysBetween(backupDate, toLocalDate(now)) / DAYS_PER_WEEK,
  );
  const reminders: LocalNotification[] = [];
  for (
    let weekCount = Math.max(elapsedWeekCount, 1);
    reminders.length < REMINDER_COUNT;
    weekCount += 1
  ) {
    const date = shiftDays(backupDate, weekCount * DAYS_PER_WEEK);
    const triggerAtMs = Date.parse(createTimedDue(date, REMINDER_TIME).dueAt);
    if (triggerAtMs <= now.getTime()) continue;
    reminders.push({
      id: ID_PREFIX + date,
      title: i18n.t('backup.cloud.notification.title'),
      body: i18n.t('backup.cloud.notification.body'),
      triggerAtMs,
    });
  }
  return reminders;
}
