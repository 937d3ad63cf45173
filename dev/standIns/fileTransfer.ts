import type { FileTransfer, TransferRequest } from '@daybinder/mobile/src/device/fileTransfer';
import { files, readBlob, writeBlob } from './files';

const PROGRESS_INTERVAL_MS = 100;

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function sendRequest(
  { url, headers, signal, onProgress }: TransferRequest,
  body?: Blob,
): Promise<{ status: number; blob: Blob }> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open(body ? 'PUT' : 'GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    (body ? request.upload : request).onprogress = ({ loaded }) => onProgress(loaded);
    request.onloadend = () => {
      if (request.status === 0) reject(new Error(`request to ${url} failed or was aborted`));
      else resolve({ status: request.status, blob: request.response as Blob });
    };
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

/** Implements `preview.heldTransferBytes`. The repeated progress prevents the app's timeout. */
async function holdTransfer(
  { signal, onProgress }: TransferRequest,
  { size }: Blob,
): Promise<void> {
  const { heldTransferBytes = size } = window.preview;
  while (heldTransferBytes < size) {
    signal.throwIfAborted();
    onProgress(heldTransferBytes);
    await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
  }
}

export const fileTransfer: FileTransfer = {
  async uploadFile(request) {
    const file = await readBlob(files.getUri(request.path));
    await holdTransfer(request, file);
    const { status, blob } = await sendRequest(request, file);
    return { status, body: await blob.text() };
  },
  async downloadFile(request) {
    const { status, blob } = await sendRequest(request);
    await holdTransfer(request, blob);
    if (status === 200) await writeBlob(request.path, blob);
    return { status };
  },
};
