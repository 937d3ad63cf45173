import { i18n } from '../../i18n/i18n';
import type { Calendar } from '../calendar/CalendarContext';
import { countDaysBetween, type LocalDate } from '../calendar/localDate';
import { getDueDate, type Due } from './dueDate';
import type { Recurrence } from './recurrence';

/** "Yesterday", "Today", "Tomorrow" or "Mon 11 Jan". */
export function describeDueDate(date: LocalDate, calendar: Calendar): string {
  const isAdjacent = Math.abs(countDaysBetween(calendar.today, date)) <= 1;
  return isAdjacent ? calendar.formatDistance(date) : calendar.formatDate(date, 'short');
}

/** "Yesterday 17:00". On `impliedDate`, which a heading already names, "17:00" or "All day". */
export function describeDue(due: Due, calendar: Calendar, impliedDate?: LocalDate): string {
  const date = getDueDate(due);
  const time = due.allDay ? null : calendar.formatTime(new Date(due.dueAt));
  if (date === impliedDate) return time ?? i18n.t('tasks.allDay');
  const day = describeDueDate(date, calendar);
  return time === null ? day : `${day} ${time}`;
}

/** "Never", "Every month" or "Every 2 weeks". */
export function describeRecurrence({ recurRule, recurInterval }: Recurrence): string {
  return recurRule === 'none'
    ? i18n.t('tasks.repeat.rules.none')
    : i18n.t(`tasks.repeat.every.${recurRule}`, { count: recurInterval });
}
