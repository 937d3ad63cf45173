import { expect, test } from '../support/fixtures';
import { scrollToResult, searchFor } from '../support/search';

test('acceptance 11: a page from last week is found with its Tab and date', async ({
  app,
  editor,
}) => {
  await app.launchWithTab('Work');
  for (let dayCount = 0; dayCount < 7; dayCount++) await app.press('Previous day');
  await editor.startPage();
  await editor.type('The budget stays flat');
  await app.press('Back');
  await app.press('Back');
  await searchFor(app, 'Budget');
  await expect(app.getHeading('Work')).toBeVisible();
  await expect(app.getCard('The budget stays flat')).toContainText('1 Jan');
});

test('the drawer opens Search, ready for typing', async ({ app, page }) => {
  await app.launchSample();
  await app.openFromDrawer('Search');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a Tab chip limits the results to that Tab', async ({ app }) => {
  await app.launchSample();
  await searchFor(app, 'budget');
  await expect(app.getCard('Quarterly planning')).toBeVisible();
  await app.choose('Kitchen');
  await expect(app.getCard('Quarterly planning')).toBeHidden();
  await expect(app.getCard('Tile samples')).toBeVisible();
});

test('Search opened from the last Tab shows that it is filtered', async ({ app, page }) => {
  await app.launchSample('Reading');
  await searchFor(app, '');
  await expect(page.getByRole('radio', { name: 'Reading', checked: true })).toBeInViewport();
});

test('a Tab without results offers to search all Tabs', async ({ app }) => {
  await app.launchSample();
  await searchFor(app, 'glaze');
  await app.choose('Work');
  await app.press('Search all Tabs');
  await expect(app.getCard('Tile samples')).toBeVisible();
});

test('scrolling loads older results', async ({ app }) => {
  await app.launch({ sample: 'extreme' });
  await searchFor(app, 'swim');
  await scrollToResult(app, 'Swim 1');
  await expect(app.getCard('Swim 1')).toBeInViewport();
});

test('results fill a tall window without scrolling', async ({ app, page }) => {
  await page.setViewportSize({ width: 1024, height: 1366 });
  await app.launch({ sample: 'extreme' });
  await searchFor(app, 'swim');
  await expect(app.getButton(/^Swim/).nth(15)).toBeInViewport();
});

test('results stay until the next ones arrive', async ({ app, page }) => {
  await app.launchSample();
  await searchFor(app, 'budget');
  await app.getCard('Tile samples').waitFor();
  await app.setControls({ blockedSql: 'searchEntries' });
  await page.getByRole('searchbox').fill('budgets');
  await expect(app.getCard('Tile samples')).toBeVisible();
});

test('a failed search can be retried', async ({ app }) => {
  await app.launchSample();
  await app.getCard('Work').waitFor();
  await app.setControls({ failingSql: 'searchEntries' });
  await searchFor(app, 'budget');
  await app.getButton('Retry').waitFor();
  await app.setControls({ failingSql: '' });
  await app.press('Retry');
  await expect(app.getCard('Tile samples')).toBeVisible();
});

test('markup in a page is shown as text', async ({ app, editor }) => {
  const text = '<img src=x onerror=alert(1)> & "q"';
  await app.launchWithTab('Work');
  await editor.startPage();
  await editor.type(text);
  await app.press('Back');
  await app.press('Back');
  await searchFor(app, text);
  await expect(app.getCard(text)).toBeVisible();
});

test('a long page opens at its match', async ({ app, editor }) => {
  await app.launchWithTab('Work');
  await editor.startPage();
  await editor.paste({ 'text/plain': `${'Filler\n'.repeat(200)}Die Maßnahme wirkt` });
  await app.press('Back');
  await app.press('Back');
  await searchFor(app, 'massnahme');
  await app.openCard('Filler');
  await expect(editor.body.getByText('Maßnahme', { exact: true })).toBeInViewport();
});

test('editing a page removes its match highlights', async ({ app, editor }) => {
  await app.launchSample();
  await searchFor(app, 'tile budget');
  await app.openCard('Tile samples');
  await expect(editor.frame.locator('.search-match')).toHaveText(['Tile', 'budget']);
  await editor.body.click();
  await editor.type('x');
  await expect(editor.frame.locator('.search-match')).toHaveCount(0);
});

test('results reflect an edit after going back', async ({ app, editor }) => {
  await app.launchSample();
  await searchFor(app, 'budget');
  await app.openCard('Tile samples');
  await editor.title.fill('Glazes');
  await app.press('Back');
  await expect(app.getCard('Glazes')).toBeVisible();
});
