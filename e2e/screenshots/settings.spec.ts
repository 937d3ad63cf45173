import { test } from '../support/screenshotFixtures';

test('Settings', async ({ app, page, capture }) => {
  await app.launchSample();
  await app.openFromDrawer('Settings');
  await capture('settings', app.getCard('Appearance'));
  await app.openCard('Appearance');
  await capture('settings-appearance', page.getByRole('radio', { name: 'Dark' }));
});
