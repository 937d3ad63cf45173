import { requireNativeModule } from 'expo';
import {
  AudioModule,
  requestNotificationPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { createEventSource } from '../../test/nativeEvents';
import { AUDIOFOCUS_LOSS_TRANSIENT } from './audioFocus';
import { createMicrophone } from './microphone';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  requestNotificationPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

const AUDIOFOCUS_GAIN = 1;
const AUDIOFOCUS_LOSS = -1;

async function prepareCapture(platform: 'android' | 'ios', { allowsBackground = true } = {}) {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const focus = { ...createEventSource(), requestFocus: () => true, abandonFocus: jest.fn() };
  const recorder = {
    ...createEventSource(),
    uri: 'file:///container/Documents/directory/recording-1.aac',
    isRecording: false,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(() => {
      recorder.isRecording = true;
    }),
    pause: () => {
      recorder.isRecording = false;
    },
    stop: jest.fn(),
    release: jest.fn(),
    getStatus: () => ({ canRecord: true, durationMillis: 800_000 }),
  };
  jest.mocked(requireNativeModule).mockReturnValue(focus);
  (AudioModule.AudioRecorder as unknown as jest.Mock).mockImplementation(() => recorder);
  const onStateChange = jest.fn();
  const capture = await createMicrophone().prepareCapture({
    allowsBackground,
    maxDurationMs: 10_800_000,
    maxSizeBytes: 5000,
    onStateChange,
  });
  return { capture, focus, recorder, onStateChange };
}

test.each([
  { apiLevel: 33, hasMicrophone: false, hasNotifications: true, expected: 'denied' },
  { apiLevel: 33, hasMicrophone: true, hasNotifications: false, expected: 'foregroundOnly' },
  { apiLevel: 33, hasMicrophone: true, hasNotifications: true, expected: 'granted' },
  { apiLevel: 32, hasMicrophone: true, hasNotifications: false, expected: 'granted' },
])('maps the permissions %j', async ({ apiLevel, hasMicrophone, hasNotifications, expected }) => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  (requestRecordingPermissionsAsync as jest.Mock).mockResolvedValue({ granted: hasMicrophone });
  (requestNotificationPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: hasNotifications,
  });
  expect(await createMicrophone().requestPermission()).toBe(expected);
});

test('sets the whole audio mode', async () => {
  await prepareCapture('ios');
  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: true,
    allowsBackgroundRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
});

test.each([
  ['android', { outputFormat: 'aac_adts', maxFileSize: 5000 }],
  ['ios', { outputFormat: 'aac ', bitRateStrategy: 'constant' }],
] as const)('%s records mono ADTS at 64 kbit/s', async (platform, platformOptions) => {
  await prepareCapture(platform);
  const options = {
    directory: 'document',
    extension: '.aac',
    numberOfChannels: 1,
    bitRate: 64_000,
  };
  expect(AudioModule.AudioRecorder).toHaveBeenLastCalledWith(
    expect.objectContaining({ ...options, ...platformOptions }),
  );
});

test.each([
  ['android', 'Audio/recording-1.aac'],
  ['ios', 'ExpoAudio/recording-1.aac'],
] as const)('the path on %s is relative', async (platform, expectedPath) => {
  const { capture } = await prepareCapture(platform);
  expect(capture.path).toBe(expectedPath);
});

test.each([
  ['android', 10_000],
  ['ios', 10_800],
] as const)('%s resumes at 800 s with a limit of %d s', async (platform, forDuration) => {
  const { capture, recorder } = await prepareCapture(platform);
  capture.record();
  expect(recorder.record).toHaveBeenCalledWith({ forDuration });
});

test('a transient loss of audio focus pauses', async () => {
  const { capture, focus } = await prepareCapture('android');
  capture.record();
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_LOSS_TRANSIENT });
  expect(capture.pollStatus().state).toBe('paused');
});

test('regained audio focus resumes', async () => {
  const { capture, focus } = await prepareCapture('android');
  capture.record();
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_LOSS_TRANSIENT });
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_GAIN });
  expect(capture.pollStatus().state).toBe('recording');
});

