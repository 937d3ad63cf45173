import { mergeTests } from '@playwright/test';
import { test as screenshotTest } from '../support/screenshotFixtures';
import { test as syncTest, TEST_LOGIN } from '../support/syncFixtures';

const test = mergeTests(screenshotTest, syncTest);

test('Lock reset with an account', async ({ account, app, lock, page, capture }) => {
  await account.launchSignedIn(TEST_LOGIN.email);
  await lock.setPasswordSignedIn();
  await lock.leaveApp('01:00');
  lock.acceptNextPrompt();
  await app.press('Forgot your password?');
  await capture('lock-forgot-account', page.getByText('No notes will be lost.'));
  await app.setControls({ isDiskFull: true });
  await app.press('Sign out and erase');
  await capture('lock-forgot-failed', page.getByText(/Couldn’t erase/));
});
