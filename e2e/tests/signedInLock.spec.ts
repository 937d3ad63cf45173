import { expect, test, TEST_LOGIN } from '../support/syncFixtures';

test.beforeEach(async ({ account, app, lock }) => {
  await account.launch();
  await app.press('Use offline only');
  await app.createTab('Garden');
  await account.openAccount();
  await account.signIn(TEST_LOGIN.email);
  await account.waitUntilSynced();
  await lock.setPasswordSignedIn();
});

test('after a password reset, signing in downloads the notes again', async ({
  account,
  app,
  lock,
}) => {
  await lock.leaveApp('01:00');
  lock.acceptNextPrompt();
  await app.press('Forgot your password?');
  await app.press('Sign out and erase');
  await app.press('Sign in with email');
  await account.signIn(TEST_LOGIN.email);
  await expect(app.getCard('Garden')).toBeVisible();
});

test('a password reset keeps its signed-in wording until the wipe ends', async ({
  app,
  lock,
  page,
}) => {
  await lock.leaveApp('01:00');
  await app.setControls({ blockedSql: 'VACUUM' });
  lock.acceptNextPrompt();
  await app.press('Forgot your password?');
  await app.press('Sign out and erase');
  // The drawer behind the lock shows this once the account is signed out.
  await page.getByText('Notes stay on this device').first().waitFor({ state: 'attached' });
  await expect(app.getHeading('Sign out and erase?')).toBeVisible();
});

test('after a device restore, a new password and sign-in are offered', async ({ app, lock }) => {
  await lock.restoreDevice();
  await app.pressInSheet('Set a new password');
  await lock.submitCreateForm('daisy');
  await expect(app.getButton('Send code')).toBeVisible();
});
