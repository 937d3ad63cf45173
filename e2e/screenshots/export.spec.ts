import { chooseInPageMenu, printPage } from '../support/export';
import { test } from '../support/screenshotFixtures';

test('sharing a page', async ({ app, page, capture }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.press('More actions');
  await capture('export-menu', app.getButton('Print'));
  await app.pressInSheet('Share');
  await capture('export-share', app.getButton('Share as PDF'));
  await app.setControls({ isDiskFull: true });
  await app.pressInSheet('Share as PDF');
  await capture('export-error', app.getHeading('Couldn’t prepare this page'));
  await app.setControls({ isDiskFull: false, isPdfRenderBlocked: true });
  await app.press('Retry');
  await capture('export-progress', page.getByRole('progressbar'));
});

test('an export with missing files', async ({ app, capture }) => {
  await app.launch({ sample: 'attachments' });
  await app.openCard('Work');
  await app.openCard('Vendor call');
  await chooseInPageMenu(app, 'Share');
  await app.pressInSheet('Share by email');
  await capture('export-omissions', app.getButton('Continue without them'));
});

test('the notes service', async ({ app, page, capture }) => {
  await app.launchSample();
  await app.openFromDrawer('Settings');
  await app.openCard('Notes service');
  const addressField = page.getByLabel('Email-in address');
  await capture('notes-service', addressField);
  await addressField.fill('ana.7f3k');
  await app.press('Connect');
  await capture('notes-service-error', page.getByRole('alert'));
  await addressField.fill('ana.7f3k@notes.example.com');
  await app.pressInSheet('Connect');
  await capture('notes-service-row', app.getCard('Connected'));
  await app.openCard('Connected');
  await capture('notes-service-connected', app.getButton('Disconnect'));
});

test('a printed page', async ({ app }, { project }) => {
  test.skip(project.name !== 'screenshots-light', 'The PDF is the same on every device.');
  await app.launchSample('Work', 'Quarterly planning');
  await (await printPage(app)).pdf({ path: 'screenshots/print.pdf', preferCSSPageSize: true });
});
