import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchSample();
  await app.openFromDrawer('Trash');
});

test('an item shows its days left', async ({ app }) => {
  await expect(app.getCard('Old agenda')).toContainText('28 days left');
});

test('a restored Tab returns to Tabs home', async ({ app }) => {
  await app.press('Restore House move');
  await app.press('Back');
  await expect(app.getCard('House move')).toContainText('Packing list');
});

test('Delete forever removes one item', async ({ app }) => {
  await app.openCard('Old agenda');
  await app.pressInSheet('Delete forever');
  await app.pressInSheet('Delete forever');
  await expect(app.getCard('Old agenda')).toBeHidden();
  await expect(app.getCard('Gift ideas')).toBeVisible();
});

test('Empty Trash removes every item', async ({ app }) => {
  await app.press('Empty Trash');
  await app.pressInSheet('Delete forever');
  await expect(app.getHeading('Trash is empty')).toBeVisible();
});

test('resuming purges the items that are 30 days old', async ({ app, page }) => {
  await app.getCard('Gift ideas').waitFor();
  await page.clock.setSystemTime('2027-01-11T09:00:00Z');
  await app.setLifecycleState('active');
  await expect(app.getCard('Gift ideas')).toBeHidden();
  await expect(app.getCard('Old agenda')).toBeVisible();
});
