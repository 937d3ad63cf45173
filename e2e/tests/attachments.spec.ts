import { randomBytes } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { MAX_ATTACHMENT_BYTES } from '../../mobile/src/db/limits';
import { expect, test } from '../support/fixtures';
import { buildRotatedJpegFile, buildTextFile } from '../support/testFiles';

const NOTES = buildTextFile('Notes.txt', 'Two batches');

test('an attached file survives a restart', async ({ app, attachments, page }) => {
  await app.launchSample('Work', 'Vendor call');
  await attachments.openNewFile(NOTES);
  await page.reload();
  await app.openCard('Work');
  await app.openCard('Vendor call');
  await app.press('Notes.txt');
  expect(await attachments.receiveFile('Share')).toEqual({
    name: 'Notes.txt',
    bytes: NOTES.buffer,
  });
});

test('a photo is stored upright, with a long edge of 2,048 px', async ({
  app,
  attachments,
  page,
}) => {
  await app.launchSample('Work', 'Vendor call');
  await attachments.pickFiles([await buildRotatedJpegFile(page, 'Shelf.jpg')], 'Choose photos');
  await app.press('Shelf.jpg');
  await expect(attachments.getPhoto('Shelf.jpg')).toHaveJSProperty('naturalWidth', 1536);
  await expect(attachments.getPhoto('Shelf.jpg')).toHaveJSProperty('naturalHeight', 2048);
});

test('a stored photo has no EXIF data', async ({ app, attachments, page }) => {
  await app.launchSample('Work', 'Vendor call');
  await attachments.openNewFile(await buildRotatedJpegFile(page, 'Shelf.jpg'));
  expect((await attachments.receiveFile('Share')).bytes.includes('Exif')).toBe(false);
});

test('a transparent picture is stored on white', async ({ app, attachments, sketch }) => {
  await app.launchSample('Work', 'Vendor call');
  await attachments.pickFiles([await sketch.buildPhoto('transparent')]);
  await app.press('Board.jpg');
  const { bytes } = await attachments.receiveFile('Share');
  const frame = { x: 0, y: 0, width: 100, height: 100 };
  expect(await sketch.measureCoverage(bytes, frame, '#ffffff')).toBe(1);
});

test('a file of 100 MB is stored byte for byte', async ({ app, attachments }, testInfo) => {
  const bytes = randomBytes(MAX_ATTACHMENT_BYTES);
  await writeFile(testInfo.outputPath('Archive.zip'), bytes);
  await app.launchSample('Work', 'Vendor call');
  await attachments.pickFiles([testInfo.outputPath('Archive.zip')]);
  await app.press('Archive.zip');
  expect((await attachments.receiveFile('Share')).bytes.equals(bytes)).toBe(true);
});

test('a file over 100 MB is refused by name', async ({ app, attachments, page }, testInfo) => {
  await writeFile(testInfo.outputPath('Film.mp4'), Buffer.alloc(MAX_ATTACHMENT_BYTES + 1));
  await app.launchSample('Work', 'Vendor call');
  await attachments.pickFiles([testInfo.outputPath('Film.mp4')]);
  await expect(page.getByRole('alert')).toHaveText('“Film.mp4” is over the 100 MB limit.');
});

test('invalid files are named, and the rest of the selection is attached', async ({
  app,
  attachments,
  page,
}) => {
  await app.launchSample('Work', 'Vendor call');
  await attachments.pickFiles([
    buildTextFile('Blank.pdf', ''),
    buildTextFile('Scan.jpg', 'not a JPEG'),
    NOTES,
  ]);
  await expect(page.getByRole('alert')).toHaveText(
    '“Blank.pdf” is empty. “Scan.jpg” couldn’t be read.',
  );
  await expect(attachments.strip.getByRole('button', { name: /\./ })).toHaveText([/Notes.txt/]);
});

test('a dialog lists more than two invalid files', async ({ app, attachments, page }) => {
  await app.launchSample('Work', 'Vendor call');
  await attachments.pickFiles(['A.pdf', 'B.pdf', 'C.pdf'].map((name) => buildTextFile(name, '')));
  await app.press('See why');
  await expect(page.getByRole('dialog').getByText(/is empty/)).toHaveCount(3);
});

