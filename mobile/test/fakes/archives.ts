import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, Archives } from '../../src/device/archives';

export interface ByteStorage {
  /** Includes the files of nested directories. */
  listFilePaths: (directoryPath: string) => Promise<string[]>;
  readBytes: (path: string) => Promise<Uint8Array>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
}

function isSelected(entryPath: string, selectedPaths: string[]): boolean {
  const path = entryPath.replaceAll('\\', '/');
  return (
    !path.endsWith('/') && selectedPaths.some((selected) => `${path}/`.startsWith(`${selected}/`))
  );
}

/** Real zip files, built in memory. Unlike the native library, it sees no checksums or encryption. */
export function createMemoryArchives(storage: ByteStorage): Archives {
  return {
    async createArchive(directoryPath, archivePath, { onProgress }) {
      const bytesByPath: Record<string, Uint8Array> = {};
      const paths = await storage.listFilePaths(directoryPath);
      for (const [index, path] of paths.entries()) {
        bytesByPath[path.slice(directoryPath.length + 1)] = await storage.readBytes(path);
        onProgress(index / paths.length);
      }
      await storage.writeBytes(archivePath, zipSync(bytesByPath, { level: 1 }));
    },
    async listEntries(archivePath) {
      const entries: ArchiveEntry[] = [];
      unzipSync(await storage.readBytes(archivePath), {
        filter({ name, originalSize }) {
          entries.push({ path: name, sizeBytes: originalSize, isEncrypted: false });
          return false;
        },
      });
      return entries;
    },
    async extractEntries(archivePath, directoryPath, { entryPaths, onProgress }) {
      const entries = Object.entries(
        unzipSync(await storage.readBytes(archivePath), {
          filter: ({ name }) => isSelected(name, entryPaths),
        }),
      );
      for (const [index, [path, bytes]] of entries.entries()) {
        await storage.writeBytes(`${directoryPath}/${path.replaceAll('\\', '/')}`, bytes);
        onProgress(index / entries.length);
      }
    },
  };
}
