import { expect, test } from '../support/fixtures';

test('the editor numbers a page within its day', async ({ app, editor }) => {
  await app.launchSample('Work', 'Vendor call');
  await expect(editor.frame.getByText('Page 2 of 2')).toBeVisible();
});

test('Previous page crosses to the last page of an earlier day', async ({ app, editor }) => {
  await app.launchSample('Work', 'Quarterly planning');
  await editor.frame.getByLabel('Previous page').click();
  await expect(editor.body).toContainText('Ask finance about the travel card');
});

test('On this day opens a page of an earlier year', async ({ app, editor }) => {
  await app.launchSample('Work', '2026');
  await expect(editor.title).toHaveValue('First week on the new team');
});

test('the quick action opens a new page for today in the last used Tab', async ({
  app,
  editor,
  page,
}) => {
  await app.launchSample('Kitchen');
  await app.press('Previous day');
  await page.evaluate(() => window.preview.pressQuickAction?.());
  await expect(editor.body).toBeFocused();
  await expect(app.getButton(/Kitchen · Fri 8 Jan/)).toBeVisible();
});
