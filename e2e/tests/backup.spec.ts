import { buildFinderZip, VERSION_1_ZIP } from '../../mobile/test/backupFixture';
import { restartWithoutFiles } from '../support/mediaSteps';
import { expect, rejectPushes, test, TEST_LOGIN } from '../support/syncFixtures';

test('a restore replaces the Tabs with the exported ones', async ({ app, backups, page }) => {
  await backups.launchWithBackup(VERSION_1_ZIP);
  await backups.openScreen('Export backup');
  await app.press('Create backup');
  const { bytes } = await backups.receiveBackup();
  await page.reload();
  await app.createTab('Later');

  await backups.openScreen('Restore backup');
  await backups.chooseBackup(bytes);
  await expect(page.getByRole('group', { name: '2 Tabs' })).toBeVisible();
  await backups.confirmRestore();

  await expect(app.getCard('Kitchen')).toBeVisible();
  await expect(app.getCard('Later')).toBeHidden();
});

test('a restore keeps the replaced Tabs in Trash', async ({ app, backups, page }) => {
  await app.launch();
  await app.press('Use offline only');
  await app.createTab('Later');
  await backups.openScreen('Restore backup');
  await backups.chooseBackup(VERSION_1_ZIP);
  await backups.confirmRestore();
  await app.getCard('Kitchen').waitFor();
  await app.openFromDrawer('Trash');
  await expect(page.getByText('Later', { exact: true })).toBeVisible();
});

test('an exported backup is named by its date', async ({ app, backups }) => {
  await backups.launchWithBackup(VERSION_1_ZIP);
  await backups.openScreen('Export backup');
  await app.press('Create backup');
  expect((await backups.receiveBackup()).name).toBe('Daybinder 2027-01-08.zip');
});

test('Settings shows when the last backup was exported', async ({ app, backups }) => {
  await backups.launchWithBackup(VERSION_1_ZIP);
  await backups.openScreen('Export backup');
  await app.press('Create backup');
  await backups.receiveBackup();
  await app.press('Done');
  await expect(app.getCard('Export backup')).toContainText('Today');
});

test('a file opens after the restore of a backup that Finder zipped again', async ({
  app,
  backups,
  attachments,
}) => {
  await backups.launchWithBackup(buildFinderZip());
  await app.openCard('Kitchen');
  await app.openCard('Quotes');
  await expect(app.getButton('смета.pdf')).toHaveCount(2);
  await app.press('Plan #2 50% (v1).pdf');
  await expect(attachments.getPdfPage(1)).toBeVisible();
});

test('another backup can be chosen after a refusal', async ({ app, backups, page }) => {
  await app.launch();
  await app.press('Restore a backup');
  await backups.chooseBackup(VERSION_1_ZIP.slice(0, VERSION_1_ZIP.length / 2));
  await expect(page.getByText('It isn’t a complete zip file.')).toBeVisible();
  await backups.chooseBackup(VERSION_1_ZIP);
  await expect(app.getHeading('Ready to restore')).toBeVisible();
});

test('Cancel ends an export', async ({ app, backups }) => {
  await backups.launchWithBackup(VERSION_1_ZIP);
  await backups.openScreen('Export backup');
  await app.setControls({ isFileCopyBlocked: true });
  await app.press('Create backup');
  await app.press('Cancel');
  await expect(app.getButton('Create backup')).toBeVisible();
});

test('a kill during a restore leaves the notebook unchanged', async ({
  app,
  backups,
  attachments,
  page,
}) => {
  await app.launch();
  await app.press('Use offline only');
  await app.createTab('Work');
  await backups.openScreen('Restore backup');
  await backups.chooseBackup(VERSION_1_ZIP);
  await app.setControls({ blockedSql: 'INSERT INTO sketchDocs' });
  await backups.confirmRestore();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^7\d$/);

  await page.reload();
  await expect(app.getCard('Work')).toBeVisible();
  await expect(app.getCard('Kitchen')).toBeHidden();
  await expect.poll(() => attachments.countStoredFiles()).toBe(0);
});

test('the weekly reminder opens Backup cloud', async ({ app, backups, page }) => {
  await app.launch();
  await app.press('Use offline only');
  await backups.openScreen('Backup cloud');
  await backups.connectCloud();
  await app.pressInSheet('Remind me weekly');
  await app.press('Back');
  await expect(app.getCard('Backup cloud')).toContainText('Weekly');

  await page.clock.setSystemTime('2027-01-15T18:00:00Z');
  await app.press(/^Reminder: Time to back up/);
  await expect(app.getButton('Back up now')).toBeVisible();
});

test('sign-out with unsynced changes offers a backup first', async ({ app, account, page }) => {
  await account.launchSignedIn(TEST_LOGIN.email);
  await rejectPushes(page);
  await app.createTab('Work');
  await account.openAccount();
  await app.press('Sign out');
  await app.pressInSheet('Back up first');
  await expect(app.getButton('Create backup')).toBeVisible();
});

test('a device restore of the database alone opens the notes', async ({
  app,
  backups,
  lock,
  page,
}) => {
  await backups.launchWithBackup(VERSION_1_ZIP);
  await app.openFromDrawer('Settings');
  await app.openCard('Password');
  await app.pressInSheet('I understand');
  await lock.submitCreateForm();

  await restartWithoutFiles(page);
  await lock.restoreDevice();

  await expect(app.getButton('Set a new password')).toBeVisible();
  await app.pressInSheet('Cancel');
  await app.openCard('Kitchen');
  await app.openCard('Quotes');
  await expect(app.getButton(/^Plan #2 50% \(v1\)\.pdf, not /)).toBeVisible();
});
