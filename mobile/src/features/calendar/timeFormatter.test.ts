import { createTimeFormatter } from './timeFormatter';

test.each([
  [true, /^16:05$/],
  [false, /^4:05\sPM$/],
])('with uses24HourClock %s the time matches %s', (uses24HourClock, expected) => {
  const formatTime = createTimeFormatter({ languageTag: 'en-US', uses24HourClock });
  expect(formatTime(new Date('2027-01-08T16:05:00'))).toMatch(expected);
});
