// Uploads and downloads on one device, against the mock server.
import { launchWithRemoteFiles, restartWithoutFiles } from '../support/mediaSteps';
import { expect, test, TEST_LOGIN } from '../support/syncFixtures';
import { buildTextFile } from '../support/testFiles';

test.describe('an upload', () => {
  test.beforeEach(async ({ app, account }) => {
    await account.launchSignedIn(TEST_LOGIN.email, { sample: 'default' });
    await app.openCard('Work');
    await app.openCard('Vendor call');
  });

  test('that got a 413 completes after Retry', async ({ app, attachments, mockServer }) => {
    mockServer.setFault({ status: 413, pathPrefix: '/media' });
    await attachments.pickFiles([buildTextFile('Notes.txt', 'text')]);
    await expect(app.getButton('Notes.txt, upload failed')).toBeVisible();
    mockServer.setFault({});
    await app.press('Retry');
    await expect(app.getButton('Notes.txt')).toBeVisible();
  });

  test('resumes after a restart', async ({ app, account, attachments, mockServer, page }) => {
    mockServer.setFault({ delayMs: 600_000, pathPrefix: '/media' });
    await attachments.pickFiles([buildTextFile('Notes.txt', 'text')]);
    await expect(app.getButton('Notes.txt, uploading')).toBeVisible();
    mockServer.setFault({});
    await page.reload();
    await account.openAccount();
    await expect(page.getByText('Nothing', { exact: true })).toBeVisible();
  });
});

test.describe('on cellular', () => {
  test.beforeEach(async ({ app, account, page }) => {
    await launchWithRemoteFiles(page, account);
    await app.openCard('Work');
    await app.openCard('Quarterly planning');
  });

  test('a recording downloads when it is opened', async ({ app }) => {
    await app.press('Launch jingle, not on this device');
    await expect(app.getButton('Play')).toBeVisible();
  });

  test('a photo downloads when it is annotated', async ({ app, attachments, page }) => {
    await attachments.openTileMenu('Whiteboard.jpg, not on this device');
    await app.pressInSheet('Annotate');
    await expect(page.getByRole('radio', { name: 'Highlighter' })).toBeVisible();
  });

  test('a cancelled download can start again', async ({ app, attachments, mockServer }) => {
    mockServer.setFault({ delayMs: 600_000, pathPrefix: '/media' });
    await app.press('Whiteboard.jpg, not on this device');
    await app.press('Cancel');
    mockServer.setFault({});
    await app.press('Download');
    await expect(attachments.getPhoto('Whiteboard.jpg')).toBeVisible();
  });

  test('a PDF opened offline downloads after a reconnect', async ({
    app,
    attachments,
    context,
  }) => {
    await context.setOffline(true);
    await app.press('Forecast.pdf, not on this device');
    await expect(app.getHeading('You’re offline')).toBeVisible();
    await context.setOffline(false);
    await expect(attachments.getPdfPage(1)).toBeVisible();
  });
});

test('files download after a device restore and a new sign-in', async ({ app, account, page }) => {
  await account.launchSignedIn(TEST_LOGIN.email, { sample: 'default' });
  // The preview keeps the secure storage there.
  await page.evaluate(() => localStorage.clear());
  await restartWithoutFiles(page);
  await account.signIn(TEST_LOGIN.email);
  await app.openCard('Work');
  await app.openCard('Quarterly planning');
  await expect(app.getButton('Whiteboard.jpg')).toBeVisible();
});
