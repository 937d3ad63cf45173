import { requireNativeModule } from 'expo';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { createEventSource } from '../../test/nativeEvents';
import { audioPlayer } from './audioPlayer';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));

const URI = 'file:///documents/attachments/recording.aac';

function openPlayback(platform: 'android' | 'ios') {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', platform);
  const player = {
    ...createEventSource(),
    load: jest.fn(),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
  };
  (createAudioPlayer as jest.Mock).mockReturnValue(player);
  jest.mocked(requireNativeModule).mockReturnValue({ SeekablePlayer: jest.fn(() => player) });
  const onStatus = jest.fn();
  return { playback: audioPlayer.openPlayback(URI, onStatus), player, onStatus };
}

test('Android loads the file into the seekable player', () => {
  const { player } = openPlayback('android');
  expect(player.load).toHaveBeenCalledWith(URI);
});

test('opening a file on iOS leaves the audio session of a recording alone', () => {
  openPlayback('ios');
  expect(setAudioModeAsync).not.toHaveBeenCalled();
  expect(createAudioPlayer).toHaveBeenCalledWith(
    URI,
    expect.objectContaining({ keepAudioSessionActive: true }),
  );
});

test('iOS plays in silent mode', () => {
  openPlayback('ios').playback.play();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsRecording: false, playsInSilentMode: true }),
  );
});

test.each([
  [{ playing: true }, 'playing'],
  [{ playing: false }, 'paused'],
  [{ didJustFinish: true }, 'ended'],
  [{ error: 'Cannot Open' }, 'failed'],
])('iOS maps %j to %s', (status, state) => {
  const { player, onStatus } = openPlayback('ios');
  player.emit('playbackStatusUpdate', { ...status, currentTime: 7 });
  expect(onStatus).toHaveBeenCalledWith({ state, positionSec: 7 });
});

test.each(['android', 'ios'] as const)('close releases the player on %s', (platform) => {
  const { playback, player } = openPlayback(platform);
  playback.close();
  expect(player.release).toHaveBeenCalled();
});

test('keepScreenOn releases the tag that it acquired', () => {
  const allowScreenOff = audioPlayer.keepScreenOn();
  allowScreenOff();
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('playback');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('playback');
});
