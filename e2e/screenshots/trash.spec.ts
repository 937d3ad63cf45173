import { test } from '../support/screenshotFixtures';

const TRASH_QUERY = "'tab' AS entity";

test('Trash', async ({ app, capture }) => {
  await app.launchSample();
  await app.openFromDrawer('Trash');
  await capture('trash', app.getCard('Old agenda'));
  await app.openCard('Old agenda');
  await capture('trash-menu', app.getButton('Delete forever'));
  await app.pressInSheet('Delete forever');
  await capture('trash-delete-forever', app.getHeading('Delete forever?'));
  await app.pressInSheet('Cancel');
  await app.press('Empty Trash');
  await capture('trash-confirm-empty', app.getHeading('Empty Trash?'));
  await app.pressInSheet('Delete forever');
  await capture('trash-empty', app.getHeading('Trash is empty'));
});

test('Trash that fails to load', async ({ app, capture }) => {
  await app.launchSample();
  await app.getCard('Work').waitFor();
  await app.setControls({ failingSql: TRASH_QUERY });
  await app.openFromDrawer('Trash');
  await capture('trash-error', app.getButton('Retry'));
});
