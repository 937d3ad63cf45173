import { buildParagraph } from '../../../test/notebook';
import { serializeBody } from '../editor/body';
import { convertBodyToText } from './bodyText';

test('keeps checkboxes and nested bullets', () => {
  const bullets = {
    type: 'bulletList',
    content: [{ type: 'listItem', content: [buildParagraph('Oat')] }],
  };
  const items = [
    { type: 'taskItem', attrs: { checked: true }, content: [buildParagraph('Milk'), bullets] },
    { type: 'taskItem', attrs: { checked: false }, content: [buildParagraph('Tea')] },
  ];
  expect(convertBodyToText(serializeBody([{ type: 'taskList', content: items }]))).toBe(
    '☑ Milk\n   • Oat\n☐ Tea',
  );
});

test('uses the plain text of a damaged body', () => {
  expect(convertBodyToText({ bodyJson: '{', plainText: 'Text' })).toBe('Text');
});
