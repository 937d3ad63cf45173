import { mergeTests, type Page, type Route } from '@playwright/test';
import type { PullResponse, PushRequest } from '../../mobile/src/api/generated/schema';
import { test as screenshotTest } from '../support/screenshotFixtures';
import { rejectPushes, test as syncTest, TEST_LOGIN } from '../support/syncFixtures';

const test = mergeTests(screenshotTest, syncTest);

/** Resolves to the next request for `url`, which then waits for the caller to answer it. */
function interceptRequest(page: Page, url: string) {
  return new Promise<Route>((resolve) => void page.route(url, resolve, { times: 1 }));
}

test('sign-in', async ({ context, page, app, account, capture }) => {
  await account.launch();
  await app.press('Sign in with email');
  await capture('sign-in-email', app.getHeading('Sign in'));
  await account.requestCode('you.example.com');
  await capture('sign-in-email-invalid', page.getByRole('alert'));
  await account.requestCode(TEST_LOGIN.email);
  await account.codeField.fill('482');
  await capture('sign-in-code', page.getByRole('timer'), { isClockPaused: true });
  await account.codeField.fill('482000');
  await capture('sign-in-code-wrong', page.getByRole('alert'), { isClockPaused: true });
  await page.clock.setSystemTime('2027-01-08T10:00:00Z');
  await account.codeField.fill('482000');
  await capture('sign-in-code-expired', page.getByText('has expired'));
  await context.setOffline(true);
  await account.codeField.fill(TEST_LOGIN.code);
  await capture('sign-in-code-offline', app.getButton('Retry'));
});

test('account', async ({ context, page, app, account, capture }) => {
  await account.launchSignedIn(TEST_LOGIN.email, { sample: 'default' });
  await capture('sync-home', app.getCard('Work'));
  await app.openDrawer();
  await capture('sync-drawer', page.getByRole('link', { name: 'Settings' }));
  await page.getByRole('link', { name: 'Settings' }).click();
  await capture('sync-settings', app.getCard(TEST_LOGIN.email));
  await app.openCard(TEST_LOGIN.email);
  await capture('account', app.getButton('Sync now'));
  await app.press('Delete account');
  await capture('account-delete', app.getHeading('Delete your account?'));
  await app.pressInSheet('Cancel');
  await context.setOffline(true);
  await capture(
    'account-offline',
    page.getByText('Offline, will sync later').filter({ visible: true }).last(),
  );
});

test('rejected change and expired token', async ({ page, app, account, mockServer, capture }) => {
  await account.launchSignedIn(TEST_LOGIN.email);
  await rejectPushes(page);
  await app.createTab('Allotment');
  await account.openAccount();
  await capture('account-rejected', app.getButton('Retry Tab · Allotment'));
  await app.press('Sign out');
  await capture('account-sign-out', app.getButton('Sync first'));
  await app.pressInSheet('Cancel');
  mockServer.setFault({ status: 401, pathPrefix: '/sync' });
  await app.press('Sync now');
  await capture('sign-in-again', app.getButton('Continue offline'));
  await account.signIn('other@example.com');
  await capture('sign-in-other-account', app.getButton('Add to this account'), {
    isClockPaused: true,
  });
});

test('first download', async ({ page, app, account, mockServer, capture }) => {
  mockServer.setFault({ delayMs: 60_000, pathPrefix: '/sync' });
  await account.launch();
  await app.press('Sign in with email');
  await account.signIn(TEST_LOGIN.email);
  await capture('sync-first-download', page.getByText('You can start writing meanwhile.'));
  await app.openFromDrawer('Tasks');
  await capture('sync-first-download-tasks', app.getHeading('Tasks'));
});

test('Conflict copy', async ({ page, app, editor, account, capture }) => {
  // The mock server has no merge rules, so the copy is added to its response.
  await page.route('**/sync/pull*', async (route) => {
    const json = (await (await route.fetch()).json()) as PullResponse;
    const pages = json.changes.flatMap((change) =>
      change.entity === 'page' ? (change.row ?? []) : [],
    );
    for (const row of pages.filter(({ title }) => title === 'Vendor call')) {
      const id = `${row.id}-copy`;
      json.changes.push({
        entity: 'page',
        id,
        row: { ...row, id, title: 'Conflict copy', conflictOfPageId: row.id },
      });
    }
    await route.fulfill({ json });
  });
  await account.launchSignedIn(TEST_LOGIN.email, { sample: 'default' });
  await page.unrouteAll({ behavior: 'wait' });
  await app.openCard('Work');
  await capture('conflict-day', app.getCard('Conflict copy'));
  await app.openCard('Conflict copy');
  await editor.waitUntilSaved();
  await capture('conflict-editor', app.getButton('Open the original'));
});

test('a pull that erases a page with unsaved text', async ({
  page,
  app,
  editor,
  account,
  capture,
}) => {
  await account.launchSignedIn(TEST_LOGIN.email);
  const tabPush = page.waitForResponse('**/sync/push');
  await app.createTab('Work');
  await tabPush;
  await app.openCard('Work');
  const nextPush = interceptRequest(page, '**/sync/push');
  await editor.startPage();
  const push = await nextPush;
  const nextPull = interceptRequest(page, '**/sync/pull*');
  await push.continue();
  const pull = await nextPull;

  // The paused clock suspends the autosave.
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await editor.title.fill('Vendor call');
  const { mutations } = push.request().postDataJSON() as PushRequest;
  const json = (await (await pull.fetch()).json()) as PullResponse;
  json.changes = mutations.map(({ id }) => ({ entity: 'page', id, row: null }));
  await pull.fulfill({ json });
  const toast = page.getByText('Your text will be in the Recovered Tab.');
  await toast.waitFor();
  await page.clock.runFor(1000);
  await capture('sync-page-erased', toast, { isClockPaused: true });
});
