import { runInTimeZone } from '../../../test/timeZone';
import {
  createAllDayDue,
  createTimedDue,
  getDueDate,
  isOverdue,
  moveDueToDate,
  suggestTimedDue,
} from './dueDate';

describe.each(['Asia/Tokyo', 'America/Denver'])('an all-day task in %s', (timeZone) => {
  const due = createAllDayDue('2027-01-08');

  test('keeps its date', () => {
    expect(runInTimeZone(timeZone, () => getDueDate(due))).toBe('2027-01-08');
  });

  test.each([
    ['2027-01-08T09:00', false],
    ['2027-01-08T23:59', false],
    ['2027-01-09T00:00', true],
  ])('at %s has isOverdue %s', (now, expected) => {
    expect(runInTimeZone(timeZone, () => isOverdue(due, new Date(now)))).toBe(expected);
  });
});

test('a new date keeps the time of day', () => {
  const due = createTimedDue('2027-01-08', '16:00');
  expect(moveDueToDate(due, '2027-07-01')).toEqual(createTimedDue('2027-07-01', '16:00'));
});

test.each([
  ['2027-01-08T09:41', '10:00'],
  ['2027-01-08T23:10', '23:59'],
  ['2027-01-05T15:00', '09:00'],
])('at %s the suggested time on 8 January is %s', (now, expected) => {
  expect(suggestTimedDue('2027-01-08', new Date(now))).toEqual(
    createTimedDue('2027-01-08', expected),
  );
});
