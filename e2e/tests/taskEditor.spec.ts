import { expect, test } from '../support/fixtures';

test('a new task is listed with its fields', async ({ app, tasks, page }) => {
  await tasks.launch();
  await app.press('Add task');
  await tasks.titleField.fill('Water the plants');
  await tasks.chooseInRow('Tab', 'Journal');
  await tasks.chooseInRow('Due date', 'Tomorrow');
  await page.getByRole('switch', { name: 'All day' }).click();
  await page.getByLabel('Time', { exact: true }).fill('18:30');
  await app.openCard('Repeat');
  await app.pressInSheet('Done');
  await app.choose('High');
  await app.press('Save');
  await expect(app.getCard('Water the plants')).toHaveAccessibleName(
    'Water the plants Journal · Tomorrow 18:30 Repeats High priority',
  );
});

for (const [length, message] of [
  [0, 'Give this task a title.'],
  [201, 'Use up to 200 characters. This title has 201.'],
] as const) {
  test(`a title of ${length} characters is refused and the form is kept`, async ({
    app,
    tasks,
    page,
  }) => {
    await tasks.launch();
    await app.press('Add task');
    await tasks.titleField.fill('a'.repeat(length));
    await page.getByRole('textbox', { name: 'Notes' }).fill('Kept');
    await app.press('Save');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue('Kept');
  });
}

test('Add task in the Page editor links the page', async ({ app }) => {
  await app.launchSample('Work', 'Vendor call');
  await app.press('More actions');
  await app.pressInSheet('Add task');
  await expect(app.getCard('Linked page')).toContainText('Vendor call');
});

test('a linked page that was deleted shows as deleted', async ({ app, tasks }) => {
  await tasks.launch();
  await app.openCard('Tidy the shared drive');
  await expect(app.getCard('Linked page')).toContainText('Page deleted');
});

test.describe('a stored monthly task', () => {
  test.beforeEach(async ({ app, tasks }) => {
    await tasks.launch();
    await app.openCard('File expenses');
  });

  test('an interval of 100 is refused', async ({ app, page }) => {
    await app.openCard('Repeat');
    await page.getByLabel('Months between repeats').fill('100');
    await expect(page.getByRole('alert')).toHaveText('Enter a whole number from 1 to 99.');
    await expect(app.getButton('Done')).toBeDisabled();
  });

  test('the next date follows the interval', async ({ app, page }) => {
    await app.openCard('Repeat');
    await page.getByLabel('Months between repeats').fill('3');
    await app.pressInSheet('Done');
    await expect(page.getByText('After this one: Friday 30 April')).toBeVisible();
  });

  test('the page picker searches page text', async ({ app, page }) => {
    await app.openCard('Linked page');
    await page.getByRole('searchbox').fill('harbour');
    await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(1);
    await app.choose(/^New year/);
    await expect(app.getCard('Linked page')).toContainText('New year');
  });

  test('Cancel in the discard dialog keeps the edit', async ({ app, tasks }) => {
    await tasks.titleField.fill('File receipts');
    await app.press('Close');
    await app.pressInSheet('Cancel');
    await expect(tasks.titleField).toHaveValue('File receipts');
  });

  test('Discard leaves the task unchanged', async ({ app, tasks }) => {
    await tasks.titleField.fill('File receipts');
    await app.press('Close');
    await app.pressInSheet('Discard');
    await expect(app.getCard('File expenses')).toBeVisible();
  });

  test('a failed save keeps the edit', async ({ app, tasks, page }) => {
    await tasks.titleField.fill('File receipts');
    await app.setControls({ isDiskFull: true });
    await app.press('Save');
    await expect(page.getByRole('status')).toContainText('Couldn’t save');
    await expect(tasks.titleField).toHaveValue('File receipts');
  });

  test('completing passes the unsaved edit to the successor', async ({ app, tasks }) => {
    await tasks.titleField.fill('File receipts');
    await tasks.getCheckbox('File expenses').click();
    await expect(app.getCard('File receipts')).toContainText('28 Feb');
  });

  test('deleting this one creates the next occurrence', async ({ app }) => {
    await app.press('Delete task');
    await app.pressInSheet('Delete this one');
    await expect(app.getCard('File expenses')).toContainText('28 Feb');
  });

  test('deleting all future creates no next occurrence', async ({ app, page }) => {
    await app.press('Delete task');
    await app.pressInSheet('Delete all future');
    await expect(page.getByText('6 pending', { exact: true })).toBeVisible();
  });

  test('Trash restores a deleted series', async ({ app }) => {
    await app.press('Delete task');
    await app.pressInSheet('Delete all future');
    await app.openFromDrawer('Trash');
    await app.press('Restore File expenses');
    await app.press('Back');
    await expect(app.getCard('File expenses')).toContainText('31 Jan');
  });
});
