import type { Queryable } from '../../db/database';
import type { AttachmentRow } from '../../db/entities';

/** Counts what the user sees: nothing in Trash, and no photo that a sketch owns. */
export interface ContentCounts {
  tab: number;
  page: number;
  task: number;
  attachment: number;
}

export async function selectNumber(source: Queryable, sql: string): Promise<number> {
  const [row] = await source.query<{ value: number | null }>(`SELECT (${sql}) AS value`);
  return row?.value ?? 0;
}

export async function countContents(source: Queryable): Promise<ContentCounts> {
  return {
    tab: await selectNumber(source, 'SELECT count(*) FROM liveTabs'),
    page: await selectNumber(source, 'SELECT count(*) FROM livePages'),
    task: await selectNumber(source, 'SELECT count(*) FROM liveTasks'),
    attachment: await selectNumber(source, 'SELECT count(*) FROM liveAttachments'),
  };
}

export async function findLocalPath(
  source: Queryable,
  attachmentId: string,
): Promise<string | null> {
  const [row] = await source.query<Pick<AttachmentRow, 'localUri'>>(
    'SELECT localUri FROM attachments WHERE id = ?',
    [attachmentId],
  );
  return row?.localUri ?? null;
}
