import { test } from '../support/screenshotFixtures';

test('the editor and its sheets', async ({ app, editor, page, capture }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await capture('editor', editor.body);
  await app.press('Outline');
  await capture('editor-outline', app.getButton('Decisions'));
  await app.pressInSheet('Decisions');
  await editor.body.locator('p', { hasText: 'Book the review room' }).click();
  await capture('editor-typing', app.getButton('Done'));
  await app.press('More actions');
  await capture('editor-menu', app.getButton('Delete page'));
  await app.pressInSheet('Keyboard shortcuts');
  await capture('editor-shortcuts', app.getHeading('Keyboard shortcuts'));
  await page.keyboard.press('Escape');
  await app.press(/move page/);
  await app.choose('Kitchen');
  await capture('editor-move', app.getButton(/^Move to Kitchen/));
});

test('a new page', async ({ app, editor, capture }) => {
  await app.launchSample('Journal');
  await editor.startPage();
  await capture('editor-new', editor.body);
  await app.press('Done');
  await app.press('Outline');
  await capture('editor-outline-empty', app.getHeading('No headings yet'));
});

test('a failed save', async ({ app, editor, page, capture }) => {
  await app.launchSample('Journal');
  await editor.startPage();
  await app.setControls({ isDiskFull: true });
  await editor.type('Snow overnight.');
  await capture('editor-save-failed', app.getButton('Retry'));
  await editor.frame.getByLabel('Previous page').click();
  await capture('editor-closed-unsaved', page.getByText('A page couldn’t be saved'));
});

test('a title past the limit', async ({ app, editor, page, capture }) => {
  await app.launch({ sample: 'extreme' });
  await app.press(/^Renovation/);
  await app.press(/^Everything/);
  await editor.title.press('Control+End');
  await editor.type('s');
  await capture('editor-long-text', page.getByRole('alert'));
});

test('a read-only page', async ({ app, page, capture }) => {
  await app.launch({ sample: 'extreme' });
  await app.press(/^Renovation/);
  await app.openCard('From a newer version');
  await capture('editor-read-only', page.getByRole('alert'));
});
