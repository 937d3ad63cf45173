import type { DeviceServices } from '../../device/DeviceServices';
import type { Capture } from '../../device/microphone';
import { createObservable } from '../../lib/observable';
import { appendLevel, SILENT_LEVELS } from './levels';
import { findReachedStorageLimit, MAX_RECORDING_MS, type RecordingLimit } from './recordingLimits';
import type { PendingRecording } from './recordingsRepository';

const POLL_INTERVAL_MS = 100;
export const STORAGE_CHECK_INTERVAL_MS = 2000;
/** The system ends a capture slightly before a limit, and reports no reason. */
const LIMIT_TOLERANCE = { ms: 1000, bytes: 1024 * 1024 };

/**
 * recording   → paused (the user), interrupted (a call), stopped
 * paused      → recording (the user), stopped
 * interrupted → recording (the user, or the end of the call), stopped
 */
type SessionState = 'recording' | 'paused' | 'interrupted' | 'stopped';

export type StopReason = RecordingLimit | 'endedBySystem';

/** The state machine of one recording. `capture` must already be recording. */
export class RecordingSession {
  readonly state = createObservable<SessionState>('recording');
  readonly elapsedSec = createObservable(0);
  readonly levels = createObservable(SILENT_LEVELS);

  private durationMs = 0;
  private polledAtMs: number;
  private readonly intervals: ReturnType<typeof setInterval>[];

  constructor(
    readonly recording: PendingRecording,
    private readonly capture: Capture,
    private readonly services: Pick<DeviceServices, 'clock' | 'files'>,
    /** The owner must respond by calling `stop`. */
    private readonly requestStop: (reason: StopReason) => void,
  ) {
    this.polledAtMs = services.clock.getNow().getTime();
    this.intervals = [
      setInterval(() => this.pollCapture(), POLL_INTERVAL_MS),
      setInterval(() => void this.checkStorage(), STORAGE_CHECK_INTERVAL_MS),
    ];
  }

  pause(): void {
    if (this.state.get() !== 'recording') return;
    this.capture.pause();
    this.state.set('paused');
  }

  /** Throws, and keeps its state, if the microphone is in use. */
  resume(): void {
    const state = this.state.get();
    if (state !== 'paused' && state !== 'interrupted') return;
    this.capture.record();
    this.state.set('recording');
  }

  /** Closes the file and returns its duration in milliseconds. */
  async stop(): Promise<number> {
    for (const interval of this.intervals) clearInterval(interval);
    const status = this.capture.pollStatus();
    if (status.state !== 'ended') this.setDuration(status.durationMs);
    this.state.set('stopped');
    // The audio that reached the file is playable even if closing it fails.
    await this.capture.stop().catch(() => undefined);
    return this.durationMs;
  }

  /** Applies what the system did to the capture since the previous poll. */
  pollCapture(): void {
    const state = this.state.get();
    if (state === 'stopped') return;
    const nowMs = this.services.clock.getNow().getTime();
    const sincePollMs = Math.max(0, nowMs - this.polledAtMs);
    this.polledAtMs = nowMs;

    const status = this.capture.pollStatus();
    if (status.state === 'ended') {
      // An ended capture has no duration, and on Android the previous poll can be hours old.
      if (state === 'recording') this.setDuration(this.durationMs + sincePollMs);
      void this.inferStopReason().then(this.requestStop);
      return;
    }
    this.setDuration(status.durationMs);
    if (this.durationMs >= MAX_RECORDING_MS) {
      this.requestStop('maxDuration');
    } else if (state === 'paused') {
      if (status.state === 'recording') this.capture.pause();
    } else if (status.state === 'paused') {
      this.state.set('interrupted');
    } else {
      this.state.set('recording');
      this.levels.set(appendLevel(this.levels.get(), status.levelDb));
    }
  }

  private setDuration(durationMs: number): void {
    this.durationMs = Math.min(durationMs, MAX_RECORDING_MS);
    this.elapsedSec.set(Math.floor(this.durationMs / 1000));
  }

  private async checkStorage(): Promise<void> {
    const limit = await this.findStorageLimit(0);
    if (limit) this.requestStop(limit);
  }

  private async inferStopReason(): Promise<StopReason> {
    if (this.durationMs >= MAX_RECORDING_MS - LIMIT_TOLERANCE.ms) return 'maxDuration';
    return (await this.findStorageLimit(LIMIT_TOLERANCE.bytes)) ?? 'endedBySystem';
  }

  private findStorageLimit(toleranceBytes: number): Promise<RecordingLimit | null> {
    const { files } = this.services;
    // A failed measurement must not end a recording.
    return findReachedStorageLimit(files, this.recording.path, toleranceBytes).catch(() => null);
  }
}
