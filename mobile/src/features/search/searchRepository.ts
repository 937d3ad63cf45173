import type { Queryable } from '../../db/database';
import type { AttachmentRow, TaskRow, Timestamp } from '../../db/entities';
import type { LocalDate } from '../calendar/localDate';
import { PAGE_EXCERPT_SQL, SELECT_SUMMARIES, type PageSummary } from '../pages/pageListRepository';
import { prepareMatchQuery, SEARCH_BATCH_SIZE, type SearchRequest } from './matchQuery';
import { TASK_DATE_SQL } from './searchEntries';

interface BaseResult {
  key: number;
  id: string;
  tabId: string;
  date: LocalDate;
  /** The title of a page or a task, or the name of an attachment. */
  title: string;
}

export interface PageResult extends BaseResult {
  entity: 'page';
  plainText: string;
}

export interface TaskResult extends BaseResult, Pick<TaskRow, 'status'> {
  entity: 'task';
  /** Null unless the task is due at a time of day. */
  timedDueAt: Timestamp | null;
}

export interface AttachmentResult extends BaseResult, Pick<AttachmentRow, 'kind'> {
  entity: 'attachment';
  /** The page's title, or else the start of its text. */
  pageExcerpt: string;
}

export type SearchResult = PageResult | TaskResult | AttachmentResult;

export interface SearchBatch {
  request: SearchRequest;
  /** Newest first. */
  results: SearchResult[];
  /** The `beforeKey` of the next batch, or null at the end. */
  nextKey: number | null;
}

/** Returns the newest live pages, tasks and attachments that contain every term of the query. */
export async function searchNotebook(
  source: Queryable,
  request: SearchRequest,
  signal?: AbortSignal,
): Promise<SearchBatch> {
  const { sql, parameters } = await prepareMatchQuery(
    source,
    request,
    ['page', 'task', 'attachment'],
    signal,
  );
  const results = await source.query<SearchResult>(
    `SELECT key, entity, matches.id, matches.tabId,
       coalesce(pages.date, (SELECT ${TASK_DATE_SQL} FROM tasks WHERE id = matches.id)) AS date,
       coalesce(attachments.name, tasks.title, pages.title) AS title,
       iif(entity = 'page', plainText, NULL) AS plainText,
       status, iif(allDay, NULL, dueAt) AS timedDueAt,
       kind,
       iif(entity = 'attachment', coalesce(nullif(pages.title, ''), ${PAGE_EXCERPT_SQL}), NULL) AS pageExcerpt
     FROM (${sql}) AS matches
     LEFT JOIN tasks ON entity = 'task' AND tasks.id = matches.id
     LEFT JOIN attachments ON entity = 'attachment' AND attachments.id = matches.id
     LEFT JOIN pages ON pages.id = iif(entity = 'page', matches.id, attachments.pageId)
     ORDER BY key DESC`,
    parameters,
  );
  return { request, results, nextKey: results[SEARCH_BATCH_SIZE - 1]?.key ?? null };
}

/** Returns one batch of the newest live pages that match. A blank query matches every page. */
export async function searchPages(
  source: Queryable,
  request: SearchRequest,
): Promise<PageSummary[]> {
  const { sql, parameters } = await prepareMatchQuery(source, request, ['page']);
  return source.query(
    `SELECT summaries.* FROM (${sql}) AS matches
     CROSS JOIN (${SELECT_SUMMARIES}) AS summaries USING (id) ORDER BY key DESC`,
    parameters,
  );
}
