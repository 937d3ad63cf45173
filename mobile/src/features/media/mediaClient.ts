import { ApiError } from '../../api/ApiError';
import { uploadResponseSchema } from '../../api/responseSchemas';
import { parseResponse, REQUEST_TIMEOUT_MS } from '../../api/sendRequest';
import type { DeviceServices } from '../../device/DeviceServices';
import type { TransferRequest } from '../../device/fileTransfer';
import { createObservable } from '../../lib/observable';
import { createTimer } from '../../lib/timer';

/**
 * Progress counts the bytes that the socket has accepted. After the last of them, a slow link still
 * has to send the socket's buffer, which can hold megabytes, and that reports no progress.
 */
export const COMPLETION_TIMEOUT_MS = 60_000;

export type MediaClientServices = Pick<DeviceServices, 'fileTransfer' | 'lifecycle' | 'server'>;

type Transfer = Pick<TransferRequest, 'path' | 'signal' | 'onProgress'> & {
  token: string;
  sizeBytes: number;
};

/** The media operations of the OpenAPI file. Each rejects with an ApiError. */
export interface MediaClient {
  /** Resolves to the `remoteKey`. */
  uploadMedia: (attachmentId: string, transfer: Transfer) => Promise<string>;
  /** Resolves on any status, because the device does not expose the body of a refused download. */
  downloadMedia: (remoteKey: string, transfer: Transfer) => Promise<{ status: number }>;
  stop: () => void;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createMediaClient({
  fileTransfer,
  lifecycle,
  server,
}: MediaClientServices): MediaClient {
  const isInBackground = createObservable(false);

  async function runTransfer<Response>(
    sendRequest: (request: TransferRequest) => Promise<Response>,
    key: string,
    { token, path, sizeBytes, signal, onProgress }: Transfer,
  ): Promise<Response> {
    const controller = new AbortController();
    const abortTransfer = (): void => controller.abort();
    const timeout = createTimer(abortTransfer);
    let timeoutMs = REQUEST_TIMEOUT_MS;

    function restartTimeout(): void {
      // A suspended app receives no progress, and an overdue timer would fire as it resumes.
      if (isInBackground.get()) timeout.cancel();
      else timeout.start(timeoutMs);
    }

    restartTimeout();
    const unsubscribe = isInBackground.subscribe(restartTimeout);
    if (signal.aborted) abortTransfer();
    signal.addEventListener('abort', abortTransfer);
    try {
      return await sendRequest({
        url: `${server.url}/media/${encodeURIComponent(key)}`,
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' },
        path,
        signal: controller.signal,
        onProgress(transferredBytes) {
          if (transferredBytes >= sizeBytes) timeoutMs = COMPLETION_TIMEOUT_MS;
          restartTimeout();
          onProgress(transferredBytes);
        },
      });
    } catch (error) {
      throw new ApiError('network', `transfer of ${path} failed: ${String(error)}`);
    } finally {
      timeout.cancel();
      unsubscribe();
      signal.removeEventListener('abort', abortTransfer);
    }
  }

  return {
    async uploadMedia(attachmentId, transfer) {
      const { status, body } = await runTransfer(fileTransfer.uploadFile, attachmentId, transfer);
      const response = { status, data: parseJson(body), headers: {} };
      return parseResponse('/media/{key}', response, uploadResponseSchema).remoteKey;
    },
    downloadMedia: (remoteKey, transfer) =>
      runTransfer(fileTransfer.downloadFile, remoteKey, transfer),
    stop: lifecycle.subscribe((state) => isInBackground.set(state === 'background')),
  };
}
