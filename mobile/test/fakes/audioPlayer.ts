import type { PlaybackListener, PlaybackStatus } from '../../src/device/audioPlayer';
import { createEmitter } from '../../src/lib/emitter';

export function createFakeAudioPlayer() {
  const statuses = createEmitter<PlaybackStatus>();
  const playback = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(), setRate: jest.fn() };
  return {
    openPlayback: (_uri: string, onStatus: PlaybackListener) => ({
      ...playback,
      close: statuses.subscribe(onStatus),
    }),
    keepScreenOn: () => () => undefined,
    playback,
    emitStatus: statuses.emit,
  };
}
