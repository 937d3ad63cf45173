import type { Files } from '../../device/files';
import { classifyError } from './BackupError';
import type { BackupContext } from './operation';

/** On the same volume as the attachments, so that a restore renames files and copies none. */
export const STAGING_DIRECTORY = 'backupStaging';

/** With no `stagingPath`, deletes what the operations of a killed process left. Never rejects. */
export function deleteStagedFiles(files: Files, stagingPath = STAGING_DIRECTORY): Promise<void> {
  // The next launch repeats a deletion that failed.
  return files.deleteDirectory(stagingPath).catch(() => undefined);
}

/** Deletes the directory of an operation that failed with `error`, and rejects with a BackupError. */
export async function discardFailedOperation(
  files: Files,
  stagingPath: string,
  error: unknown,
): Promise<never> {
  const backupError = await classifyError(files, error);
  await deleteStagedFiles(files, stagingPath);
  throw backupError;
}

/** Gives `operation` a new directory. A failure deletes it and rejects with a BackupError. */
export async function runInStagingDirectory<Result>(
  { files, idGenerator }: BackupContext['services'],
  operation: (stagingPath: string) => Promise<Result>,
): Promise<Result> {
  const stagingPath = `${STAGING_DIRECTORY}/${idGenerator.generateId()}`;
  try {
    return await operation(stagingPath);
  } catch (error) {
    return discardFailedOperation(files, stagingPath, error);
  }
}
