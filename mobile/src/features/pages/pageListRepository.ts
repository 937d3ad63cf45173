import type { Queryable } from '../../db/database';
import type { PageRow } from '../../db/entities';
import {
  ATTACHMENT_SUMMARY_SQL,
  type AttachmentSummary,
} from '../attachments/attachmentsRepository';
import type { DateRange, LocalDate } from '../calendar/localDate';
import type { PageLocation } from './pagesRepository';

export interface PageSummary
  extends AttachmentSummary, Pick<PageRow, 'id' | 'tabId' | 'date' | 'title'> {
  /** The start of `plainText`. */
  excerpt: string;
  /** Set on a Conflict copy. The original may no longer exist. */
  conflictOfPageId: string | null;
  checklistItemCount: number;
  checkedItemCount: number;
}

/** Quotes inside JSON strings are escaped, so `jsonFragment` never matches the user's text. */
function buildOccurrenceCountSql(jsonFragment: string): string {
  return `(octet_length(bodyJson) - octet_length(replace(bodyJson, '${jsonFragment}', ''))) / ${jsonFragment.length}`;
}

export const PAGE_EXCERPT_SQL = `substr(ltrim(plainText, ' \t\n'), 1, 400)`;

export const SELECT_SUMMARIES = `
  SELECT id, tabId, date, title, conflictOfPageId,
    ${PAGE_EXCERPT_SQL} AS excerpt,
    ${buildOccurrenceCountSql('"type":"taskItem"')} AS checklistItemCount,
    ${buildOccurrenceCountSql('"checked":true')} AS checkedItemCount,
    ${ATTACHMENT_SUMMARY_SQL}
  FROM livePages`;

/** A condition on parameter 1, which holds `tabId`. Null means all Tabs. */
export function buildTabFilterSql(tabId: string | null): string {
  // One statement with `OR` would keep SQLite from using either index.
  return tabId === null ? '?1 IS NULL' : 'tabId = ?1';
}

export function listPagesByDate(
  source: Queryable,
  { tabId, date }: PageLocation,
): Promise<PageSummary[]> {
  return source.query(`${SELECT_SUMMARIES} WHERE tabId = ? AND date = ? ORDER BY sortOrder, id`, [
    tabId,
    date,
  ]);
}

/** Returns the pages with the same month and day as `date` in earlier years, newest year first. */
export function listPagesOfEarlierYears(
  source: Queryable,
  { tabId, date }: PageLocation,
): Promise<PageSummary[]> {
  return source.query(
    `WITH RECURSIVE years (year) AS (
       SELECT substr(?2, 1, 4) - 1
       UNION ALL
       SELECT year - 1 FROM years
       WHERE year > (SELECT CAST(min(date) AS INTEGER) FROM livePages WHERE tabId = ?1))
     ${SELECT_SUMMARIES}
     WHERE tabId = ?1 AND date IN (SELECT year || substr(?2, 5) FROM years)
     ORDER BY date DESC, sortOrder, id`,
    [tabId, date],
  );
}

export async function findPageSummary(source: Queryable, id: string): Promise<PageSummary | null> {
  const [page] = await source.query<PageSummary>(`${SELECT_SUMMARIES} WHERE id = ?`, [id]);
  return page ?? null;
}

/** Returns the last page on or before `date`, or else the first one after it. */
export async function findLatestPage(
  source: Queryable,
  { tabId, date }: PageLocation,
): Promise<PageSummary | null> {
  const [page] = await source.query<PageSummary>(
    `${SELECT_SUMMARIES} WHERE id = coalesce(
       (SELECT id FROM livePages WHERE tabId = ?1 AND date <= ?2
        ORDER BY date DESC, sortOrder DESC, id DESC LIMIT 1),
       (SELECT id FROM livePages WHERE tabId = ?1 AND date > ?2
        ORDER BY date, sortOrder, id LIMIT 1))`,
    [tabId, date],
  );
  return page ?? null;
}

/** Returns the closest other date that has pages. A tie goes to the earlier date. */
export async function findNearestDateWithPages(
  source: Queryable,
  { tabId, date }: PageLocation,
): Promise<LocalDate | null> {
  const [nearest] = await source.query<{ date: LocalDate }>(
    `SELECT date FROM (
       SELECT (SELECT date FROM livePages WHERE tabId = ?1 AND date < ?2 ORDER BY date DESC) AS date
       UNION ALL
       SELECT (SELECT date FROM livePages WHERE tabId = ?1 AND date > ?2 ORDER BY date))
     WHERE date IS NOT NULL ORDER BY abs(julianday(date) - julianday(?2)), date LIMIT 1`,
    [tabId, date],
  );
  return nearest?.date ?? null;
}

export async function countPagesByDate(
  source: Queryable,
  { tabId, firstDate, lastDate }: DateRange & { tabId: string | null },
): Promise<Record<LocalDate, number>> {
  const rows = await source.query<{ date: LocalDate; pageCount: number }>(
    `SELECT date, count(*) AS pageCount FROM livePages
     WHERE ${buildTabFilterSql(tabId)} AND date BETWEEN ?2 AND ?3 GROUP BY date`,
    [tabId, firstDate, lastDate],
  );
  return Object.fromEntries(rows.map(({ date, pageCount }) => [date, pageCount]));
}

export async function countPagesInTab(source: Queryable, tabId: string): Promise<number> {
  const [row] = await source.query<{ pageCount: number }>(
    'SELECT count(*) AS pageCount FROM livePages WHERE tabId = ?',
    [tabId],
  );
  return row?.pageCount ?? 0;
}
