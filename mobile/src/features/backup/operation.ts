import type { Database } from '../../db/database';
import type { ArchiveOptions } from '../../device/archives';
import type { DeviceServices } from '../../device/DeviceServices';
import type { AttachmentStorage } from '../attachments/attachmentStorage';

/** The part of the runtime that an export and a restore use. */
export interface BackupContext {
  database: Database;
  attachmentStorage: AttachmentStorage;
  services: Pick<DeviceServices, 'archives' | 'files' | 'idGenerator'>;
}

export type OperationOptions = ArchiveOptions;

/** Returns the options of a step that takes its operation's progress from `start` to `end`. */
export function scaleProgress(
  { signal, onProgress }: OperationOptions,
  start: number,
  end: number,
): OperationOptions {
  return { signal, onProgress: (fraction) => onProgress(start + fraction * (end - start)) };
}

/** Also throws if the operation is aborted, so every loop that reports progress can be cancelled. */
export function reportProgress({ signal, onProgress }: OperationOptions, fraction: number): void {
  if (signal.aborted) throw new Error('the operation was aborted');
  onProgress(Math.min(fraction, 1));
}
