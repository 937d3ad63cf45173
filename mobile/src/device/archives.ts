export interface ArchiveEntry {
  /** As stored, so it can be absolute or contain ".." and backslashes. */
  path: string;
  /** The uncompressed size that the entry's header declares. */
  sizeBytes: number;
  isEncrypted: boolean;
}

export interface ArchiveOptions {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Zip files. Paths are relative to the document directory, and no bytes pass through JavaScript. */
export interface Archives {
  /** The directory's contents, not the directory itself, form the root of the archive. */
  createArchive: (
    directoryPath: string,
    archivePath: string,
    options: ArchiveOptions,
  ) => Promise<void>;
  /** Rejects if the file is not a complete zip. */
  listEntries: (archivePath: string) => Promise<ArchiveEntry[]>;
  /** Extracts the files and directories `entryPaths`. A backslash in an entry separates directories. */
  extractEntries: (
    archivePath: string,
    directoryPath: string,
    options: ArchiveOptions & { entryPaths: string[] },
  ) => Promise<void>;
}
