import { buildParagraph } from '../../../test/notebook';
import { listHeadings, serializeBody, type BodyNode } from './body';

const buildList = (...content: BodyNode[]) => ({
  type: 'bulletList',
  content: [{ type: 'listItem', content }],
});

test('plainText has one line for each paragraph of nested lists', () => {
  const list = buildList(buildParagraph('Outer'), buildList(buildParagraph('Inner')));
  expect(serializeBody([list, buildParagraph('After')]).plainText).toBe('Outer\nInner\nAfter');
});

test('the outline omits empty headings and keeps the index of the others', () => {
  const emptyHeading = { type: 'heading', attrs: { level: 2 } };
  const heading = { ...emptyHeading, content: [{ type: 'text', text: 'Plan' }] };
  expect(listHeadings([emptyHeading, heading])).toEqual([{ index: 1, level: 2, text: 'Plan' }]);
});
