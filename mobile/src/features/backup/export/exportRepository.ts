import type { Queryable } from '../../../db/database';
import { ENTITIES, type AttachmentRow, type Entity, type PageRow } from '../../../db/entities';
import { selectNumber } from '../backupRepository';
import { listFields, type BackupRows } from '../format';

export const MAX_BATCH_ROW_COUNT = 500;
/** A batch ends with the row that reaches this much text. */
export const BATCH_TEXT_BYTES = 1024 * 1024;

// A backup holds Trash, but no row that awaits its purge, and no row whose parent has not synced yet.
const EXPORTED_ROWS_SQL = `
  tab AS NOT MATERIALIZED (
    SELECT *, rowid AS cursor, 0 AS textBytes FROM tabs WHERE ('tab', id) NOT IN hiddenRows),
  page AS NOT MATERIALIZED (
    SELECT *, rowid AS cursor, octet_length(plainText) + octet_length(bodyJson) AS textBytes
    FROM pages
    WHERE ('page', id) NOT IN hiddenRows AND EXISTS (SELECT 1 FROM tab WHERE tab.id = tabId)),
  task AS NOT MATERIALIZED (
    SELECT *, rowid AS cursor, octet_length(notes) AS textBytes FROM tasks
    WHERE ('task', id) NOT IN hiddenRows AND EXISTS (SELECT 1 FROM tab WHERE tab.id = tabId)),
  pageAttachment AS NOT MATERIALIZED (
    SELECT *, rowid AS cursor, 0 AS textBytes FROM attachments
    WHERE ('attachment', id) NOT IN hiddenRows AND EXISTS (SELECT 1 FROM page WHERE page.id = pageId)),
  attachment AS NOT MATERIALIZED (
    SELECT * FROM pageAttachment AS candidate WHERE ownerAttachmentId IS NULL
      OR EXISTS (SELECT 1 FROM pageAttachment WHERE id = candidate.ownerAttachmentId)),
  sketchDoc AS NOT MATERIALIZED (
    SELECT *, rowid AS cursor, octet_length(strokesJson) + octet_length(labelsJson) AS textBytes
    FROM sketchDocs WHERE EXISTS (SELECT 1 FROM attachment WHERE attachment.id = sketchDocs.id))`;

interface BatchQuery {
  entity: Entity;
  columns: string[];
  condition?: string;
}

type BatchHandler<Row> = (rows: Row[]) => Promise<void>;

/** Bounds each batch by row count and by size, so that memory does not depend on the notebook. */
async function readBatches<Row>(
  source: Queryable,
  { entity, columns, condition = 'TRUE' }: BatchQuery,
  handleBatch: BatchHandler<Row>,
): Promise<void> {
  for (let cursor = 0; ;) {
    const endCursor = await selectNumber(
      source,
      `WITH ${EXPORTED_ROWS_SQL},
         candidates AS (SELECT cursor, textBytes FROM ${entity}
           WHERE cursor > ${cursor} ORDER BY cursor LIMIT ${MAX_BATCH_ROW_COUNT}),
         offsets AS (SELECT cursor, sum(textBytes) OVER (ORDER BY cursor) - textBytes AS offsetBytes
           FROM candidates)
       SELECT max(cursor) FROM offsets WHERE offsetBytes < ${BATCH_TEXT_BYTES}`,
    );
    if (endCursor === 0) return;
    await handleBatch(
      await source.query<Row>(
        `WITH ${EXPORTED_ROWS_SQL} SELECT ${columns.join(', ')} FROM ${entity}
         WHERE cursor > ? AND cursor <= ? AND ${condition} ORDER BY cursor`,
        [cursor, endCursor],
      ),
    );
    cursor = endCursor;
  }
}

export function readExportedRows<Name extends Entity>(
  source: Queryable,
  entity: Name,
  handleBatch: BatchHandler<BackupRows[Name]>,
): Promise<void> {
  return readBatches(source, { entity, columns: listFields(entity) }, handleBatch);
}

export interface NumberedPage extends Pick<
  PageRow,
  'id' | 'date' | 'title' | 'plainText' | 'bodyJson'
> {
  tabName: string;
  /** The Tab's position, from 1. */
  tabNumber: number;
  /** The position among the pages of the same Tab and date, from 1. */
  pageNumber: number;
}

export function readLivePages(
  source: Queryable,
  handleBatch: BatchHandler<NumberedPage>,
): Promise<void> {
  const columns = [
    'id, date, title, plainText, bodyJson',
    '(SELECT name FROM tabs WHERE id = page.tabId) AS tabName',
    `(SELECT count(*) FROM liveTabs
      WHERE (sortOrder, id) <= (SELECT sortOrder, id FROM tabs WHERE id = page.tabId)) AS tabNumber`,
    `(SELECT count(*) FROM livePages WHERE tabId = page.tabId AND date = page.date
      AND (sortOrder, id) <= (page.sortOrder, page.id)) AS pageNumber`,
  ];
  const condition = 'EXISTS (SELECT 1 FROM livePages WHERE id = page.id)';
  return readBatches(source, { entity: 'page', columns, condition }, handleBatch);
}

export function listAttachmentsOfPages(
  source: Queryable,
  pageIds: string[],
): Promise<AttachmentRow[]> {
  return source.query(
    `SELECT * FROM liveAttachments WHERE pageId IN (SELECT value FROM json_each(?))
     ORDER BY createdAt, id`,
    [JSON.stringify(pageIds)],
  );
}

export function countExportedRows(source: Queryable, entity: Entity): Promise<number> {
  return selectNumber(source, `WITH ${EXPORTED_ROWS_SQL} SELECT count(*) FROM ${entity}`);
}

/** The size of the text and of the files that are on this device, before compression. */
export function measureExportedBytes(source: Queryable): Promise<number> {
  const textSums = ENTITIES.map((entity) => `(SELECT total(textBytes) FROM ${entity})`);
  return selectNumber(
    source,
    `WITH ${EXPORTED_ROWS_SQL} SELECT total(sizeBytes) + ${textSums.join(' + ')}
     FROM attachment WHERE localUri IS NOT NULL`,
  );
}
