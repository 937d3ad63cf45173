import type { DeviceServices } from '../../device/DeviceServices';
import { createObservable } from '../../lib/observable';
import { createSerialQueue } from '../../lib/serialQueue';
import { computeMaxSizeBytes, MAX_RECORDING_MS } from './recordingLimits';
import { RecordingSession, type StopReason } from './RecordingSession';
import type { RecordingStorage } from './recordingStorage';

type RecorderNotice =
  | StopReason
  | 'permissionDenied'
  | 'foregroundOnly'
  | 'notEnoughStorage'
  | 'microphoneUnavailable'
  | 'nothingRecorded';

type RecorderServices = Pick<DeviceServices, 'clock' | 'files' | 'haptics' | 'microphone'>;

/** Runs at most one recording, above navigation and the lock. No method rejects. */
export class Recorder {
  /** Set from the start of a recording until its save has finished. */
  readonly session = createObservable<RecordingSession | null>(null);
  readonly notice = createObservable<RecorderNotice | null>(null);
  /** A save failed. The file is kept, and `recoverRecordings` retries. */
  readonly hasUnsavedRecording = createObservable(false);

  /** Keeps recovery and cleanup away from a capture that is half started or half saved. */
  private readonly runExclusively = createSerialQueue();

  constructor(
    private readonly storage: RecordingStorage,
    private readonly services: RecorderServices,
  ) {}

  /** Has no effect during a recording. */
  startRecording(pageId: string): Promise<void> {
    return this.runExclusively(async () => {
      if (this.session.get()) return;
      try {
        this.notice.set(await this.startSessionIfAllowed(pageId));
      } catch {
        this.notice.set('microphoneUnavailable');
      }
    });
  }

  resumeRecording(): void {
    try {
      this.session.get()?.resume();
    } catch {
      this.notice.set('microphoneUnavailable');
    }
  }

  /** Resolves to true if this call attached the recording. */
  stopRecording(): Promise<boolean> {
    return this.stopSession(this.session.get(), null);
  }

  /** Attaches the recordings that a kill or a failed save left behind. Returns their page ids. */
  recoverRecordings(): Promise<string[]> {
    return this.runExclusively(async () => {
      this.hasUnsavedRecording.set(false);
      const reportFailure = (): null => {
        this.hasUnsavedRecording.set(true);
        return null;
      };
      const pageIds: string[] = [];
      for (const recording of (await this.storage.listPending().catch(reportFailure)) ?? []) {
        if (recording.id === this.session.get()?.recording.id) continue;
        const pageId = await this.storage.attachRecording(recording).catch(reportFailure);
        if (pageId !== null) pageIds.push(pageId);
      }
      if (!this.session.get()) await this.storage.deleteOrphanedFiles();
      return pageIds;
    });
  }

  /**
   * Releases the microphone without attaching the recording. It stays pending for the next launch,
   * unless the database was wiped: then every capture's file is deleted.
   */
  reset(): Promise<void> {
    return this.runExclusively(async () => {
      await this.session.get()?.stop();
      this.session.set(null);
      this.notice.set(null);
      this.hasUnsavedRecording.set(false);
      await this.storage.deleteOrphanedFiles();
    });
  }

  dismissNotice(notice: RecorderNotice): void {
    if (this.notice.get() === notice) this.notice.set(null);
  }

  private async startSessionIfAllowed(pageId: string): Promise<RecorderNotice | null> {
    const maxSizeBytes = await computeMaxSizeBytes(this.services.files);
    if (maxSizeBytes <= 0) return 'notEnoughStorage';
    const permission = await this.services.microphone.requestPermission();
    if (permission === 'denied') return 'permissionDenied';
    this.session.set(await this.openSession(pageId, maxSizeBytes, permission === 'granted'));
    return permission === 'foregroundOnly' ? 'foregroundOnly' : null;
  }

  private async openSession(
    pageId: string,
    maxSizeBytes: number,
    allowsBackground: boolean,
  ): Promise<RecordingSession> {
    // iOS mutes haptics while the microphone is active.
    this.services.haptics.playImpact();
    const capture = await this.services.microphone.prepareCapture({
      allowsBackground,
      maxDurationMs: MAX_RECORDING_MS,
      maxSizeBytes,
      onStateChange: () => this.session.get()?.pollCapture(),
    });
    try {
      const recording = await this.storage.startCapture(pageId, capture);
      const session: RecordingSession = new RecordingSession(
        recording,
        capture,
        this.services,
        (reason) => void this.stopSession(session, reason),
      );
      session.state.subscribe(() => this.dismissNotice('microphoneUnavailable'));
      return session;
    } catch (error) {
      await capture.stop();
      throw error;
    }
  }

  private stopSession(
    session: RecordingSession | null,
    reason: StopReason | null,
  ): Promise<boolean> {
    return this.runExclusively(async () => {
      if (!session || session !== this.session.get()) return false;
      try {
        const durationMs = await session.stop();
        this.services.haptics.playImpact();
        const pageId = await this.storage.attachRecording(session.recording, durationMs);
        this.notice.set(pageId === null ? 'nothingRecorded' : reason);
        await this.storage.deleteOrphanedFiles();
        return pageId !== null;
      } catch {
        this.hasUnsavedRecording.set(true);
        return false;
      } finally {
        this.session.set(null);
      }
    });
  }
}
