// Files live in OPFS, so they survive a reload. Their URIs are object URLs.
import type { Files } from '@daybinder/mobile/src/device/files';

const DOCUMENT_DIRECTORY_NAME = 'documents';
const urisByPath = new Map<string, string>();

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function openDirectory(names: string[]): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of [DOCUMENT_DIRECTORY_NAME, ...names]) {
    directory = await directory.getDirectoryHandle(name, { create: true });
  }
  return directory;
}

async function resolvePath(
  path: string,
): Promise<{ directory: FileSystemDirectoryHandle; name: string }> {
  const names = path.split('/').filter((name) => name !== '.');
  return { directory: await openDirectory(names.slice(0, -1)), name: names.at(-1) ?? path };
}

async function registerFile(path: string, handle: FileSystemFileHandle): Promise<void> {
  urisByPath.set(path, URL.createObjectURL(await handle.getFile()));
}

/** Gives each stored file a URI. It must finish before the app starts. */
export async function registerStoredFiles(directoryNames: string[] = []): Promise<void> {
  for await (const [name, handle] of await openDirectory(directoryNames)) {
    const names = [...directoryNames, name];
    if (handle instanceof FileSystemFileHandle) await registerFile(names.join('/'), handle);
    else await registerStoredFiles(names);
  }
}

export async function writeBlob(path: string, source: Blob): Promise<void> {
  const { directory, name } = await resolvePath(path);
  const handle = await directory.getFileHandle(name, { create: true });
  // As on a device, a failed or interrupted write leaves a partial file.
  await registerFile(path, handle);
  if (window.preview.isDiskFull) throw new Error(`no space left for ${path}`);
  await source.stream().pipeTo(await handle.createWritable());
  await registerFile(path, handle);
}

export const files: Files = {
  getUri: (path) => urisByPath.get(path) ?? `blob:${window.origin}/missing/${path}`,
  getSizeBytes: (uri) =>
    readBlob(uri).then(
      ({ size }) => size,
      () => null,
    ),
  async getFreeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return window.preview.isDiskFull ? 0 : (window.preview.freeBytes ?? quota - usage);
  },
  listFiles: (directoryPath) =>
    Promise.resolve([...urisByPath.keys()].filter((path) => path.startsWith(`${directoryPath}/`))),
  async copyFile(sourceUri, destinationPath) {
    if (window.preview.isFileUnreadable) throw new Error(`cannot read ${sourceUri}`);
    const source = await readBlob(sourceUri);
    if (window.preview.isFileCopyBlocked) {
      await writeBlob(destinationPath, new Blob());
      await new Promise(() => undefined);
    }
    await writeBlob(destinationPath, source);
  },
  async moveFile(sourcePath, destinationPath) {
    await files.copyFile(files.getUri(sourcePath), destinationPath);
    await files.deleteFile(sourcePath);
  },
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  readText: async (path) => (await readBlob(files.getUri(path))).text(),
  async readBase64(uri) {
    const bytes = new Uint8Array(await (await readBlob(uri)).arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  async deleteDirectory(directoryPath) {
    for (const path of await files.listFiles(directoryPath)) await files.deleteFile(path);
  },
  async deleteFile(path) {
    if (!urisByPath.delete(path)) return;
    const { directory, name } = await resolvePath(path);
    await directory.removeEntry(name);
  },
  discardTemporaryFile: (uri) => URL.revokeObjectURL(uri),
};
