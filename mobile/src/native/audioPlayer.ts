import { requireNativeModule } from 'expo';
import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';
import type {
  AudioPlayer,
  Playback,
  PlaybackListener,
  PlaybackStatus,
} from '../device/audioPlayer';
import { keepScreenOn } from './keepScreenOn';

const STATUS_INTERVAL_MS = 250;

interface SeekablePlayer extends Omit<Playback, 'close'> {
  load: (uri: string) => void;
  addListener: (eventName: 'statusChange', listener: PlaybackListener) => { remove: () => void };
  release: () => void;
}

/** Uses modules/audio-playback, because expo-audio cannot seek in an ADTS file on Android. */
function openAndroidPlayback(uri: string, onStatus: PlaybackListener): Playback {
  const module = requireNativeModule<{ SeekablePlayer: new () => SeekablePlayer }>('AudioPlayback');
  const player = new module.SeekablePlayer();
  const subscription = player.addListener('statusChange', onStatus);
  player.load(uri);
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionSec) => player.seekTo(positionSec),
    setRate: (rate) => player.setRate(rate),
    close() {
      subscription.remove();
      player.release();
    },
  };
}

function getPlaybackState({ error, didJustFinish, playing }: AudioStatus): PlaybackStatus['state'] {
  if (error) return 'failed';
  if (didJustFinish) return 'ended';
  return playing ? 'playing' : 'paused';
}

function openIosPlayback(uri: string, onStatus: PlaybackListener): Playback {
  // Without `keepAudioSessionActive`, pausing a player stops a recording.
  const player = createAudioPlayer(uri, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus({ state: getPlaybackState(status), positionSec: status.currentTime }),
  );
  return {
    play() {
      // This mode would stop a recording, so it is set here and not when the file opens.
      setAudioModeAsync({
        allowsRecording: false,
        playsInSilentMode: true,
        interruptionMode: 'doNotMix',
        // The app pauses in the background. expo-audio would also resume, behind the Lock screen.
        shouldPlayInBackground: true,
      })
        .then(() => player.play())
        // The audio session is unavailable during a call, and the player stays paused.
        .catch(() => undefined);
    },
    pause: () => player.pause(),
    seekTo: (positionSec) => void player.seekTo(positionSec, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    close() {
      subscription.remove();
      player.pause();
      player.release();
    },
  };
}

export const audioPlayer: AudioPlayer = {
  openPlayback: (uri, onStatus) =>
    Platform.OS === 'android' ? openAndroidPlayback(uri, onStatus) : openIosPlayback(uri, onStatus),
  keepScreenOn: () => keepScreenOn('playback'),
};
