import { MAX_ATTACHMENT_BYTES } from '../../db/limits';
import type { Files } from '../../device/files';

const MEGABYTE = 1024 * 1024;

export const MAX_RECORDING_HOURS = 3;
export const MAX_RECORDING_MS = MAX_RECORDING_HOURS * 3600 * 1000;
/** The margin covers the audio that is written between two storage checks. */
export const MAX_RECORDING_BYTES = MAX_ATTACHMENT_BYTES - MEGABYTE;
export const MIN_FREE_MEGABYTES = 100;
export const MIN_FREE_BYTES = MIN_FREE_MEGABYTES * MEGABYTE;

/** Returns the size that a new recording may reach. It is 0 or less if storage is too low. */
export async function computeMaxSizeBytes(files: Files): Promise<number> {
  return Math.min(MAX_RECORDING_BYTES, (await files.getFreeBytes()) - MIN_FREE_BYTES);
}

export type RecordingLimit = 'maxDuration' | 'maxSize' | 'lowStorage';

/** `toleranceBytes` also counts a limit that is at most that far away. */
export async function findReachedStorageLimit(
  files: Files,
  path: string,
  toleranceBytes: number,
): Promise<RecordingLimit | null> {
  if ((await files.getFreeBytes()) - toleranceBytes < MIN_FREE_BYTES) return 'lowStorage';
  const sizeBytes = (await files.getSizeBytes(files.getUri(path))) ?? 0;
  return sizeBytes + toleranceBytes >= MAX_RECORDING_BYTES ? 'maxSize' : null;
}
