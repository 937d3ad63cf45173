import { addHours } from 'date-fns/addHours';
import { endOfDay } from 'date-fns/endOfDay';
import { lightFormat } from 'date-fns/lightFormat';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { startOfHour } from 'date-fns/startOfHour';
import type { TaskRow, Timestamp } from '../../db/entities';
import { toLocalDate, type LocalDate } from '../calendar/localDate';

/**
 * A timed `dueAt` is an instant. An all-day `dueAt` stores its date at 00:00 UTC, and means the
 * end of that date wherever the device is.
 */
export interface Due {
  dueAt: Timestamp;
  allDay: 0 | 1;
}

export type OptionalDue = Pick<TaskRow, 'dueAt' | 'allDay'>;

export const NO_DUE: OptionalDue = { dueAt: null, allDay: 0 };

export function hasDue<Task extends OptionalDue>(task: Task): task is Task & Due {
  return task.dueAt !== null;
}

export function createAllDayDue(date: LocalDate): Due {
  return { dueAt: `${date}T00:00:00.000Z`, allDay: 1 };
}

/** `time` is `HH:mm` in the device's time zone. */
export function createTimedDue(date: LocalDate, time: string): Due {
  return { dueAt: parseISO(`${date}T${time}`).toISOString(), allDay: 0 };
}

/** Returns a due time on `date`, at the hour and minute of `instant`. */
export function copyTimeToDate(instant: Date, date: LocalDate): Due {
  return createTimedDue(date, lightFormat(instant, 'HH:mm'));
}

/** Returns the next full hour if `date` is today, and otherwise 09:00. */
export function suggestTimedDue(date: LocalDate, now: Date): Due {
  if (date !== toLocalDate(now)) return createTimedDue(date, '09:00');
  return copyTimeToDate(min([startOfHour(addHours(now, 1)), endOfDay(now)]), date);
}

/** Keeps the time of day. A task that had no due date becomes an all-day task. */
export function moveDueToDate(due: OptionalDue, date: LocalDate): Due {
  if (!hasDue(due) || due.allDay) return createAllDayDue(date);
  return copyTimeToDate(new Date(due.dueAt), date);
}

export function getDueDate({ dueAt, allDay }: Due): LocalDate {
  return allDay ? dueAt.slice(0, dueAt.indexOf('T')) : toLocalDate(new Date(dueAt));
}

/** Returns the last instant at which the task is not overdue, in milliseconds since the epoch. */
export function getDeadlineMs(due: Due): number {
  // A date and time with no offset is parsed as local time.
  return Date.parse(due.allDay ? `${getDueDate(due)}T23:59:59.999` : due.dueAt);
}

export function isOverdue(due: OptionalDue, now: Date): boolean {
  return hasDue(due) && getDeadlineMs(due) < now.getTime();
}
