import type { Toasts } from '../components/toasts';
import type { Database } from '../db/database';
import type { DeviceServices } from '../device/DeviceServices';
import type { AttachmentStorage } from '../features/attachments/attachmentStorage';
import type { FileImporter } from '../features/attachments/fileImporter';
import type { Recorder } from '../features/audio/Recorder';
import type { Account } from '../features/auth/account';
import type { EditorSessions } from '../features/editor/editorSessions';
import type { Lock } from '../features/lock/Lock';
import type { Media } from '../features/media/startMedia';
import type { Reminders } from '../features/reminders/startReminders';
import type { Sync } from '../features/sync/startSync';
import { createRequiredContext } from '../lib/createRequiredContext';
import type { ScreenRequests } from '../navigation/screenRequests';
import type { AppStore } from '../store/store';

/** The long-lived objects that exist once the database is open, above navigation. */
export interface Runtime {
  account: Account;
  attachmentStorage: AttachmentStorage;
  database: Database;
  editorSessions: EditorSessions;
  fileImporter: FileImporter;
  lock: Lock;
  media: Media;
  recorder: Recorder;
  reminders: Reminders;
  screenRequests: ScreenRequests;
  /** The device services, with their system dialogs exempt from the lock's timeout. */
  services: DeviceServices;
  store: AppStore;
  sync: Sync;
  toasts: Toasts;
  /** Ends background work and closes the database. */
  stop: () => Promise<void>;
}

export const [RuntimeContext, useRuntime] = createRequiredContext<Runtime>('RuntimeContext');
