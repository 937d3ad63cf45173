import type { Files } from '../../src/device/files';

const DOCUMENT_DIRECTORY_URI = 'file:///documents/';

/** An in-memory file system that records the size of each file, and the content of text files. */
export function createFakeFiles() {
  const sizesByUri = new Map<string, number>();
  const textsByPath = new Map<string, string>();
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
    async moveFile(sourcePath, destinationPath) {
      await files.copyFile(getUri(sourcePath), destinationPath);
      await files.deleteFile(sourcePath);
    },
    writeText(path, text) {
      textsByPath.set(path, text);
      sizesByUri.set(getUri(path), Buffer.byteLength(text));
      return Promise.resolve();
    },
    readText(path) {
      const text = textsByPath.get(path);
      return text === undefined
        ? Promise.reject(new Error(`ENOENT: ${path}`))
        : Promise.resolve(text);
    },
    readBase64: (uri) => Promise.resolve(Buffer.alloc(sizesByUri.get(uri) ?? 0).toString('base64')),
    async deleteDirectory(directoryPath) {
      for (const path of await files.listFiles(directoryPath)) await files.deleteFile(path);
    },
    deleteFile(path) {
      textsByPath.delete(path);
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
