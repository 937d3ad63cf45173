import { parseRecurInterval, validateTaskTitle } from './taskFields';

test.each([
  [0, 'titleEmpty'],
  [200, null],
  [201, 'titleTooLong'],
])('validates a title of %i code points as %s', (length, expected) => {
  expect(validateTaskTitle('😀'.repeat(length))).toBe(expected);
});

test.each([
  ['1', 1],
  [' 99 ', 99],
])('parses the interval "%s"', (input, expected) => {
  expect(parseRecurInterval(input)).toBe(expected);
});

test.each(['', '0', '100', '-1', '1.5', '1e1', 'two'])('rejects the interval "%s"', (input) => {
  expect(parseRecurInterval(input)).toBeNull();
});
