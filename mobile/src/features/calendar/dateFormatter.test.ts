import { createDateFormatter } from './dateFormatter';

const formatter = createDateFormatter('en-GB', '2027-01-08');

test('follows the order of the region', () => {
  expect(createDateFormatter('en-US', '2027-01-08').formatDate('2027-03-08', 'long')).toBe(
    'Monday, March 8',
  );
});

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-06', '2 days ago'],
  ['2027-01-29', 'In 3 weeks'],
  ['2026-10-01', '3 months ago'],
  ['2026-01-08', '1 year ago'],
])('the distance to %s is "%s"', (date, expected) => {
  expect(formatter.formatDistance(date)).toBe(expected);
});

test.each([
  ['2027-01-05', 'Tuesday'],
  ['2027-01-01', '1 Jan'],
  ['2027-01-12', '12 Jan'],
  ['2026-12-28', '28 Dec 2026'],
])('the short name of %s is "%s"', (date, expected) => {
  expect(formatter.formatRecentDate(date)).toBe(expected);
});
