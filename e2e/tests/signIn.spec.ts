import { expect, test, TEST_LOGIN } from '../support/syncFixtures';

test.beforeEach(async ({ app, account }) => {
  await account.launch();
  await app.press('Sign in with email');
});

test('an invalid address is refused beside the field', async ({ page, account }) => {
  await account.requestCode('you.example.com');
  await expect(page.getByRole('alert')).toContainText('Enter an email address');
});

test('a sentence pasted from the email signs in', async ({ app, account }) => {
  await account.requestCode(TEST_LOGIN.email);
  await account.codeField.fill(`Valid for 10 minutes: ${TEST_LOGIN.code}`);
  await expect(app.getHeading('Create your first Tab')).toBeVisible();
});

test('the fifth wrong code offers a new one at once', async ({ page, app, account }) => {
  await account.requestCode(TEST_LOGIN.email);
  for (let attempt = 1; attempt <= 5; attempt += 1) {
    await account.codeField.fill('000000');
    await expect(page.getByRole('alert')).toContainText(
      attempt < 5 ? 'isn’t right' : 'Too many wrong codes',
    );
  }
  await expect(app.getButton('Send a new code')).toBeVisible();
});

test('a code refused after 10 minutes is reported as expired', async ({ page, account }) => {
  await account.requestCode(TEST_LOGIN.email);
  await account.codeField.waitFor();
  await page.clock.setSystemTime('2027-01-08T10:00:00Z');
  await account.codeField.fill('000000');
  await expect(page.getByRole('alert')).toContainText('has expired');
});

test('a new code can be sent once the countdown has ended', async ({ page, app, account }) => {
  await account.requestCode(TEST_LOGIN.email);
  await expect(page.getByRole('timer')).toContainText('Send a new code in');
  await page.clock.setSystemTime('2027-01-08T09:45:00Z');
  await app.press('Send a new code');
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
});

test('a code entered with no connection is kept for Retry', async ({
  context,
  page,
  app,
  account,
}) => {
  await account.requestCode(TEST_LOGIN.email);
  await account.codeField.waitFor();
  await context.setOffline(true);
  await account.codeField.fill(TEST_LOGIN.code);
  await expect(page.getByRole('alert')).toContainText('Check your connection');
  await context.setOffline(false);
  await app.press('Retry');
  await expect(app.getHeading('Your Tabs')).toBeVisible();
});

test('a rate limit says how long to wait', async ({ page, account }) => {
  await page.route('**/auth/email/request', (route) =>
    route.fulfill({
      status: 429,
      headers: { 'Retry-After': '1500', 'Access-Control-Expose-Headers': 'Retry-After' },
      json: { error: { code: 'rate_limited', message: 'limit reached' } },
    }),
  );
  await account.requestCode(TEST_LOGIN.email);
  await expect(page.getByRole('alert')).toContainText('Try again in 25 minutes');
});
