import { listMissingFiles } from '../../media/mediaRepository';
import type { BackupContext } from '../operation';
import { SIMULTANEOUS_COPY_COUNT } from './exportBackup';
import { measureExportedBytes } from './exportRepository';

/** Covers what `measureExportedBytes` omits, such as the partly filled blocks of the Markdown copies. */
export const RESERVED_BYTES = 100 * 1024 * 1024;

/** Returns the ids of the missing files that can be downloaded and still leave storage for the export. */
export async function selectDownloads({ database, services }: BackupContext): Promise<string[]> {
  const exportBytes = SIMULTANEOUS_COPY_COUNT * (await measureExportedBytes(database));
  let availableBytes = (await services.files.getFreeBytes()) - exportBytes - RESERVED_BYTES;
  const attachmentIds: string[] = [];
  for (const { id, remoteKey, sizeBytes } of await listMissingFiles(database)) {
    const requiredBytes = (1 + SIMULTANEOUS_COPY_COUNT) * sizeBytes;
    if (remoteKey === null || requiredBytes > availableBytes) continue;
    availableBytes -= requiredBytes;
    attachmentIds.push(id);
  }
  return attachmentIds;
}
