import { randomUUID } from 'node:crypto';
import { createDiskFiles } from '../../../bench/harness/createDiskFiles';
import { systemClock } from '../../../mobile/src/device/clock';
import type { LifecycleState } from '../../../mobile/src/device/lifecycle';
import { createAttachmentStorage } from '../../../mobile/src/features/attachments/attachmentStorage';
import { startFileCleanup } from '../../../mobile/src/features/attachments/startFileCleanup';
import { startMedia } from '../../../mobile/src/features/media/startMedia';
import { createEmitter } from '../../../mobile/src/lib/emitter';
import { createFakeNetwork } from '../../../mobile/test/fakes/network';
import { startLiveSync } from './liveSync';
import { createNodeFileTransfer } from './nodeFileTransfer';
import type { TestDevice } from './TestDevice';

/** Starts sync, media transfers and file cleanup as the app does, on Wi-Fi and a real directory. */
export function startLiveMedia(
  device: TestDevice,
  documentDirectory: string,
  bytesPerSecond?: number,
) {
  const { account, database } = device;
  const files = createDiskFiles(documentDirectory);
  const services = {
    clock: systemClock,
    files,
    fileTransfer: createNodeFileTransfer(files, bytesPerSecond),
    idGenerator: { generateId: () => randomUUID() },
    lifecycle: createEmitter<LifecycleState>(),
    network: createFakeNetwork(),
    server: device.services.server,
  };
  const attachmentStorage = createAttachmentStorage(database, services);
  const sync = startLiveSync(device);
  const media = startMedia({ account, attachmentStorage, database, services, sync });
  const stopFunctions = [sync.stop, media.stop, startFileCleanup(database, attachmentStorage)];
  return {
    database,
    files,
    attachFile: (pageId: string, sourcePath: string) =>
      attachmentStorage.attachFile(sourcePath, {
        pageId,
        kind: 'file',
        name: 'Data.bin',
        mime: 'application/octet-stream',
      }),
    stop: () => {
      for (const stop of stopFunctions) stop();
    },
  };
}
