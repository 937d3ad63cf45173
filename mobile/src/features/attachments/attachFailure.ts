import { MAX_ATTACHMENT_BYTES } from '../../db/limits';
import type { Files } from '../../device/files';

export type AttachFailureReason = 'tooLarge' | 'empty' | 'unreadable' | 'diskFull' | 'pageErased';

export class AttachError extends Error {
  constructor(
    readonly reason: AttachFailureReason,
    options?: ErrorOptions,
  ) {
    super(`cannot attach the file: ${reason}`, options);
  }
}

export function getFailureReason(error: unknown): AttachFailureReason {
  return error instanceof AttachError ? error.reason : 'unreadable';
}

/** Returns the size in bytes. Throws AttachError if the file is unreadable, empty or too large. */
export async function measureAttachableFile(files: Files, uri: string): Promise<number> {
  const sizeBytes = await files.getSizeBytes(uri);
  if (sizeBytes === null) throw new AttachError('unreadable');
  if (sizeBytes === 0) throw new AttachError('empty');
  if (sizeBytes > MAX_ATTACHMENT_BYTES) throw new AttachError('tooLarge');
  return sizeBytes;
}

/** Native I/O errors have no code for a full disk, so the free space decides the reason. */
export async function classifyCopyError(
  files: Files,
  sizeBytes: number,
  cause: unknown,
): Promise<AttachError> {
  const isDiskFull = (await files.getFreeBytes()) < sizeBytes;
  return new AttachError(isDiskFull ? 'diskFull' : 'unreadable', { cause });
}
