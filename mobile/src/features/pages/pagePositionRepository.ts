import type { Queryable } from '../../db/database';

/** A page's position within its day, and its neighbours in its Tab across days. */
interface PagePosition {
  /** Counted from 1. */
  pageNumber: number;
  pageCount: number;
  previousPageId: string | null;
  nextPageId: string | null;
}

const SAME_TAB = 'livePages WHERE tabId = page.tabId';
const IS_BEFORE = '(date, sortOrder, id) < (page.date, page.sortOrder, page.id)';
const IS_AFTER = '(date, sortOrder, id) > (page.date, page.sortOrder, page.id)';

export async function findPagePosition(
  source: Queryable,
  pageId: string,
): Promise<PagePosition | null> {
  const [position] = await source.query<PagePosition>(
    `SELECT
       (SELECT count(*) + 1 FROM ${SAME_TAB} AND date = page.date AND ${IS_BEFORE}) AS pageNumber,
       (SELECT count(*) FROM ${SAME_TAB} AND date = page.date) AS pageCount,
       (SELECT id FROM ${SAME_TAB} AND ${IS_BEFORE}
        ORDER BY date DESC, sortOrder DESC, id DESC) AS previousPageId,
       (SELECT id FROM ${SAME_TAB} AND ${IS_AFTER} ORDER BY date, sortOrder, id) AS nextPageId
     FROM livePages AS page WHERE page.id = ?`,
    [pageId],
  );
  return position ?? null;
}
