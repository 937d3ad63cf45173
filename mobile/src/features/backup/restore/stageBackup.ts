import { assertFreeStorage, classifyError } from '../BackupError';
import { DATA_DIRECTORY, FILES_DIRECTORY, MANIFEST_PATH } from '../format';
import {
  reportProgress,
  scaleProgress,
  type BackupContext,
  type OperationOptions,
} from '../operation';
import { readManifest, type BackupDirectory } from '../readParts';
import { runInStagingDirectory } from '../staging';
import { locateBackup } from './locateBackup';
import { validateBackup, type BackupContents } from './validateBackup';

/** The parts themselves, and the rows and their outbox entries in both the database and its log. */
const DATA_COPY_COUNT = 5;

export interface StagedBackup extends BackupDirectory, BackupContents {
  /** `restoreBackup` deletes it. Otherwise the caller does, with `deleteStagedFiles`. */
  stagingPath: string;
}

/**
 * Extracts and validates the zip at `sourceUri` without touching the notebook.
 * A refusal rejects with a BackupError and leaves no files.
 */
export function stageBackup(
  services: BackupContext['services'],
  sourceUri: string,
  options: OperationOptions,
): Promise<StagedBackup> {
  const { archives, files } = services;

  async function throwInvalidZip(error: unknown): Promise<never> {
    throw await classifyError(files, error, 'invalidZip');
  }

  return runInStagingDirectory(services, async (stagingPath) => {
    // The zip library cannot read a content: URI.
    const archivePath = `${stagingPath}/backup.zip`;
    await assertFreeStorage(files, (await files.getSizeBytes(sourceUri)) ?? 0);
    await files.copyFile(sourceUri, archivePath).catch(async (error: unknown) => {
      throw await classifyError(files, error, 'unreadableFile');
    });
    reportProgress(options, 0.15);

    const entries = await archives.listEntries(archivePath).catch(throwInvalidZip);
    const { prefix, dataBytes, attachmentBytes } = locateBackup(entries);
    await assertFreeStorage(files, attachmentBytes + DATA_COPY_COUNT * dataBytes);

    const extractionPath = `${stagingPath}/contents`;
    const entryPaths = [MANIFEST_PATH, DATA_DIRECTORY, FILES_DIRECTORY].map(
      (path) => prefix + path,
    );
    await archives
      .extractEntries(archivePath, extractionPath, {
        ...scaleProgress(options, 0.15, 0.7),
        entryPaths,
      })
      .catch(throwInvalidZip);
    await files.deleteFile(archivePath);

    const contentsPath = `${extractionPath}/${prefix}`.replace(/\/$/, '');
    const backup = { contentsPath, manifest: await readManifest(files, contentsPath) };
    const contents = await validateBackup(files, backup, scaleProgress(options, 0.7, 1));
    return { ...backup, ...contents, stagingPath };
  });
}
