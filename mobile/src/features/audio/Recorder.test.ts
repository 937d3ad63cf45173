import { buildSession } from '../../../test/account';
import { createActiveRecording, createRecorderNotebook } from '../../../test/recording';
import { deleteAllRows } from '../../db/wipeDatabase';
import { openAccount } from '../auth/account';
import { moveToTrash, purgeTrashItems } from '../trash/trashRepository';
import { MIN_FREE_BYTES } from './recordingLimits';

describe('start', () => {
  test('a refused permission leaves the recorder idle', async () => {
    const { recorder, services, pageId } = await createRecorderNotebook();
    services.microphone.requestPermission.mockResolvedValue('denied');
    await recorder.startRecording(pageId);
    expect([recorder.session.get(), recorder.notice.get()]).toEqual([null, 'permissionDenied']);
  });

  test('without notifications it records in the foreground, with a notice', async () => {
    const { recorder, services, startRecording } = await createRecorderNotebook();
    services.microphone.requestPermission.mockResolvedValue('foregroundOnly');
    const { capture } = await startRecording();
    expect(capture.options.allowsBackground).toBe(false);
    expect(recorder.notice.get()).toBe('foregroundOnly');
  });

  test('low storage leaves the recorder idle', async () => {
    const { recorder, services, pageId } = await createRecorderNotebook();
    services.files.setFreeBytes(MIN_FREE_BYTES);
    await recorder.startRecording(pageId);
    expect([recorder.session.get(), recorder.notice.get()]).toEqual([null, 'notEnoughStorage']);
  });

  test('the size limit leaves 100 MB free', async () => {
    const { services, startRecording } = await createRecorderNotebook();
    services.files.setFreeBytes(MIN_FREE_BYTES + 5_000_000);
    const { capture } = await startRecording();
    expect(capture.options.maxSizeBytes).toBe(5_000_000);
  });

  test('a capture that cannot start is released', async () => {
    const { recorder, services, pageId } = await createRecorderNotebook();
    services.microphone.isInUse = true;
    await recorder.startRecording(pageId);
    expect(services.microphone.captures[0]?.stop).toHaveBeenCalled();
    expect(recorder.notice.get()).toBe('microphoneUnavailable');
  });

  test('a double tap starts one capture', async () => {
    const { recorder, services, pageId } = await createRecorderNotebook();
    await Promise.all([recorder.startRecording(pageId), recorder.startRecording(pageId)]);
    expect(services.microphone.captures).toHaveLength(1);
  });
});

describe('stop', () => {
  test('moves the audio into an attachment', async () => {
    const { recorder, listRows, listCaptureFiles } = await createActiveRecording();
    await recorder.stopRecording();
    expect(await listRows()).toMatchObject([
      { kind: 'audio', sizeBytes: 80_000, uploadState: 'pending' },
    ]);
    expect(await listCaptureFiles()).toEqual([]);
  });

  test('numbers the recordings of a page', async () => {
    const { recorder, startRecording, advanceClock, listRows } = await createActiveRecording();
    await recorder.stopRecording();
    await startRecording();
    advanceClock(5);
    await recorder.stopRecording();
    expect(await listRows()).toMatchObject([{ name: 'Recording 1' }, { name: 'Recording 2' }]);
  });

  test('a double tap saves once', async () => {
    const { recorder } = await createActiveRecording();
    const results = await Promise.all([recorder.stopRecording(), recorder.stopRecording()]);
    expect(results).toEqual([true, false]);
  });

  test('saves although closing the file fails', async () => {
    const { recorder, capture, listRows } = await createActiveRecording();
    capture.stop.mockRejectedValue(new Error('stop failed'));
    await recorder.stopRecording();
    expect(await listRows()).toHaveLength(1);
  });

  test('an empty file is reported and not attached', async () => {
    const { recorder, startRecording, listRows } = await createRecorderNotebook();
    await startRecording();
    await recorder.stopRecording();
    expect([await listRows(), recorder.notice.get()]).toEqual([[], 'nothingRecorded']);
  });

  test('restores a page that moved to Trash meanwhile', async () => {
    const { recorder, database, pageId, listRows } = await createActiveRecording();
    await moveToTrash(database, { entity: 'page', id: pageId });
    await recorder.stopRecording();
    expect(await listRows()).toHaveLength(1);
  });

  test('uses the Recovered Tab if the page was purged meanwhile', async () => {
    const { recorder, database, pageId } = await createActiveRecording();
    await moveToTrash(database, { entity: 'page', id: pageId });
    await purgeTrashItems(database, [{ entity: 'page', id: pageId }]);
    await recorder.stopRecording();
    const tabs = await database.query(
      `SELECT tabs.name FROM attachments
       JOIN pages ON pages.id = pageId JOIN tabs ON tabs.id = tabId`,
    );
    expect(tabs).toEqual([{ name: 'Recovered' }]);
  });
});

describe('a failed save', () => {
  async function createFailedSave() {
    const recording = await createActiveRecording();
    recording.services.files.setFreeBytes(0);
    await recording.recorder.stopRecording();
    return recording;
  }

  test('keeps the file and is reported', async () => {
    const { recorder, listCaptureFiles } = await createFailedSave();
    expect(await listCaptureFiles()).toHaveLength(1);
    expect(recorder.hasUnsavedRecording.get()).toBe(true);
  });

  test('succeeds on retry once there is space', async () => {
    const { recorder, services, listRows } = await createFailedSave();
    services.files.setFreeBytes(MIN_FREE_BYTES);
    await recorder.recoverRecordings();
    expect(await listRows()).toHaveLength(1);
    expect(recorder.hasUnsavedRecording.get()).toBe(false);
  });
});

describe('recovery', () => {
  test('attaches what was recorded before a kill', async () => {
    const { relaunch, advanceClock, listRows } = await createActiveRecording();
    advanceClock(3600);
    await relaunch().recoverRecordings();
    expect(await listRows()).toMatchObject([{ kind: 'audio', durationSec: 10 }]);
  });

  test('attaches a pending recording after a sign-in that erased the notes', async () => {
    const { database, services, relaunch } = await createActiveRecording();
    await (await openAccount(database, services)).signIn(buildSession(), 'erase');
    expect(await relaunch().recoverRecordings()).toHaveLength(1);
  });

  test('attaches a recording once', async () => {
    const { relaunch } = await createActiveRecording();
    await relaunch().recoverRecordings();
    expect(await relaunch().recoverRecordings()).toEqual([]);
  });

  test('skips the recording in progress', async () => {
    const { recorder, listCaptureFiles } = await createActiveRecording();
    expect(await recorder.recoverRecordings()).toEqual([]);
    expect(await listCaptureFiles()).toHaveLength(1);
  });

  test('the cleanup of attachments keeps a pending recording', async () => {
    const { storage, listCaptureFiles } = await createActiveRecording();
    await storage.deleteOrphanedFiles();
    expect(await listCaptureFiles()).toHaveLength(1);
  });
});

describe('reset', () => {
  test('releases the microphone', async () => {
    const { recorder, capture } = await createActiveRecording();
    await recorder.reset();
    expect(capture.getState()).toBe('ended');
  });

  test('after a wipe it deletes the audio', async () => {
    const { recorder, database, listCaptureFiles } = await createActiveRecording();
    await database.runTransaction(deleteAllRows);
    await recorder.reset();
    expect(await listCaptureFiles()).toEqual([]);
  });

  test('without a wipe it leaves the recording for the next launch', async () => {
    const { recorder, relaunch, pageId } = await createActiveRecording();
    await recorder.reset();
    expect(await relaunch().recoverRecordings()).toEqual([pageId]);
  });
});
