import { mergeTests } from '@playwright/test';
import {
  addFixtureEntry,
  buildZip,
  editFixtureEntry,
  FIXTURE_PDF_PATH,
  removeFixtureEntries,
  VERSION_1_ZIP,
} from '../../mobile/test/backupFixture';
import { launchWithRemoteFiles } from '../support/mediaSteps';
import { test as screenshotTest } from '../support/screenshotFixtures';
import { test as syncTest, TEST_LOGIN } from '../support/syncFixtures';

const test = mergeTests(screenshotTest, syncTest);

const REFUSALS: [name: string, zip: Uint8Array, expectedText: string][] = [
  ['truncated', VERSION_1_ZIP.slice(0, 1000), 'complete zip file'],
  ['foreign', buildZip([['notes.txt', 'text']]), 'isn’t a Daybinder backup'],
  ['nested', buildZip([['Daybinder.zip', VERSION_1_ZIP]]), 'holds another zip'],
  ['several', addFixtureEntry('old/daybinder-backup.json'), 'more than one backup'],
  ['unsafe-path', addFixtureEntry('../a.txt'), 'outside its own folder'],
  ['newer', editFixtureEntry('daybinder-backup.json', () => '{"version":2}'), 'newer version'],
  ['missing-part', removeFixtureEntries(/^data\/page/), 'is incomplete'],
  ['invalid-part', addFixtureEntry('data/page-0001.json'), 'is damaged'],
  ['changed-file', addFixtureEntry(FIXTURE_PDF_PATH), 'has changed'],
];

test('Export', async ({ app, backups, page, capture }) => {
  await app.launchSample();
  await backups.openScreen('Export backup');
  await capture('backup-export', page.getByRole('group', { name: /Pages$/ }));
  await app.setControls({ freeBytes: 1000 });
  await app.press('Create backup');
  await capture('backup-export-failed', app.getButton('Retry'));
});

test('Backup cloud', async ({ app, backups, page, capture }) => {
  await app.launch({ sample: 'default', controls: { notificationPermission: 'denied' } });
  await backups.openScreen('Backup cloud');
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

test('Export during the first download', async ({ app, account, backups, page, capture }) => {
  await page.route('**/sync/pull*', (route) => route.abort());
  await account.launch();
  await app.press('Sign in with email');
  await account.signIn(TEST_LOGIN.email);
  await backups.openScreen('Export backup');
  await app.press('Create backup');
  await capture('backup-export-partial', page.getByText('hasn’t finished downloading'));
});

test('Restore refusals', async ({ app, backups, page, capture }) => {
  await app.launch();
  await capture('backup-welcome', app.getButton('Restore a backup'));
  await app.press('Restore a backup');
  await capture('backup-restore', app.getButton('Choose a backup'));
  for (const [name, zip, expectedText] of REFUSALS) {
    await backups.chooseBackup(zip);
    await capture(`backup-restore-${name}`, page.getByText(expectedText));
  }
  await app.setControls({ isZipEncrypted: true });
  await backups.chooseBackup(VERSION_1_ZIP);
  await capture('backup-restore-encrypted', page.getByText('has a password'));
  await app.setControls({ isFileUnreadable: true });
  await backups.chooseBackup(VERSION_1_ZIP);
  await capture('backup-restore-unreadable', page.getByText('couldn’t be opened'));
  await app.setControls({ isFileUnreadable: false, freeBytes: 1000 });
  await backups.chooseBackup(VERSION_1_ZIP);
  await capture('backup-restore-no-storage', page.getByText('Free up at least'));
  await app.setControls({ freeBytes: 1e10, isFileCopyBlocked: true });
  await backups.chooseBackup(VERSION_1_ZIP);
  await capture('backup-restore-checking', page.getByRole('progressbar'));
});

test('Restore failures', async ({ app, backups, page, capture }) => {
  await app.launchSample();
  await backups.openScreen('Restore backup');
  await backups.chooseBackup(VERSION_1_ZIP);
  await app.setControls({ failingSql: 'INSERT INTO sketchDocs' });
  await backups.confirmRestore();
  await capture('backup-restore-failed', page.getByText('Something went wrong'));
  await backups.chooseBackup(VERSION_1_ZIP);
  await app.getHeading('Ready to restore').waitFor();
  await app.setControls({ isDiskFull: true });
  await backups.confirmRestore();
  await capture('backup-restore-disk-full', page.getByText('run out of storage'));
});

test('Restore while recording', async ({ app, audio, backups, page, capture }) => {
  await app.launchSample('Work', 'Vendor call');
  await audio.startRecordingFromMenu();
  await app.press('Pause recording');
  const drawerControl = app.getButton('Open menu').or(page.getByRole('link', { name: 'Settings' }));
  while (!(await drawerControl.isVisible())) await app.press('Back');
  await backups.openScreen('Restore backup');
  await backups.chooseBackup(VERSION_1_ZIP);
  await capture('backup-restore-recording', page.getByText('Stop the recording'));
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
