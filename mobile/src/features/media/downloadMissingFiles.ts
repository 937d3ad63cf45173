import type { Downloader, DownloadFailure, DownloadOutcome } from './downloader';
import type { MediaContext } from './mediaContext';
import { listMissingFiles, type MissingFile } from './mediaRepository';

export interface DownloadOptions {
  /** The default is every attachment, including Trash and the photos of sketches. */
  attachmentIds?: string[];
  signal?: AbortSignal;
  /** Receives the processed part of the missing bytes, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface FailedDownload extends MissingFile {
  reason: DownloadFailure;
}

export async function downloadMissingFiles(
  { database, progress }: MediaContext,
  downloader: Downloader,
  { attachmentIds, signal, onProgress }: DownloadOptions = {},
): Promise<FailedDownload[]> {
  await downloader.waitUntilReady();
  const selectedIds = attachmentIds && new Set(attachmentIds);
  const files = (await listMissingFiles(database)).filter(({ id }) => selectedIds?.has(id) ?? true);
  const totalBytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  let processedBytes = 0;

  async function downloadWithProgress({ id, sizeBytes }: MissingFile): Promise<DownloadOutcome> {
    if (signal?.aborted) return 'cancelled';
    const cancelDownload = (): void => downloader.cancelDownload(id);
    signal?.addEventListener('abort', cancelDownload);
    const unsubscribe = progress.subscribe(() => {
      const fraction = progress.getFraction(id);
      if (fraction !== undefined)
        onProgress?.((processedBytes + fraction * sizeBytes) / totalBytes);
    });
    const outcome = await downloader.downloadFile(id);
    unsubscribe();
    signal?.removeEventListener('abort', cancelDownload);
    processedBytes += sizeBytes;
    if (outcome !== 'cancelled') onProgress?.(processedBytes / totalBytes);
    return outcome;
  }

  const failures: FailedDownload[] = [];
  for (const file of files) {
    // Without a server, each remaining file would wait for its own timeout.
    const isUnreachable = failures.at(-1)?.reason === 'unreachable';
    const outcome = isUnreachable ? 'unreachable' : await downloadWithProgress(file);
    if (outcome !== 'stored') failures.push({ ...file, reason: outcome });
  }
  return failures;
}
