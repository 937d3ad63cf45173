export interface PlaybackStatus {
  state: 'paused' | 'playing' | 'ended' | 'failed';
  positionSec: number;
}

/** Accepts commands while the file is still loading. */
export interface Playback {
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  /** Keeps the pitch. */
  setRate: (rate: number) => void;
  close: () => void;
}

export type PlaybackListener = (status: PlaybackStatus) => void;

export interface AudioPlayer {
  /** Opens the file paused. `onStatus` reports each change, and the position while it plays. */
  openPlayback: (uri: string, onStatus: PlaybackListener) => Playback;
  /** Suspends the screen timeout until the returned function is called. */
  keepScreenOn: () => () => void;
}
