import { monthsInYear } from 'date-fns/constants';
import { v5 as computeUuidV5 } from 'uuid';
import type { TaskRow } from '../../db/entities';
import { DAYS_PER_WEEK, shiftDays, shiftMonths, type LocalDate } from '../calendar/localDate';
import { getDueDate, hasDue, moveDueToDate, type Due, type OptionalDue } from './dueDate';

export type Recurrence = Pick<TaskRow, 'recurRule' | 'recurInterval'>;

export const NO_RECURRENCE: Recurrence = { recurRule: 'none', recurInterval: 1 };

/** Every device and release must use the same value, or they create different successors. */
const SUCCESSOR_NAMESPACE = 'b3f1c7a2-5d84-4e69-9a0b-7c2e41d6f853';

const SHIFT_BY_RULE = {
  daily: shiftDays,
  weekly: (date: LocalDate, count: number) => shiftDays(date, count * DAYS_PER_WEEK),
  monthly: shiftMonths,
  yearly: (date: LocalDate, count: number) => shiftMonths(date, count * monthsInYear),
};

/**
 * Returns when the next occurrence is due, or null if there is none. It counts in local calendar
 * units, so the time of day survives a clock change, and clamps to the last day of a month.
 */
export function computeNextDue(task: OptionalDue & Recurrence): Due | null {
  if (!hasDue(task) || task.recurRule === 'none') return null;
  return moveDueToDate(task, SHIFT_BY_RULE[task.recurRule](getDueDate(task), task.recurInterval));
}

/** The id depends on `taskId` alone, so devices that complete a task offline create one successor. */
export function computeSuccessorId(taskId: string): string {
  return computeUuidV5(taskId, SUCCESSOR_NAMESPACE);
}
