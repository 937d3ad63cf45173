import type { Day } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A calendar date as `YYYY-MM-DD`. It has no time zone, so travel does not move a page. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export const DAYS_PER_WEEK = 7;

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function shiftDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseISO(date), dayCount));
}

export function shiftMonths(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseISO(date), monthCount));
}

/** The result is negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

export function getDayOfMonth(date: LocalDate): number {
  return parseISO(date).getDate();
}

export function getYear(date: LocalDate): number {
  return parseISO(date).getFullYear();
}

export function getWeekRange(date: LocalDate, firstWeekday: Day): DateRange {
  const firstDate = toLocalDate(startOfWeek(parseISO(date), { weekStartsOn: firstWeekday }));
  return { firstDate, lastDate: shiftDays(firstDate, DAYS_PER_WEEK - 1) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const day = parseISO(date);
  return { firstDate: toLocalDate(startOfMonth(day)), lastDate: toLocalDate(endOfMonth(day)) };
}

export function listWeekDates(date: LocalDate, firstWeekday: Day): LocalDate[] {
  const { firstDate } = getWeekRange(date, firstWeekday);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDays(firstDate, index));
}
