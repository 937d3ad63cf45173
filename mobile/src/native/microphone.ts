import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';
import {
  SILENCE_DB,
  type Capture,
  type CaptureOptions,
  type Microphone,
  type MicrophonePermission,
} from '../device/microphone';
import { AUDIOFOCUS_LOSS_TRANSIENT, loadAudioFocus } from './audioFocus';
import { keepScreenOn } from './keepScreenOn';

// Mono AAC in ADTS frames: 3 hours take 90 MB and, unlike M4A, a truncated file is playable.
const SAMPLE_RATE = 44_100;
const BIT_RATE = 64_000;
const SAMPLES_PER_FRAME = 1024;
const FRAME_HEADER_BYTES = 7;
const BYTES_PER_SECOND = BIT_RATE / 8 + (SAMPLE_RATE / SAMPLES_PER_FRAME) * FRAME_HEADER_BYTES;
/** Maps to the extension `.aac`. `audio/aac` maps to `.adts`, which few apps open. */
const MIME = 'audio/x-aac';
const ANDROID_13_API_LEVEL = 33;
/** On Android, either signal indicates a call. */
const NO_CALL_SIGNALS = { hasTransientFocusLoss: false, isCallMode: false };

/** expo-audio fixes these names. */
function getDirectoryPath(): string {
  return Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
}

async function requestPermission(): Promise<MicrophonePermission> {
  if (!(await requestRecordingPermissionsAsync()).granted) return 'denied';
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_13_API_LEVEL) return 'granted';
  return (await requestNotificationPermissionsAsync()).granted ? 'granted' : 'foregroundOnly';
}

async function prepareRecorder(options: CaptureOptions): Promise<AudioRecorder> {
  // Each call resets the fields that it omits.
  await setAudioModeAsync({
    allowsRecording: true,
    allowsBackgroundRecording: options.allowsBackground,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  // The constructor takes the platform's options at the top level.
  const platformOptions =
    Platform.OS === 'ios'
      ? {
          outputFormat: IOSOutputFormat.MPEG4AAC,
          audioQuality: AudioQuality.HIGH,
          // The Swift record takes a string, although the TypeScript type says number.
          bitRateStrategy: 'constant',
        }
      : { outputFormat: 'aac_adts', audioEncoder: 'aac', maxFileSize: options.maxSizeBytes };
  const recorder = new AudioModule.AudioRecorder({
    directory: 'document',
    extension: '.aac',
    sampleRate: SAMPLE_RATE,
    numberOfChannels: 1,
    bitRate: BIT_RATE,
    isMeteringEnabled: true,
    ...platformOptions,
  });
  try {
    await recorder.prepareToRecordAsync();
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

async function prepareCapture(options: CaptureOptions): Promise<Capture> {
  const audioFocus = loadAudioFocus();
  const recorder = await prepareRecorder(options);
  // The screen timeout would pause a capture that cannot run in the background.
  const releaseScreen = options.allowsBackground ? null : keepScreenOn('recording');
  let hasEnded = false;
  let callSignals = NO_CALL_SIGNALS;

  function recordUntilLimit(): void {
    // `forDuration` counts from this call on Android, and from the start of the file on iOS.
    const offsetMs = Platform.OS === 'android' ? recorder.getStatus().durationMillis : 0;
    recorder.record({ forDuration: (options.maxDurationMs - offsetMs) / 1000 });
  }

  const isInCall = (): boolean => callSignals.hasTransientFocusLoss || callSignals.isCallMode;

  function updateCallSignals(changes: Partial<typeof NO_CALL_SIGNALS>): void {
    const wasInCall = isInCall();
    callSignals = { ...callSignals, ...changes };
    if (isInCall() && recorder.isRecording) recorder.pause();
    if (wasInCall && !isInCall() && !recorder.isRecording) recordUntilLimit();
    options.onStateChange();
  }

  const subscriptions = [
    recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
      hasEnded ||= isFinished;
      options.onStateChange();
    }),
    // Focus never returns after a permanent loss, so a pause for one would never end.
    audioFocus?.addListener('focusChange', ({ focusChange }) =>
      updateCallSignals({ hasTransientFocusLoss: focusChange === AUDIOFOCUS_LOSS_TRANSIENT }),
    ),
    audioFocus?.addListener('callModeChange', updateCallSignals),
  ];

  return {
    path: [getDirectoryPath(), recorder.uri?.split('/').at(-1)].join('/'),
    mime: MIME,
    bytesPerSecond: BYTES_PER_SECOND,
    record() {
      // On iOS a finished recorder would start again and overwrite its file.
      if (!recorder.getStatus().canRecord) throw new Error('cannot record: the capture has ended');
      if (audioFocus?.requestFocus() ?? true) recordUntilLimit();
      if (!recorder.isRecording) throw new Error('cannot record: the microphone is in use');
      callSignals = NO_CALL_SIGNALS;
    },
    pause() {
      audioFocus?.abandonFocus();
      if (recorder.isRecording) recorder.pause();
    },
    async stop() {
      for (const subscription of subscriptions) subscription?.remove();
      releaseScreen?.();
      audioFocus?.abandonFocus();
      try {
        await recorder.stop();
      } finally {
        recorder.release();
      }
    },
    pollStatus() {
      const { canRecord, isRecording, durationMillis, metering } = recorder.getStatus();
      if (hasEnded || !canRecord) return { state: 'ended' };
      // On iOS `durationMillis` keeps counting if the system's recorder refused or stopped by itself.
      if (isRecording && !recorder.isRecording) recorder.pause();
      return {
        state: recorder.isRecording ? 'recording' : 'paused',
        durationMs: durationMillis,
        levelDb: metering ?? SILENCE_DB,
      };
    },
  };
}

export function createMicrophone(): Microphone {
  return { directoryPath: getDirectoryPath(), requestPermission, prepareCapture };
}
