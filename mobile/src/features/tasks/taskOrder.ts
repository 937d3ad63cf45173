import { getDeadlineMs, hasDue, type OptionalDue } from './dueDate';
import { PRIORITIES, type Priority } from './taskFields';

export const TASK_SORTS = ['due', 'priority', 'manual'] as const;
export type TaskSort = (typeof TASK_SORTS)[number];

/** `tasks` must be in manual order, which breaks ties. Tasks with no due date come last. */
export function sortTasks<Task extends OptionalDue & { priority: Priority }>(
  tasks: Task[],
  sort: TaskSort,
): Task[] {
  if (sort === 'manual') return tasks;
  return tasks
    .map((task) => ({
      task,
      deadlineMs: hasDue(task) ? getDeadlineMs(task) : Number.MAX_SAFE_INTEGER,
      priorityRank: PRIORITIES.indexOf(task.priority),
    }))
    .sort((first, second) => {
      const dueOrder = first.deadlineMs - second.deadlineMs;
      const priorityOrder = first.priorityRank - second.priorityRank;
      return sort === 'due' ? dueOrder || priorityOrder : priorityOrder || dueOrder;
    })
    .map(({ task }) => task);
}
