import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, editor }) => {
  await app.launchSample('Journal');
  await editor.startPage();
});

test('Back saves the last keystroke', async ({ app, editor }) => {
  await editor.type('gate 42');
  await app.press('Back');
  await expect(app.getCard('gate 42')).toBeVisible();
});

test('going to the background saves without waiting for the autosave', async ({
  app,
  editor,
  page,
}) => {
  await page.clock.pauseAt('2027-01-08T10:00:00Z');
  await editor.type('gate 42');
  await editor.frame.getByText('Saving…').waitFor();
  await app.setLifecycleState('background');
  await expect(editor.frame.getByText('Saved')).toBeVisible();
});

test('the text and the caret survive a crash of the WebView', async ({ editor, page }) => {
  await editor.type('before');
  await editor.frame.getByText('Saving…').waitFor();
  const crashedFrame = await page.getByTitle('Page editor').elementHandle();
  await page.evaluate(() => window.preview.crashEditor?.());
  await crashedFrame.waitForElementState('hidden');
  await expect(editor.body).toBeFocused();
  await editor.type(' after');
  await expect(editor.body).toHaveText('before after');
});

test('Undo does not reach into another page', async ({ app, editor, page }) => {
  await editor.type('First page');
  await app.press('Back');
  await app.getCard('First page').waitFor();
  await editor.startPage();
  await page.keyboard.press('Control+z');
  await expect(editor.body).toHaveText('');
  await app.press('Back');
  await expect(app.getCard('First page')).toBeVisible();
});

test.describe('with a full disk', () => {
  test.beforeEach(async ({ app, editor, page }) => {
    await app.setControls({ isDiskFull: true });
    await editor.type('gate 42');
    await page.getByText('Couldn’t save. Your text is still here.').waitFor();
  });

  test('Retry saves the text that stayed in the editor', async ({ app, editor, page }) => {
    await app.setControls({ isDiskFull: false });
    await app.press('Retry');
    await editor.waitUntilSaved();
    await page.reload();
    await expect(page.getByText('Today · gate 42')).toBeVisible();
  });

  test('Retry saves the text of a page that was closed', async ({ app, page }) => {
    await app.press('Back');
    await page.getByText('A page couldn’t be saved').waitFor();
    await app.setControls({ isDiskFull: false });
    await app.press('Retry');
    await expect(app.getCard('gate 42')).toBeVisible();
  });
});
