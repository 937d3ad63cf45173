import { serializeBody, type BodyNode } from '../editor/body';
import { convertBodyToMarkdown, convertPageToMarkdown } from './markdown';

function buildText(text: string, ...markTypes: string[]): BodyNode {
  return { type: 'text', text, marks: markTypes.map((type) => ({ type })) };
}

function buildNode(type: string, ...content: (BodyNode | string)[]): BodyNode {
  return {
    type,
    content: content.map((node) => (typeof node === 'string' ? buildText(node) : node)),
  };
}

function convertBlocks(...blocks: BodyNode[]) {
  return convertBodyToMarkdown(serializeBody(blocks));
}

test.each([
  ['bold', '**word**'],
  ['italic', '*word*'],
  ['underline', '<u>word</u>'],
  ['highlight', '<mark>word</mark>'],
])('converts the %s mark', (markType, expected) => {
  expect(convertBlocks(buildNode('paragraph', buildText('word', markType)))).toBe(expected);
});

test('keeps spaces outside the delimiters', () => {
  expect(convertBlocks(buildNode('paragraph', 'a', buildText(' b ', 'bold'), 'c'))).toBe(
    'a **b** c',
  );
});

test('uses a tag where asterisks would not parse', () => {
  expect(convertBlocks(buildNode('paragraph', buildText('Note:', 'bold'), 'text'))).toBe(
    '<strong>Note:</strong>text',
  );
});

test.each([
  ['2 * 3 * 4', '2 \\* 3 \\* 4'],
  ['<img src=x onerror=alert(1)> & "q"', '\\<img src=x onerror=alert(1)> & "q"'],
  ['&amp; [a](b)', '\\&amp; \\[a\\](b)'],
  ['_a_ snake_case', '\\_a\\_ snake_case'],
  ['# one', '\\# one'],
  ['- one', '\\- one'],
  ['1. one', '1\\. one'],
  ['1.5 litres', '1.5 litres'],
  ['    one', '\u00a0\u00a0\u00a0\u00a0one'],
])('the text %p renders as typed', (text, expected) => {
  expect(convertBlocks(buildNode('paragraph', text))).toBe(expected);
});

test('escapes the line after a hard break', () => {
  expect(convertBlocks(buildNode('paragraph', 'one', { type: 'hardBreak' }, '==='))).toBe(
    'one  \n\\===',
  );
});

test('indents a nested list', () => {
  const task = {
    ...buildNode('taskItem', buildNode('paragraph', 'inner')),
    attrs: { checked: true },
  };
  const item = buildNode('listItem', buildNode('paragraph', 'outer'), buildNode('taskList', task));
  expect(convertBlocks(buildNode('bulletList', item))).toBe('- outer\n  - [x] inner');
});

test('converts the plain text of a body that has an unknown node', () => {
  expect(convertBlocks(buildNode('table', buildNode('paragraph', 'cell')))).toBe('cell');
});

test('a page has its title, caption, body and attachments', () => {
  const markdown = convertPageToMarkdown({
    title: 'Site visit',
    caption: 'Work · 2027-01-08',
    ...serializeBody([{ ...buildNode('heading', 'Roof'), attrs: { level: 1 } }]),
    attachments: [
      { name: 'Gutter [east]', isImage: true, url: 'a.jpg' },
      { name: 'Plan.pdf', isImage: false, url: null },
    ],
  });
  expect(markdown).toBe(
    '# Site visit\n\nWork · 2027-01-08\n\n## Roof\n\n---\n\n![Gutter \\[east\\]](a.jpg)\n\nPlan.pdf\n',
  );
});
