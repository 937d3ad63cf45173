import { getApiErrorCode } from '../../api/ApiError';
import type { MediaContext } from './mediaContext';
import { beginUpload, endUpload, listReadyUploads, type UploadResult } from './mediaRepository';
import { startTransferQueue, type TransferQueue } from './transferQueue';

export const MAX_UPLOAD_RETRIES = 5;

/** Uploads the queued files, one at a time. */
export function startUploads(context: MediaContext): TransferQueue {
  const { account, client, database, progress, sync } = context;
  const retryCountsById = new Map<string, number>();
  const isServerReachable = (): boolean => sync.lastOutcome.get() === 'succeeded';

  async function handleFailure(id: string, token: string, error: unknown): Promise<UploadResult> {
    const code = getApiErrorCode(error);
    if (code === 'payload_too_large') return { uploadState: 'failed', uploadFailure: 'tooLarge' };
    if (code === 'quota_exceeded') return { uploadState: 'failed', uploadFailure: 'quotaExceeded' };
    if (code === 'unauthorized') {
      account.expireToken(token);
      return { uploadState: 'pending' };
    }

    // If a cycle fails too, the device is offline, whatever the system reports. That uses no retry.
    await sync.syncNow();
    if (!isServerReachable()) return { uploadState: 'pending' };
    const retryCount = retryCountsById.get(id) ?? 0;
    if (retryCount === MAX_UPLOAD_RETRIES) {
      return { uploadState: 'failed', uploadFailure: 'retriesExhausted' };
    }
    retryCountsById.set(id, retryCount + 1);
    return { uploadState: 'pending' };
  }

  /** Resolves to false if the file needs another attempt. */
  async function attemptUpload(id: string, token: string, signal: AbortSignal): Promise<boolean> {
    const attachment = await beginUpload(database, id);
    if (!attachment?.localUri) return true;
    const { localUri: path, sizeBytes } = attachment;
    return progress.trackTransfer(attachment, async (onProgress) => {
      let result: UploadResult = { uploadState: 'pending' };
      try {
        const transfer = { token, path, sizeBytes, signal, onProgress };
        const remoteKey = await client.uploadMedia(id, transfer);
        result = { uploadState: 'done', remoteKey };
      } catch (error) {
        if (!signal.aborted) result = await handleFailure(id, token, error);
      }
      await endUpload(database, id, result);
      if (result.uploadState === 'pending') return false;
      retryCountsById.delete(id);
      return true;
    });
  }

  return startTransferQueue(context, async (signal) => {
    let isComplete = true;
    for (const { id } of await listReadyUploads(database)) {
      const state = account.state.get();
      if (signal.aborted || state.status !== 'signedIn' || !isServerReachable()) return false;
      if (!(await attemptUpload(id, state.token, signal))) isComplete = false;
    }
    return isComplete;
  });
}
