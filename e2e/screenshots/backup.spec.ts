import { mergeTests } from '@playwright/test';
import {
  buildZip,
  editFixtureEntry,
  removeFixtureEntries,
  VERSION_1_ZIP,
} from '../../mobile/test/backupFixture';
import { launchWithRemoteFiles } from '../support/mediaSteps';
import { test as screenshotTest } from '../support/screenshotFixtures';
import { test as syncTest, TEST_LOGIN } from '../support/syncFixtures';

const test = mergeTests(screenshotTest, syncTest);

test('Export and Backup cloud', async ({ app, backups, page, capture }) => {
  await app.launchSample();
  await backups.openScreen('Export backup');
  await capture('backup-export', page.getByRole('group', { name: /Pages$/ }));
  await app.setControls({ freeBytes: 1000 });
  await app.press('Create backup');
  await capture('backup-export-failed', app.getButton('Retry'));
  await app.setControls({ freeBytes: 1e10, notificationPermission: 'denied' });
  await app.press('Back');

  await app.openCard('Backup cloud');
  await capture('backup-cloud', app.getButton('Make first backup'));
  await app.press('Make first backup');
  await app.getButton('Save or share').waitFor();
  await capture('backup-export-ready', app.getButton('Save or share'));
  await backups.receiveBackup();
  await capture('backup-exported', app.getButton('Done'));
  await app.press('Done');
  await capture('backup-cloud-offer', app.getButton('Remind me weekly'));
  await app.pressInSheet('Remind me weekly');
  await capture('backup-cloud-connected', app.getButton('Open Settings'));
  await app.setControls({ isFileCopyBlocked: true });
  await app.press('Back up now');
  await capture('backup-export-progress', page.getByRole('progressbar'));
  await app.press('Back');
  await app.getCard('Backup cloud').scrollIntoViewIfNeeded();
  await capture('backup-settings', app.getCard('Backup cloud'));
});

test('Export with files to download', async ({ account, backups, page, capture }) => {
  await launchWithRemoteFiles(page, account);
  await backups.openScreen('Export backup');
  await capture('backup-export-downloads', page.getByText('will be downloaded first'));
});

test('Restore refusals', async ({ app, backups, page, capture }) => {
  await app.launch();
  await capture('backup-welcome', app.getButton('Restore a backup'));
  await app.press('Restore a backup');
  await capture('backup-restore', app.getButton('Choose a backup'));
  await backups.chooseBackup(VERSION_1_ZIP.slice(0, 1000));
  await capture('backup-restore-truncated', page.getByText('complete zip file'));
  await backups.chooseBackup(buildZip([['notes.txt', 'text']]));
  await capture('backup-restore-foreign', page.getByText('isn’t a Daybinder backup'));
  await backups.chooseBackup(editFixtureEntry('daybinder-backup.json', () => '{"version":2}'));
  await capture('backup-restore-newer', page.getByText('newer version'));
  await app.setControls({ isFileCopyBlocked: true });
  await backups.chooseBackup(VERSION_1_ZIP);
  await capture('backup-restore-checking', page.getByRole('progressbar'));
});

test('Restore while signed in', async ({ app, account, backups, page, capture }) => {
  await account.launchSignedIn(TEST_LOGIN.email);
  await backups.openScreen('Restore backup');
  await backups.chooseBackup(removeFixtureEntries(/\.pdf$/));
  await capture('backup-restore-review', app.getButton('Restore this backup'));
  await app.press('Show');
  await capture('backup-missing-files', app.getHeading('Files left out'));
  await app.pressInSheet('OK');
  await app.press('Restore this backup');
  await capture('backup-restore-confirm', app.getButton('Replace and restore'));
  await app.setControls({ blockedSql: 'INSERT INTO sketchDocs' });
  await app.pressInSheet('Replace and restore');
  await capture('backup-restore-progress', page.getByRole('progressbar'));
});
