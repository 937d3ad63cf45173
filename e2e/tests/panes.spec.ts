import { expect, test } from '../support/fixtures';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1194, height: 834 } });
  test.beforeEach(({ app }) => app.launchSample('Work', 'Quarterly planning'));

  test('the drawer, the day and the editor are side by side', async ({ app, editor, page }) => {
    await expect(page.getByRole('link', { name: 'Settings' })).toBeInViewport();
    await expect(app.getCard('Vendor call')).toBeInViewport();
    await expect(editor.body).toBeInViewport();
  });

  test('the list follows the editor to another day', async ({ app, editor }) => {
    await editor.frame.getByLabel('Previous page').click();
    await expect(app.getHeading('Thursday 7 Jan')).toBeVisible();
  });

  test('opening a page from the timeline leaves the later pages listed', async ({
    app,
    editor,
  }) => {
    await app.press('Show timeline');
    await app.openCard('Stand-up');
    await expect(editor.title).toHaveValue('Stand-up');
    await expect(app.getCard('Vendor call')).toBeVisible();
  });

  test('the list returns from another day when the editor steps', async ({ app, editor }) => {
    await editor.frame.getByLabel('Next page').click();
    await expect(editor.title).toHaveValue('Vendor call');
    await app.press('Next day');
    await editor.frame.getByLabel('Previous page').click();
    await expect(app.getHeading('Friday 8 January')).toBeVisible();
  });

  test('a Tab in the drawer replaces the timeline of all Tabs', async ({ app, page }) => {
    await app.press('Show timeline');
    await page.getByRole('tab', { name: 'All' }).click();
    await page.getByRole('link', { name: 'Journal' }).click();
    await expect(page.getByRole('tab', { selected: true })).toHaveText('Journal');
  });

  test('deleting the page resets the expanded editor', async ({ app }) => {
    await app.press('Hide the page list');
    await app.press('More actions');
    await app.pressInSheet('Delete page');
    await app.openCard('Vendor call');
    await expect(app.getButton('Hide the page list')).toBeVisible();
  });

  test('the editor can hide the list', async ({ app }) => {
    await app.press('Hide the page list');
    await expect(app.getCard('Vendor call')).toBeHidden();
  });
});

for (const [orientation, before, after] of [
  ['landscape', PORTRAIT, LANDSCAPE],
  ['portrait', LANDSCAPE, PORTRAIT],
] as const) {
  test(`rotation to ${orientation} keeps the text and the caret`, async ({ app, editor, page }) => {
    await page.setViewportSize(before);
    await app.launchSample('Journal');
    await editor.startPage();
    await editor.type('ac');
    await page.keyboard.press('ArrowLeft');
    await page.setViewportSize(after);
    await expect(page.getByRole('tablist')).toBeVisible({ visible: after === LANDSCAPE });
    await editor.type('b');
    await expect(editor.body).toHaveText('abc');
  });
}
