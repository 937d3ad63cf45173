import { formatDuration } from './formatDuration';

test.each([
  [5.9, '0:05'],
  [1450, '24:10'],
  [3605, '1:00:05'],
])('formats %d s as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});
