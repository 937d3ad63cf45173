// These writes change no synced field and no search text, and their row may have been erased during
// the transfer, so they do not use updateRow.
import type { Database, Queryable } from '../../db/database';
import type { SqlValue } from '../../device/sqlite';
import type { Attachment } from '../attachments/attachmentsRepository';

type UploadFailure = 'tooLarge' | 'quotaExceeded' | 'retriesExhausted';

interface FailedUpload extends Pick<Attachment, 'name'> {
  uploadFailure: UploadFailure;
}

export type MissingFile = Pick<Attachment, 'id' | 'name' | 'sizeBytes' | 'remoteKey'>;

interface FileSummary {
  fileCount: number;
  storedCount: number;
  /** The size of the files that only the server has. */
  downloadableBytes: number;
}

/** `uploading` is included, because a kill leaves a row in that state. */
export const IS_UPLOAD_QUEUED_SQL = `uploadState IN ('pending', 'uploading') AND localUri IS NOT NULL`;

/** The server accepts a file only after the `create` of its row. */
const IS_UPLOAD_READY_SQL = `${IS_UPLOAD_QUEUED_SQL} AND NOT EXISTS (
  SELECT 1 FROM outbox WHERE outbox.id = attachments.id AND entity = 'attachment' AND op = 'create')`;

/** Unlike the `liveAttachments` view, this includes the photos of a live sketch. */
const IS_LIVE_SQL = `EXISTS (SELECT 1 FROM liveAttachments AS live
  WHERE live.id = coalesce(attachments.ownerAttachmentId, attachments.id))`;

export const IS_UPLOAD_FAILED_SQL = `uploadState = 'failed' AND localUri IS NOT NULL AND ${IS_LIVE_SQL}`;

/** Returns the changed rows. `clausesSql` holds the SET and WHERE clauses. */
function updateAttachments(
  database: Database,
  clausesSql: string,
  parameters: SqlValue[],
): Promise<Attachment[]> {
  return database.runTransaction(async (transaction) => {
    const rows = await transaction.query<Attachment>(
      `UPDATE attachments ${clausesSql} RETURNING *`,
      parameters,
    );
    if (rows.length > 0) transaction.markChanged('attachment');
    return rows;
  });
}

/** Smallest first, so that photos do not wait for a large file. */
export function listReadyUploads(source: Queryable): Promise<{ id: string }[]> {
  return source.query(`SELECT id FROM attachments WHERE ${IS_UPLOAD_READY_SQL} ORDER BY sizeBytes`);
}

/** Returns undefined if the row is no longer ready to upload. */
export async function beginUpload(database: Database, id: string): Promise<Attachment | undefined> {
  const clausesSql = `SET uploadState = 'uploading' WHERE id = ? AND ${IS_UPLOAD_READY_SQL}`;
  return (await updateAttachments(database, clausesSql, [id]))[0];
}

export interface UploadResult {
  uploadState: 'pending' | 'done' | 'failed';
  remoteKey?: string;
  uploadFailure?: UploadFailure;
}

/** Has no effect if a pull or a change of account has set the row's state since `beginUpload`. */
export async function endUpload(
  database: Database,
  id: string,
  { uploadState, remoteKey, uploadFailure }: UploadResult,
): Promise<void> {
  await updateAttachments(
    database,
    `SET uploadState = ?, remoteKey = ?, uploadFailure = ? WHERE id = ? AND uploadState = 'uploading'`,
    [uploadState, remoteKey ?? null, uploadFailure ?? null, id],
  );
}

/** A null `pageId` means every page. */
export function listFailedUploads(
  source: Queryable,
  pageId: string | null,
): Promise<FailedUpload[]> {
  return source.query(
    `SELECT name, uploadFailure FROM attachments
     WHERE ${IS_UPLOAD_FAILED_SQL} AND pageId = coalesce(?, pageId) ORDER BY createdAt`,
    [pageId],
  );
}

/** A null `pageId` means every page. */
export async function requeueFailedUploads(
  database: Database,
  pageId: string | null,
): Promise<void> {
  await updateAttachments(
    database,
    `SET uploadState = 'pending' WHERE uploadState = 'failed' AND pageId = coalesce(?, pageId)`,
    [pageId],
  );
}

/** Lists the files that are not on this device: newest first, and Trash last. */
export function listMissingFiles(source: Queryable): Promise<MissingFile[]> {
  return source.query(
    `SELECT id, name, sizeBytes, remoteKey FROM attachments WHERE localUri IS NULL
     ORDER BY ${IS_LIVE_SQL} DESC, createdAt DESC`,
  );
}

/** Returns a photo that the canvas needs to open attachment `id`, and that only the server has. */
export async function findDownloadablePhoto(
  source: Queryable,
  id: string,
): Promise<Attachment | null> {
  const [photo] = await source.query<Attachment>(
    `SELECT * FROM attachments WHERE (id = ?1 OR ownerAttachmentId = ?1)
     AND kind = 'photo' AND localUri IS NULL AND remoteKey IS NOT NULL ORDER BY id LIMIT 1`,
    [id],
  );
  return photo ?? null;
}

/** Resolves to false if the row was erased. */
export async function setLocalUri(database: Database, id: string, path: string): Promise<boolean> {
  const rows = await updateAttachments(database, 'SET localUri = ? WHERE id = ?', [path, id]);
  return rows.length > 0;
}

export async function clearLocalUrisExcept(
  database: Database,
  storedPaths: string[],
): Promise<void> {
  await updateAttachments(
    database,
    `SET localUri = NULL
     WHERE localUri IS NOT NULL AND localUri NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(storedPaths)],
  );
}

export async function getFileSummary(source: Queryable): Promise<FileSummary> {
  const [summary] = await source.query<FileSummary>(
    `SELECT count(*) AS fileCount, count(localUri) AS storedCount,
       total(sizeBytes) FILTER (WHERE localUri IS NULL AND remoteKey IS NOT NULL) AS downloadableBytes
     FROM attachments`,
  );
  if (!summary) throw new Error('an aggregate query must return one row');
  return summary;
}
