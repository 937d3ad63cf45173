import { createToasts } from '../components/toasts';
import { openDatabase } from '../db/database';
import type { DeviceServices } from '../device/DeviceServices';
import { createAttachmentStorage } from '../features/attachments/attachmentStorage';
import { createFileImporter } from '../features/attachments/fileImporter';
import { importPendingPhotos } from '../features/attachments/importPendingPhotos';
import { startFileCleanup } from '../features/attachments/startFileCleanup';
import { Recorder } from '../features/audio/Recorder';
import { createRecordingStorage } from '../features/audio/recordingStorage';
import { recoverAtLaunch } from '../features/audio/recoverAtLaunch';
import { openAccount } from '../features/auth/account';
import { deleteStagedFiles } from '../features/backup/staging';
import { startCrashReports } from '../features/crashReports/startCrashReports';
import { createEditorSessions } from '../features/editor/editorSessions';
import { exemptSystemDialogs } from '../features/lock/exemptSystemDialogs';
import { startLock } from '../features/lock/startLock';
import { startMedia } from '../features/media/startMedia';
import { startNewPageAction } from '../features/pages/startNewPageAction';
import { startReminders } from '../features/reminders/startReminders';
import { startSearchIndexer } from '../features/search/searchIndexer';
import { startShareIn } from '../features/shareIn/startShareIn';
import { announceDrafts } from '../features/sketch/announceDrafts';
import { startSync } from '../features/sync/startSync';
import { startTrashExpiry } from '../features/trash/startTrashExpiry';
import { i18n } from '../i18n/i18n';
import { createScreenRequests } from '../navigation/screenRequests';
import { createStore } from '../store/store';
import type { Runtime } from './runtime';

export async function startRuntime(deviceServices: DeviceServices): Promise<Runtime> {
  const database = await openDatabase(deviceServices);
  const account = await openAccount(database, deviceServices);
  const { lock, stopLock } = await startLock(database, deviceServices, account);
  const services = exemptSystemDialogs(deviceServices, lock.timeout);
  const toasts = createToasts();
  const store = createStore(database, () => toasts.show({ message: i18n.t('common.writeFailed') }));
  const editorSessions = createEditorSessions(database);
  const screenRequests = createScreenRequests();
  const reminders = startReminders(
    database,
    services,
    screenRequests,
    lock.passwordStore.hasPassword,
  );
  const attachmentStorage = createAttachmentStorage(database, services);
  const fileImporter = createFileImporter(attachmentStorage, services);
  const recordingStorage = createRecordingStorage(database, attachmentStorage, services);
  const recorder = new Recorder(recordingStorage, services);

  void deleteStagedFiles(services.files);
  void recoverAtLaunch(recorder, toasts, screenRequests);
  importPendingPhotos(database, services.pickers, fileImporter, screenRequests).catch(() =>
    toasts.show({ message: i18n.t('attachments.import.failed', { count: 1 }) }),
  );
  void announceDrafts(database, toasts, screenRequests);
  const sync = startSync(database, services, account);
  const media = startMedia({ account, attachmentStorage, database, services, sync });

  const stopFunctions = [
    stopLock,
    startCrashReports(account.state, services.crashReporting),
    sync.stop,
    media.stop,
    account.subscribeToWipes(() => void recorder.reset()),
    services.lifecycle.subscribe(() => void editorSessions.saveAll()),
    startFileCleanup(database, attachmentStorage),
    startNewPageAction(database, services, screenRequests),
    startSearchIndexer(database),
    startShareIn(services, screenRequests),
    startTrashExpiry(database, services.lifecycle),
  ];

  return {
    attachmentStorage,
    account,
    database,
    editorSessions,
    fileImporter,
    lock,
    media,
    recorder,
    reminders,
    screenRequests,
    services,
    store,
    sync,
    toasts,
    async stop() {
      for (const stop of stopFunctions) stop();
      await editorSessions.saveAll();
      await recorder.reset();
      await reminders.stop();
      await database.close();
    },
  };
}
