import type { Media } from '../../media/startMedia';
import { copyStoredFile } from '../copyStoredFile';
import {
  reportProgress,
  scaleProgress,
  type BackupContext,
  type OperationOptions,
} from '../operation';
import { discardFailedOperation } from '../staging';
import type { StagedBackup } from './stageBackup';

/**
 * Adds the files that `backup` lacks and that the notebook has under the same id, here or on the
 * server. Otherwise their only copies would expire from Trash with the replaced Tabs.
 * A failure deletes `backup` and rejects with a BackupError.
 */
export async function recoverMissingFiles(
  context: BackupContext & { media: Pick<Media, 'downloadMissingFiles'> },
  backup: StagedBackup,
  options: OperationOptions,
): Promise<StagedBackup> {
  const attachments = backup.attachmentsWithoutFiles;
  const filePathsByAttachmentId = new Map(backup.filePathsByAttachmentId);
  try {
    await context.media.downloadMissingFiles({
      ...scaleProgress(options, 0, 0.8),
      attachmentIds: attachments.map(({ id }) => id),
    });
    for (const [index, attachment] of attachments.entries()) {
      const copyPath = await copyStoredFile(context, attachment, backup.contentsPath);
      if (copyPath !== null) filePathsByAttachmentId.set(attachment.id, copyPath);
      reportProgress(scaleProgress(options, 0.8, 1), (index + 1) / attachments.length);
    }
  } catch (error) {
    return discardFailedOperation(context.services.files, backup.stagingPath, error);
  }
  return {
    ...backup,
    filePathsByAttachmentId,
    attachmentsWithoutFiles: attachments.filter(({ id }) => !filePathsByAttachmentId.has(id)),
  };
}
