import type { Downloader } from './downloader';
import type { MediaContext } from './mediaContext';
import { listMissingFiles } from './mediaRepository';
import { startTransferQueue } from './transferQueue';

/** Background downloads leave this much storage for notes and recordings. */
export const RESERVED_BYTES = 500 * 1024 * 1024;

/** Downloads the missing files on Wi-Fi, one at a time. Returns the stop function. */
export function startBackgroundDownloads(
  context: MediaContext,
  downloader: Downloader,
): () => void {
  const { files, network } = context.services;
  /** Files that the user cancelled or the server lacks. They wait for the next Wi-Fi connection. */
  const skippedIds = new Set<string>();
  let activeId: string | null = null;
  let wasWifi = true;

  const queue = startTransferQueue(context, async (signal) => {
    const canDownload = async (): Promise<boolean> =>
      (await network.getState()).isWifi && !signal.aborted;
    if (!(await canDownload())) return true;

    let isComplete = true;
    for (const { id, remoteKey, sizeBytes } of await listMissingFiles(context.database)) {
      if (remoteKey === null || skippedIds.has(id)) continue;
      if ((await files.getFreeBytes()) - sizeBytes < RESERVED_BYTES) return false;
      if (!(await canDownload())) return true;
      activeId = id;
      const outcome = await downloader.downloadFile(id);
      activeId = null;
      if (outcome === 'cancelled' || outcome === 'unavailable') skippedIds.add(id);
      else if (outcome === 'badResponse') isComplete = false;
      else if (outcome !== 'stored') return false;
    }
    return isComplete;
  });

  const unsubscribe = network.subscribe(({ isWifi }) => {
    // Android also reports each change of signal strength.
    if (isWifi && !wasWifi) skippedIds.clear();
    wasWifi = isWifi;
    if (isWifi) queue.requestPass();
    else if (activeId !== null) downloader.cancelDownload(activeId);
  });
  return () => {
    unsubscribe();
    queue.stop();
  };
}
