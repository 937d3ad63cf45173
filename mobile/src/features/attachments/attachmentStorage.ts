import mimeTypes from 'mime';
import type { Database, Transaction } from '../../db/database';
import { insertRow, type NewRow } from '../../db/writeRow';
import type { DeviceServices } from '../../device/DeviceServices';
import { createSerialQueue, type SerialQueue } from '../../lib/serialQueue';
import { AttachError, classifyCopyError, measureAttachableFile } from './attachFailure';
import { listReferencedPaths, type Attachment } from './attachmentsRepository';

/** A file here that no row names is deleted. Keep recordings and downloads in progress elsewhere. */
export const ATTACHMENTS_DIRECTORY = 'attachments';

/** Returns the `localUri` of an attachment's file. The system's players need the extension. */
export function getAttachmentPath({ id, mime }: Pick<Attachment, 'id' | 'mime'>): string {
  return `${ATTACHMENTS_DIRECTORY}/${id}.${mimeTypes.getExtension(mime) ?? 'bin'}`;
}

export type AttachmentFields = Pick<Attachment, 'pageId' | 'kind' | 'name' | 'mime'> &
  Partial<Pick<Attachment, 'id' | 'createdAt' | 'durationSec' | 'ownerAttachmentId'>>;

type RelatedWrite = (transaction: Transaction, attachmentId: string) => Promise<void>;

/** Keeps the attachments directory and the attachments table consistent. */
export interface AttachmentStorage {
  /**
   * Copies a file unchanged, inserts its row and returns the id. `writeRelatedRows` joins that
   * transaction. A failure throws AttachError and leaves no row or file.
   */
  attachFile: (
    sourceUri: string,
    fields: AttachmentFields,
    writeRelatedRows?: RelatedWrite,
  ) => Promise<string>;
  /**
   * For other writers of the directory: no cleanup runs between an operation's copy and its commit.
   * The operation must not call this object's other functions, which wait in the same queue.
   */
  runExclusively: SerialQueue;
  deleteOrphanedFiles: () => Promise<void>;
}

export function createAttachmentStorage(
  database: Database,
  { files, idGenerator, clock }: Pick<DeviceServices, 'files' | 'idGenerator' | 'clock'>,
): AttachmentStorage {
  const runExclusively = createSerialQueue();

  async function commitRow(
    row: NewRow<'attachment'>,
    writeRelatedRows?: RelatedWrite,
  ): Promise<void> {
    try {
      await database.runTransaction(async (transaction) => {
        const [page] = await transaction.query('SELECT id FROM pages WHERE id = ?', [row.pageId]);
        if (!page) throw new AttachError('pageErased');
        await insertRow(transaction, 'attachment', row);
        await writeRelatedRows?.(transaction, row.id);
      });
    } catch (error) {
      throw error instanceof AttachError ? error : new AttachError('diskFull', { cause: error });
    }
  }

  async function attachFile(
    sourceUri: string,
    fields: AttachmentFields,
    writeRelatedRows?: RelatedWrite,
  ): Promise<string> {
    const sizeBytes = await measureAttachableFile(files, sourceUri);
    const id = fields.id ?? idGenerator.generateId();
    const localUri = getAttachmentPath({ id, mime: fields.mime });
    const row: NewRow<'attachment'> = {
      createdAt: clock.getNow().toISOString(),
      durationSec: null,
      ownerAttachmentId: null,
      ...fields,
      id,
      sizeBytes,
      localUri,
      remoteKey: null,
      uploadState: 'pending',
    };
    try {
      await files.copyFile(sourceUri, localUri).catch(async (error: unknown) => {
        throw await classifyCopyError(files, sizeBytes, error);
      });
      // A content provider can report a size that differs from what it delivers.
      row.sizeBytes = await measureAttachableFile(files, files.getUri(localUri));
      await commitRow(row, writeRelatedRows);
      return id;
    } catch (error) {
      // If this fails too, the next cleanup deletes the partial file.
      await deleteOrphanedFiles().catch(() => undefined);
      throw error;
    }
  }

  async function deleteOrphanedFiles(): Promise<void> {
    const referencedPaths = new Set(await listReferencedPaths(database));
    for (const path of await files.listFiles(ATTACHMENTS_DIRECTORY)) {
      if (!referencedPaths.has(path)) await files.deleteFile(path);
    }
  }

  return {
    attachFile: (...parameters) => runExclusively(() => attachFile(...parameters)),
    runExclusively,
    deleteOrphanedFiles: () => runExclusively(deleteOrphanedFiles),
  };
}
