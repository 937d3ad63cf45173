import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ArchiveOptions, Archives } from '../device/archives';
import { files } from './files';

/** The library takes decoded paths, not URIs. */
function getNativePath(path: string): string {
  return decodeURIComponent(files.getUri(path).replace('file://', ''));
}

async function runWithProgress(
  onProgress: ArchiveOptions['onProgress'],
  operation: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
}

/** Windows PowerShell separates directories with backslashes, which iOS extracts as part of a name. */
async function expandBackslashes(directoryPath: string): Promise<void> {
  for (const path of await files.listFiles(directoryPath)) {
    if (path.includes('\\') && !path.endsWith('\\')) {
      await files.moveFile(path, path.replaceAll('\\', '/'));
    }
  }
}

export const archives: Archives = {
  createArchive: (directoryPath, archivePath, { signal, onProgress }) =>
    runWithProgress(onProgress, () =>
      // Most of the bytes are photos and audio, which a higher level does not shrink.
      zip(getNativePath(directoryPath), getNativePath(archivePath), {
        compressionLevel: BEST_SPEED,
        signal,
      }),
    ),
  async listEntries(archivePath) {
    const entries = await listContents(getNativePath(archivePath));
    return entries.map(({ path, size, isEncrypted }) => ({ path, sizeBytes: size, isEncrypted }));
  },
  async extractEntries(archivePath, directoryPath, { entryPaths, signal, onProgress }) {
    await runWithProgress(onProgress, () =>
      unzip(getNativePath(archivePath), getNativePath(directoryPath), {
        entries: entryPaths,
        signal,
      }),
    );
    await expandBackslashes(directoryPath);
  },
};
