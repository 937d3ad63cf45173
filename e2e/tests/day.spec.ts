import { expect, test } from '../support/fixtures';

test('acceptance 3: a day lists a second page after the first', async ({ app, editor, page }) => {
  await app.launchWithTab('Work');
  for (const title of ['Morning', 'Afternoon']) {
    await editor.startPage();
    await editor.title.fill(title);
    await app.press('Back');
    await app.getCard(title).waitFor();
  }
  await expect(page.getByRole('button', { name: /^(Morning|Afternoon)/ })).toContainText([
    'Morning',
    'Afternoon',
  ]);
});

test('swiping the list moves one day', async ({ app }) => {
  await app.launchSample('Work');
  await app.swipe(app.getHeading('Friday 8 January'), 120);
  await expect(app.getHeading('Thursday 7 Jan')).toBeVisible();
});

test('swiping the date strip moves one week', async ({ app, page }) => {
  await app.launchSample('Work');
  await app.swipe(page.getByRole('radio', { checked: true }), -150);
  await expect(app.getHeading('Friday 15 Jan')).toBeVisible();
});

test('switching Tab keeps the date', async ({ app, page }) => {
  await app.launchSample('Work');
  await app.press('Previous day');
  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(app.getCard('Ridge walk')).toBeVisible();
});

test('Today returns from another date', async ({ app }) => {
  await app.launchSample('Work');
  await app.choose('Tuesday 5 January, 2 pages');
  await app.press('Today');
  await expect(app.getCard('Quarterly planning')).toBeVisible();
});

test('the calendar jumps by year and month', async ({ app }) => {
  await app.launchSample('Kitchen');
  await app.press(/choose a date/);
  await app.press(/choose a month and year/);
  await app.press('Previous year');
  await app.press('November 2026');
  await app.choose(/14 November 2026, 1 page/);
  await expect(app.getCard('Quotes')).toBeVisible();
});

test('an empty day links to the nearest day with notes', async ({ app }) => {
  await app.launchSample('Kitchen');
  await app.press('Last notes: Tuesday 5 Jan');
  await expect(app.getCard('Tile samples')).toBeVisible();
});

test('dragging reorders the pages of a day', async ({ app, page }) => {
  await app.launchSample('Work');
  await app.dragRow(app.getCard('Quarterly planning'), 110);
  await expect(page.getByRole('button', { name: /^(Quarterly|Vendor)/ })).toContainText([
    'Vendor call',
    'Quarterly planning',
  ]);
});

test('another day starts at the top of its list', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 400 });
  await app.launchSample('Work');
  await app.getCard('2026').scrollIntoViewIfNeeded();
  await app.press('Previous day');
  await expect(app.getHeading('Thursday 7 Jan')).toBeInViewport();
});

test('dragging works after a visit to an empty day', async ({ app, page }) => {
  await app.launchSample('Work');
  await app.press('Next day');
  await app.getHeading('No notes for this day').waitFor();
  await app.press('Previous day');
  await app.dragRow(app.getCard('Quarterly planning'), 110);
  await expect(page.getByText(/^(Quarterly planning|Vendor call)$/)).toHaveText([
    'Vendor call',
    'Quarterly planning',
  ]);
});

test.describe('at 320 wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(({ app }) => app.launchSample('Work'));

  test('a day of the date strip is a full touch target', async ({ page }) => {
    const box = await page.getByRole('radio', { checked: true }).boundingBox();
    expect(box?.width).toBeGreaterThanOrEqual(44);
  });

  test('a day of the calendar is a full touch target', async ({ app, page }) => {
    await app.press(/choose a date/);
    const box = await page.getByRole('radio', { name: 'Friday 15 January' }).boundingBox();
    expect(box?.width).toBeGreaterThanOrEqual(44);
  });

  test('the header abbreviates the month', async ({ app }) => {
    await expect(app.getButton(/choose a date/)).toHaveText('Jan 2027');
  });

  test('the calendar abbreviates the month', async ({ app }) => {
    await app.press(/choose a date/);
    await expect(app.getButton(/choose a month and year/)).toHaveText('Jan 2027');
  });

  test('Previous day moves one day', async ({ app }) => {
    await app.press('Previous day');
    await expect(app.getHeading('Thursday 7 Jan')).toBeVisible();
  });
});
