import type { Database, Queryable, Transaction } from '../../db/database';
import type { TaskRow } from '../../db/entities';
import {
  computeLastSortOrder,
  reorderRow,
  type Reordering,
  type SortedRow,
} from '../../db/sortOrder';
import { insertRow, updateRow } from '../../db/writeRow';
import type { Due } from './dueDate';
import { computeNextDue, computeSuccessorId } from './recurrence';
import { DEFAULT_TASK_FIELDS, type TaskFields } from './taskFields';
import { listSortOrders, type TaskFilter } from './taskListRepository';

export type NewTask = Pick<TaskFields, 'tabId' | 'title'> & Partial<TaskFields>;

/** Returns the live tasks among `ids`, in the order of `ids`. */
export function listTasksByIds(source: Queryable, ids: string[]): Promise<TaskRow[]> {
  return source.query(
    `SELECT liveTasks.* FROM json_each(?) AS ids
     CROSS JOIN liveTasks ON liveTasks.id = ids.value ORDER BY ids.key`,
    [JSON.stringify(ids)],
  );
}

export async function findTask(source: Queryable, id: string): Promise<TaskRow | null> {
  const [task] = await source.query<TaskRow>('SELECT * FROM liveTasks WHERE id = ?', [id]);
  return task ?? null;
}

/** Adds an open task at the end of the manual order, and returns its id. */
export async function appendTask(transaction: Transaction, newTask: NewTask): Promise<string> {
  const id = transaction.generateId();
  const lastRows = await transaction.query<SortedRow>(
    `SELECT id, sortOrder FROM tasks WHERE status = 'open' AND deletedAt IS NULL
     ORDER BY sortOrder DESC LIMIT 1`,
  );
  await insertOpenTask(
    transaction,
    { ...DEFAULT_TASK_FIELDS, ...newTask },
    { id, seriesId: id, sortOrder: computeLastSortOrder(lastRows) },
  );
  return id;
}

function insertOpenTask(
  transaction: Transaction,
  { tabId, pageId, title, notes, dueAt, allDay, priority, recurRule, recurInterval }: TaskFields,
  identity: Pick<TaskRow, 'id' | 'seriesId' | 'sortOrder'>,
): Promise<void> {
  const fields = { tabId, pageId, title, notes, dueAt, allDay, priority, recurRule, recurInterval };
  return insertRow(transaction, 'task', {
    ...identity,
    ...fields,
    status: 'open',
    completedAt: null,
  });
}

export function createTask(database: Database, newTask: NewTask): Promise<string> {
  return database.runTransaction((transaction) => appendTask(transaction, newTask));
}

export function updateTask(
  database: Database,
  { id, ...changes }: Partial<TaskFields> & { id: string },
): Promise<void> {
  return database.runTransaction((transaction) => updateRow(transaction, 'task', id, changes));
}

/**
 * Creates the next occurrence of `task` and returns when it is due. Returns null if the task does
 * not recur, or if this device knows the successor's id, even in Trash or erased.
 */
async function createSuccessor(transaction: Transaction, task: TaskRow): Promise<Due | null> {
  const nextDue = computeNextDue(task);
  if (!nextDue) return null;
  const id = computeSuccessorId(task.id);
  const knownRows = await transaction.query(
    `SELECT id FROM tasks WHERE id = ?1
     UNION ALL SELECT id FROM erasedRows WHERE entity = 'task' AND id = ?1`,
    [id],
  );
  if (knownRows.length > 0) return null;
  await insertOpenTask(
    transaction,
    { ...task, ...nextDue },
    { id, seriesId: task.seriesId ?? task.id, sortOrder: task.sortOrder },
  );
  return nextDue;
}

/** Returns when the successor is due, if this call created one. Ignores a task that is not open. */
export function completeTask(database: Database, id: string): Promise<Due | null> {
  return database.runTransaction(async (transaction) => {
    const task = await findTask(transaction, id);
    if (task?.status !== 'open') return null;
    await updateRow(transaction, 'task', id, {
      status: 'done',
      completedAt: transaction.startedAt,
    });
    return createSuccessor(transaction, task);
  });
}

/** Keeps the successor, which another device may have edited. */
export function reopenTask(database: Database, id: string): Promise<void> {
  return database.runTransaction((transaction) =>
    updateRow(transaction, 'task', id, { status: 'open', completedAt: null }),
  );
}

export interface TaskDeletion {
  id: string;
  /** `occurrence` creates the successor of an open recurring task. `series` creates none. */
  scope: 'occurrence' | 'series';
}

/** Returns the ids that it moved to Trash. */
export function deleteTask(database: Database, { id, scope }: TaskDeletion): Promise<string[]> {
  return database.runTransaction(async (transaction) => {
    const task = await findTask(transaction, id);
    if (!task) return [];
    const ids = [id];
    if (scope === 'series') {
      const otherOccurrences = await transaction.query<{ id: string }>(
        `SELECT id FROM tasks
         WHERE seriesId = ? AND id != ? AND status = 'open' AND deletedAt IS NULL`,
        [task.seriesId ?? id, id],
      );
      ids.push(...otherOccurrences.map((occurrence) => occurrence.id));
    } else if (task.status === 'open') {
      await createSuccessor(transaction, task);
    }
    for (const trashedId of ids) {
      await updateRow(transaction, 'task', trashedId, { deletedAt: transaction.startedAt });
    }
    return ids;
  });
}

/** All Tabs share one manual order. `toIndex` counts the open tasks that `tabId` selects. */
export function reorderTask(
  database: Database,
  { id, toIndex, tabId }: Reordering & TaskFilter,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const allRows = await listSortOrders(transaction, { tabId: null });
    const visibleRows = tabId === null ? allRows : await listSortOrders(transaction, { tabId });
    const targetId = visibleRows[toIndex]?.id;
    const targetIndex = allRows.findIndex((row) => row.id === targetId);
    if (targetIndex >= 0)
      await reorderRow(transaction, 'task', allRows, { id, toIndex: targetIndex });
  });
}
