import { test } from '../support/screenshotFixtures';

test('About', async ({ app, page, capture }) => {
  await app.launchSample();
  await app.openFromDrawer('Settings');
  const version = page.getByText(/^Version /);
  await version.scrollIntoViewIfNeeded();
  await capture('about', version);
  await app.openCard('Privacy');
  await capture('about-privacy', app.getButton('Done'));
  await app.pressInSheet('Done');
  await app.openCard('Crash reports');
  await capture('about-crash-reports', app.getButton('Done'));
});
