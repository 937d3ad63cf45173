// Two devices and the Go server.
import { listZipEntries, VERSION_1_ZIP } from '../../mobile/test/backupFixture';
import { BackupDriver } from '../support/BackupDriver';
import { expect, test as syncTest, type Device } from '../support/syncFixtures';

/** The phone has restored the fixture. The tablet has its rows and, on cellular, none of its files. */
const test = syncTest.extend<{ tablet: Device & { backups: BackupDriver } }>({
  tablet: async ({ openDevice, email }, use) => {
    const phone = await openDevice();
    const phoneBackups = new BackupDriver(phone.app);
    await phone.account.launchSignedIn(email);
    await phoneBackups.openScreen('Restore backup');
    await phoneBackups.chooseBackup(VERSION_1_ZIP);
    await phoneBackups.confirmRestore();
    await expect(phone.app.getCard('Kitchen')).toBeVisible();
    await phone.account.waitUntilSynced();

    const tablet = await openDevice();
    const backups = new BackupDriver(tablet.app);
    await tablet.account.launchSignedIn(email, { controls: { isCellular: true } });
    await backups.openScreen('Export backup');
    await use({ ...tablet, backups });
  },
});

function listFileContents(zip: Uint8Array) {
  return listZipEntries(zip)
    .filter(([path]) => path.startsWith('attachments/'))
    .map(([, content]) => Buffer.from(content).toString('base64'))
    .sort();
}

test('an export downloads the files that another device restored', async ({ tablet }) => {
  await tablet.app.press('Create backup');
  const { bytes } = await tablet.backups.receiveBackup();
  expect(listFileContents(bytes)).toEqual(listFileContents(VERSION_1_ZIP));
});

test('an offline export names the files that it could not download', async ({ tablet }) => {
  await tablet.context.setOffline(true);
  await tablet.app.press('Create backup');
  await tablet.app.press('Show');
  await expect(tablet.page.getByText('Plan #2 50% (v1).pdf')).toBeVisible();
});

test('a restore downloads the files that its backup lacks', async ({ tablet }) => {
  const { app, backups, context, page } = tablet;
  await context.setOffline(true);
  await app.press('Create backup');
  const incompleteBackup = await backups.receiveBackup();
  await context.setOffline(false);
  await page.reload();
  await backups.openScreen('Restore backup');
  await backups.chooseBackup(incompleteBackup.bytes);
  await expect(app.getButton('Restore this backup')).toBeVisible();
  await expect(page.getByText('in this backup.')).toBeHidden();
});
