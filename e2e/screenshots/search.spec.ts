import { test } from '../support/screenshotFixtures';
import { searchFor } from '../support/search';

test('Search', async ({ app, page, editor, capture }) => {
  await app.launchSample();
  await searchFor(app, '');
  await capture('search-initial', app.getHeading('Find anything'));
  await page.getByRole('searchbox').fill('zeppelin');
  await capture('search-no-results', app.getHeading('No results'));
  await page.getByRole('searchbox').fill('Budget');
  await capture('search', app.getCard('Quarterly planning'));
  await app.choose('Journal');
  await capture('search-no-results-in-tab', app.getButton('Search all Tabs'));
  await app.press('Search all Tabs');
  await page.getByRole('searchbox').fill('budget plan');
  await app.openCard('Quarterly planning');
  await capture('search-open-page', editor.body.getByText('budget', { exact: true }));
});

test('Search with long names and many results', async ({ app, page, capture }) => {
  await app.launch({ sample: 'extreme' });
  await searchFor(app, '预算 roof');
  await capture('search-extreme', app.getHeading(/^Renovation/));
  await page.getByRole('searchbox').fill('e');
  const olderHeading = app.getHeading(/and earlier$/);
  await page.getByLabel(/^Results for/).hover();
  while (!(await olderHeading.isVisible())) await page.mouse.wheel(0, 300);
  await olderHeading.scrollIntoViewIfNeeded();
  await capture('search-older-results', olderHeading);
});

test('Search that fails, then loads', async ({ app, page, capture }) => {
  await app.launchSample();
  await app.getCard('Work').waitFor();
  await app.setControls({ failingSql: 'searchEntries' });
  await searchFor(app, 'Budget');
  await capture('search-error', app.getButton('Retry'));
  await app.setControls({ failingSql: '', blockedSql: 'searchEntries' });
  await app.press('Retry');
  await capture('search-loading', page.getByRole('progressbar'));
});

test('Search with an attachment result', async ({ app, capture }) => {
  await app.launchSample();
  await searchFor(app, 'rec');
  await capture('search-attachments', app.getCard('Forecast.pdf'));
});
