import { mergeTests } from '@playwright/test';
import { deleteOpenTaskRemotely } from '../support/remoteTaskDeletion';
import { test as screenshotTest } from '../support/screenshotFixtures';
import { test as syncTest } from '../support/syncFixtures';

const test = mergeTests(screenshotTest, syncTest);

const LIST_SQL = 'tasksJson';

test('the Tasks overview', async ({ app, tasks, page, capture }) => {
  await app.launchSample();
  await capture('tasks-home', app.getButton(/7 pending/));
  await app.press(/pending/);
  await capture('tasks-by-date', app.getHeading('Overdue'));
  await app.press(/^Sort by/);
  await capture('tasks-sort', page.getByRole('dialog'));
  await app.choose('Priority');
  await capture('tasks-by-priority', app.getHeading('High priority'));
  await tasks.sortBy('Manual');
  await tasks.toggleTask('File expenses');
  await capture('tasks-manual-undo', app.getButton('Undo'));
});

test('completed tasks and empty lists', async ({ app, tasks, page, capture }) => {
  await tasks.launch();
  await app.press('Task options');
  await capture('tasks-menu', app.getButton('Email this list'));
  await app.pressInSheet('Completed tasks');
  await capture('tasks-completed', tasks.getCheckbox('Renew the domain'));
  await app.openCard('Renew the domain');
  await capture('task-completed', page.getByText('Completed on'));
  await app.press('Close');
  await app.choose('Journal');
  await capture('tasks-completed-empty', app.getHeading('No completed tasks'));
  await app.press('Back');
  await capture('tasks-empty', app.getHeading('No pending tasks'));
});

test('Tasks without a Tab', async ({ app, page, capture }) => {
  await app.launch();
  await app.press('Use offline only');
  await app.openFromDrawer('Tasks');
  await capture('tasks-no-tabs', page.getByText('Every task belongs to a Tab.'));
});

test('tasks on their day', async ({ app, tasks, capture }) => {
  await app.launchSample('Work');
  await capture('tasks-day', tasks.getCheckbox('Send revised budget'));
  await app.launchSample('Kitchen');
  await capture('tasks-empty-day', tasks.getCheckbox('Confirm worktop order'));
});

test('the Task editor', async ({ app, tasks, page, capture }) => {
  await tasks.launch();
  await app.openCard('File expenses');
  await capture('task-editor', app.getButton('Open linked page'));
  await app.openCard('Due date');
  await capture('task-due-date', app.getButton('Remove due date'));
  await app.choose('Tomorrow');
  await app.openCard('Repeat');
  await capture('task-repeat', app.getButton('Done'));
  await page.getByLabel('Months between repeats').fill('100');
  await capture('task-repeat-error', page.getByRole('alert'));
  await page.getByLabel('Months between repeats').fill('2');
  await app.pressInSheet('Done');
  await app.press('Close');
  await capture('task-discard', app.getButton('Discard'));
  await app.pressInSheet('Cancel');
  await app.press('Delete task');
  await capture('task-delete', app.getButton('Delete all future'));
});

test('a new task', async ({ app, tasks, page, capture }) => {
  await tasks.launch();
  await app.press('Add task');
  await capture('task-new', tasks.titleField);
  await app.press('Save');
  await capture('task-title-error', page.getByRole('alert'));
  await app.openCard('Tab');
  await capture('task-tab', page.getByRole('dialog'));
  await app.choose('Kitchen');
  await app.openCard('Linked page');
  await capture('task-page-picker', page.getByRole('radio', { name: 'Vendor call' }));
  await page.getByRole('searchbox').fill('zebra');
  await capture('task-page-picker-empty', page.getByText('No page matches'));
});

test('refused notifications', async ({ app, tasks, capture }) => {
  await tasks.launch({ controls: { notificationPermission: 'requestable' } });
  await capture('tasks-reminders-off', app.getButton('Turn on'));
  await app.press('Turn on');
  await app.openCard('Send revised budget');
  await app.getButton('Open Settings').scrollIntoViewIfNeeded();
  await capture('task-reminders-denied', app.getButton('Open Settings'));
});

test('exact alarms that are not allowed', async ({ app, tasks, capture }) => {
  await tasks.launch({ controls: { areExactAlarmsDenied: true } });
  await app.openCard('Send revised budget');
  await app.getButton('Allow').scrollIntoViewIfNeeded();
  await capture('task-reminders-inexact', app.getButton('Allow'));
});

test('the reminder of a deleted task', async ({ app, tasks, page, capture }) => {
  await tasks.launch({ time: '2027-01-08T15:57:00Z' });
  await app.openCard('Send revised budget');
  await page.clock.fastForward('04:00');
  await app.getButton(/^Reminder/).waitFor();
  await app.press('Delete task');
  await app.getButton('Undo').waitFor();
  await app.press(/^Reminder/);
  await capture('task-deleted', app.getHeading('This task was deleted'));
});

test('a task that another device deletes', async ({ app, browser, mockServer, page, capture }) => {
  await deleteOpenTaskRemotely(app, browser, mockServer.url);
  await capture('task-deleted-elsewhere', page.getByText('deleted on another device'));
});

test('a long task title', async ({ app, tasks, capture }) => {
  await tasks.launch({ sample: 'extreme' });
  await capture('tasks-long-text', tasks.getCheckbox('Ask the surveyor'));
  await app.press(/^Ask the surveyor/);
  await capture('task-long-text', tasks.titleField);
});

test('Tasks while loading', async ({ tasks, page, capture }) => {
  await tasks.launch({ controls: { blockedSql: LIST_SQL } });
  await capture('tasks-loading', page.getByLabel('Loading'));
});

test('Tasks after a failed query', async ({ app, tasks, capture }) => {
  await tasks.launch({ controls: { failingSql: LIST_SQL } });
  await capture('tasks-error', app.getButton('Retry'));
});
