import { File } from 'expo-file-system';
import type { FileTransfer } from '../device/fileTransfer';
import { files, prepareDestination } from './files';

/** The library reports the status of a refused download in its message only. Android adds the colon. */
const STATUS_PATTERN = /response has status:? (\d{3})/;

export const fileTransfer: FileTransfer = {
  uploadFile: ({ url, headers, path, signal, onProgress }) =>
    new File(files.getUri(path)).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      // On iOS the upload continues while the app is suspended.
      sessionType: 'background',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),
  async downloadFile({ url, headers, path, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, prepareDestination(path), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return { status: 200 };
    } catch (error) {
      const status = STATUS_PATTERN.exec(String(error))?.[1];
      if (status === undefined) throw error;
      return { status: Number(status) };
    }
  },
};
