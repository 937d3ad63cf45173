import { deleteOpenTaskRemotely } from '../support/remoteTaskDeletion';
import { expect, test } from '../support/syncFixtures';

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
