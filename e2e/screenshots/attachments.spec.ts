import { test } from '../support/screenshotFixtures';
import { buildPdfFile, buildTextFile } from '../support/testFiles';

const LIST_SQL = 'SELECT * FROM liveAttachments';

test('Attachments strip', async ({ app, attachments, capture, editor, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await capture('attachments-strip', editor.body);
  await app.press('Add attachment');
  await capture('attachments-add', app.getButton('Take photo'));
  await app.setControls({ deniedPhotoSource: 'camera' });
  await app.pressInSheet('Take photo');
  await capture('attachments-camera-denied', app.getHeading('Camera access is off'));
  await app.setControls({ deniedPhotoSource: 'library' });
  await app.pressInSheet('Choose photos');
  await capture('attachments-library-denied', app.getHeading('Photo access is off'));
  await app.pressInSheet('Cancel');
  await app.setControls({ isFileCopyBlocked: true });
  await attachments.pickFiles([
    buildTextFile('Agenda.pdf', ''),
    buildTextFile('Scan.jpg', 'x'),
    buildTextFile('Notes.txt', 'x'),
  ]);
  await capture('attachments-importing', page.getByText('Adding 3 of 3…'));
});

test('Attachment actions', async ({ app, attachments, capture, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await attachments.openTileMenu('Forecast.pdf');
  await capture('attachments-menu', app.getButton('Rename'));
  await app.pressInSheet('Rename');
  await page.getByRole('textbox', { name: 'Name' }).clear();
  await app.press('Save');
  await capture('attachments-rename-error', page.getByRole('alert'));
  await page.getByRole('textbox', { name: 'Name' }).fill('Old forecast');
  await app.pressInSheet('Save');
  await app.press('Old forecast.pdf');
  await app.press('Delete');
  await capture('attachments-deleted', app.getButton('Undo'));
  await page.reload();
  await app.openFromDrawer('Trash');
  await capture('attachments-trash', app.getCard('Old forecast.pdf'));
});

test('Photo viewer', async ({ app, attachments, capture, editor }) => {
  await app.launchSample('Journal');
  await app.press('Previous day');
  await capture('attachments-card', app.getCard('Ridge walk'));
  await app.openCard('Ridge walk');
  await capture('attachments-photos', editor.body);
  await app.press('Pines.jpg');
  await capture('viewer-photo', attachments.getPhoto('Pines.jpg'));
});

test('File viewer', async ({ app, attachments, capture, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.press('Forecast.pdf');
  await capture('viewer-pdf', attachments.getPdfPage(1));
  await app.press('Back');
  await attachments.openNewFile(buildTextFile('Quote.pdf', 'x'));
  await capture('viewer-pdf-damaged', app.getButton('Try another app'));
  await app.press('Back');
  await attachments.openNewFile(await buildPdfFile('Payslip.pdf', { password: 'oak' }));
  await capture('viewer-pdf-password', app.getButton('Open PDF'));
  await page.getByLabel('PDF password').fill('elm');
  await app.press('Open PDF');
  await capture('viewer-pdf-wrong-password', page.getByRole('alert'));
  await app.press('Back');
  await attachments.openNewFile(
    buildTextFile('Budget for the second half of the financial year.xlsx', 'x'),
  );
  await capture('viewer-file', app.getButton('Open'));
  await app.setControls({ isSystemViewerMissing: true });
  await app.press('Open');
  await capture('viewer-file-no-app', page.getByText('No app on this device'));
});

test('Files that are not on the device', async ({ app, capture, editor }) => {
  await app.launch({ sample: 'attachments' });
  await app.openCard('Work');
  await app.openCard('Vendor call');
  await capture('attachments-missing', editor.body);
  await app.press('Contract.pdf, not on this device');
  await capture('viewer-file-missing', app.getHeading('Not on this device'));
  await app.press('Back');
  await app.press('Warehouse.jpg, not on this device');
  await capture('viewer-photo-missing', app.getHeading('Not on this device'));
});

test('A damaged picture', async ({ app, attachments, capture, editor }) => {
  await attachments.launchWithDamagedFiles();
  await capture('attachments-damaged', editor.body);
  await app.press('Whiteboard.jpg');
  await capture('viewer-photo-damaged', app.getHeading('Couldn’t show this picture'));
});

test('An attachment that is loading', async ({ app, capture, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.getButton('Forecast.pdf').waitFor();
  await app.setControls({ blockedSql: LIST_SQL });
  await app.press('Forecast.pdf');
  await capture('viewer-loading', page.getByRole('progressbar', { name: 'Loading' }));
});

test('Attachments that do not load', async ({ app, capture, editor, page }) => {
  await app.launchSample('Work');
  await app.setControls({ failingSql: LIST_SQL });
  await app.openCard('Vendor call');
  await editor.body.waitFor();
  await capture('attachments-load-failed', app.getButton('Retry'));
  await page.reload();
  await app.openCard('Work');
  await app.openCard('Quarterly planning');
  await app.getButton('Forecast.pdf').waitFor();
  await app.setControls({ failingSql: LIST_SQL });
  await app.press('Forecast.pdf');
  await capture('viewer-load-failed', app.getHeading('Couldn’t load this'));
});

test('Many files on a full disk', async ({ app, attachments, capture, page }) => {
  await app.launchSample('Work', 'Vendor call');
  await app.setControls({ isDiskFull: true });
  await attachments.pickFiles(
    Array.from({ length: 12 }, (_, index) => buildTextFile(`Invoice ${index + 1}.pdf`, 'x')),
  );
  await capture('attachments-disk-full', page.getByText('12 files couldn’t be attached.'));
  await app.press('See why');
  await capture('attachments-failure-list', app.getHeading('Not attached'));
});

test('A pasted image', async ({ app, capture, editor, page }) => {
  await app.launchSample('Work', 'Vendor call');
  await editor.paste({ 'text/html': '<img src="photo.png">' });
  await capture('attachments-pasted', page.getByRole('alert'));
});
