import { toLocalDate } from '../../calendar/localDate';
import { findSyncState } from '../../sync/syncState';
import { assertFreeStorage } from '../BackupError';
import {
  reportProgress,
  scaleProgress,
  type BackupContext,
  type OperationOptions,
} from '../operation';
import { runInStagingDirectory } from '../staging';
import { measureExportedBytes } from './exportRepository';
import { writeMarkdownCopies } from './writeMarkdownCopies';
import { writeSnapshot } from './writeSnapshot';

/** First the staged contents and the zip, then the zip and the share sheet's copy of it. */
export const SIMULTANEOUS_COPY_COUNT = 2;

export interface ExportedBackup {
  /** The caller deletes it with `deleteStagedFiles`. */
  stagingPath: string;
  archivePath: string;
  fileName: string;
  sizeBytes: number;
  missingFileNames: string[];
  /** The first download was unfinished, so the account may have rows that the backup lacks. */
  isPartial: boolean;
}

/** Writes the notebook to one zip. A failure rejects with a BackupError and leaves no files. */
export function exportBackup(
  context: BackupContext,
  options: OperationOptions,
): Promise<ExportedBackup> {
  const { database, services } = context;
  const { archives, files } = services;
  return runInStagingDirectory(services, async (stagingPath) => {
    const contentsPath = `${stagingPath}/contents`;
    const archivePath = `${stagingPath}/backup.zip`;
    await assertFreeStorage(
      files,
      SIMULTANEOUS_COPY_COUNT * (await measureExportedBytes(database)),
    );

    const isPartial = (await findSyncState(database))?.lastPulledAt === null;
    const { manifest, missingFileNames } = await writeSnapshot(
      context,
      contentsPath,
      scaleProgress(options, 0, 0.3),
    );
    await writeMarkdownCopies(database, files, contentsPath, scaleProgress(options, 0.3, 0.6));
    await archives.createArchive(contentsPath, archivePath, scaleProgress(options, 0.6, 1));
    await files.deleteDirectory(contentsPath);
    reportProgress(options, 1);

    return {
      stagingPath,
      archivePath,
      fileName: `Daybinder ${toLocalDate(new Date(manifest.createdAt))}.zip`,
      sizeBytes: (await files.getSizeBytes(files.getUri(archivePath))) ?? 0,
      missingFileNames,
      isPartial,
    };
  });
}
