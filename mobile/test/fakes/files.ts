import type { Files } from '../../src/device/files';

const DOCUMENT_DIRECTORY_URI = 'file:///documents/';

/** An in-memory file system that records the size of each file. */
export function createFakeFiles() {
  const sizesByUri = new Map<string, number>();
  const getUri = (path: string) => DOCUMENT_DIRECTORY_URI + path;
  let freeBytes = Number.MAX_SAFE_INTEGER;

  const files: Files = {
    getUri,
    getSizeBytes: (uri) => Promise.resolve(sizesByUri.get(uri) ?? null),
    getFreeBytes: () => Promise.resolve(freeBytes),
    listFiles: (directoryPath) =>
      Promise.resolve(
        [...sizesByUri.keys()]
          .filter((uri) => uri.startsWith(getUri(`${directoryPath}/`)))
          .map((uri) => uri.slice(DOCUMENT_DIRECTORY_URI.length)),
      ),
    copyFile(sourceUri, destinationPath) {
      const sizeBytes = sizesByUri.get(sourceUri);
      if (sizeBytes === undefined) return Promise.reject(new Error(`ENOENT: ${sourceUri}`));
      // As on a device, a full disk leaves a partial file.
      sizesByUri.set(getUri(destinationPath), Math.min(sizeBytes, freeBytes));
      return sizeBytes > freeBytes ? Promise.reject(new Error('ENOSPC')) : Promise.resolve();
    },
    deleteFile(path) {
      sizesByUri.delete(getUri(path));
      return Promise.resolve();
    },
    discardTemporaryFile: (uri) => void sizesByUri.delete(uri),
  };
  return {
    ...files,
    sizesByUri,
    setFreeBytes(bytes: number) {
      freeBytes = bytes;
    },
  };
}
