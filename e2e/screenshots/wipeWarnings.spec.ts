import { mergeTests } from '@playwright/test';
import { test as screenshotTest } from '../support/screenshotFixtures';
import { test as syncTest, TEST_LOGIN } from '../support/syncFixtures';

const test = mergeTests(screenshotTest, syncTest);

test('unsaved recording and sketch', async ({ account, app, audio, capture, lock, page }) => {
  const warning = page.getByText('A recording hasn’t been saved yet');
  await account.launchSignedIn(TEST_LOGIN.email, { sample: 'damagedDraft' });
  await page.evaluate(() => window.preview.pressQuickAction?.());
  await audio.startRecordingFromMenu();
  await app.press('Pause recording');
  while (!(await app.getButton(/^Sync: /).isVisible())) await app.press('Back');
  await lock.setPasswordSignedIn();
  await app.openCard(TEST_LOGIN.email);
  await app.press('Sign out');
  await capture('wipe-warning-sign-out', warning);
  await app.pressInSheet('Cancel');
  await app.press('Delete account');
  await capture('wipe-warning-delete-account', warning);
  await app.pressInSheet('Cancel');
  await lock.leaveApp('01:00');
  lock.acceptNextPrompt();
  await app.press('Forgot your password?');
  await capture('wipe-warning-lock', page.getByText('1 unsaved sketch'));
});
