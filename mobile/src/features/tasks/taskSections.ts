import { endOfDay } from 'date-fns/endOfDay';
import { startOfDay } from 'date-fns/startOfDay';
import { getDeadlineMs, hasDue, isOverdue } from './dueDate';
import type { Priority } from './taskFields';
import type { TaskSummary } from './taskListRepository';

/** `date` is the due date of an open task, and the completion date of a done one. */
export type TaskGrouping = 'date' | 'priority';

export interface TaskSection {
  key: Priority | 'overdue' | 'today' | 'upcoming' | 'noDate' | 'earlier';
  data: TaskSummary[];
}

/** `tasks` must be sorted by `grouping`, so that the tasks of a section are adjacent. */
export function buildTaskSections(
  tasks: TaskSummary[],
  grouping: TaskGrouping,
  now: Date,
): TaskSection[] {
  const startOfTodayMs = startOfDay(now).getTime();
  const endOfTodayMs = endOfDay(now).getTime();

  function getSectionKey(task: TaskSummary): TaskSection['key'] {
    if (grouping === 'priority') return task.priority;
    if (task.completedAt)
      return Date.parse(task.completedAt) >= startOfTodayMs ? 'today' : 'earlier';
    if (!hasDue(task)) return 'noDate';
    if (isOverdue(task, now)) return 'overdue';
    return getDeadlineMs(task) <= endOfTodayMs ? 'today' : 'upcoming';
  }

  const sections: TaskSection[] = [];
  for (const task of tasks) {
    const key = getSectionKey(task);
    const lastSection = sections.at(-1);
    if (lastSection?.key === key) lastSection.data.push(task);
    else sections.push({ key, data: [task] });
  }
  return sections;
}
