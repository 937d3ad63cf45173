import type { Files } from '../../device/files';

/** Below this much free storage, an unexplained failure is reported as a full disk. */
const FULL_DISK_THRESHOLD_BYTES = 10 * 1024 * 1024;

export type BackupFailure =
  | {
      reason:
        | 'unreadableFile'
        | 'invalidZip'
        | 'encrypted'
        | 'unsafePath'
        | 'foreign'
        | 'nestedZip'
        | 'severalBackups'
        | 'newerVersion'
        | 'diskFull'
        | 'unknown';
    }
  | { reason: 'missingPart' | 'invalidPart'; fileName: string }
  | { reason: 'changedFile'; fileName: string; attachmentName: string }
  | { reason: 'insufficientStorage'; requiredBytes: number; freeBytes: number };

export class BackupError extends Error {
  constructor(
    readonly failure: BackupFailure,
    options?: ErrorOptions,
  ) {
    const location = 'fileName' in failure ? ` in ${failure.fileName}` : '';
    super(`backup operation failed: ${failure.reason}${location}`, options);
  }
}

export async function assertFreeStorage(files: Files, requiredBytes: number): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  if (requiredBytes > freeBytes) {
    throw new BackupError({ reason: 'insufficientStorage', requiredBytes, freeBytes });
  }
}

/** Native errors have no common code for a full disk. Call it before deleting the staged files. */
export async function classifyError(
  files: Files,
  error: unknown,
  defaultReason: 'unreadableFile' | 'invalidZip' | 'unknown' = 'unknown',
): Promise<BackupError> {
  if (error instanceof BackupError) return error;
  const isDiskFull = (await files.getFreeBytes()) < FULL_DISK_THRESHOLD_BYTES;
  return new BackupError({ reason: isDiskFull ? 'diskFull' : defaultReason }, { cause: error });
}
