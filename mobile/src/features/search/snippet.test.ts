import { buildSnippet } from './snippet';

test('starts at a whole word shortly before the match', () => {
  const text = 'Agreed to move the launch to the second week of March. The budget stays flat.';
  expect(buildSnippet(text, ['budget'])).toBe('…week of March. The budget stays flat.');
});

test('ends a long line with an ellipsis', () => {
  expect(buildSnippet('a'.repeat(91), ['a'])).toBe(`${'a'.repeat(90)}…`);
});

test('shows only the line of the match', () => {
  expect(buildSnippet('Decisions\nThe budget\nNext steps', ['budget'])).toBe('The budget');
});

test('shows the first line of a text that has no match', () => {
  expect(buildSnippet('\nMilk\n\nEggs\n', ['budget'])).toBe('Milk');
});

test('never splits a surrogate pair', () => {
  const emoji = '🎉'.repeat(300);
  expect(buildSnippet(`${emoji}-budget-${emoji}`, ['budget'])).toMatch(/^…🎉+-budget-🎉+…$/u);
});
