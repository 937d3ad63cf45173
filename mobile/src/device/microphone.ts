/** `foregroundOnly`: Android records in the background only if it may show a notification. */
export type MicrophonePermission = 'granted' | 'foregroundOnly' | 'denied';

export const SILENCE_DB = -160;

export interface CaptureOptions {
  allowsBackground: boolean;
  /** The system ends the capture at this duration, even while JavaScript is suspended. */
  maxDurationMs: number;
  /** Enforced on Android only, where JavaScript timers stop in the background. */
  maxSizeBytes: number;
  /** A prompt to poll. iOS pauses and resumes without calling it. */
  onStateChange: () => void;
}

export type CaptureStatus =
  { state: 'recording' | 'paused'; durationMs: number; levelDb: number } | { state: 'ended' };

/**
 * Writes one audio file, which stays playable if the process is killed. The system pauses a capture
 * for a call and can resume it afterwards, on iOS even one that the app had paused.
 */
export interface Capture {
  /** Relative to the document directory. */
  path: string;
  mime: string;
  bytesPerSecond: number;
  /** Starts or resumes. Throws if the microphone is in use, as during a call. */
  record: () => void;
  pause: () => void;
  /** Closes the file and releases the microphone. An ended capture needs it too. */
  stop: () => Promise<void>;
  pollStatus: () => CaptureStatus;
}

export interface Microphone {
  /** Holds the file of every capture. Relative to the document directory. */
  directoryPath: string;
  /** Prompts only while the system allows it. */
  requestPermission: () => Promise<MicrophonePermission>;
  prepareCapture: (options: CaptureOptions) => Promise<Capture>;
}
