import { normalizeLine } from './normalizeLine';

test('normalizes spaces and combining accents', () => {
  expect(normalizeLine('  Cafe\u0301 \n notes ')).toBe('Café notes');
});
