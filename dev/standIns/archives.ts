import { createMemoryArchives } from '@daybinder/mobile/test/fakes/archives';
import { files, readBlob, writeBlob } from './files';

export const archives = createMemoryArchives({
  listFilePaths: files.listFiles,
  readBytes: async (path) =>
    new Uint8Array(await (await readBlob(files.getUri(path))).arrayBuffer()),
  writeBytes: (path, bytes) => writeBlob(path, new Blob([new Uint8Array(bytes)])),
});
