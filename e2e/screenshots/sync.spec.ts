import { mergeTests } from '@playwright/test';
import type { PullResponse } from '../../mobile/src/api/generated/schema';
import { test as screenshotTest } from '../support/screenshotFixtures';
import { rejectPushes, test as syncTest, TEST_LOGIN } from '../support/syncFixtures';

const test = mergeTests(screenshotTest, syncTest);

test('sign-in', async ({ context, page, app, account, capture }) => {
  await account.launch();
  await app.press('Sign in with email');
  await capture('sign-in-email', app.getHeading('Sign in'));
  await account.requestCode('you.example.com');
  await capture('sign-in-email-invalid', page.getByRole('alert'));
  await account.requestCode(TEST_LOGIN.email);
  await account.codeField.fill('482');
  await capture('sign-in-code', page.getByRole('timer'));
  await account.codeField.fill('482000');
  await capture('sign-in-code-wrong', page.getByRole('alert'));
  await page.clock.setSystemTime('2027-01-08T10:00:00Z');
  await account.codeField.fill('482000');
  await capture('sign-in-code-expired', page.getByText('has expired'));
  await context.setOffline(true);
  await account.codeField.fill(TEST_LOGIN.code);
  await capture('sign-in-code-offline', app.getButton('Retry'));
});

test('account', async ({ context, page, app, account, capture, viewport }) => {
  await account.launchSignedIn(TEST_LOGIN.email, { sample: 'default' });
  await capture('sync-home', app.getCard('Work'));
  if ((viewport?.width ?? 0) < 1100) await app.press('Open menu');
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
  await capture('sign-in-other-account', app.getButton('Add to this account'));
});

test('first download', async ({ page, app, account, mockServer, capture }) => {
  mockServer.setFault({ delayMs: 60_000, pathPrefix: '/sync' });
  await account.launch();
  await app.press('Sign in with email');
  await account.signIn(TEST_LOGIN.email);
  await capture('sync-first-download', page.getByText('You can start writing meanwhile.'));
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
