import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchSample('Journal');
  await app.press('Show timeline');
});

test('groups the pages of a Tab by month', async ({ page }) => {
  await expect(page.getByRole('heading')).toHaveText(['January 2027', 'December 2026']);
});

test('All lists the pages of every Tab', async ({ app, page }) => {
  await page.getByRole('tab', { name: 'All' }).click();
  await expect(app.getCard('Vendor call')).toContainText('Work');
  await expect(app.getCard('Ridge walk')).toContainText('Journal');
});

test.describe('from an earlier date', () => {
  test.beforeEach(async ({ app }) => {
    await app.press(/choose a date/);
    await app.choose('Saturday 2 January');
    await app.getButton('Later pages').waitFor();
  });

  test('later pages are excluded', async ({ app }) => {
    await expect(app.getCard('New year')).toBeVisible();
    await expect(app.getCard('Ridge walk')).toBeHidden();
  });

  test('a new page is listed', async ({ app, editor }) => {
    await app.press('Add page');
    await editor.title.fill('Evening');
    await app.press('Back');
    await expect(app.getCard('Evening')).toBeVisible();
  });

  test('Later pages lists them again', async ({ app }) => {
    await app.press('Later pages');
    await expect(app.getCard('Ridge walk')).toBeVisible();
  });
});
