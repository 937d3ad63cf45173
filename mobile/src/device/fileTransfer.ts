export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** Relative to the document directory. */
  path: string;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

/**
 * Streams between the disk and HTTP, outside JavaScript. A transfer has no timeout, resolves on any
 * status, and rejects on a connection error, a disk error or an abort.
 */
export interface FileTransfer {
  /** Sends the file as the body of a PUT. */
  uploadFile: (request: TransferRequest) => Promise<{ status: number; body: string }>;
  /** Creates missing directories, and replaces an existing file. A failure can leave a partial file. */
  downloadFile: (request: TransferRequest) => Promise<{ status: number }>;
}
