// What the screens read about sync.
import type { Database, Queryable } from '../../db/database';
import type { Entity, Timestamp } from '../../db/entities';
import { IS_UPLOAD_FAILED_SQL, IS_UPLOAD_QUEUED_SQL } from '../media/mediaRepository';
import type { RejectionCode } from './outboxBatch';

export interface SyncSummary {
  /** Null until the first download completes. */
  lastPulledAt: Timestamp | null;
  /** The rows that have an outbox entry. Several edits of one row count once. */
  pendingCount: number;
  /** Those rows and the files that are not uploaded: what a sign-out would lose. */
  unsyncedCount: number;
  rejectedCount: number;
  queuedUploadCount: number;
  failedUploadCount: number;
  /** Counted during the first download only. */
  storedPageCount: number;
}

interface RejectedChange {
  sequence: number;
  entity: Entity;
  /** The row's name or title. Empty if it has none or was erased. */
  name: string;
  rejectionCode: RejectionCode;
}

export async function getSyncSummary(source: Queryable): Promise<SyncSummary> {
  const [summary] = await source.query<SyncSummary>(
    `SELECT lastPulledAt,
       (SELECT count(DISTINCT id) FROM outbox) AS pendingCount,
       (SELECT count(*) FROM (
          SELECT id FROM outbox UNION
          SELECT id FROM attachments WHERE remoteKey IS NULL AND localUri IS NOT NULL)) AS unsyncedCount,
       (SELECT count(*) FROM outbox WHERE rejectionCode IS NOT NULL) AS rejectedCount,
       (SELECT count(*) FROM attachments WHERE ${IS_UPLOAD_QUEUED_SQL}) AS queuedUploadCount,
       (SELECT count(*) FROM attachments WHERE ${IS_UPLOAD_FAILED_SQL}) AS failedUploadCount,
       iif(lastPulledAt IS NULL, (SELECT count(*) FROM syncState CROSS JOIN pages), 0) AS storedPageCount
     FROM (SELECT max(lastPulledAt) AS lastPulledAt FROM syncState)`,
  );
  if (!summary) throw new Error('an aggregate query must return one row');
  return summary;
}

export function listRejectedChanges(source: Queryable): Promise<RejectedChange[]> {
  return source.query(
    `SELECT sequence, entity, rejectionCode, coalesce(
       (SELECT name FROM tabs WHERE id = outbox.id),
       (SELECT title FROM pages WHERE id = outbox.id),
       (SELECT title FROM tasks WHERE id = outbox.id),
       (SELECT name FROM attachments WHERE id = outbox.id), '') AS name
     FROM outbox WHERE rejectionCode IS NOT NULL ORDER BY sequence`,
  );
}

/** Sends a rejected entry again, followed by the entries that wait for it. */
export function retryRejectedChange(database: Database, sequence: number): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.query('UPDATE outbox SET rejectionCode = NULL WHERE sequence = ?', [
      sequence,
    ]);
    transaction.markChanged('outbox');
  });
}
