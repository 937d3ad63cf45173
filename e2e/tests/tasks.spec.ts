import { expect, test } from '../support/fixtures';

test('acceptance 6: a monthly task due on 31 January is next due on 28 February', async ({
  app,
  tasks,
}) => {
  await tasks.launch();
  await expect(app.getCard('File expenses')).toContainText('31 Jan');
  await tasks.toggleTask('File expenses');
  await expect(app.getCard('File expenses')).toContainText('28 Feb');
});

test('acceptance 7: priority order lists the open tasks of every Tab, high first', async ({
  tasks,
}) => {
  await tasks.launch();
  await tasks.sortBy('Priority');
  await tasks.expectOpenTitles([
    'Confirm worktop order',
    'Send revised budget',
    'Draft contractor brief',
    'File expenses',
    'Knee exercises',
    'Tidy the shared drive',
    'Choose cupboard handles',
  ]);
});

test('the filter and the order survive a restart', async ({ app, tasks, page }) => {
  await tasks.launch();
  await app.choose('Kitchen');
  await tasks.sortBy('Manual');
  await page.reload();
  await app.openFromDrawer('Tasks 7');
  await expect(app.getButton('Sort by: Manual')).toBeVisible();
  await tasks.expectOpenTitles(['Confirm worktop order', 'Choose cupboard handles']);
});

test('dragging reorders tasks', async ({ app, tasks }) => {
  await tasks.launch();
  await app.choose('Kitchen');
  await tasks.sortBy('Manual');
  await app.dragRow(app.getCard('Confirm worktop order'), 100);
  await tasks.expectOpenTitles(['Choose cupboard handles', 'Confirm worktop order']);
});

test('a task turns overdue while the screen is open', async ({ app, tasks, page }) => {
  await tasks.launch({ time: '2027-01-08T15:57:00Z' });
  await tasks.sortBy('Priority');
  await expect(app.getCard('Send revised budget')).not.toContainText('Overdue');
  await page.clock.fastForward('04:00');
  await expect(app.getCard('Send revised budget')).toContainText('Overdue');
});

test('Undo reopens a completed task', async ({ app, tasks }) => {
  await tasks.launch();
  await tasks.toggleTask('Send revised budget');
  await app.press('Undo');
  await expect(tasks.getCheckbox('Send revised budget')).not.toBeChecked();
});

test('a task whose completion fails stays in the list', async ({ app, tasks, page }) => {
  await tasks.launch();
  await app.setControls({ isDiskFull: true });
  await tasks.getCheckbox('Send revised budget').click();
  await expect(page.getByRole('status')).toContainText('Couldn’t save');
  await expect(tasks.getCheckbox('Send revised budget')).not.toBeChecked();
});

test('a task reopens from the completed list', async ({ app, tasks }) => {
  await tasks.launch();
  await tasks.chooseOption('Completed tasks');
  await tasks.toggleTask('Renew the domain');
  await app.press('Back');
  await expect(tasks.getCheckbox('Renew the domain')).not.toBeChecked();
});

test('Tabs home counts open and overdue tasks', async ({ app }) => {
  await app.launchSample();
  await expect(app.getCard('Work')).toHaveAccessibleName(/4 open tasks/);
  await expect(app.getButton('7 pending · 1 overdue')).toBeVisible();
});

test('today shows the overdue tasks of its Tab', async ({ app, tasks }) => {
  await app.launchSample('Kitchen');
  await tasks.expectOpenTitles(['Confirm worktop order']);
});

test('a search result opens its task', async ({ app, tasks, page }) => {
  await app.launchSample();
  await app.press('Search notes and tasks');
  await page.getByRole('searchbox').fill('cupboard handles');
  await app.press(/Choose cupboard handles/);
  await expect(tasks.titleField).toHaveValue('Choose cupboard handles');
});

test('deleting a Tab says that its tasks go too', async ({ app, page }) => {
  await app.launchSample();
  await app.press('Options for Health');
  await app.pressInSheet('Delete Tab');
  await expect(page.getByRole('dialog')).toContainText('its 1 page and its 1 task');
});
