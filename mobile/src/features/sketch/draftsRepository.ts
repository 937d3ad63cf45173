import type { Database, Queryable, Transaction } from '../../db/database';
import type { SketchDocColumns } from './sketchDoc';

/** What a canvas opens. Each target has at most one draft. */
export interface SketchTarget {
  pageId: string;
  /** The sketch to edit or the photo to annotate. Null starts a blank sketch. */
  attachmentId: string | null;
}

/** The path of each photo's file, by its `attachmentId` in the SketchDoc. */
export type PhotoPaths = Record<string, string>;

export interface SketchDraft extends SketchDocColumns {
  /** The file cleanup keeps these files. They include the photos that Undo can bring back. */
  photoPaths: PhotoPaths;
}

export function getDraftId({ pageId, attachmentId }: SketchTarget): string {
  return attachmentId ?? pageId;
}

export async function findDraft(
  source: Queryable,
  target: SketchTarget,
): Promise<SketchDraft | null> {
  const [row] = await source.query<SketchDocColumns & { photoPathsJson: string }>(
    'SELECT photoPathsJson, imagesJson, labelsJson, strokesJson FROM sketchDrafts WHERE id = ?',
    [getDraftId(target)],
  );
  return row ? { ...row, photoPaths: JSON.parse(row.photoPathsJson) as PhotoPaths } : null;
}

/** Lists the drafts whose page is not in Trash. */
export function listDraftTargets(source: Queryable): Promise<SketchTarget[]> {
  return source.query(
    `SELECT pageId, attachmentId FROM sketchDrafts
     WHERE EXISTS (SELECT 1 FROM livePages WHERE livePages.id = pageId)`,
  );
}

export function writeDraft(
  database: Database,
  target: SketchTarget,
  draft: SketchDraft,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await transaction.query(
      `INSERT OR REPLACE INTO sketchDrafts
         (id, pageId, attachmentId, photoPathsJson, imagesJson, labelsJson, strokesJson)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [
        getDraftId(target),
        target.pageId,
        target.attachmentId,
        JSON.stringify(draft.photoPaths),
        draft.imagesJson,
        draft.labelsJson,
        draft.strokesJson,
      ],
    );
    transaction.markChanged('sketchDraft');
  });
}

export async function deleteDraft(transaction: Transaction, target: SketchTarget): Promise<void> {
  const deletedRows = await transaction.query(
    'DELETE FROM sketchDrafts WHERE id = ? RETURNING id',
    [getDraftId(target)],
  );
  if (deletedRows.length === 0) return;
  transaction.markChanged('sketchDraft');
  // This starts the file cleanup, which deletes the draft's photos.
  transaction.markChanged('attachment');
}

export function discardDraft(database: Database, target: SketchTarget): Promise<void> {
  return database.runTransaction((transaction) => deleteDraft(transaction, target));
}
