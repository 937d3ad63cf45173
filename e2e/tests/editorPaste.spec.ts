import { expect, test } from '../support/fixtures';

const MEGABYTE = 1024 * 1024;

test.beforeEach(async ({ app, editor }) => {
  await app.launchSample('Journal');
  await editor.startPage();
});

for (const { subject, html, expectedLines } of [
  {
    subject: 'the cells of a table',
    html: '<table><tr><th>Item</th><th>Cost</th></tr><tr><td><p>Tiles</p></td><td><p>40</p></td></tr></table>',
    expectedLines: ['Item | Cost', 'Tiles | 40'],
  },
  {
    subject: 'the URL of a link',
    html: '<p>See <a href="https://example.com/a?b=1">the plan</a></p>',
    expectedLines: ['See the plan (https://example.com/a?b=1)'],
  },
  {
    subject: 'the numbers of a list',
    html: '<ol start="3"><li><p>Mix</p><ol><li>Slowly</li></ol></li><li>Bake</li></ol>',
    expectedLines: ['3. Mix', '1. Slowly', '4. Bake'],
  },
  {
    subject: 'the lines of code',
    html: '<pre>if ready:\n  start()</pre>',
    expectedLines: ['if ready:', '  start()'],
  },
]) {
  test(`pasting HTML keeps ${subject}`, async ({ editor }) => {
    await editor.paste({ 'text/html': html });
    expect(await editor.readLines()).toEqual(expectedLines);
  });
}

test('pasting plain text keeps every character and blank line', async ({ editor }) => {
  await editor.paste({ 'text/plain': '2 * 3 * 4\r\n\r\n\r\n  **done**' });
  expect(await editor.readLines()).toEqual(['2 * 3 * 4', '', '', '  **done**']);
});

for (const { subject, text } of [
  { subject: 'characters', text: 'a'.repeat(5 * MEGABYTE + 1) },
  { subject: 'UTF-8 bytes', text: '語'.repeat(2 * MEGABYTE) },
]) {
  test(`a paste with too many ${subject} is refused and changes nothing`, async ({
    editor,
    page,
  }) => {
    await editor.type('Kept');
    await editor.paste({ 'text/plain': text });
    await expect(page.getByRole('alert')).toContainText('up to 5 MB');
    await expect(editor.body).toHaveText('Kept');
  });
}
