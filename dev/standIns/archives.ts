import type { Archives } from '@daybinder/mobile/src/device/archives';
import { createMemoryArchives } from '@daybinder/mobile/test/fakes/archives';
import { files, readBlob, writeBlob } from './files';

const memoryArchives = createMemoryArchives({
  listFilePaths: files.listFiles,
  readBytes: async (path) =>
    new Uint8Array(await (await readBlob(files.getUri(path))).arrayBuffer()),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
});

export const archives: Archives = {
  ...memoryArchives,
  async listEntries(archivePath) {
    const isEncrypted = window.preview.isZipEncrypted ?? false;
    const entries = await memoryArchives.listEntries(archivePath);
    return entries.map((entry) => ({ ...entry, isEncrypted }));
  },
};
