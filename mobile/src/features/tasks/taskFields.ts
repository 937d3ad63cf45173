import type { TaskRow } from '../../db/entities';
import { MAX_RECUR_INTERVAL, MAX_TASK_NOTES_BYTES, MAX_TASK_TITLE_LENGTH } from '../../db/limits';
import { countCodePoints, exceedsUtf8Bytes } from '../../lib/codePoints';
import { NO_DUE } from './dueDate';
import { NO_RECURRENCE } from './recurrence';

/** The fields that the Task editor sets. */
export type TaskFields = Pick<
  TaskRow,
  | 'tabId'
  | 'pageId'
  | 'title'
  | 'notes'
  | 'dueAt'
  | 'allDay'
  | 'priority'
  | 'recurRule'
  | 'recurInterval'
>;

export type Priority = TaskRow['priority'];

/** Highest first. */
export const PRIORITIES: Priority[] = ['high', 'medium', 'low', 'none'];

export const DEFAULT_TASK_FIELDS: Omit<TaskFields, 'tabId'> = {
  pageId: null,
  title: '',
  notes: '',
  priority: 'none',
  ...NO_DUE,
  ...NO_RECURRENCE,
};

export function validateTaskTitle(title: string): 'titleEmpty' | 'titleTooLong' | null {
  if (title === '') return 'titleEmpty';
  return countCodePoints(title) > MAX_TASK_TITLE_LENGTH ? 'titleTooLong' : null;
}

export function areNotesTooLong(notes: string): boolean {
  return exceedsUtf8Bytes(notes, MAX_TASK_NOTES_BYTES);
}

/** Returns null unless `input` is a whole number from 1 to MAX_RECUR_INTERVAL. */
export function parseRecurInterval(input: string): number | null {
  const interval = /^\d+$/.test(input.trim()) ? Number(input) : 0;
  return interval >= 1 && interval <= MAX_RECUR_INTERVAL ? interval : null;
}
