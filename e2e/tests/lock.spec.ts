import { expect, test } from '../support/fixtures';
import { PASSWORD } from '../support/LockDriver';

test('acceptance 8: five wrong passwords block input for 30 s, then the correct one opens the app', async ({
  app,
  lock,
  page,
}) => {
  await lock.launchLocked();
  await lock.failAttempts(5);
  await expect(page.getByText(/Try again in 0:(30|2\d)/)).toBeVisible();
  await expect(lock.passwordField).not.toBeEditable();
  await expect(app.getButton('Unlock')).toBeDisabled();
  await page.clock.fastForward('00:30');
  await lock.unlockApp();
  await expect(app.getHeading('Your Tabs')).toBeVisible();
});

test('a repeated password that differs is refused', async ({ app, lock, page }) => {
  await lock.openCreateForm();
  await lock.fillNewPassword('tulip', 'tulips');
  await app.press('Set password');
  await expect(page.getByText('The two passwords don’t match.')).toBeVisible();
});

test('a changed password unlocks the app', async ({ app, lock, page }) => {
  await lock.launchWithPassword();
  await app.openCard('Password');
  await app.pressInSheet('Change password');
  await page.getByLabel('Current password').fill(PASSWORD);
  await lock.fillNewPassword('daisy');
  await app.pressInSheet('Change password');
  await lock.leaveApp('01:00');
  await lock.unlockApp('daisy');
  await expect(app.getHeading('Settings')).toBeVisible();
});

test('biometrics unlock the app at launch', async ({ app, lock, page }) => {
  await lock.launchWithPassword();
  lock.acceptNextPrompt();
  await lock.biometricsSwitch.click();
  await expect(lock.biometricsSwitch).toBeChecked();
  lock.acceptNextPrompt();
  await page.reload();
  await expect(app.getHeading('Your Tabs')).toBeVisible();
});

test('a reset needs device authentication', async ({ app, lock, page }) => {
  await lock.launchLocked();
  await app.press('Forgot your password?');
  await expect(page.getByText(/first confirm that this device is yours/)).toBeVisible();
});

test('a reset erases the notes and returns to Welcome', async ({ app, lock }) => {
  await lock.launchLocked();
  lock.acceptNextPrompt();
  await app.press('Forgot your password?');
  await app.press('Erase everything');
  await app.press('Use offline only');
  await expect(app.getHeading('Create your first Tab')).toBeVisible();
});

test('after a device restore, the notes open and a new password can be set', async ({
  app,
  lock,
}) => {
  await lock.launchWithPassword();
  await lock.restoreDevice();
  await app.pressInSheet('Set a new password');
  await app.pressInSheet('I understand');
  await lock.submitCreateForm('daisy');
  await lock.leaveApp('01:00');
  await lock.unlockApp('daisy');
  await expect(app.getCard('Work')).toBeVisible();
});
