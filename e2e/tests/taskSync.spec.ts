import { deleteOpenTaskRemotely } from '../support/remoteTaskDeletion';
import { expect, test, TEST_LOGIN } from '../support/syncFixtures';

test('saving a task that another device deleted creates it from the form', async ({
  app,
  browser,
  mockServer,
  tasks,
}) => {
  await deleteOpenTaskRemotely(app, browser, mockServer.url);
  await tasks.titleField.fill('File January expenses');
  await app.press('Save');
  await expect(app.getCard('File January expenses')).toContainText('31 Jan');
});

test.describe('during the first sync, with no tasks on the device', () => {
  test.beforeEach(async ({ account, app, mockServer, page }) => {
    await account.launch();
    await app.press('Use offline only');
    await app.createTab('Garden');
    await page.getByText('Nothing pending').waitFor();
    mockServer.setFault({ delayMs: 60_000, pathPrefix: '/sync/push' });
    await account.openAccount();
    await account.signIn(TEST_LOGIN.email);
    await page.getByText('You can keep writing.').waitFor();
  });

  test('Tabs home does not report "Nothing pending"', async ({ page }) => {
    await expect(page.getByText('Nothing pending')).toBeHidden();
  });

  test('Tasks shows its loading state', async ({ app, page }) => {
    await app.openFromDrawer('Tasks');
    await app.getButton('Add task').waitFor();
    await expect(page.getByLabel('Loading')).toBeVisible();
  });
});
