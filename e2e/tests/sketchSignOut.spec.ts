import { expect, test, TEST_LOGIN } from '../support/syncFixtures';

for (const action of ['Sign out', 'Delete account']) {
  test(`${action} warns about the draft of a sketch`, async ({ account, app, page }) => {
    await account.launchSignedIn(TEST_LOGIN.email, { sample: 'damagedDraft' });
    await account.openAccount();
    await app.press(action);
    await expect(page.getByRole('dialog')).toContainText('A sketch hasn’t been saved yet');
  });
}
