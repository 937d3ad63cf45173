import type { Browser } from '@playwright/test';
import { TEST_LOGIN } from '../../dev/mockServer/routes';
import { AccountDriver } from './AccountDriver';
import { AppDriver } from './AppDriver';

/** Opens the sample task "File expenses" in `app`, then deletes it on a second device. */
export async function deleteOpenTaskRemotely(
  app: AppDriver,
  browser: Browser,
  mockServerUrl: string,
) {
  const server = { url: mockServerUrl, readCode: () => Promise.resolve(TEST_LOGIN.code) };
  const otherApp = new AppDriver(await browser.newPage());
  await new AccountDriver(app, server).launchSignedIn(TEST_LOGIN.email, { sample: 'default' });
  await new AccountDriver(otherApp, server).launchSignedIn(TEST_LOGIN.email);
  for (const device of [app, otherApp]) {
    await device.press(/pending/);
    await device.openCard('File expenses');
  }
  await otherApp.press('Delete task');
  await otherApp.press('Delete all future');
  await app.page.getByText('deleted on another device').waitFor();
  await otherApp.page.close();
}
