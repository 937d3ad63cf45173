import { createEmitter } from '../../lib/emitter';
import type { Attachment } from '../attachments/attachmentsRepository';

/** The progress of the running transfers, by attachment id. */
export interface TransferProgress {
  /** From 0 to 1, in steps of 0.01. Undefined unless the file is being transferred. */
  getFraction: (id: string) => number | undefined;
  subscribe: (listener: () => void) => () => void;
  /** Publishes the progress that `transfer` reports, until it settles. */
  trackTransfer: <Result>(
    file: Pick<Attachment, 'id' | 'sizeBytes'>,
    transfer: (onProgress: (transferredBytes: number) => void) => Promise<Result>,
  ) => Promise<Result>;
}

export function createTransferProgress(): TransferProgress {
  const fractionsById = new Map<string, number>();
  const changes = createEmitter<undefined>();
  return {
    getFraction: (id) => fractionsById.get(id),
    subscribe: changes.subscribe,
    async trackTransfer({ id, sizeBytes }, transfer) {
      function publishProgress(transferredBytes: number): void {
        fractionsById.set(id, Math.min(Math.floor((100 * transferredBytes) / sizeBytes) / 100, 1));
        changes.emit(undefined);
      }

      publishProgress(0);
      try {
        return await transfer(publishProgress);
      } finally {
        fractionsById.delete(id);
        changes.emit(undefined);
      }
    },
  };
}
