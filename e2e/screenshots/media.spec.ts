import { mergeTests } from '@playwright/test';
import { AccountDriver } from '../support/AccountDriver';
import { AppDriver } from '../support/AppDriver';
import { launchWithRemoteFiles } from '../support/mediaSteps';
import { test as screenshotTest } from '../support/screenshotFixtures';
import { test as syncTest, TEST_LOGIN } from '../support/syncFixtures';
import { buildTextFile } from '../support/testFiles';

const test = mergeTests(screenshotTest, syncTest);

test('uploads', async ({ app, account, capture, context, mockServer, page }) => {
  await account.launch({ sample: 'default', controls: { heldTransferBytes: 1500 } });
  await account.openAccount();
  await account.signIn(TEST_LOGIN.email);
  await app.openCard('Work');
  await app.openCard('Quarterly planning');
  await app
    .getButton('Forecast.pdf, uploading')
    .evaluate((tile) => tile.scrollIntoView({ block: 'nearest' }));
  await capture('media-uploading', app.getButton('Forecast.pdf, uploading'));

  await context.setOffline(true);
  await capture('media-upload-queued', app.getButton('Forecast.pdf, waiting to upload'));
  await app.setControls({ heldTransferBytes: Infinity });
  mockServer.setFault({ status: 413, pathPrefix: '/media' });
  await context.setOffline(false);
  await capture('media-upload-failed', app.getButton('Launch jingle, upload failed'));
  await page.reload();
  await account.openAccount();
  await capture('media-account-failed', app.getButton('Retry'));
});

test.describe('a failed upload', () => {
  test.beforeEach(async ({ app, account }) => {
    await account.launchSignedIn(TEST_LOGIN.email, { sample: 'default' });
    await app.openCard('Work');
    await app.openCard('Vendor call');
  });

  test('to a full account', async ({ attachments, capture, page }) => {
    const error = { code: 'quota_exceeded', message: 'media must total at most 10 GB' };
    await page.route('**/media/*', (route) => route.fulfill({ status: 413, json: { error } }));
    await attachments.pickFiles([buildTextFile('Notes.txt', 'text')]);
    await capture('media-upload-account-full', page.getByText('Your account is full'));
  });

  test('after every retry', async ({ attachments, capture, mockServer, page }) => {
    mockServer.setFault({ status: 500, pathPrefix: '/media' });
    await attachments.pickFiles([buildTextFile('Notes.txt', 'text')]);
    const banner = page.getByText('Your files are safe on this device');
    while (!(await banner.isVisible())) await page.clock.fastForward(1000);
    await capture('media-upload-retries-exhausted', banner);
  });
});

test('downloads', async ({ app, account, capture, context, mockServer, page }) => {
  await launchWithRemoteFiles(page, account);
  await account.openAccount();
  await capture('media-account', page.getByText('On this device', { exact: true }));
  await page.reload();
  await app.openCard('Work');
  await capture('media-card', app.getCard('Quarterly planning'));
  await app.openCard('Quarterly planning');

  await app.setControls({ heldTransferBytes: 12_000 });
  await app.press('Whiteboard.jpg, not on this device');
  await capture('media-photo-downloading', page.getByText(/^[1-9]\d*% of/));
  await app.press('Back');
  await capture('media-strip-downloading', app.getButton('Whiteboard.jpg, downloading'));
  await app.setControls({ heldTransferBytes: 200_000 });
  await app.press('Launch jingle, not on this device');
  await capture('media-downloading', page.getByText(/^[1-9]\d*% of/));
  await app.press('Cancel');
  await capture('media-download-cancelled', app.getButton('Download'));

  await app.setControls({ isDiskFull: true });
  await app.press('Download');
  await capture('media-download-disk-full', app.getHeading('Not enough storage'));
  await app.setControls({ isDiskFull: false });
  mockServer.setFault({ status: 500, pathPrefix: '/media' });
  await app.press('Retry');
  await capture('media-download-failed', app.getHeading('Couldn’t download this'));
  await page.route('**/media/*', (route) => route.fulfill({ status: 404 }));
  await app.press('Retry');
  await capture('media-download-unavailable', app.getHeading('Not available'));
  await page.route('**/media/*', (route) => route.abort());
  await app.press('Retry');
  await capture('media-download-unreachable', app.getHeading('Can’t reach the server'));
  await context.setOffline(true);
  await app.press('Retry');
  await capture('media-download-offline', app.getHeading('You’re offline'));

  mockServer.setFault({ status: 401 });
  await context.setOffline(false);
  await capture('media-download-signed-out', app.getHeading('Sign in to download'));
});

test('a file of another device', async ({ app, account, browser, capture, mockServer, page }) => {
  const otherApp = new AppDriver(await browser.newPage());
  const server = { url: mockServer.url, readCode: () => Promise.resolve(TEST_LOGIN.code) };
  const otherAccount = new AccountDriver(otherApp, server);
  await otherAccount.launch({ sample: 'default', controls: { heldTransferBytes: 0 } });
  await otherAccount.openAccount();
  await otherAccount.signIn(TEST_LOGIN.email);
  await account.launchSignedIn(TEST_LOGIN.email);
  for (const device of [app, otherApp]) {
    await device.openCard('Work');
    await device.openCard('Quarterly planning');
    await device.press(/^Forecast\.pdf/);
  }
  await capture('media-not-uploaded', page.getByText('another device'));
  await otherApp.press('Delete');
  await capture('viewer-deleted', app.getHeading('This attachment was deleted'));
  await otherApp.page.close();
});
