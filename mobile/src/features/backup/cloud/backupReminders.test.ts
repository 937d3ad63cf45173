import { createNotebook } from '../../../../test/notebook';
import { createObservable } from '../../../lib/observable';
import { createScreenRequests } from '../../../navigation/screenRequests';
import { startReminders } from '../../reminders/startReminders';
import { updateSettings, type Settings } from '../../settings/settingsRepository';

/** The clock reads 8 January 2027, 09:41. */
async function listTriggersAfter(...changes: Partial<Settings>[]) {
  const { database, services } = await createNotebook();
  const reminders = startReminders(
    database,
    services,
    createScreenRequests(),
    createObservable(false),
  );
  for (const change of changes) await updateSettings(database, change);
  await reminders.stop();
  return [...services.notifications.scheduledById.values()]
    .map(({ triggerAtMs }) => triggerAtMs)
    .sort((first, second) => first - second);
}

function buildSettings(backupDate: string): Partial<Settings> {
  return { hasBackupReminder: true, lastBackupAt: new Date(`${backupDate}T08:00`).toISOString() };
}

function parseEvenings(...dates: string[]) {
  return dates.map((date) => Date.parse(`${date}T18:00`));
}

test('reminders start a week after the export and repeat weekly', async () => {
  expect(await listTriggersAfter(buildSettings('2027-01-08'))).toEqual(
    parseEvenings('2027-01-15', '2027-01-22', '2027-01-29', '2027-02-05'),
  );
});

test('an overdue backup is still reminded on its weekday', async () => {
  expect(await listTriggersAfter(buildSettings('2026-06-05'))).toEqual(
    parseEvenings('2027-01-08', '2027-01-15', '2027-01-22', '2027-01-29'),
  );
});

test('a new export cancels the earlier reminders', async () => {
  const triggers = await listTriggersAfter(
    buildSettings('2027-01-03'),
    buildSettings('2027-01-08'),
  );
  expect(triggers.slice(0, 1)).toEqual(parseEvenings('2027-01-15'));
});

test('turning the reminder off cancels it', async () => {
  expect(
    await listTriggersAfter(buildSettings('2027-01-08'), { hasBackupReminder: false }),
  ).toEqual([]);
});
