import type { MailMessage } from '../../device/mail';
import { i18n } from '../../i18n/i18n';
import type { Calendar } from '../calendar/CalendarContext';
import { getDueDate, hasDue, type Due } from './dueDate';
import type { TaskFields } from './taskFields';

type MailedTask = Pick<TaskFields, 'title' | 'dueAt' | 'allDay' | 'notes'>;
type Formatters = Pick<Calendar, 'formatDate' | 'formatTime'>;

/** The date is absolute, because the recipient may read it on another day. */
function formatDueLine(due: Due, { formatDate, formatTime }: Formatters): string {
  const date = formatDate(getDueDate(due), 'full');
  return due.allDay
    ? i18n.t('tasks.mail.dueOn', { date })
    : i18n.t('tasks.mail.dueAt', { date, time: formatTime(new Date(due.dueAt)) });
}

function formatTask(task: MailedTask, formatters: Formatters): string {
  const dueLine = hasDue(task) ? formatDueLine(task, formatters) : '';
  return [task.title, dueLine, task.notes.trim()].filter((line) => line !== '').join('\n');
}

export function buildTaskMail(
  subject: string,
  tasks: MailedTask[],
  formatters: Formatters,
): MailMessage {
  return { subject, body: tasks.map((task) => formatTask(task, formatters)).join('\n\n') };
}
