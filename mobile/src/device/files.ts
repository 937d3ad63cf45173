/** A file that a picker or another app supplied. Its name and type can be unknown. */
export interface SourceFile {
  uri: string;
  name: string | null;
  mime: string | null;
}

/**
 * A `path` is relative to the document directory and can be stored. A `uri` is absolute and valid
 * until the app restarts. Only `readText` and `readBase64` read a file into JavaScript.
 */
export interface Files {
  getUri: (path: string) => string;
  /** Resolves to null if the file is missing or unreadable. */
  getSizeBytes: (uri: string) => Promise<number | null>;
  getFreeBytes: () => Promise<number>;
  /** Returns the paths of a directory's entries. A missing directory has none. */
  listFiles: (directoryPath: string) => Promise<string[]>;
  /** Creates missing directories, and replaces an existing file. */
  copyFile: (sourceUri: string, destinationPath: string) => Promise<void>;
  /** Renames a file. Creates missing directories, and replaces an existing file. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Writes UTF-8, creates missing directories, and replaces an existing file. */
  writeText: (path: string, text: string) => Promise<void>;
  readText: (path: string) => Promise<string>;
  readBase64: (uri: string) => Promise<string>;
  /** Also deletes the contents. Has no effect if the directory is missing. */
  deleteDirectory: (directoryPath: string) => Promise<void>;
  /** Has no effect if the file is missing. */
  deleteFile: (path: string) => Promise<void>;
  /** Deletes the app's temporary copy of a file, never another app's original. It never throws. */
  discardTemporaryFile: (uri: string) => void;
}
