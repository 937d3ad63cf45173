import type { Database } from '../../db/database';
import type { DeviceServices } from '../../device/DeviceServices';
import type { Capture, Microphone } from '../../device/microphone';
import type { AttachmentStorage } from '../attachments/attachmentStorage';
import { ensureLivePage } from '../pages/ensureLivePage';
import {
  deletePendingRecording,
  generateRecordingName,
  insertPendingRecording,
  listPendingRecordings,
  type PendingRecording,
} from './recordingsRepository';

/** Tracks each capture's file, outside the attachments directory, until it is attached. */
export interface RecordingStorage {
  /** Stores the capture's path, so that the next launch finds it after a kill, then starts it. */
  startCapture: (pageId: string, capture: Capture) => Promise<PendingRecording>;
  listPending: () => Promise<PendingRecording[]>;
  /**
   * Returns the id of the page that got the recording, or null if the file holds no audio.
   * `durationMs` defaults to an estimate from the file's size. A failure leaves it pending.
   */
  attachRecording: (recording: PendingRecording, durationMs?: number) => Promise<string | null>;
  /** Deletes the captures' files that are not pending. It never rejects. */
  deleteOrphanedFiles: () => Promise<void>;
}

interface StorageServices extends Pick<DeviceServices, 'clock' | 'files' | 'idGenerator'> {
  microphone: Pick<Microphone, 'directoryPath'>;
}

export function createRecordingStorage(
  database: Database,
  attachmentStorage: AttachmentStorage,
  { clock, files, idGenerator, microphone }: StorageServices,
): RecordingStorage {
  return {
    async startCapture(pageId, capture) {
      const { path, mime, bytesPerSecond } = capture;
      const id = idGenerator.generateId();
      const createdAt = clock.getNow().toISOString();
      const recording = { id, pageId, path, mime, bytesPerSecond, createdAt };
      await insertPendingRecording(database, recording);
      try {
        capture.record();
        return recording;
      } catch (error) {
        await deletePendingRecording(database, id);
        throw error;
      }
    },
    listPending: () => listPendingRecordings(database),
    async attachRecording(recording, durationMs) {
      const { id, path, mime, bytesPerSecond, createdAt } = recording;
      const uri = files.getUri(path);
      const sizeBytes = await files.getSizeBytes(uri);
      if (sizeBytes === null || sizeBytes === 0) {
        await deletePendingRecording(database, id);
        return null;
      }
      const pageId = await ensureLivePage(database, recording.pageId, new Date(createdAt));
      const name = await generateRecordingName(database, pageId);
      const seconds = durationMs === undefined ? sizeBytes / bytesPerSecond : durationMs / 1000;
      const durationSec = Math.max(1, Math.round(seconds));
      await attachmentStorage.attachFile(
        uri,
        { id, pageId, kind: 'audio', name, mime, durationSec, createdAt },
        (transaction) => deletePendingRecording(transaction, id),
      );
      return pageId;
    },
    async deleteOrphanedFiles() {
      try {
        const pendingPaths = (await listPendingRecordings(database)).map(({ path }) => path);
        for (const path of await files.listFiles(microphone.directoryPath)) {
          if (!pendingPaths.includes(path)) await files.deleteFile(path);
        }
      } catch {
        // Nothing is lost, and the next launch repeats the cleanup.
      }
    },
  };
}
