import { Directory, File, Paths } from 'expo-file-system';
// These three are asynchronous. Their counterparts in the current API block the JavaScript thread.
import { deleteAsync, getFreeDiskStorageAsync, readDirectoryAsync } from 'expo-file-system/legacy';
import type { Files } from '../device/files';

function readSizeBytes(uri: string): number | null {
  try {
    const file = new File(uri);
    return file.exists ? file.size : null;
  } catch {
    // The URI is malformed, or its read permission has expired.
    return null;
  }
}

export const files: Files = {
  getUri: (path) => Paths.join(Paths.document, path),
  getSizeBytes: (uri) => Promise.resolve(readSizeBytes(uri)),
  getFreeBytes: getFreeDiskStorageAsync,
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    const names = directory.exists ? await readDirectoryAsync(directory.uri) : [];
    return names.map((name) => `${directoryPath}/${name}`);
  },
  async copyFile(sourceUri, destinationPath) {
    const destination = new File(Paths.document, destinationPath);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination, { overwrite: true });
  },
  deleteFile: (path) => deleteAsync(files.getUri(path), { idempotent: true }),
  discardTemporaryFile(uri) {
    // A content: URI names another app's original.
    if (uri.startsWith('file:')) deleteAsync(uri, { idempotent: true }).catch(() => undefined);
  },
};
