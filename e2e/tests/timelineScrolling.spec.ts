import { expect, test } from '../support/fixtures';
import { scrollToCard } from '../support/scrolling';

test.beforeEach(async ({ app }) => {
  await app.launch({ sample: 'extreme' });
  await app.openCard('Pool');
  await app.press('Show timeline');
  await app.getCard('Swim 60').hover();
  await scrollToCard(app, 'Swim 1');
});

test('scrolling loads older pages', async ({ app }) => {
  await expect(app.getCard('Swim 1')).toBeInViewport();
});

test('the header names the month that is scrolled into view', async ({ app }) => {
  await expect(app.getButton(/choose a date/)).toHaveText('October 2026');
});
