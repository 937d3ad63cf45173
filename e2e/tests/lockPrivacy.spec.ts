import { expect, test } from '../support/fixtures';
import { buildRotatedJpegFile } from '../support/testFiles';

test('a screen reader finds only the Lock screen', async ({ app, lock, page }) => {
  await lock.launchWithPassword();
  await app.openCard('Privacy');
  await lock.leaveApp('01:00');
  await expect(page.getByRole('heading')).toHaveText(['Daybinder is locked']);
  await expect(page.getByRole('button')).toHaveText(['', 'Unlock', 'Forgot your password?']);
  await expect(page.getByRole('status')).toHaveCount(0);
});

test('the Tab key stays on the Lock screen', async ({ lock, page }) => {
  await lock.launchWithPassword();
  await lock.leaveApp('01:00');
  await expect(lock.passwordField).toBeFocused();
  for (let index = 0; index < 6; index++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
});

test('text in a sheet survives the lock', async ({ app, lock, page }) => {
  await lock.launchLocked();
  await lock.unlockApp();
  await app.press('Add Tab');
  await page.getByLabel('Tab name').fill('Garden');
  await lock.leaveApp('01:00');
  await lock.unlockApp();
  await app.pressInSheet('Create Tab');
  await expect(app.getCard('Garden')).toBeVisible();
});

test('keys that are pressed while locked do not reach the open page', async ({
  editor,
  lock,
  page,
}) => {
  await lock.launchWithPassword();
  await page.evaluate(() => window.preview.pressQuickAction?.());
  await expect(editor.body).toBeFocused();
  await editor.type('gate 42');
  await lock.leaveApp('01:00');
  await expect(lock.passwordField).toBeFocused();
  await editor.type('extra');
  await lock.unlockApp();
  expect(await editor.readLines()).toEqual(['gate 42']);
});

test('a quick action waits for the unlock', async ({ editor, lock, page }) => {
  await lock.launchWithPassword();
  await lock.leaveApp('01:00');
  await page.evaluate(() => window.preview.pressQuickAction?.());
  await lock.failAttempts(1);
  await expect(page.getByTitle('Page editor')).toHaveCount(0);
  await lock.unlockApp();
  await expect(editor.body).toBeVisible();
});

test('a share waits for the unlock and shows no Tab names', async ({
  app,
  attachments,
  lock,
  page,
}) => {
  await lock.launchLocked();
  await attachments.shareIn({ text: 'Shared text' });
  await lock.failAttempts(1);
  await expect(page.getByText('Journal')).toHaveCount(0);
  await lock.unlockApp();
  await expect(app.getHeading('Add to Daybinder')).toBeVisible();
});

test('a reminder is neutral, and its task opens after the unlock', async ({
  app,
  lock,
  page,
  tasks,
}) => {
  await lock.launchWithPassword();
  await lock.leaveApp('01:00');
  await page.clock.setSystemTime('2027-01-08T16:00:00Z');
  await app.press('Reminder: You have a task due. Due at 16:00');
  await expect(tasks.titleField).toHaveCount(0);
  await lock.unlockApp();
  await expect(tasks.titleField).toHaveValue('Send revised budget');
});

test('with a timeout of 0, 20 s in the photo picker keeps the text and attaches the photo', async ({
  app,
  editor,
  lock,
  page,
}) => {
  await lock.launchWithPassword();
  await app.openCard('Lock after');
  await app.choose('Immediately');
  await expect(app.getCard('Lock after')).toContainText('Immediately');
  await page.evaluate(() => window.preview.pressQuickAction?.());
  await expect(editor.body).toBeFocused();
  await editor.type('gate 42');
  await app.press('Done');
  const fileChooserEvent = page.waitForEvent('filechooser');
  await app.press('Add attachment');
  await app.pressInSheet('Choose photos');
  const fileChooser = await fileChooserEvent;

  await lock.leaveApp('00:20');
  await fileChooser.setFiles(await buildRotatedJpegFile(page, 'Shelf.jpg'));

  await expect(app.getButton('Shelf.jpg')).toBeVisible();
  expect(await editor.readLines()).toEqual(['gate 42']);
});

test('leaving the app clears a typed password', async ({ lock }) => {
  await lock.launchLocked();
  await lock.passwordField.fill('tul');
  await lock.leaveApp('00:01');
  await expect(lock.passwordField).toBeEmpty();
});
