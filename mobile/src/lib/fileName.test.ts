import { splitFileName, toSafeFileName } from './fileName';

test.each([
  ['Plan.v2.pdf', 'Plan.v2', '.pdf'],
  ['Archive.7z', 'Archive', '.7z'],
  ['Minutes 09.41', 'Minutes 09.41', ''],
  ['.profile', '.profile', ''],
])('splits %s', (name, stem, extension) => {
  expect(splitFileName(name)).toEqual({ stem, extension });
});

test.each([
  ['Plan #2 50% (v1).pdf', 'Plan #2 50% (v1).pdf'],
  ['Q1/Q2: plan.pdf', 'Q1_Q2_ plan.pdf'],
  ['..', '_.'],
  ['', '_'],
])('converts "%s" to one path segment', (name, expected) => {
  expect(toSafeFileName(name)).toBe(expected);
});

test('limits a name to 255 bytes and keeps its extension', () => {
  expect(toSafeFileName(`${'я'.repeat(200)}.pdf`)).toBe(`${'я'.repeat(125)}.pdf`);
});
