import { test } from '../support/screenshotFixtures';

test('Lock settings', async ({ app, lock, page, capture }) => {
  await app.launch({ sample: 'default', controls: { hasNoBiometrics: true } });
  await app.openFromDrawer('Settings');
  await app.openCard('Password');
  await capture('lock-offline-warning', app.getButton('I understand'));
  await app.pressInSheet('I understand');
  await lock.fillNewPassword('abc');
  await app.press('Set password');
  await capture('lock-create', page.getByText('Use at least 4 characters.'));
  await lock.submitCreateForm();
  await capture('lock-settings', lock.biometricsSwitch);
  await lock.biometricsSwitch.click();
  await capture('lock-no-biometrics', app.getButton('Open Settings'));
  await app.pressInSheet('Cancel');
  await app.openCard('Lock after');
  await capture('lock-timeout', page.getByRole('radio', { name: 'Immediately' }));
});

test('Changing and removing the password', async ({ app, lock, page, capture }) => {
  await lock.launchWithPassword();
  await app.openCard('Password');
  await capture('lock-password-menu', app.getButton('Change password'));
  await app.pressInSheet('Change password');
  await capture('lock-change', page.getByLabel('Current password'));
  await page.keyboard.press('Escape');
  await app.openCard('Password');
  await app.pressInSheet('Remove password');
  await page.getByLabel('Current password').fill('wrong');
  await app.press('Remove password');
  await capture('lock-remove', page.getByText('That isn’t your current password.'));
});

test('Lock screen', async ({ app, lock, page, capture }) => {
  await lock.launchWithPassword();
  lock.acceptNextPrompt();
  await lock.biometricsSwitch.click();
  await app.setLifecycleState('background');
  await capture('lock-app-switcher', page.locator('body'));
  await lock.leaveApp('01:00');
  await capture('lock', app.getButton('Unlock with biometrics'));
  await lock.failAttempts(1);
  await app.press('Forgot your password?');
  await capture('lock-errors', page.getByText(/first confirm/));
  lock.acceptNextPrompt();
  await app.press('Forgot your password?');
  await capture('lock-forgot', app.getHeading('You will lose'));
  await app.press('Cancel');
  await lock.failAttempts(4);
  await capture('lock-backoff', page.getByText(/Too many tries/), { isClockPaused: true });
});

test('Lock without its secure storage', async ({ app, lock, page, capture }) => {
  await lock.launchWithPassword();
  await page.evaluate(() => localStorage.setItem('secureStorage.lock', 'invalid'));
  await page.reload();
  await capture('lock-unreadable', app.getButton('Retry'));
  await lock.restoreDevice();
  await capture('lock-restored-device', app.getButton('Set a new password'));
});
