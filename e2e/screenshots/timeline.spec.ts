import { test } from '../support/screenshotFixtures';

const TIMELINE_QUERY = 'LIMIT 1 OFFSET ?3';

test('the timeline', async ({ app, page, capture }) => {
  await app.launchSample('Journal');
  await app.press('Show timeline');
  await capture('timeline', app.getCard('Ridge walk'));
  await page.getByRole('tab', { name: 'All' }).click();
  await capture('timeline-all', app.getCard('Vendor call'));
});

test('an empty timeline', async ({ app, capture }) => {
  await app.launchSample('Health');
  await app.press('Show timeline');
  await app.press(/choose a date/);
  await app.choose('Friday 1 January');
  await capture('timeline-empty', app.getHeading('No pages this far back'));
});

test('a timeline that is loading', async ({ app, page, capture }) => {
  await app.launchSample('Work');
  await app.setControls({ blockedSql: TIMELINE_QUERY });
  await app.press('Show timeline');
  await capture('timeline-loading', page.getByRole('progressbar'));
});
