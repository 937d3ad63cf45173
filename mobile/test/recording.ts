import { Recorder } from '../src/features/audio/Recorder';
import { STORAGE_CHECK_INTERVAL_MS } from '../src/features/audio/RecordingSession';
import { createRecordingStorage } from '../src/features/audio/recordingStorage';
import { createAttachmentNotebook } from './attachments';

/** Opens a notebook with one page and an idle recorder, on fake timers. */
export async function createRecorderNotebook() {
  const notebook = await createAttachmentNotebook();
  const { database, services, storage, pageId } = notebook;
  const { clock, files, microphone } = services;
  const createRecorder = () =>
    new Recorder(createRecordingStorage(database, storage, services), services);
  const recorder = createRecorder();
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'setImmediate', 'nextTick'] });
  jest.clearAllTimers();

  /** Runs no timer, as in Android's background. */
  function advanceClock(durationSec: number) {
    clock.setNow(new Date(clock.getNow().getTime() + durationSec * 1000).toISOString());
  }

  return {
    ...notebook,
    recorder,
    advanceClock,
    advanceClockAndPoll: (durationSec: number) => {
      advanceClock(durationSec);
      jest.advanceTimersByTime(STORAGE_CHECK_INTERVAL_MS);
    },
    startRecording: async () => {
      await recorder.startRecording(pageId);
      const session = recorder.session.get();
      const capture = microphone.captures.at(-1);
      if (!session || !capture) throw new Error(`no session; notice is ${recorder.notice.get()}`);
      return { session, capture };
    },
    waitUntilIdle: () =>
      new Promise<void>((resolve) => {
        if (!recorder.session.get()) resolve();
        recorder.session.subscribe(() => resolve());
      }),
    /** Abandons `recorder` as a kill does, and returns the recorder of the next launch. */
    relaunch: () => {
      jest.clearAllTimers();
      return createRecorder();
    },
    listCaptureFiles: () => files.listFiles(microphone.directoryPath),
  };
}

/** The same notebook, 10 s into a recording. */
export async function createActiveRecording() {
  const notebook = await createRecorderNotebook();
  const recording = await notebook.startRecording();
  notebook.advanceClockAndPoll(10);
  return { ...notebook, ...recording };
}
