import type { MicrophonePermission } from '@daybinder/mobile/src/device/microphone';
import type { NotificationPermission } from '@daybinder/mobile/src/device/notifications';

/** Faults and device events that tests, or a developer in the console, trigger through `window.preview`. */
export interface PreviewControls {
  /** Every database commit and file copy fails. */
  isDiskFull?: boolean;
  /** Overrides the free storage. */
  freeBytes?: number;
  /** File copies never finish. */
  isFileCopyBlocked?: boolean;
  /** File copies fail, as they do for a cloud file that cannot be downloaded. */
  isFileUnreadable?: boolean;
  /** Every zip entry is listed as encrypted. */
  isZipEncrypted?: boolean;
  /** Rendering a PDF waits while this is true. */
  isPdfRenderBlocked?: boolean;
  /** Rendering a sketch's image fails. */
  isViewCaptureFailing?: boolean;
  /** The permission for this source of photos is refused. */
  deniedPhotoSource?: 'camera' | 'library';
  /** No installed app can show a file. */
  isSystemViewerMissing?: boolean;
  /** The database does not open. */
  isDatabaseUnavailable?: boolean;
  /** Queries whose SQL contains this text fail. */
  failingSql?: string;
  /** Queries whose SQL contains this text never finish. */
  blockedSql?: string;
  /** No face or fingerprint is enrolled. */
  hasNoBiometrics?: boolean;
  /** Email falls back to the share sheet. */
  hasNoMailAccount?: boolean;
  /** Android's "Alarms & reminders" permission is off. */
  areExactAlarmsDenied?: boolean;
  /** The default is `granted`. */
  notificationPermission?: NotificationPermission;
  /** The default is the browser's own permission. */
  microphonePermission?: MicrophonePermission;
  /** A phone call holds the microphone. */
  isCallActive?: boolean;
  /** The system ends a recording in progress. */
  isCaptureEnded?: boolean;
  /** A recording writes no file. */
  isCaptureEmpty?: boolean;
  /** Added to the duration of a recording in progress. */
  recordingOffsetMs?: number;
  /** Uploads and downloads of larger files stay at this progress until they are aborted. */
  heldTransferBytes?: number;
  /** The connection is not Wi-Fi. */
  isCellular?: boolean;
  /** Overrides the API's address. It is read at launch. */
  serverUrl?: string;
  /** Ends the process of the open editor. */
  crashEditor?: () => void;
  /** Chooses "New page" in the app icon's menu. */
  pressQuickAction?: () => void;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

/** Keeps the controls that a test set before the page loaded. */
export function installPreviewControls(): void {
  window.preview = { ...window.preview };
}
