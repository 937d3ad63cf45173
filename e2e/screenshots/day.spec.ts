import { test } from '../support/screenshotFixtures';

const DAY_QUERY = 'AND date = ?';

test('the Day view', async ({ app, page, capture }) => {
  await app.launchSample('Work');
  await capture('day', app.getCard('Vendor call'));
  await app.press(/choose a date/);
  await capture('day-calendar', page.getByText('days have pages'));
  await app.press(/choose a month and year/);
  await capture('day-calendar-months', app.getButton('March 2027'));
});

test('an empty day', async ({ app, capture }) => {
  await app.launchSample('Journal');
  await app.choose('Tuesday 5 January');
  await capture('day-empty', app.getButton(/Last notes/));
});

test('long titles', async ({ app, capture }) => {
  await app.launch({ sample: 'extreme' });
  await app.press(/^Renovation/);
  await capture('day-long-text', app.getCard('Untitled'));
});

test('a day that is loading', async ({ app, page, capture }) => {
  await app.launchSample('Work');
  await app.getCard('Vendor call').waitFor();
  await app.setControls({ blockedSql: DAY_QUERY });
  await app.choose('Wednesday 6 January');
  await capture('day-loading', page.getByRole('progressbar'));
});

test('a day that fails to load', async ({ app, capture }) => {
  await app.launchSample('Work');
  await app.setControls({ failingSql: DAY_QUERY });
  await app.choose('Wednesday 6 January');
  await capture('day-error', app.getButton('Retry'));
});