test('a full disk is reported and leaves no file', async ({ app, attachments, page }) => {
  await app.launchSample('Work', 'Vendor call');
  const initialFileCount = await attachments.countStoredFiles();
  await app.setControls({ isDiskFull: true });
  await attachments.pickFiles([NOTES]);
  await expect(page.getByRole('alert')).toHaveText('There isn’t enough storage for “Notes.txt”.');
  expect(await attachments.countStoredFiles()).toBe(initialFileCount);
});

test('a restart deletes the file of an interrupted import', async ({ app, attachments, page }) => {
  await app.launchSample('Work', 'Vendor call');
  const initialFileCount = await attachments.countStoredFiles();
  await app.setControls({ isFileCopyBlocked: true });
  await attachments.pickFiles([NOTES]);
  await expect.poll(() => attachments.countStoredFiles()).toBe(initialFileCount + 1);
  await page.reload();
  await expect.poll(() => attachments.countStoredFiles()).toBe(initialFileCount);
});

test('a refused camera offers the photo library', async ({ app, page }) => {
  await app.launchSample('Work', 'Vendor call');
  await app.setControls({ deniedPhotoSource: 'camera' });
  await app.press('Add attachment');
  await app.pressInSheet('Take photo');
  await expect(app.getHeading('Camera access is off')).toBeVisible();
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressInSheet('Choose photos');
  expect((await fileChooser).isMultiple()).toBe(true);
});

test('a page card shows a new photo and its count', async ({ app, attachments, page }) => {
  await app.launchSample('Work', 'Vendor call');
  await attachments.pickFiles([await buildRotatedJpegFile(page, 'Shelf.jpg'), NOTES]);
  await app.press('Back');
  await expect(app.getCard('Vendor call').getByLabel('2 attachments')).toBeVisible();
  await expect(app.getCard('Vendor call').locator('img')).toBeVisible();
});

test('a page with 200 photos mounts only the thumbnails near the viewport', async ({
  app,
  attachments,
}) => {
  await app.launch({ sample: 'attachments' });
  await app.openCard('Journal');
  await app.press('Previous day');
  await app.getCard('Ridge walk').getByLabel('200 attachments').click();
  await expect(app.getButton('Photo 7.jpg')).toBeAttached();
  expect(await attachments.strip.locator('img').count()).toBeLessThanOrEqual(10);
});

test('renaming keeps the extension', async ({ app, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.press('Forecast.pdf');
  await app.press('Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Q1 <b> 50%');
  await app.pressInSheet('Save');
  await expect(app.getHeading('Q1 <b> 50%.pdf')).toBeVisible();
});

test('Undo restores a deleted attachment', async ({ app }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.press('Forecast.pdf');
  await app.press('Delete');
  await expect(app.getButton('Whiteboard.jpg')).toBeVisible();
  await expect(app.getButton('Forecast.pdf')).toBeHidden();
  await app.press('Undo');
  await expect(app.getButton('Forecast.pdf')).toBeVisible();
});

test('deleting forever from Trash deletes the file', async ({ app, attachments }) => {
  await app.launchSample('Work', 'Quarterly planning');
  const initialFileCount = await attachments.countStoredFiles();
  await app.press('Forecast.pdf');
  await app.press('Delete');
  await expect(app.getButton('Undo')).toBeVisible();
  await app.page.reload();
  await app.openFromDrawer('Trash');
  await app.openCard('Forecast.pdf');
  await app.pressInSheet('Delete forever');
  await app.pressInSheet('Delete forever');
  await expect.poll(() => attachments.countStoredFiles()).toBe(initialFileCount - 1);
});

test('a page with only an attachment opens with its strip visible', async ({
  app,
  attachments,
  editor,
}) => {
  await app.launchWithTab('Work');
  await editor.startPage();
  await app.press('Done');
  await attachments.pickFiles([NOTES]);
  await app.press('Back');
  await app.getCard('Untitled').getByLabel('1 attachment').click();
  await expect(editor.body).not.toBeFocused();
  await app.press('Notes.txt');
  await expect(app.getHeading('Notes.txt')).toBeVisible();
});
