import type { Queryable, Transaction } from '../../db/database';
import { insertRow } from '../../db/writeRow';
import type { Attachment } from '../attachments/attachmentsRepository';
import type { SketchDraft } from './draftsRepository';
import type { SketchDocColumns } from './sketchDoc';

export const PHOTO_MIME = 'image/jpeg';

/** A JPEG in the attachments directory that has no row yet. */
export interface PhotoFile {
  id: string;
  localUri: string;
  sizeBytes: number;
}

/** Returns a saved SketchDoc, with the paths of those of its photos that have one. */
export async function findSavedSketch(source: Queryable, id: string): Promise<SketchDraft | null> {
  const [columns] = await source.query<SketchDocColumns>(
    'SELECT imagesJson, labelsJson, strokesJson FROM sketchDocs WHERE id = ?',
    [id],
  );
  if (!columns) return null;
  const photos = await source.query<{ id: string; localUri: string }>(
    'SELECT id, localUri FROM attachments WHERE ownerAttachmentId = ? AND localUri IS NOT NULL',
    [id],
  );
  return {
    ...columns,
    photoPaths: Object.fromEntries(photos.map((photo) => [photo.id, photo.localUri])),
  };
}

/** Inserts the rows that descend from the attachment `sketch`. */
export async function insertSketchContent(
  transaction: Transaction,
  sketch: Pick<Attachment, 'id' | 'pageId' | 'name'>,
  columns: SketchDocColumns,
  photos: PhotoFile[],
): Promise<void> {
  for (const photo of photos) {
    await insertRow(transaction, 'attachment', {
      ...photo,
      pageId: sketch.pageId,
      ownerAttachmentId: sketch.id,
      kind: 'photo',
      name: sketch.name,
      mime: PHOTO_MIME,
      durationSec: null,
      createdAt: transaction.startedAt,
      remoteKey: null,
      uploadState: 'pending',
    });
  }
  await insertRow(transaction, 'sketchDoc', { ...columns, id: sketch.id });
}
