import type { Queryable } from '../../db/database';
import type { TaskRow, Timestamp } from '../../db/entities';
import type { SortedRow } from '../../db/sortOrder';
import type { SqlValue } from '../../device/sqlite';
import { shiftDays, toLocalDate, type LocalDate } from '../calendar/localDate';
import { createAllDayDue, createTimedDue, getDueDate, hasDue } from './dueDate';
import { sortTasks, type TaskSort } from './taskOrder';

const SUMMARY_COLUMNS = [
  'id',
  'tabId',
  'title',
  'dueAt',
  'allDay',
  'priority',
  'recurRule',
  'completedAt',
] as const;

/** What a row of a list shows. */
export type TaskSummary = Pick<TaskRow, (typeof SUMMARY_COLUMNS)[number]>;

export interface TaskFilter {
  /** Null means every Tab. */
  tabId: string | null;
}

const TAB_FILTER_SQL = '(?1 IS NULL OR tabId = ?1)';

/**
 * Reads the rows as one JSON value, which is far faster than a driver call for each field. It has
 * an array for each column, because an object for each row takes 40% longer to build and parse.
 */
async function listSummaries(
  source: Queryable,
  clausesSql: string,
  parameters: SqlValue[],
): Promise<TaskSummary[]> {
  const arraysSql = SUMMARY_COLUMNS.map((column) => `'${column}', json_group_array(${column})`);
  const [row] = await source.query<{ tasksJson: string }>(
    `SELECT json_object(${arraysSql.join(', ')}) AS tasksJson
     FROM (SELECT ${SUMMARY_COLUMNS.join(', ')} FROM liveTasks ${clausesSql})`,
    parameters,
  );
  if (!row) throw new Error('an aggregate query must return one row');
  const columns = JSON.parse(row.tasksJson) as Record<keyof TaskSummary, SqlValue[]>;
  return columns.id.map((id, index): Record<keyof TaskSummary, unknown> => ({
    id,
    tabId: columns.tabId[index],
    title: columns.title[index],
    dueAt: columns.dueAt[index],
    allDay: columns.allDay[index],
    priority: columns.priority[index],
    recurRule: columns.recurRule[index],
    completedAt: columns.completedAt[index],
  })) as TaskSummary[];
}

export async function listOpenTasks(
  source: Queryable,
  { tabId, sort }: TaskFilter & { sort: TaskSort },
): Promise<TaskSummary[]> {
  const clausesSql = `WHERE status = 'open' AND ${TAB_FILTER_SQL} ORDER BY sortOrder, id`;
  return sortTasks(await listSummaries(source, clausesSql, [tabId]), sort);
}

export function listSortOrders(source: Queryable, { tabId }: TaskFilter): Promise<SortedRow[]> {
  return source.query(
    `SELECT id, sortOrder FROM liveTasks WHERE status = 'open' AND ${TAB_FILTER_SQL}
     ORDER BY sortOrder, id`,
    [tabId],
  );
}

export function listCompletedTasks(
  source: Queryable,
  { tabId }: TaskFilter,
): Promise<TaskSummary[]> {
  const clausesSql = `WHERE status = 'done' AND ${TAB_FILTER_SQL} ORDER BY completedAt DESC, id`;
  return listSummaries(source, clausesSql, [tabId]);
}

interface DayFilter {
  tabId: string;
  date: LocalDate;
  includesEarlierDates: boolean;
}

export async function listTasksDueOn(
  source: Queryable,
  { tabId, date, includesEarlierDates }: DayFilter,
): Promise<TaskSummary[]> {
  const nextDate = shiftDays(date, 1);
  const tasks = await listSummaries(
    source,
    `WHERE status = 'open' AND tabId = ? AND dueAt < iif(allDay, ?, ?) ORDER BY sortOrder, id`,
    [tabId, createAllDayDue(nextDate).dueAt, createTimedDue(nextDate, '00:00').dueAt],
  );
  const isIncluded = (task: TaskSummary): boolean =>
    includesEarlierDates || (hasDue(task) && getDueDate(task) === date);
  return sortTasks(tasks.filter(isIncluded), 'due');
}

interface OpenTaskCounts {
  total: number;
  byTabId: Record<string, number>;
}

export async function countOpenTasks(source: Queryable): Promise<OpenTaskCounts> {
  const rows = await source.query<{ tabId: string; taskCount: number }>(
    `SELECT tabId, count(*) AS taskCount FROM liveTasks WHERE status = 'open' GROUP BY tabId`,
  );
  return {
    total: rows.reduce((total, { taskCount }) => total + taskCount, 0),
    byTabId: Object.fromEntries(rows.map(({ tabId, taskCount }) => [tabId, taskCount])),
  };
}

async function countTasks(
  source: Queryable,
  conditionSql: string,
  parameters: SqlValue[],
): Promise<number> {
  const [row] = await source.query<{ taskCount: number }>(
    `SELECT count(*) AS taskCount FROM liveTasks WHERE ${conditionSql}`,
    parameters,
  );
  return row?.taskCount ?? 0;
}

export function countOverdueTasks(source: Queryable, now: Timestamp): Promise<number> {
  return countTasks(source, `status = 'open' AND dueAt < iif(allDay, ?, ?)`, [
    createAllDayDue(toLocalDate(new Date(now))).dueAt,
    now,
  ]);
}

/** Counts open and completed tasks. */
export function countTasksInTab(source: Queryable, tabId: string): Promise<number> {
  return countTasks(source, 'tabId = ?', [tabId]);
}
