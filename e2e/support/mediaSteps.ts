import type { Page } from '@playwright/test';
import { TEST_LOGIN } from '../../dev/mockServer/routes';
import type { AccountDriver } from './AccountDriver';

/** Restarts the app with its database but no files, as after a device restore. */
export async function restartWithoutFiles(page: Page) {
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry('documents', { recursive: true });
  });
  await page.reload();
}

/** Opens Tabs home on cellular, with a sample whose files are on the server only. */
export async function launchWithRemoteFiles(page: Page, account: AccountDriver) {
  await account.launchSignedIn(TEST_LOGIN.email, {
    sample: 'default',
    controls: { isCellular: true },
  });
  await restartWithoutFiles(page);
  await account.waitUntilSynced();
}
