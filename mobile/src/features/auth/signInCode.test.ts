import { extractCode } from './signInCode';

test('a typed digit extends the code', () => {
  expect(extractCode('482', '48')).toBe('482');
});

test('a pasted code replaces the typed digits', () => {
  expect(extractCode('48482913', '48')).toBe('482913');
});

test('Arabic and Persian digits become ASCII digits', () => {
  expect(extractCode('\u0664\u0660\u06f9', '')).toBe('409');
});
