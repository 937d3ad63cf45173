// The specs of the editor, attachments, sketches, recordings and tasks cover their own writes.
import { VERSION_1_ZIP } from '../../mobile/test/backupFixture';
import { expect, test, TEST_LOGIN } from '../support/syncFixtures';

const WRITE_FAILED = 'Couldn’t save that change. Free up some storage and try again.';
const DEVICE_FAILURE = 'Couldn’t finish on this device. Free up some storage and try again.';

test.describe('offline only', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchSample();
    await app.getCard('Work').waitFor();
    await app.setControls({ isDiskFull: true });
  });

  test('the app launches and shows a page', async ({ app, editor }) => {
    await app.launch({ controls: { isDiskFull: true } });
    await app.openCard('Work');
    await app.openCard('Vendor call');
    await expect(editor.title).toHaveValue('Vendor call');
  });

  test('the name of a new Tab stays in its field', async ({ app, page }) => {
    await app.press('Add Tab');
    await page.getByLabel('Tab name').fill('Garden');
    await app.press('Create Tab');
    await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(WRITE_FAILED);
    await expect(page.getByLabel('Tab name')).toHaveValue('Garden');
  });

  test('shared text stays on screen', async ({ app, attachments, page }) => {
    await attachments.shareIn({ text: 'Stretch twice a day' });
    await app.press('Add to Work');
    await expect(page.getByRole('alert')).toHaveText(WRITE_FAILED);
    await expect(page.getByText('Stretch twice a day')).toBeVisible();
  });

  test('a page that cannot be deleted stays in its day', async ({ app, page }) => {
    await app.openCard('Work');
    await app.openCard('Vendor call');
    await app.press('More actions');
    await app.pressInSheet('Delete page');
    await expect(page.getByRole('status')).toHaveText(WRITE_FAILED);
    await expect(app.getCard('Vendor call')).toBeVisible();
  });

  test('Trash keeps its items', async ({ app, page }) => {
    await app.openFromDrawer('Trash');
    await app.press('Empty Trash');
    await app.pressInSheet('Delete forever');
    await expect(page.getByRole('status')).toHaveText(WRITE_FAILED);
    await expect(app.getCard('Old agenda')).toBeVisible();
  });

  test('a setting keeps its value', async ({ app, page }) => {
    await app.openFromDrawer('Settings');
    await app.openCard('Appearance');
    await app.choose('Dark');
    await expect(page.getByRole('status')).toHaveText(WRITE_FAILED);
    await expect(app.getCard('Appearance')).not.toContainText('Dark');
  });

  test('an export says how much storage it needs', async ({ app, backups, page }) => {
    await backups.openScreen('Export backup');
    await app.press('Create backup');
    await expect(page.getByText(/Free up at least/)).toBeVisible();
  });

  test('a restore says how much storage it needs', async ({ backups, page }) => {
    await backups.openScreen('Restore backup');
    await backups.chooseBackup(VERSION_1_ZIP);
    await expect(page.getByText(/Free up at least/)).toBeVisible();
  });
});

test('a sign-in names the cause', async ({ app, account, page }) => {
  await account.launch();
  await app.press('Sign in with email');
  await app.setControls({ isDiskFull: true });
  await account.signIn(TEST_LOGIN.email);
  await expect(page.getByText(DEVICE_FAILURE)).toBeVisible();
});

test.describe('signed in', () => {
  test.beforeEach(async ({ app, account }) => {
    await account.launchSignedIn(TEST_LOGIN.email);
    await app.setControls({ isDiskFull: true });
  });

  test('sync names the cause, and resumes once there is space', async ({ app, account }) => {
    await app.setLifecycleState('active');
    await expect(account.getStatus('Sync needs free storage')).toBeVisible();
    await app.setControls({ isDiskFull: false });
    await account.waitUntilSynced();
  });

  test('a sign-out names the cause', async ({ app, account, page }) => {
    await account.openAccount();
    await app.press('Sign out');
    await app.pressInSheet('Sign out');
    await expect(page.getByText(DEVICE_FAILURE)).toBeVisible();
  });
});
