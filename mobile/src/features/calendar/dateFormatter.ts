import { lruMemoize } from '@reduxjs/toolkit';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../../i18n/i18n';
import { countDaysBetween, DAYS_PER_WEEK, getYear, type LocalDate } from './localDate';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  medium: { weekday: 'long', day: 'numeric', month: 'short' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  monthYearShort: { month: 'short', year: 'numeric' },
  month: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormatter {
  /** Styles that show the day also show the year, unless it is the current one. */
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** "Today", "Yesterday", "In 3 weeks", "2 years ago". */
  formatDistance: (date: LocalDate) => string;
  /** The shortest unambiguous name: "Today", "Yesterday", "Tuesday", "2 Jan". */
  formatRecentDate: (date: LocalDate) => string;
}

// Constructing an Intl.DateTimeFormat is far slower than using one.
const getIntlFormat = lruMemoize(
  (languageTag: string, style: DateStyle, includesYear: boolean) =>
    new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      ...(includesYear && { year: 'numeric' }),
      calendar: 'gregory',
      timeZone: 'UTC',
    }),
  { maxSize: 2 * Object.keys(DATE_STYLES).length },
);

export function createDateFormatter(languageTag: string, today: LocalDate): DateFormatter {
  function formatDate(date: LocalDate, style: DateStyle): string {
    const includesYear = 'day' in DATE_STYLES[style] && getYear(date) !== getYear(today);
    // The instant and the format are both in UTC, so the device's time zone has no effect.
    return getIntlFormat(languageTag, style, includesYear).format(new Date(`${date}T12:00:00Z`));
  }

  function formatDistance(date: LocalDate): string {
    if (date === today) return i18n.t('calendar.today');
    const tense = date < today ? 'past' : 'future';
    const dayCount = Math.abs(countDaysBetween(today, date));
    const monthCount = Math.abs(differenceInMonths(parseISO(date), parseISO(today)));
    const weekCount = Math.floor(dayCount / DAYS_PER_WEEK);
    const yearCount = Math.floor(monthCount / 12);
    if (yearCount >= 1) return i18n.t(`calendar.${tense}.year`, { count: yearCount });
    if (monthCount >= 2) return i18n.t(`calendar.${tense}.month`, { count: monthCount });
    if (weekCount >= 2) return i18n.t(`calendar.${tense}.week`, { count: weekCount });
    return i18n.t(`calendar.${tense}.day`, { count: dayCount });
  }

  function formatRecentDate(date: LocalDate): string {
    const daysAgo = countDaysBetween(date, today);
    if (Math.abs(daysAgo) <= 1) return formatDistance(date);
    return formatDate(date, daysAgo > 0 && daysAgo < DAYS_PER_WEEK ? 'weekday' : 'dayMonth');
  }

  return { formatDate, formatDistance, formatRecentDate };
}
