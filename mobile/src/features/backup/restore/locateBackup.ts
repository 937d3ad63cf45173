import type { ArchiveEntry } from '../../../device/archives';
import { BackupError } from '../BackupError';
import { DATA_DIRECTORY, FILES_DIRECTORY, MANIFEST_PATH } from '../format';

/** An absolute path, a drive letter, or a ".." segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:\/|(^|\/)\.\.(\/|$)/i;

interface BackupLocation {
  /** The directories that enclose the backup, with a trailing slash. Empty in an original zip. */
  prefix: string;
  dataBytes: number;
  attachmentBytes: number;
}

/** Finds the backup in a zip's listing, before anything is extracted. Throws BackupError. */
export function locateBackup(archiveEntries: ArchiveEntry[]): BackupLocation {
  const entries = archiveEntries.map((entry) => ({
    ...entry,
    path: entry.path.replaceAll('\\', '/'),
  }));
  if (entries.some(({ path }) => UNSAFE_PATH_PATTERN.test(path))) {
    throw new BackupError({ reason: 'unsafePath' });
  }

  const [manifest, otherManifest] = entries.filter(({ path }) =>
    `/${path}`.endsWith(`/${MANIFEST_PATH}`),
  );
  if (!manifest) {
    const hasNestedZip = entries.some(({ path }) => path.toLowerCase().endsWith('.zip'));
    throw new BackupError({ reason: hasNestedZip ? 'nestedZip' : 'foreign' });
  }
  if (otherManifest) throw new BackupError({ reason: 'severalBackups' });
  if (manifest.isEncrypted) throw new BackupError({ reason: 'encrypted' });

  const prefix = manifest.path.slice(0, -MANIFEST_PATH.length);
  const sumBytes = (directory: string): number =>
    entries
      .filter(({ path }) => path.startsWith(`${prefix}${directory}/`))
      .reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  return {
    prefix,
    dataBytes: manifest.sizeBytes + sumBytes(DATA_DIRECTORY),
    attachmentBytes: sumBytes(FILES_DIRECTORY),
  };
}
