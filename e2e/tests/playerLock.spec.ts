import { launchWithRemoteFiles } from '../support/mediaSteps';
import { expect, test } from '../support/syncFixtures';

test('a recording whose download ends behind the Lock screen does not play', async ({
  account,
  app,
  audio,
  context,
  lock,
  page,
}) => {
  await launchWithRemoteFiles(page, account);
  await lock.setPasswordSignedIn();
  await page.reload();
  await lock.unlockApp();
  await app.openCard('Work');
  await app.openCard('Quarterly planning');
  await context.setOffline(true);
  await app.press('Launch jingle, not on this device');
  await app.getButton('Retry').waitFor();
  await lock.leaveApp('01:00');
  await context.setOffline(false);
  await expect(audio.element).toHaveJSProperty('paused', true);
});
