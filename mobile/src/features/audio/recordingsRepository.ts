import type { Database, Queryable } from '../../db/database';
import type { Timestamp } from '../../db/entities';
import { i18n } from '../../i18n/i18n';

/** A recording whose file is not attached yet: it is in progress, was killed, or failed to save. */
export interface PendingRecording {
  /** Becomes the attachment's id. */
  id: string;
  pageId: string;
  path: string;
  mime: string;
  bytesPerSecond: number;
  createdAt: Timestamp;
}

export function listPendingRecordings(source: Queryable): Promise<PendingRecording[]> {
  return source.query('SELECT * FROM pendingRecordings ORDER BY createdAt, id');
}

export async function insertPendingRecording(
  database: Database,
  { id, pageId, path, mime, bytesPerSecond, createdAt }: PendingRecording,
): Promise<void> {
  await database.runTransaction((transaction) =>
    transaction.query(
      `INSERT INTO pendingRecordings (id, pageId, path, mime, bytesPerSecond, createdAt)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [id, pageId, path, mime, bytesPerSecond, createdAt],
    ),
  );
}

export async function deletePendingRecording(source: Queryable, id: string): Promise<void> {
  await source.query('DELETE FROM pendingRecordings WHERE id = ?', [id]);
}

/** Returns "Recording N", with a number that no recording of the page has, in Trash or not. */
export async function generateRecordingName(source: Queryable, pageId: string): Promise<string> {
  const rows = await source.query<{ name: string }>(
    `SELECT name FROM attachments WHERE pageId = ? AND kind = 'audio'`,
    [pageId],
  );
  for (let number = rows.length + 1; ; number += 1) {
    const name = i18n.t('audio.defaultName', { number });
    if (rows.every((row) => row.name !== name)) return name;
  }
}
