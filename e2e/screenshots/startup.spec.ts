import { test } from '../support/screenshotFixtures';

test('welcome', async ({ app, capture }) => {
  await app.launch();
  await capture('welcome', app.getButton('Use offline only'));
});

test('a database that does not open', async ({ app, capture }) => {
  await app.launch({ controls: { isDatabaseUnavailable: true } });
  await capture('startup-database-error', app.getButton('Retry'));
});

test('the error boundary', async ({ app, page, capture }) => {
  await app.launchSample();
  await page.getByText('Chapter notes').waitFor();
  // The Day view constructs a date format while it renders.
  await page.evaluate(() => Reflect.deleteProperty(Intl, 'DateTimeFormat'));
  await app.openCard('Work');
  await capture('startup-crash', app.getHeading('Something went wrong'));
});
