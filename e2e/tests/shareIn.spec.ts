import { expect, test } from '../support/fixtures';
import { buildPdfFile, buildTextFile, OVERSIZED_TEXT } from '../support/testFiles';

test('acceptance 10: a shared PDF is attached on the chosen date and opens', async ({
  app,
  attachments,
  page,
}) => {
  await app.launchSample();
  await attachments.shareIn({ files: [await buildPdfFile('Worktop quote.pdf')] });
  await app.choose('Kitchen');
  await app.press('Today, Friday 8 January');
  await page
    .getByRole('dialog')
    .getByLabel(/Wednesday,? 6 January/)
    .click();
  await app.press('Add to Kitchen');
  await expect(app.getButton(/Kitchen · Wed 6 Jan/)).toBeVisible();
  await app.press('Worktop quote.pdf');
  await expect(attachments.getPdfPage(1)).toBeVisible();
});

test('files with special, equal or missing names all open', async ({ app, attachments }) => {
  const names = ['Plan #2 50% (v1).pdf', 'смета.pdf', 'смета.pdf', ''];
  await app.launchSample();
  await attachments.shareIn({ files: await Promise.all(names.map((name) => buildPdfFile(name))) });
  await app.press('Add to Work');
  const tiles = attachments.strip.getByRole('button', { name: /\.pdf$/ });
  await expect(tiles).toContainText([...names.slice(0, 3), 'File 2027-01-08']);
  for (const tile of await tiles.all()) {
    await tile.click();
    await expect(attachments.getPdfPage(1)).toBeVisible();
    await app.press('Back');
  }
});

test('defaults to the last Tab', async ({ app, attachments }) => {
  await app.launchSample('Health');
  await app.press('Back');
  await attachments.shareIn({ text: 'Stretch twice a day' });
  await expect(app.getButton('Add to Health')).toBeVisible();
});

test('waits behind Welcome, then files into a new Tab', async ({
  app,
  attachments,
  editor,
  page,
}) => {
  await app.launch();
  await attachments.shareIn({ text: 'https://example.com/oak' });
  await app.press('Use offline only');
  await app.press('New Tab');
  await page.getByLabel('Tab name').fill('Links');
  await app.pressInSheet('Create Tab');
  await app.press('Add to Links');
  await expect(editor.body).toHaveText('https://example.com/oak');
});

test('text shared to the open page appears in its editor', async ({ app, attachments, editor }) => {
  await app.launchWithTab('Work');
  await editor.startPage();
  await editor.type('Call notes');
  await attachments.shareIn({ text: '<b>Quote</b> & terms' });
  await app.choose('Call notes');
  await app.press('Add to Work');
  await expect.poll(() => editor.readLines()).toEqual(['Call notes', '<b>Quote</b> & terms']);
});

test('a second share does not replace the first', async ({ app, attachments, page }) => {
  await app.launchSample();
  await attachments.shareIn({ text: 'First share' });
  await attachments.shareIn({ text: 'Second share' });
  await expect(page.getByText('Second share')).toBeVisible();
  await app.press('Cancel');
  await expect(page.getByText('First share')).toBeVisible();
});

test('a share of only an empty file cannot be added', async ({ app, attachments, page }) => {
  await app.launchSample();
  await attachments.shareIn({ files: [buildTextFile('Blank.pdf', '')] });
  await expect(page.getByText('“Blank.pdf” is empty.')).toBeVisible();
  await expect(app.getButton('Add to Work')).toBeDisabled();
});

test.describe('text that is too long for the chosen page', () => {
  test.beforeEach(async ({ app, attachments, page }) => {
    await app.launchSample();
    await attachments.shareIn({ text: OVERSIZED_TEXT });
    await app.choose('Vendor call');
    await app.press('Add to Work');
    await expect(page.getByRole('alert')).toContainText('Try a new page');
  });

  test('loses its error when another page is chosen', async ({ app, page }) => {
    await app.choose('New page');
    await expect(page.getByRole('alert')).toBeHidden();
  });

  test('gets other advice if a new page is too small as well', async ({ app, page }) => {
    await app.choose('New page');
    await app.press('Add to Work');
    await expect(page.getByRole('alert')).toContainText('Share it in parts');
  });
});
