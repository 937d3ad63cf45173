import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app, editor }) => {
  await app.launchSample('Journal');
  await editor.startPage();
});

test('acceptance 2: formatting and a time stamp persist after reopening', async ({
  app,
  editor,
  page,
}) => {
  await editor.type('Launch');
  await page.keyboard.press('Control+a');
  await page.getByLabel('Bold').click();
  await page.getByLabel('Highlight').click();
  await page.clock.setSystemTime('2027-01-08T14:05:00Z');
  await app.press('Insert time stamp');
  await expect(editor.body).toContainText('14:05');
  await editor.waitUntilSaved();

  await page.reload();
  await app.openCard('Journal');
  await app.openCard('Launch 14:05');

  await expect(editor.body).toHaveText('Launch 14:05');
  await expect(editor.body.locator('strong mark')).toContainText('Launch');
});

for (const { label, shortcut, selector } of [
  { label: 'Bold', shortcut: 'Control+b', selector: 'strong' },
  { label: 'Italic', shortcut: 'Control+i', selector: 'em' },
  { label: 'Underline', shortcut: 'Control+u', selector: 'u' },
  { label: 'Highlight', shortcut: 'Control+Shift+H', selector: 'mark' },
  { label: 'Heading', shortcut: 'Control+Alt+1', selector: 'h1' },
  { label: 'Bullet list', shortcut: 'Control+Shift+8', selector: 'ul p' },
  { label: 'Checklist', shortcut: 'Control+Shift+9', selector: '[data-type=taskList] p' },
]) {
  test(`the ${label} button formats the text that follows`, async ({ editor, page }) => {
    await page.getByLabel(label).click();
    await expect(page.getByLabel(label)).toBeChecked();
    await editor.type('text');
    await expect(editor.body.locator(selector)).toHaveText('text');
  });

  test(`${shortcut} turns on ${label}`, async ({ page }) => {
    await page.keyboard.press(shortcut);
    await expect(page.getByLabel(label)).toBeChecked();
  });
}

test('the time stamp shortcut inserts the time', async ({ editor, page }) => {
  await page.keyboard.press('Control+Shift+D');
  await expect(editor.body).toHaveText(/^09:4\d $/);
});

test('Undo then Redo restores the whole word', async ({ app, editor }) => {
  await editor.type('one');
  await app.press('Undo');
  await app.press('Redo');
  await expect(editor.body).toHaveText('one');
});

test('typed asterisks stay text', async ({ editor }) => {
  await editor.type('2 * 3 * 4 and *five*');
  await expect(editor.body).toHaveText('2 * 3 * 4 and *five*');
});

for (const marker of ['-', '*']) {
  test(`${marker} and a space start a bullet list`, async ({ editor }) => {
    await editor.type(`${marker} Milk`);
    await expect(editor.body.getByRole('listitem')).toHaveText('Milk');
  });
}

test('a plus sign at the start of a line stays text', async ({ editor }) => {
  await editor.type('+ 20 for delivery');
  await expect(editor.body).toHaveText('+ 20 for delivery');
});

test('a toolbar button keeps its full size at 320 wide', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByLabel('Checklist')).toHaveCSS('width', '44px');
});

test('a page card counts checked items', async ({ app, editor }) => {
  await editor.type('[] Milk\nEggs');
  await editor.body.getByRole('checkbox', { name: 'Milk' }).check();
  await app.press('Back');
  await expect(app.getCard('Milk')).toContainText('1/2');
});
