import { createDownloader, type Downloader } from './downloader';
import {
  downloadMissingFiles,
  type DownloadOptions,
  type FailedDownload,
} from './downloadMissingFiles';
import { createMediaClient } from './mediaClient';
import type { MediaDependencies } from './mediaContext';
import { startBackgroundDownloads } from './startBackgroundDownloads';
import { startUploads } from './startUploads';
import { createTransferProgress, type TransferProgress } from './transferProgress';

export interface Media extends Pick<Downloader, 'downloadFile' | 'cancelDownload'> {
  progress: TransferProgress;
  /**
   * Downloads the files that are not on this device, on any network, and sets their `localUri`.
   * Resolves to the files that are still missing, also after an abort.
   */
  downloadMissingFiles: (options?: DownloadOptions) => Promise<FailedDownload[]>;
  /** Starts the queued uploads without waiting for the backoff. */
  uploadNow: () => void;
  stop: () => void;
}

/** Moves the files of attachments to and from the server, whenever sync reaches it. */
export function startMedia(dependencies: MediaDependencies): Media {
  const client = createMediaClient(dependencies.services);
  const progress = createTransferProgress();
  const context = { ...dependencies, client, progress };
  const downloader = createDownloader(context);
  const uploads = startUploads(context);
  const stopFunctions = [
    uploads.stop,
    startBackgroundDownloads(context, downloader),
    dependencies.account.subscribeToWipes(downloader.cancelAllDownloads),
    downloader.cancelAllDownloads,
    client.stop,
  ];

  return {
    progress,
    downloadFile: downloader.downloadFile,
    cancelDownload: downloader.cancelDownload,
    downloadMissingFiles: (options) => downloadMissingFiles(context, downloader, options),
    uploadNow: uploads.requestPass,
    stop() {
      for (const stop of stopFunctions) stop();
    },
  };
}
