import type { TransferRequest } from '../src/device/fileTransfer';
import { findAttachment } from '../src/features/attachments/attachmentsRepository';
import { openAccount } from '../src/features/auth/account';
import { startMedia } from '../src/features/media/startMedia';
import { startSync } from '../src/features/sync/startSync';
import { buildSession, stubRequests } from './account';
import { createAttachmentNotebook } from './attachments';

export const WIFI = { isConnected: true, isWifi: true };
export const CELLULAR = { isConnected: true, isWifi: false };
export const OFFLINE = { isConnected: false, isWifi: false };

/** Longer than all the retries of an upload. */
export const LONG_DELAY_MS = 120_000;

export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** A transfer that ends only when it is aborted. */
export function stallTransfer({ signal }: TransferRequest): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

/** A signed-in notebook with one page, on fake timers. `launchMedia` starts sync and media. */
export async function createMediaNotebook() {
  jest.useRealTimers();
  const notebook = await createAttachmentNotebook();
  const { database, services, storage } = notebook;
  const account = await openAccount(database, services);
  await account.signIn(buildSession(), 'upload');
  jest.useFakeTimers();

  async function launchMedia() {
    const sync = startSync(database, services, account);
    const media = startMedia({ account, attachmentStorage: storage, database, services, sync });
    await advanceTime();
    return media;
  }

  /** Adds an uploaded attachment, and deletes every file as a device restore does. */
  async function addRemotePdf() {
    const id = await notebook.attachPdf();
    await database.query(
      `UPDATE attachments SET remoteKey = id, uploadState = 'done' WHERE id = ?`,
      [id],
    );
    services.files.sizesByUri.clear();
    return id;
  }

  return {
    ...notebook,
    ...services.fileTransfer,
    account,
    sendSyncRequest: stubRequests(),
    launchMedia,
    addRemotePdf,
    findRow: (id: string) => findAttachment(database, id),
  };
}
