import type { Queryable } from '../../db/database';
import { shiftDays, type LocalDate } from '../calendar/localDate';
import { buildTabFilterSql, SELECT_SUMMARIES, type PageSummary } from '../pages/pageListRepository';

const BATCH_SIZE = 30;
/** About one screen of cards. */
const LATER_PAGE_COUNT = 5;

export interface TimelineStart {
  /** Null means all Tabs. */
  tabId: string | null;
  date: LocalDate;
}

export interface TimelineBatch {
  /** Newest day first; within a day, in the Day view's order. */
  pages: PageSummary[];
  /** Where the next batch starts, or null at the end. */
  nextDate: LocalDate | null;
}

/** Returns the date of the page at `offset`, counting back from `date`. */
async function findDateAtOffset(
  source: Queryable,
  { tabId, date }: TimelineStart,
  offset: number,
): Promise<LocalDate | null> {
  const [row] = await source.query<{ date: LocalDate }>(
    `SELECT date FROM livePages WHERE ${buildTabFilterSql(tabId)} AND date <= ?2
     ORDER BY date DESC LIMIT 1 OFFSET ?3`,
    [tabId, date, offset],
  );
  return row?.date ?? null;
}

/** Returns whole days, from `start.date` back, until the batch has BATCH_SIZE pages. */
export async function getTimelineBatch(
  source: Queryable,
  start: TimelineStart,
): Promise<TimelineBatch> {
  const { tabId } = start;
  const oldestDate = await findDateAtOffset(source, start, BATCH_SIZE - 1);
  const pages = await source.query<PageSummary>(
    `${SELECT_SUMMARIES} WHERE ${buildTabFilterSql(tabId)} AND date BETWEEN ?2 AND ?3
     ORDER BY date DESC, sortOrder, id`,
    [tabId, oldestDate ?? '', start.date],
  );
  const nextDate =
    oldestDate && (await findDateAtOffset(source, { tabId, date: shiftDays(oldestDate, -1) }, 0));
  return { pages, nextDate };
}

/** Returns the start date that shows the next few pages after `date`, or null if there are none. */
export async function findLaterStartDate(
  source: Queryable,
  { tabId, date }: TimelineStart,
): Promise<LocalDate | null> {
  const rows = await source.query<{ date: LocalDate }>(
    `SELECT date FROM livePages WHERE ${buildTabFilterSql(tabId)} AND date > ?2
     ORDER BY date LIMIT ${LATER_PAGE_COUNT}`,
    [tabId, date],
  );
  return rows.at(-1)?.date ?? null;
}
