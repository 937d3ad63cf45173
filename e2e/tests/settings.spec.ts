import { expect, test } from '../support/fixtures';

const DARK_THEME_TEXT_COLOR = 'rgb(243, 244, 246)';

test('the dark appearance survives a restart', async ({ app, page }) => {
  await app.launchSample();
  await app.openFromDrawer('Settings');
  await app.openCard('Appearance');
  await app.choose('Dark');
  await expect(app.getCard('Appearance')).toContainText('Dark');
  await page.reload();
  await expect(app.getHeading('Your Tabs')).toHaveCSS('color', DARK_THEME_TEXT_COLOR);
});
