import type { AudioPlayer, PlaybackStatus } from '@daybinder/mobile/src/device/audioPlayer';

const STATUS_EVENTS = ['play', 'pause', 'timeupdate', 'error'];

function getState(audio: HTMLAudioElement): PlaybackStatus['state'] {
  if (audio.error) return 'failed';
  if (!audio.paused) return 'playing';
  return audio.ended ? 'ended' : 'paused';
}

export const audioPlayer: AudioPlayer = {
  openPlayback(uri, onStatus) {
    // It is in the document so that tests can inspect it.
    const audio = document.body.appendChild(new Audio(uri));
    const reportStatus = (): void => {
      if (audio.isConnected) onStatus({ state: getState(audio), positionSec: audio.currentTime });
    };
    for (const eventName of STATUS_EVENTS) audio.addEventListener(eventName, reportStatus);
    return {
      play: () => void audio.play().catch(reportStatus),
      pause: () => audio.pause(),
      seekTo(positionSec) {
        audio.currentTime = positionSec;
      },
      setRate(rate) {
        audio.playbackRate = rate;
      },
      close: () => audio.remove(),
    };
  },
  // A browser keeps playing when the screen turns off.
  keepScreenOn: () => () => undefined,
};
