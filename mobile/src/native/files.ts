import { Directory, File, Paths } from 'expo-file-system';
// These are asynchronous. Their counterparts in the current API block the JavaScript thread.
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  readDirectoryAsync,
  writeAsStringAsync,
} from 'expo-file-system/legacy';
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

export function buildFileUri(directory: Directory, path: string): string {
  // Paths.join leaves these characters unencoded, and Android's java.net.URI rejects them.
  return Paths.join(directory, path).replace(/[[\]^|]/g, encodeURIComponent);
}

function getUri(path: string): string {
  return buildFileUri(Paths.document, path);
}

export function prepareDestination(path: string): File {
  // File.parentDirectory would undo the encoding of getUri.
  const directory = new Directory(getUri(path.slice(0, path.lastIndexOf('/') + 1)));
  directory.create({ intermediates: true, idempotent: true });
  return new File(getUri(path));
}

function deletePath(path: string): Promise<void> {
  return deleteAsync(getUri(path), { idempotent: true });
}

/** Deletes a subdirectory of the cache directory in the background, and ignores a failure. */
export function discardCacheDirectory(name: string): void {
  deleteAsync(buildFileUri(Paths.cache, name), { idempotent: true }).catch(() => undefined);
}

export const files: Files = {
  getUri,
  getSizeBytes: (uri) => Promise.resolve(readSizeBytes(uri)),
  getFreeBytes: getFreeDiskStorageAsync,
  async listFiles(directoryPath) {
    const directory = new Directory(getUri(directoryPath));
    const names = directory.exists ? await readDirectoryAsync(directory.uri) : [];
    return names.map((name) => `${directoryPath}/${name}`);
  },
  async copyFile(sourceUri, destinationPath) {
    await new File(sourceUri).copy(prepareDestination(destinationPath), { overwrite: true });
  },
  async moveFile(sourcePath, destinationPath) {
    await new File(getUri(sourcePath)).move(prepareDestination(destinationPath), {
      overwrite: true,
    });
  },
  async writeText(path, text) {
    await writeAsStringAsync(prepareDestination(path).uri, text);
  },
  readText: async (path) => new File(getUri(path)).text(),
  readBase64: async (uri) => new File(uri).base64(),
  deleteDirectory: deletePath,
  deleteFile: deletePath,
  discardTemporaryFile(uri) {
    // A content: URI names another app's original.
    if (!uri.startsWith('file:')) return;
    try {
      // `deleteAsync` refuses iOS's tmp directory, which holds picked files and captured views.
      new File(uri).delete();
    } catch {
      // The file is missing, or the system deletes it later.
    }
  },
};
