// The limits that no spec of a feature covers.
import { expect, test } from '../support/fixtures';
import { buildTextFile } from '../support/testFiles';

function buildNestedList(depth: number) {
  return { 'text/html': '<ul><li><p>Item</p>'.repeat(depth) };
}

test.describe('on a new page', () => {
  test.beforeEach(async ({ app, editor }) => {
    await app.launchSample('Journal');
    await editor.startPage();
  });

  test('a list of 20 levels is editable after it is reopened', async ({ app, editor }) => {
    await editor.paste(buildNestedList(20));
    await app.press('Back');
    await app.openCard('Item');
    await expect(editor.body.getByRole('list')).toHaveCount(20);
  });

  for (const depth of [21, 2000]) {
    test(`a list of ${depth} levels is refused`, async ({ editor, page }) => {
      await editor.paste(buildNestedList(depth));
      await expect(page.getByRole('alert')).toContainText('up to 20 levels');
      await expect(editor.body).toHaveText('');
    });
  }

  test('a file name of 256 characters is refused', async ({ app, attachments, page }) => {
    await app.press('Done');
    await attachments.openNewFile(buildTextFile('Notes.txt', 'Text'));
    await app.press('Rename');
    await page.getByRole('textbox', { name: 'Name' }).fill('a'.repeat(256 - '.txt'.length));
    await app.press('Save');
    await expect(page.getByRole('alert')).toHaveText('Use at most 251 characters.');
  });

  test('a sketch label of 201 characters is refused', async ({ app, page, sketch }) => {
    await app.press('Done');
    await sketch.startSketch();
    await app.press('Add label');
    await page.getByLabel('Label text').fill('a'.repeat(201));
    await expect(page.getByRole('alert')).toContainText('200 characters');
  });

  test('an 11th photo on a sketch is refused', async ({ app, page, sketch }) => {
    await app.press('Done');
    await sketch.startSketch();
    const photo = await sketch.buildPhoto('#2563eb');
    for (let count = 1; count <= 10; count += 1) {
      await sketch.insertPhoto(photo);
      await expect(sketch.canvas.locator('img')).toHaveCount(count);
    }
    await app.press('Insert photo');
    await expect(page.getByText(/10 photos/)).toBeVisible();
  });
});

test('task notes over 5 MB are refused, and the earlier notes stay', async ({
  app,
  page,
  tasks,
}) => {
  await tasks.launch();
  await app.openCard('Send revised budget');
  const notesField = page.getByRole('textbox', { name: 'Notes' });
  await notesField.fill('Kept');
  // fill() would lay the text out before the app sees it.
  await notesField.evaluate((field: HTMLTextAreaElement) => {
    field.setRangeText('語'.repeat(2 * 1024 * 1024));
    field.dispatchEvent(new InputEvent('input', { bubbles: true }));
  });
  await expect(page.getByRole('alert')).toContainText('up to 5 MB');
  await expect(notesField).toHaveValue('Kept');
});
