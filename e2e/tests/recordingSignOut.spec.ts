import { expect, test, TEST_LOGIN } from '../support/syncFixtures';

test.beforeEach(async ({ account, app, audio }) => {
  await account.launchSignedIn(TEST_LOGIN.email, { sample: 'default' });
  await audio.startRecordingAndReturnHome();
  await account.openAccount();
  await app.press('Sign out');
});

test('signing out warns about the recording in progress', async ({ page }) => {
  await expect(page.getByRole('dialog')).toContainText('A recording hasn’t been saved yet');
});

test('signing out ends the recording', async ({ app, audio }) => {
  await app.pressInSheet(/sign out/i);
  await expect(app.getButton('Use offline only')).toBeVisible();
  await expect(audio.bar).toBeHidden();
});
