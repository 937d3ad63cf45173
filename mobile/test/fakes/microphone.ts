import type { Clock } from '../../src/device/clock';
import type {
  Capture,
  CaptureOptions,
  CaptureStatus,
  MicrophonePermission,
} from '../../src/device/microphone';
import type { createFakeFiles } from './files';

const BYTES_PER_SECOND = 8000;

type FakeFiles = ReturnType<typeof createFakeFiles>;

/** Its duration and its file grow with `clock`. */
function createFakeCapture(path: string, options: CaptureOptions, clock: Clock, files: FakeFiles) {
  let state: CaptureStatus['state'] = 'paused';
  let durationMs = 0;
  let updatedAtMs = clock.getNow().getTime();

  function setState(nextState: CaptureStatus['state']) {
    const nowMs = clock.getNow().getTime();
    if (state === 'recording') {
      durationMs += nowMs - updatedAtMs;
      files.sizesByUri.set(files.getUri(path), (durationMs / 1000) * capture.bytesPerSecond);
    }
    updatedAtMs = nowMs;
    state = nextState;
  }

  const capture = {
    path,
    mime: 'audio/x-aac',
    bytesPerSecond: BYTES_PER_SECOND,
    record: () => setState('recording'),
    pause: () => setState('paused'),
    stop: jest.fn(() => {
      setState('ended');
      return Promise.resolve();
    }),
    pollStatus(): CaptureStatus {
      setState(state);
      return { state, durationMs, levelDb: -11 };
    },
    options,
    getState: () => state,
    /** Changes the state as the system does. It sends no event. */
    setState,
  };
  return capture;
}

export function createFakeMicrophone(clock: Clock, files: FakeFiles) {
  const captures: ReturnType<typeof createFakeCapture>[] = [];
  const microphone = {
    directoryPath: 'Audio',
    requestPermission: jest.fn(() => Promise.resolve<MicrophonePermission>('granted')),
    prepareCapture(options: CaptureOptions): Promise<Capture> {
      const capture = createFakeCapture(`Audio/${captures.length}.aac`, options, clock, files);
      captures.push(capture);
      return Promise.resolve({
        ...capture,
        record() {
          if (microphone.isInUse) throw new Error('the microphone is in use');
          capture.record();
        },
      });
    },
    captures,
    isInUse: false,
  };
  return microphone;
}
