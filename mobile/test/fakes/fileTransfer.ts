import type { TransferRequest } from '../../src/device/fileTransfer';
import type { createFakeFiles } from './files';

export const DOWNLOADED_BYTES = 1000;

/** Accepts every upload, and answers every download with `DOWNLOADED_BYTES`. */
export function createFakeFileTransfer(files: ReturnType<typeof createFakeFiles>) {
  return {
    uploadFile: jest.fn(({ path }: TransferRequest) =>
      Promise.resolve({ status: 200, body: JSON.stringify({ remoteKey: `key-of-${path}` }) }),
    ),
    downloadFile: jest.fn(({ path }: TransferRequest) => {
      files.sizesByUri.set(files.getUri(path), DOWNLOADED_BYTES);
      return Promise.resolve({ status: 200 });
    }),
  };
}
