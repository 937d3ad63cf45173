import type { Database, Queryable } from '../../db/database';
import type { AttachmentRow } from '../../db/entities';
import { updateRow } from '../../db/writeRow';

export type Attachment = AttachmentRow;

/** What a page's card shows of its attachments. */
export interface AttachmentSummary {
  /** Photos, sketches and files. */
  attachmentCount: number;
  /** The total of the page's recordings. Null if it has none. */
  recordingDurationSec: number | null;
  /** The first photo or sketch. */
  firstImageId: string | null;
  /** The first photo or sketch that is on this device. */
  thumbnailPath: string | null;
}

const FROM_PAGE_ATTACHMENTS = `FROM attachments WHERE attachments.pageId = livePages.id
  AND attachments.deletedAt IS NULL AND ownerAttachmentId IS NULL`;

/** The columns of AttachmentSummary, for a query on `livePages`. */
export const ATTACHMENT_SUMMARY_SQL = `
  (SELECT count(*) ${FROM_PAGE_ATTACHMENTS} AND kind <> 'audio') AS attachmentCount,
  (SELECT sum(durationSec) ${FROM_PAGE_ATTACHMENTS} AND kind = 'audio') AS recordingDurationSec,
  (SELECT attachments.id ${FROM_PAGE_ATTACHMENTS} AND kind IN ('photo', 'sketch')
   ORDER BY attachments.createdAt, attachments.id LIMIT 1) AS firstImageId,
  (SELECT localUri ${FROM_PAGE_ATTACHMENTS} AND kind IN ('photo', 'sketch') AND localUri IS NOT NULL
   ORDER BY attachments.createdAt, attachments.id LIMIT 1) AS thumbnailPath`;

export async function findAttachment(
  source: Queryable,
  id: string | null,
): Promise<Attachment | null> {
  const [row] = await source.query<Attachment>('SELECT * FROM attachments WHERE id = ?', [id]);
  return row ?? null;
}

export function listAttachments(source: Queryable, pageId: string): Promise<Attachment[]> {
  return source.query('SELECT * FROM liveAttachments WHERE pageId = ? ORDER BY createdAt, id', [
    pageId,
  ]);
}

/** Lists the page of attachment `id`. The result includes `id` unless it is in Trash or erased. */
export async function listAttachmentsOfSamePage(
  source: Queryable,
  id: string,
): Promise<Attachment[]> {
  const [row] = await source.query<{ pageId: string }>(
    'SELECT pageId FROM attachments WHERE id = ?',
    [id],
  );
  return row ? listAttachments(source, row.pageId) : [];
}

/** Includes the files of attachments in Trash, and the photos of sketch drafts. */
export async function listReferencedPaths(source: Queryable): Promise<string[]> {
  const rows = await source.query<{ localUri: string }>(
    `SELECT localUri FROM attachments WHERE localUri IS NOT NULL
     UNION ALL SELECT value FROM sketchDrafts, json_each(photoPathsJson)`,
  );
  return rows.map(({ localUri }) => localUri);
}

export function renameAttachment(
  database: Database,
  { id, name }: Pick<Attachment, 'id' | 'name'>,
): Promise<void> {
  return database.runTransaction((transaction) =>
    updateRow(transaction, 'attachment', id, { name }),
  );
}
