import type { AudioPlayer, Playback, PlaybackStatus } from '../../../device/audioPlayer';
import { createObservable } from '../../../lib/observable';

export const SKIP_SEC = 15;

const INITIAL_STATUS: PlaybackStatus = { state: 'paused', positionSec: 0 };

/** The player's rules. Its commands have no effect while no file is open. */
export class Player {
  readonly status = createObservable(INITIAL_STATUS);
  readonly rate = createObservable(1);

  private playback: Playback | null = null;

  /** `durationSec` comes from the attachment, because an ADTS file stores none. */
  constructor(
    private readonly audioPlayer: AudioPlayer,
    readonly durationSec: number,
  ) {}

  /** Replaces the open file, so it also retries after a failure. */
  open(uri: string): void {
    this.close();
    this.status.set(INITIAL_STATUS);
    this.rate.set(1);
    this.playback = this.audioPlayer.openPlayback(uri, (status) => this.applyStatus(status));
  }

  close(): void {
    this.playback?.close();
    this.playback = null;
  }

  play(): void {
    if (this.status.get().positionSec >= this.durationSec) this.seekTo(0);
    this.playback?.play();
  }

  pause(): void {
    this.playback?.pause();
  }

  seekTo(targetSec: number): void {
    const positionSec = this.clampPosition(targetSec);
    // Shown at once, so that repeated skips add up before the device has reported.
    this.status.set({ ...this.status.get(), positionSec });
    this.playback?.seekTo(positionSec);
  }

  skipBy(offsetSec: number): void {
    this.seekTo(this.status.get().positionSec + offsetSec);
  }

  setRate(rate: number): void {
    this.rate.set(rate);
    this.playback?.setRate(rate);
  }

  private applyStatus({ state, positionSec }: PlaybackStatus): void {
    // iOS reports an error once, and an ordinary status after it.
    if (this.status.get().state === 'failed') return;
    this.status.set({ state, positionSec: this.clampPosition(positionSec) });
    if (state === 'ended') this.seekTo(0);
  }

  private clampPosition(positionSec: number): number {
    return Math.min(Math.max(positionSec, 0), this.durationSec);
  }
}
