import { expect, test, TEST_LOGIN } from '../support/syncFixtures';

test.beforeEach(async ({ account, audio }) => {
  await account.launchSignedIn(TEST_LOGIN.email, { sample: 'default' });
  await audio.startRecordingAndReturnHome();
  await account.openAccount();
});

for (const action of ['Sign out', 'Delete account']) {
  test(`${action} warns about the recording in progress`, async ({ app, page }) => {
    await app.press(action);
    await expect(page.getByRole('dialog')).toContainText('A recording hasn’t been saved yet');
  });
}

test('signing out ends the recording', async ({ app, audio }) => {
  await app.press('Sign out');
  await app.pressInSheet(/sign out/i);
  await expect(app.getButton('Use offline only')).toBeVisible();
  await expect(audio.bar).toBeHidden();
});
