import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const MARKUP_TEXT = '<img src=x onerror=alert(1)> & "q"';

async function composeText(page: Page, text: string) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', {
    text,
    selectionStart: text.length,
    selectionEnd: text.length,
  });
}

test.beforeEach(async ({ app, editor }) => {
  await app.launchSample('Journal');
  await editor.startPage();
});

test('markup stays text in the list and the editor', async ({ app, editor }) => {
  await editor.type(MARKUP_TEXT);
  await app.press('Back');
  await app.openCard(MARKUP_TEXT);
  await expect(editor.body).toHaveText(MARKUP_TEXT);
});

test('a composition that spans an autosave inserts its word once', async ({ editor, page }) => {
  await composeText(page, 'かいぎ');
  await editor.frame.getByText('Saving…').waitFor();
  await editor.waitUntilSaved();
  await page.keyboard.insertText('会議');
  await editor.type('!');
  await expect(editor.body).toHaveText('会議!');
});

test('Checklist during a composition keeps the word once', async ({ editor, page }) => {
  await composeText(page, 'he');
  await page.getByLabel('Checklist').click();
  await editor.body.getByRole('checkbox').waitFor();
  await editor.type('llo');
  await expect.poll(() => editor.readLines()).toEqual(['hello']);
});

test('checking an item while reading does not focus the body', async ({ app, editor }) => {
  await editor.type('[] Milk');
  await app.press('Done');
  await editor.waitUntilSaved();
  await editor.body.getByRole('checkbox').check();
  await editor.frame.getByText('Saving…').waitFor();
  await editor.waitUntilSaved();
  await expect(editor.body).not.toBeFocused();
});

test('the caret stays visible when the viewport shrinks', async ({ editor, page }) => {
  await editor.paste({ 'text/plain': `${'line\n'.repeat(15)}last` });
  await page.setViewportSize({ width: 390, height: 400 });
  await expect(editor.body.getByText('last')).toBeInViewport();
});
