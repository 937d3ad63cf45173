export interface OutgoingFile {
  uri: string;
  /** The name that the other app sees. It can be any text. */
  name: string;
  mime: string;
}

export interface OutgoingTextFile extends Omit<OutgoingFile, 'uri'> {
  text: string;
}

/** Hands a file to another app. */
export interface FileSharing {
  /** Opens the share sheet, which does not report what the user chose. */
  shareFile: (file: OutgoingFile) => Promise<void>;
  /** Shares `text` as a UTF-8 file. */
  shareTextFile: (file: OutgoingTextFile) => Promise<void>;
  /** Resolves to false if no installed app can show the file. */
  openInSystemViewer: (file: OutgoingFile) => Promise<boolean>;
}
