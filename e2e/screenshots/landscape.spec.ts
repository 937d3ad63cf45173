import { test } from '../support/screenshotFixtures';
import { searchFor } from '../support/search';

const LANDSCAPE_INSETS = { top: 0, bottom: 21, left: 47, right: 47 };

test.use({ viewport: { width: 844, height: 390 } });

test('a phone in landscape', async ({ app, editor, page, context, capture }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: LANDSCAPE_INSETS });
  await app.launchSample('Work');
  await capture('landscape-day', app.getCard('Quarterly planning'));
  await app.openCard('Quarterly planning');
  await capture('landscape-editor', editor.body);
  await app.press('Next day');
  await capture('landscape-day-empty', app.getHeading('No notes for this day'));
  await app.press('Show timeline');
  await capture('landscape-timeline', app.getCard('Vendor call'));
  await searchFor(app, 'Budget');
  await capture('landscape-search', page.getByLabel('Results for Budget'));
});
