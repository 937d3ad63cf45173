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
    subject: 'the letters of a list',
    html: '<ol type="A" start="26"><li>Mix</li><li>Bake</li></ol>',
    expectedLines: ['Z. Mix', 'AA. Bake'],
  },
  {
    subject: 'the letters of a Google Docs list',
    html: '<ol><li style="list-style-type:lower-alpha"><p>Mix</p></li></ol>',
    expectedLines: ['a. Mix'],
  },
  {
    subject: 'the Roman numerals of a list',
    html: '<ol style="list-style: lower-roman" start="13"><li>Mix</li><li>Bake</li></ol>',
    expectedLines: ['xiii. Mix', 'xiv. Bake'],
  },
  {
    subject: 'a list number that has no letter',
    html: '<ol type="a" start="-1"><li>Mix</li></ol>',
    expectedLines: ['-1. Mix'],
  },
  {
    subject: 'the lines of code',
    html: '<pre>if ready:\n  start()</pre>',
    expectedLines: ['if ready:', '  start()'],
  },
  {
    subject: 'the numbers of a reversed list',
    html: '<ol reversed><li><h3>Silver</h3></li><li>Gold</li></ol>',
    expectedLines: ['2. Silver', '1. Gold'],
  },
  {
    subject: 'a Google Sheets row on one line',
    html: '<table><tr><td><div><div>Wall tiles</div></div></td><td>40</td></tr></table>',
    expectedLines: ['Wall tiles | 40'],
  },
  {
    subject: 'each blank line of a Google Docs document',
    html: '<b style="font-weight:normal"><p>One</p><br><br><p>Two</p></b>',
    expectedLines: ['One', '', '', 'Two'],
  },
  {
    subject: 'superscripts and subscripts',
    html: '<p>10<sup>6</sup> m<span style="vertical-align:super">3</span> of CO<sub>2</sub></p>',
    expectedLines: ['10⁶ m³ of CO₂'],
  },
  {
    subject: 'strikethrough text distinct',
    html: '<p><del>40</del>30</p>',
    expectedLines: ['~~40~~30'],
  },
  {
    subject: 'a summary apart from its details',
    html: '<details><summary>Question</summary>Answer</details>',
    expectedLines: ['Question', 'Answer'],
  },
  {
    subject: 'the children of a flex container apart',
    html: '<div style="display: flex"><span>Price</span><span>40</span></div>',
    expectedLines: ['Price 40'],
  },
  {
    subject: 'the white space that its style preserves',
    html: '<span style="white-space-collapse: preserve">one   two</span>',
    expectedLines: ['one   two'],
  },
]) {
  test(`pasting HTML keeps ${subject}`, async ({ editor }) => {
    await editor.paste({ 'text/html': html });
    expect(await editor.readLines()).toEqual(expectedLines);
  });
}

for (const { source, html } of [
  {
    source: 'Google Docs',
    html: '<ul><li role="checkbox" aria-checked="true"><img alt="checked"><p>Milk</p></li><li role="checkbox" aria-checked="false"><img alt="unchecked"><p>Eggs</p></li></ul>',
  },
  {
    source: 'a web page',
    html: '<ul><li><input type="checkbox" checked> Milk</li><li><input type="checkbox"> Eggs</li></ul>',
  },
]) {
  test(`a checklist pasted from ${source} keeps its checked state`, async ({ editor }) => {
    await editor.paste({ 'text/html': html });
    await expect(editor.body.getByRole('checkbox', { name: /^Milk$/ })).toBeChecked();
    await expect(editor.body.getByRole('checkbox', { name: /^Eggs$/ })).not.toBeChecked();
  });
}

test('bullets pasted from Word become a bullet list', async ({ editor }) => {
  const marker = '<![if !supportLists]><span style="mso-list:Ignore">·&nbsp; </span><![endif]>';
  await editor.paste({ 'text/html': `<p>${marker}Milk</p>\n<p>${marker}Eggs</p>` });
  await expect(editor.body.getByRole('listitem')).toHaveText(['Milk', 'Eggs']);
});

test('each line pasted into a checklist becomes an item', async ({ editor }) => {
  await editor.type('[] ');
  await editor.paste({ 'text/plain': 'Milk\nEggs\nTea' });
  await expect(editor.body.getByRole('checkbox')).toHaveCount(3);
});

test('each line from a keyboard’s clipboard becomes a checklist item', async ({ editor, page }) => {
  await editor.type('[] ');
  await page.keyboard.insertText('Milk\nEggs\nTea');
  await expect(editor.body.getByRole('checkbox')).toHaveCount(3);
});

test('pasting an image keeps the selected text', async ({ editor, page }) => {
  await editor.type('Kept');
  await page.keyboard.press('Control+a');
  await editor.paste({ 'text/html': '<img src="photo.png">' });
  await expect(editor.body).toHaveText('Kept');
});

test('pasting an image from a web page explains how to attach it', async ({ editor, page }) => {
  await editor.paste({ 'text/html': '<img src="photo.png">' });
  await expect(page.getByRole('alert')).toContainText('Use Add attachment');
});

test('pasting a screenshot explains how to attach it', async ({ editor, page }) => {
  await editor.body.evaluate((element) => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File(['png'], 'image.png', { type: 'image/png' }));
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, cancelable: true }));
  });
  await expect(page.getByRole('alert')).toContainText('Use Add attachment');
});

test('pasting HTML without text inserts the plain text', async ({ editor }) => {
  await editor.paste({ 'text/html': '<img src="photo.png">', 'text/plain': 'Caption' });
  await expect(editor.body).toHaveText('Caption');
});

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
