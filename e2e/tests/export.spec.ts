import { chooseInPageMenu, printPage, waitForPrintedDocument } from '../support/export';
import { expect, test } from '../support/fixtures';
import { waitForMessage } from '../support/mail';
import { buildRotatedJpegFile } from '../support/testFiles';

const MARKUP = '<img src=x onerror=alert(1)> & "q"';
const ADDRESS = 'me@notes.example.com';

test.describe('a new page', () => {
  test.beforeEach(async ({ app, editor }) => {
    await app.launchWithTab('Work');
    await editor.startPage();
  });

  test('typed markup prints as text', async ({ app, editor }) => {
    await editor.type(MARKUP);
    await expect((await printPage(app)).getByRole('main')).toHaveText(MARKUP);
  });

  test('typed markup is emailed as text', async ({ app, editor, page }) => {
    await editor.type(MARKUP);
    await chooseInPageMenu(app, 'Share');
    const message = waitForMessage(page);
    await app.press('Share by email');
    expect((await message).split('\n').at(-1)).toBe(MARKUP);
  });

  test('a photo with EXIF orientation 6 prints upright', async ({ app, attachments, page }) => {
    await app.press('Done');
    await attachments.pickFiles([await buildRotatedJpegFile(page, 'Door.jpg')], 'Choose photos');
    await expect(app.getButton('Door.jpg')).toBeVisible();
    const image = (await printPage(app)).getByRole('img', { name: 'Door.jpg' });
    await expect(image).toHaveJSProperty('naturalWidth', 1200);
    await expect(image).toHaveJSProperty('naturalHeight', 1600);
  });
});

test.describe('a formatted page with attachments', () => {
  test.beforeEach(({ app }) => app.launchSample('Work', 'Quarterly planning'));

  test('prints its Tab, date, title, formatting and photo', async ({ app }) => {
    const printed = await printPage(app);
    await expect(printed.getByRole('banner')).toHaveText(/Work\s+Friday,? 8 January 2027/);
    await expect(printed.getByRole('heading', { level: 1 })).toHaveText('Quarterly planning');
    await expect(printed.locator('mark')).toHaveText('the second week of March');
    await expect(printed.getByRole('img', { name: 'Whiteboard.jpg' })).toBeVisible();
  });

  test('an email carries its files', async ({ app, page }) => {
    await chooseInPageMenu(app, 'Share');
    const message = waitForMessage(page);
    await app.press('Share by email');
    expect((await message).match(/(?<=^Attachment: ).*/gm)).toEqual([
      'Whiteboard.jpg',
      'Launch jingle.wav',
      'Forecast.pdf',
    ]);
  });

  test('a shared PDF has its title as the file name', async ({ app, attachments }) => {
    await chooseInPageMenu(app, 'Share');
    expect((await attachments.receiveFile('Share as PDF')).name).toBe('Quarterly planning.pdf');
  });

  test('is shared as a Markdown file', async ({ app, attachments }) => {
    await chooseInPageMenu(app, 'Share');
    const { name, bytes } = await attachments.receiveFile('Share as Markdown');
    expect(name).toBe('Quarterly planning.md');
    expect(bytes.toString()).toMatch(/^# Quarterly planning\n\nWork · Friday.*\n## Decisions\n/s);
  });

  test('the first send to a notes service asks for its address', async ({ app, page }) => {
    await chooseInPageMenu(app, 'Share');
    await app.pressInSheet('Send to notes service');
    await page.getByLabel('Email-in address').fill(` ${ADDRESS} `);
    const message = waitForMessage(page);
    await app.press('Connect');
    expect(await message).toContain(`To: ${ADDRESS}\nSubject: Quarterly planning`);
  });

  test('Retry prints after a failure', async ({ app, page }) => {
    await app.setControls({ isDiskFull: true });
    await chooseInPageMenu(app, 'Print');
    await expect(app.getHeading('Couldn’t prepare this page')).toBeVisible();
    await app.setControls({ isDiskFull: false });
    const printed = waitForPrintedDocument(page);
    await app.press('Retry');
    await expect(await printed).toHaveTitle('Quarterly planning');
  });
});

test('a missing photo is named before the page prints without it', async ({ app, page }) => {
  await app.launch({ sample: 'attachments' });
  await app.openCard('Work');
  await app.openCard('Vendor call');
  await chooseInPageMenu(app, 'Print');
  await expect(page.getByRole('dialog')).toContainText('Warehouse.jpg');
  const printed = waitForPrintedDocument(page);
  await app.press('Continue without it');
  await expect((await printed).getByRole('contentinfo')).toContainText('Warehouse.jpg');
});

test('a PDF that is ready behind the lock prints after the unlock', async ({
  app,
  context,
  lock,
  page,
}) => {
  await lock.launchWithPassword();
  await app.openFromDrawer('Work');
  await app.openCard('Quarterly planning');
  await app.setControls({ isPdfRenderBlocked: true });
  await chooseInPageMenu(app, 'Print');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await lock.leaveApp('10:00');
  await app.setControls({ isPdfRenderBlocked: false });
  await page.clock.runFor(1000);
  await lock.failAttempts(1);
  expect(context.pages()).toHaveLength(1);
  const printed = waitForPrintedDocument(page);
  await lock.unlockApp();
  await expect(await printed).toHaveTitle('Quarterly planning');
});

test.describe('the notes service in Settings', () => {
  test.beforeEach(async ({ app }) => {
    await app.launchSample();
    await app.openFromDrawer('Settings');
    await app.openCard('Notes service');
  });

  test('refuses a list of addresses', async ({ app, page }) => {
    await page.getByLabel('Email-in address').fill(`${ADDRESS},other@example.com`);
    await app.press('Connect');
    await expect(page.getByRole('alert')).toContainText('Enter one email address');
  });

  test('can be disconnected', async ({ app, page }) => {
    await page.getByLabel('Email-in address').fill(ADDRESS);
    await app.pressInSheet('Connect');
    await app.openCard('Connected');
    await app.pressInSheet('Disconnect');
    await expect(app.getCard('Notes service')).toHaveText(/Connect$/);
  });
});
