import { chooseInPageMenu, printPage } from '../support/export';
import { test } from '../support/screenshotFixtures';
import { searchFor } from '../support/search';

const SECTION_HTML = `<h1>Morning pages</h1>
  <p>07:10 Three sides before breakfast, <mark>with the phone in another room</mark>. The <b>first
  side is always grumbling</b>, the second is lists, and by the third there is <i>usually</i>
  something worth keeping. Zoë says that <u>six weeks</u> makes a habit.</p>
  <ul><li>Keep the notebook by the kettle<ul><li>And a pen that works</li></ul></li>
  <li>No rereading until March</li></ul>
  <h2>This week</h2>
  <ul data-type="taskList"><li data-type="taskItem" data-checked="true">Buy ink</li>
  <li data-type="taskItem" data-checked="false">Ring Dad on Sunday</li></ul>`;

test('sharing a page', async ({ app, page, capture }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await chooseInPageMenu(app, 'Share');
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

test('a printed page', async ({ app, attachments, editor }, { project }) => {
  test.skip(project.name !== 'screenshots-light', 'The PDF is the same on every device.');
  await app.launchSample();
  await searchFor(app, 'Morning pages');
  await app.press(/Three things to keep/);
  await attachments.pickFiles(
    ['docs/images/overview.png', 'mobile/assets/icon.png'],
    'Choose photos',
  );
  await app.getButton(/^icon/).waitFor();
  await editor.body.press('Control+End');
  await editor.body.press('Enter');
  await editor.paste({ 'text/html': SECTION_HTML.repeat(4) });
  await (await printPage(app)).pdf({ path: 'screenshots/print.pdf', preferCSSPageSize: true });
});
