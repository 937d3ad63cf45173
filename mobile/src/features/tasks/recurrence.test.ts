import fc from 'fast-check';
import { runInTimeZone } from '../../../test/timeZone';
import { createAllDayDue, createTimedDue, NO_DUE } from './dueDate';
import { computeNextDue, computeSuccessorId, type Recurrence } from './recurrence';

test.each([
  ['2027-01-31', 'monthly', 1, '2027-02-28'],
  ['2027-02-28', 'monthly', 1, '2027-03-28'],
  ['2028-01-31', 'monthly', 1, '2028-02-29'],
  ['2028-02-29', 'yearly', 1, '2029-02-28'],
  ['2027-12-25', 'weekly', 2, '2028-01-08'],
  ['2027-01-08', 'daily', 99, '2027-04-17'],
] as const)(
  '%s %s with interval %i is next due on %s',
  (date, recurRule, recurInterval, expected) => {
    const task = { ...createAllDayDue(date), recurRule, recurInterval };
    expect(computeNextDue(task)).toEqual(createAllDayDue(expected));
  },
);

test('weekly at 09:00 in Berlin stays at 09:00 when summer time starts', () => {
  const nextDue = runInTimeZone('Europe/Berlin', () =>
    computeNextDue({
      dueAt: '2027-03-22T08:00:00.000Z',
      allDay: 0,
      recurRule: 'weekly',
      recurInterval: 1,
    }),
  );
  expect(nextDue?.dueAt).toBe('2027-03-29T07:00:00.000Z');
});

test('a time that a clock change skips moves forward by the skipped hour', () => {
  const nextDue = runInTimeZone('Europe/Berlin', () =>
    computeNextDue({
      ...createTimedDue('2027-03-27', '02:30'),
      recurRule: 'daily',
      recurInterval: 1,
    }),
  );
  expect(nextDue?.dueAt).toBe(new Date('2027-03-28T03:30+02:00').toISOString());
});

test('a task with no due date has no next occurrence', () => {
  expect(computeNextDue({ ...NO_DUE, recurRule: 'daily', recurInterval: 1 })).toBeNull();
});

test('the successor id is the same in every release', () => {
  expect(computeSuccessorId('00000000-0000-4000-8000-000000000001')).toBe(
    '7204ef2a-d7ec-5d22-8a14-5c46e687a434',
  );
});

describe('in any time zone', () => {
  const PROPERTY_OPTIONS = { seed: 20270108, numRuns: 500 };
  const timeZones = fc.constantFrom(
    'UTC',
    'Europe/Berlin',
    'America/Denver',
    'America/Santiago',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
  );
  const dates = fc
    .date({ min: new Date('2026-01-01'), max: new Date('2033-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  const recurrences = fc.record({
    recurRule: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
    recurInterval: fc.integer({ min: 1, max: 99 }),
  });

  /** The reference implementation: UTC arithmetic, with no date library and no time zone. */
  function computeExpectedDate(date: string, { recurRule, recurInterval }: Recurrence): string {
    const start = new Date(date);
    const [year, month, day] = [start.getUTCFullYear(), start.getUTCMonth(), start.getUTCDate()];
    const [monthStep, dayStep] = (
      { none: [0, 0], daily: [0, 1], weekly: [0, 7], monthly: [1, 0], yearly: [12, 0] } as const
    )[recurRule];
    const nextMonth = month + monthStep * recurInterval;
    const lastDay = new Date(Date.UTC(year, nextMonth + 1, 0)).getUTCDate();
    const nextDay = Math.min(day, lastDay) + dayStep * recurInterval;
    return new Date(Date.UTC(year, nextMonth, nextDay)).toISOString().slice(0, 10);
  }

  test('an all-day task advances by the same calendar units', () => {
    const property = fc.property(timeZones, dates, recurrences, (timeZone, date, recurrence) => {
      const nextDue = runInTimeZone(timeZone, () =>
        computeNextDue({ ...createAllDayDue(date), ...recurrence }),
      );
      expect(nextDue?.dueAt).toBe(`${computeExpectedDate(date, recurrence)}T00:00:00.000Z`);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a timed task keeps its local time of day', () => {
    const times = fc.constantFrom('04:00', '09:00', '12:30', '23:59');
    const property = fc.property(
      timeZones,
      dates,
      times,
      recurrences,
      (timeZone, date, time, recurrence) => {
        const nextDue = runInTimeZone(timeZone, () =>
          computeNextDue({ ...createTimedDue(date, time), ...recurrence }),
        );
        // The Swedish format is `YYYY-MM-DD HH:mm:ss`.
        const localTime = new Date(nextDue?.dueAt ?? 0).toLocaleString('sv-SE', { timeZone });
        expect(localTime).toBe(`${computeExpectedDate(date, recurrence)} ${time}:00`);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
