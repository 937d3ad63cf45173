import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, editor }) => {
  await app.launchSample('Journal');
  await editor.startPage();
});

test('Enter in the title moves to the body', async ({ editor }) => {
  await editor.title.click();
  await editor.type('Plan\nFirst line');
  await expect(editor.title).toHaveValue('Plan');
  await expect(editor.body).toHaveText('First line');
});

test('the 121st character of a title moves to the body, with a message', async ({
  editor,
  page,
}) => {
  await editor.title.fill(`${'😀'.repeat(120)}x`);
  await expect(page.getByRole('alert')).toContainText('up to 120 characters');
  await expect(editor.title).toHaveValue('😀'.repeat(120));
  await expect(editor.body).toHaveText('x');
});

test('a document pasted into the title keeps its lines', async ({ editor }) => {
  const longLine = 'a'.repeat(130);
  await editor.title.fill(`Plan\n${longLine}\n\nLast`);
  await expect(editor.title).toHaveValue('Plan');
  expect(await editor.readLines()).toEqual([longLine, '', 'Last']);
});

test('a refused character leaves the caret where it was', async ({ editor, page }) => {
  await editor.title.fill('a'.repeat(120));
  await page.keyboard.press('Control+Home');
  await editor.type('x');
  await expect(editor.title).toHaveJSProperty('selectionEnd', 0);
});

test('the time stamp goes into the focused title', async ({ app, editor }) => {
  await editor.title.fill('Call');
  await app.press('Insert time stamp');
  await expect(editor.title).toHaveValue(/^Call 09:4\d $/);
});

test('Undo cannot change the body from the title', async ({ app, editor }) => {
  await editor.type('Kept');
  await expect(app.getButton('Undo')).toBeEnabled();
  await editor.title.click();
  await expect(app.getButton('Undo')).toBeDisabled();
});

test('formatting from the title does not restore the body’s selection', async ({
  editor,
  page,
}) => {
  await editor.type('Kept');
  await page.keyboard.press('Control+a');
  await editor.title.click();
  await page.getByLabel('Bold').click();
  await expect(editor.body).toBeFocused();
  await editor.type('!');
  await expect(editor.body).toHaveText('Kept!');
});
