import { getTabInitial, validateTabName } from './tabName';

test.each([
  ['', 'nameEmpty'],
  ['😀'.repeat(40), null],
  ['a'.repeat(41), 'nameTooLong'],
])('validates "%s" as %s', (name, expected) => {
  expect(validateTabName(name)).toBe(expected);
});

test.each([
  ['work', 'W'],
  ['🇯🇵 Trip', '🇯🇵'],
  ['👩‍🍳 Recipes', '👩‍🍳'],
])('the initial of "%s" is %s', (name, expected) => {
  expect(getTabInitial(name)).toBe(expected);
});
