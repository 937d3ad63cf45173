import { getWeekRange, shiftMonths } from './localDate';

test.each([
  [0, '2027-01-03'],
  [1, '2027-01-04'],
  [6, '2027-01-02'],
] as const)('with first weekday %i the week starts on %s', (firstWeekday, expected) => {
  expect(getWeekRange('2027-01-08', firstWeekday).firstDate).toBe(expected);
});

test('a month after 31 January is in February', () => {
  expect(shiftMonths('2027-01-31', 1)).toBe('2027-02-28');
});
