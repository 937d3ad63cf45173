import { expect, test } from '../support/fixtures';

test('acceptance 1: a first Tab appears on Tabs home and shows today as empty', async ({ app }) => {
  await app.launch();
  await app.press('Use offline only');
  await app.createTab('Work');
  await app.openCard('Work');
  await expect(app.getHeading('Friday 8 January')).toBeVisible();
  await expect(app.getHeading('No notes for this day')).toBeVisible();
});

test('Welcome is shown once', async ({ app, page }) => {
  await app.launch();
  await app.press('Use offline only');
  await app.getHeading('Your Tabs').waitFor();
  await page.reload();
  await expect(app.getHeading('Create your first Tab')).toBeVisible();
});

test('a 41-character name is refused and stays in the field', async ({ app, page }) => {
  await app.launchSample();
  await app.press('Add Tab');
  await page.getByLabel('Tab name').fill('a'.repeat(41));
  await app.press('Create Tab');
  await expect(page.getByRole('alert')).toHaveText('Use up to 40 characters. This name has 41.');
  await expect(page.getByLabel('Tab name')).toHaveValue('a'.repeat(41));
});

test('editing a Tab saves its name and colour', async ({ app, page }) => {
  await app.launchSample();
  await app.press('Options for Work');
  await app.pressInSheet('Rename or recolour');
  await page.getByLabel('Tab name').fill('Office');
  await app.choose('Teal');
  await app.pressInSheet('Save');
  await expect(app.getCard('Office').locator('div').first()).toHaveCSS(
    'background-color',
    'rgb(14, 116, 144)',
  );
});

test('dragging reorders Tabs', async ({ app, page }) => {
  await app.launchSample();
  await app.dragRow(app.getCard('Work'), 100);
  await app.press('Open menu');
  await expect(page.getByRole('link', { name: /Work|Journal/ })).toContainText(['Journal', 'Work']);
});

test('Undo restores a deleted Tab', async ({ app }) => {
  await app.launchSample();
  await app.press('Options for Journal');
  await app.pressInSheet('Delete Tab');
  await app.pressInSheet('Move to Trash');
  await expect(app.getCard('Journal')).toBeHidden();
  await app.press('Undo');
  await expect(app.getCard('Journal')).toBeVisible();
});

test.describe('a tap outside the Tab form with a typed name', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.launchSample();
    await app.press('Add Tab');
    await page.getByLabel('Tab name').fill('Garden');
    await app.getButton('Close').click({ position: { x: 20, y: 20 } });
  });

  test('keeps the name after Cancel', async ({ app, page }) => {
    await app.pressInSheet('Cancel');
    await expect(page.getByLabel('Tab name')).toHaveValue('Garden');
  });

  test('closes the form after Discard', async ({ app, page }) => {
    await app.pressInSheet('Discard');
    await expect(page.getByLabel('Tab name')).toBeHidden();
  });
});
