import { expect, test } from '../support/fixtures';

test.describe('travel', () => {
  // Chromium allows one time zone override, so the test sets it instead of the context.
  test.use({ timezoneId: '' });

  test('a page written in Tokyo keeps its date in Denver', async ({
    app,
    editor,
    page,
    context,
  }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await app.launchWithTab('Travel', { time: '2027-03-08T08:00:00+09:00' });
    await editor.startPage();
    await editor.type('Boarding');
    await app.press('Back');
    await app.getCard('Boarding').waitFor();

    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Denver' });
    await page.reload();
    await app.openCard('Tomorrow · Boarding');

    await expect(page.getByRole('radio', { name: 'Sunday 7 March', exact: true })).toBeChecked();
    await expect(app.getButton('Next notes: Monday 8 Mar')).toBeVisible();
  });
});

test.describe('midnight', () => {
  test.beforeEach(async ({ app, editor, page }) => {
    await app.launchWithTab('Journal', { time: '2027-01-08T23:59:00Z' });
    await editor.startPage();
    await editor.type('before');
    await page.clock.fastForward('03:00');
  });

  test('an open page keeps its date and caret', async ({ app, editor }) => {
    await editor.type(' after');
    await expect(editor.body).toHaveText('before after');
    await expect(app.getButton(/Journal · Fri 8 Jan/)).toBeVisible();
  });

  test('Today advances without a restart', async ({ app }) => {
    await app.press('Back');
    await app.press('Today');
    await expect(app.getHeading('Saturday 9 January')).toBeVisible();
  });
});

for (const { time, expectedDays } of [
  { time: '2027-03-27T12:00:00Z', expectedDays: ['Sunday 28 Mar', 'Monday 29 Mar'] },
  { time: '2027-10-30T12:00:00Z', expectedDays: ['Sunday 31 Oct', 'Monday 1 Nov'] },
  { time: '2028-02-28T12:00:00Z', expectedDays: ['Tuesday 29 Feb', 'Wednesday 1 Mar'] },
]) {
  test(`Next day steps through ${expectedDays.join(' and ')}`, async ({ app }) => {
    await app.launchWithTab('Journal', { time });
    for (const day of expectedDays) {
      await app.press('Next day');
      await expect(app.getHeading(day)).toBeVisible();
    }
  });
}
