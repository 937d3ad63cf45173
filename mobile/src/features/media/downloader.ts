import { getApiErrorCode } from '../../api/ApiError';
import { findAttachment, type Attachment } from '../attachments/attachmentsRepository';
import { ATTACHMENTS_DIRECTORY, getAttachmentPath } from '../attachments/attachmentStorage';
import type { MediaContext } from './mediaContext';
import { clearLocalUrisExcept, setLocalUri } from './mediaRepository';

/** Holds each download until its size is verified. */
export const DOWNLOADS_DIRECTORY = 'downloads';

export type DownloadFailure =
  | 'cancelled'
  | 'diskFull'
  | 'offline'
  /** An error status, or a body of the wrong size. */
  | 'badResponse'
  | 'signedOut'
  /** The server does not have the file. */
  | 'unavailable'
  | 'unreachable';

export type DownloadOutcome = 'stored' | DownloadFailure;

export interface Downloader {
  /** Resolves once `localUri` is null for every file that was missing at launch. It never rejects. */
  waitUntilReady: () => Promise<void>;
  /** Downloads a missing file on any network, or joins its running download. It never rejects. */
  downloadFile: (id: string) => Promise<DownloadOutcome>;
  cancelDownload: (id: string) => void;
  cancelAllDownloads: () => void;
}

interface ActiveDownload {
  controller: AbortController;
  outcome: Promise<DownloadOutcome>;
}

export function createDownloader(context: MediaContext): Downloader {
  const { account, attachmentStorage, client, database, progress, sync } = context;
  const { files, network } = context.services;
  const downloadsById = new Map<string, ActiveDownload>();
  // If this fails, the next launch repeats it.
  const reconciliation = attachmentStorage.runExclusively(reconcileFiles).catch(() => undefined);

  /** A device restore can bring the database without the files, and a kill leaves partial downloads. */
  async function reconcileFiles(): Promise<void> {
    await clearLocalUrisExcept(database, await files.listFiles(ATTACHMENTS_DIRECTORY));
    await files.deleteDirectory(DOWNLOADS_DIRECTORY);
  }

  function getSizeBytes(path: string): Promise<number | null> {
    return files.getSizeBytes(files.getUri(path));
  }

  function storeFile(attachment: Attachment, downloadPath: string): Promise<void> {
    return attachmentStorage.runExclusively(async () => {
      const path = getAttachmentPath(attachment);
      await files.moveFile(downloadPath, path);
      if (!(await setLocalUri(database, attachment.id, path))) await files.deleteFile(path);
    });
  }

  async function findDeviceFailure({ sizeBytes }: Attachment): Promise<DownloadFailure | null> {
    if (!(await network.getState()).isConnected) return 'offline';
    return (await files.getFreeBytes()) < sizeBytes ? 'diskFull' : null;
  }

  async function attemptDownload(id: string, signal: AbortSignal): Promise<DownloadOutcome> {
    await reconciliation;
    const attachment = await findAttachment(database, id);
    if (attachment?.localUri && (await getSizeBytes(attachment.localUri)) !== null) return 'stored';
    if (!attachment?.remoteKey) return 'unavailable';
    const accountState = account.state.get();
    if (accountState.status !== 'signedIn') return 'signedOut';
    const deviceFailure = await findDeviceFailure(attachment);
    if (deviceFailure) return deviceFailure;

    const { remoteKey, sizeBytes } = attachment;
    const { token } = accountState;
    const path = `${DOWNLOADS_DIRECTORY}/${id}`;
    return progress.trackTransfer(attachment, async (onProgress) => {
      try {
        const transfer = { token, path, sizeBytes, signal, onProgress };
        const { status } = await client.downloadMedia(remoteKey, transfer);
        if (status === 404) return 'unavailable';
        // A proxy can answer 401 too. A cycle reads the error envelope, and expires the token.
        if (status === 401) await sync.syncNow();
        if (status !== 200 || (await getSizeBytes(path)) !== sizeBytes) return 'badResponse';
        await storeFile(attachment, path);
        return 'stored';
      } catch (error) {
        if (getApiErrorCode(error) === null) throw error;
        if (signal.aborted) return 'cancelled';
        return (await findDeviceFailure(attachment)) ?? 'unreachable';
      } finally {
        await files.deleteFile(path);
      }
    });
  }

  function startDownload(id: string): ActiveDownload {
    const controller = new AbortController();
    const outcome = attemptDownload(id, controller.signal)
      // Only a write to the disk or to the database throws.
      .catch(() => 'diskFull' as const)
      .finally(() => downloadsById.delete(id));
    const download = { controller, outcome };
    downloadsById.set(id, download);
    return download;
  }

  return {
    waitUntilReady: () => reconciliation,
    downloadFile: (id) => (downloadsById.get(id) ?? startDownload(id)).outcome,
    cancelDownload: (id) => downloadsById.get(id)?.controller.abort(),
    cancelAllDownloads() {
      for (const { controller } of downloadsById.values()) controller.abort();
    },
  };
}
