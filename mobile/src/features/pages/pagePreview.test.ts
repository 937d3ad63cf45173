import { getPagePreview } from './pagePreview';

test('a missing title falls back to the first line', () => {
  expect(getPagePreview({ title: ' ', excerpt: 'First\n\nSecond' })).toEqual({
    title: 'First',
    firstLine: 'Second',
  });
});

test('an empty page is Untitled', () => {
  expect(getPagePreview({ title: '', excerpt: '' }).title).toBe('Untitled');
});
