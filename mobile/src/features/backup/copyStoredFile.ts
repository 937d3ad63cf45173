import mimeTypes from 'mime';
import { findLocalPath } from './backupRepository';
import { FILES_DIRECTORY, type BackupRows } from './format';
import type { BackupContext } from './operation';

export function getArchivedFilePath({ id, mime }: { id: string; mime: string }): string {
  return `${FILES_DIRECTORY}/${id}.${mimeTypes.getExtension(mime) ?? 'bin'}`;
}

/**
 * Copies the notebook's file of `attachment` into the backup at `contentsPath`. Returns the path of
 * the copy, or null if the device has no complete file.
 */
export async function copyStoredFile(
  { database, services: { files } }: BackupContext,
  attachment: BackupRows['attachment'],
  contentsPath: string,
): Promise<string | null> {
  const localPath = await findLocalPath(database, attachment.id);
  if (localPath === null) return null;
  const uri = files.getUri(localPath);
  if ((await files.getSizeBytes(uri)) !== attachment.sizeBytes) return null;
  const copyPath = `${contentsPath}/${getArchivedFilePath(attachment)}`;
  await files.copyFile(uri, copyPath);
  return copyPath;
}
