import type { Queryable } from '../../db/database';
import { shiftDays, toLocalDate, type LocalDate } from '../calendar/localDate';
import { createAllDayDue, createTimedDue, getDueDate, type Due } from '../tasks/dueDate';

const ALL_DAY_REMINDER_TIME = '09:00';

/** iOS keeps 64 pending notifications and drops the others. */
const MAX_REMINDER_COUNT = 60;

interface DueTask extends Due {
  id: string;
  title: string;
}

export interface Reminder extends DueTask {
  triggerAtMs: number;
}

function getAllDayTriggerMs(date: LocalDate): number {
  return Date.parse(createTimedDue(date, ALL_DAY_REMINDER_TIME).dueAt);
}

/** Lists all-day tasks or timed tasks, as `allDay` says, because their `dueAt` values do not compare. */
function listTasksDueAfter(source: Queryable, { dueAt, allDay }: Due): Promise<DueTask[]> {
  return source.query(
    `SELECT id, title, dueAt, allDay FROM liveTasks
     WHERE status = 'open' AND allDay = ? AND dueAt > ? ORDER BY dueAt, id LIMIT ?`,
    [allDay, dueAt, MAX_REMINDER_COUNT],
  );
}

/** Returns the nearest reminders after `now`, at most MAX_REMINDER_COUNT. */
export async function listUpcomingReminders(source: Queryable, now: Date): Promise<Reminder[]> {
  const today = toLocalDate(now);
  const lastRemindedDate = now.getTime() < getAllDayTriggerMs(today) ? shiftDays(today, -1) : today;
  const tasks = [
    ...(await listTasksDueAfter(source, { dueAt: now.toISOString(), allDay: 0 })),
    ...(await listTasksDueAfter(source, createAllDayDue(lastRemindedDate))),
  ];
  return tasks
    .map((task) => ({
      ...task,
      triggerAtMs: task.allDay ? getAllDayTriggerMs(getDueDate(task)) : Date.parse(task.dueAt),
    }))
    .sort((first, second) => first.triggerAtMs - second.triggerAtMs)
    .slice(0, MAX_REMINDER_COUNT);
}
