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

test('Tabs home does not report "Nothing pending" during the first sync', async ({
  account,
  app,
  mockServer,
  page,
}) => {
  await account.launch();
  await app.press('Use offline only');
  await app.createTab('Garden');
  await page.getByText('Nothing pending').waitFor();
  mockServer.setFault({ delayMs: 60_000, pathPrefix: '/sync/push' });
  await account.openAccount();
  await account.signIn(TEST_LOGIN.email);
  await page.getByText('You can keep writing.').waitFor();
  await expect(page.getByText('Nothing pending')).toBeHidden();
});
