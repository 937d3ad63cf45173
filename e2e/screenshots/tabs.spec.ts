import { test } from '../support/screenshotFixtures';

test('the first Tab', async ({ app, page, capture }) => {
  await app.launch();
  await app.press('Use offline only');
  await capture('tabs-empty', app.getHeading('Create your first Tab'));
  await app.press('Add Tab');
  await capture('tabs-form', page.getByRole('dialog'));
  await page.getByLabel('Tab name').fill('Renovation of the upstairs guest bedrooms');
  await capture('tabs-form-error', page.getByRole('alert'));
  await page.keyboard.press('Escape');
  await capture('tabs-form-discard', app.getButton('Discard'));
});

test('Tabs home', async ({ app, page, capture }) => {
  await app.launchSample();
  await capture('tabs-home', page.getByText('Chapter notes'));
  await app.press('Options for Journal');
  await capture('tabs-menu', app.getButton('Delete Tab'));
  await app.pressInSheet('Delete Tab');
  await capture('tabs-delete', app.getButton('Move to Trash'));
  await app.pressInSheet('Move to Trash');
  await capture('tabs-undo', app.getButton('Undo'));
});

test('a long Tab name', async ({ app, page, capture }) => {
  await app.launch({ sample: 'extreme' });
  await capture('tabs-long-text', app.getCard('Work'));
  await app.openDrawer();
  await capture('drawer', page.getByRole('link', { name: 'Settings' }));
});