test('a permanent loss of audio focus does not pause', async () => {
  const { capture, focus } = await prepareCapture('android');
  capture.record();
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_LOSS });
  expect(capture.pollStatus().state).toBe('recording');
});

test('a permanent loss of audio focus ends the pause for a call', async () => {
  const { capture, focus } = await prepareCapture('android');
  capture.record();
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_LOSS_TRANSIENT });
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_LOSS });
  expect(capture.pollStatus().state).toBe('recording');
});

test('a call after a permanent loss of audio focus pauses', async () => {
  const { capture, focus } = await prepareCapture('android');
  capture.record();
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_LOSS });
  focus.emit('callModeChange', { isCallMode: true });
  expect(capture.pollStatus().state).toBe('paused');
});

test('a call that takes audio focus permanently stays paused', async () => {
  const { capture, focus } = await prepareCapture('android');
  capture.record();
  focus.emit('callModeChange', { isCallMode: true });
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_LOSS });
  expect(capture.pollStatus().state).toBe('paused');
});

test('the end of a call resumes without audio focus', async () => {
  const { capture, focus, recorder } = await prepareCapture('android');
  capture.record();
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_LOSS });
  focus.emit('callModeChange', { isCallMode: true });
  focus.emit('callModeChange', { isCallMode: false });
  expect(recorder.record).toHaveBeenCalledTimes(2);
});

test('a call whose end was not reported does not prolong the next one', async () => {
  const { capture, focus } = await prepareCapture('android');
  capture.record();
  focus.emit('callModeChange', { isCallMode: true });
  capture.pause();
  capture.record();
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_LOSS_TRANSIENT });
  focus.emit('focusChange', { focusChange: AUDIOFOCUS_GAIN });
  expect(capture.pollStatus().state).toBe('recording');
});

test.each([
  { allowsBackground: false, expectedCalls: [['recording']] },
  { allowsBackground: true, expectedCalls: [] },
])('only a foreground capture keeps the screen on: %j', async ({ expectedCalls, ...options }) => {
  await prepareCapture('android', options);
  expect(jest.mocked(activateKeepAwakeAsync).mock.calls).toEqual(expectedCalls);
});

test('stop restores the screen timeout', async () => {
  const { capture } = await prepareCapture('android', { allowsBackground: false });
  await capture.stop();
  expect(deactivateKeepAwake).toHaveBeenCalledWith('recording');
});

test('record throws after the recorder has finished, so that the file is not overwritten', async () => {
  const { capture, recorder } = await prepareCapture('ios');
  recorder.getStatus = () => ({ canRecord: false, durationMillis: 0 });
  expect(capture.record).toThrow('the capture has ended');
});

test('pause abandons audio focus, so that the end of a call does not resume', async () => {
  const { capture, focus } = await prepareCapture('android');
  capture.pause();
  expect(focus.abandonFocus).toHaveBeenCalled();
});

test('record throws if audio focus is refused', async () => {
  const { capture, focus } = await prepareCapture('android');
  focus.requestFocus = () => false;
  expect(capture.record).toThrow('the microphone is in use');
});

test('a finish with an error ends the capture', async () => {
  const { capture, recorder, onStateChange } = await prepareCapture('android');
  recorder.emit('recordingStatusUpdate', { isFinished: true, hasError: true });
  expect(onStateChange).toHaveBeenCalled();
  expect(capture.pollStatus()).toEqual({ state: 'ended' });
});

test('missing metering is silence', async () => {
  const { capture } = await prepareCapture('android');
  expect(capture.pollStatus()).toMatchObject({ levelDb: -160 });
});

test('the recorder is released although stopping fails', async () => {
  const { capture, recorder } = await prepareCapture('android');
  recorder.stop.mockRejectedValue(new Error('stop failed'));
  await expect(capture.stop()).rejects.toThrow('stop failed');
  expect(recorder.release).toHaveBeenCalled();
});
