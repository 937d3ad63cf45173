import { getPagePreview } from './pagePreview';

test('the first line stands in for a missing title', () => {
  expect(getPagePreview({ title: ' ', excerpt: 'First\n\nSecond' })).toEqual({
    title: 'First',
    firstLine: 'Second',
  });
});

test('an empty page is Untitled', () => {
  expect(getPagePreview({ title: '', excerpt: '' }).title).toBe('Untitled');
});
