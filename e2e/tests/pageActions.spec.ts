import { expect, test } from '../support/fixtures';

test('the outline scrolls to a heading', async ({ app, editor }) => {
  await app.launchSample('Journal');
  await editor.startPage();
  await editor.paste({ 'text/html': `<h1>Arrival</h1>${'<p>Text</p>'.repeat(80)}` });
  const heading = editor.body.getByRole('heading', { name: 'Arrival' });
  await expect(heading).not.toBeInViewport();
  await app.press('Done');
  await app.press('Outline');
  await app.pressInSheet('Arrival');
  await expect(heading).toBeInViewport();
});

test('a page moves to another Tab and date', async ({ app, page }) => {
  await app.launchSample('Work', 'Vendor call');
  await app.press(/move page/);
  await app.choose('Journal');
  await app.choose(/^Thursday 7 January/);
  await app.pressInSheet('Move to Journal, 7 Jan');
  await app.press('Back');
  await page.getByRole('tab', { name: 'Journal' }).click();
  await app.choose('Thursday 7 January, 2 pages');
  await expect(app.getCard('Vendor call')).toBeVisible();
});

test('a toast in the editor is above the attachments strip', async ({ app, page }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await app.press(/move page/);
  await app.choose('Journal');
  await app.pressInSheet('Move to Journal, 8 Jan');
  const toast = page.getByRole('status').filter({ hasText: 'Moved to Journal' });
  const toastBottom = await toast.evaluate((element) => element.getBoundingClientRect().bottom);
  const stripBox = await page.getByRole('group', { name: 'Attachments' }).boundingBox();
  expect(stripBox?.y).toBeGreaterThanOrEqual(toastBottom);
});

test('Undo restores a deleted page with its last edit', async ({ app, editor }) => {
  await app.launchSample('Journal');
  await editor.startPage();
  await editor.type('Last words');
  await app.press('More actions');
  await app.pressInSheet('Delete page');
  await app.getHeading('No notes for this day').waitFor();
  await app.press('Undo');
  await expect(app.getCard('Last words')).toBeVisible();
});

test('a body with an unknown node opens as read-only text', async ({ app, editor }) => {
  await app.launch({ sample: 'extreme' });
  await app.press(/^Renovation/);
  await app.openCard('From a newer version');
  await expect(editor.frame.getByText('The scaffolding arrives on Monday.')).toBeVisible();
  await expect(editor.body).toBeHidden();
  await expect(editor.title).not.toBeEditable();
});
