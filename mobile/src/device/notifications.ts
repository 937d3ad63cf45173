/** While it is `requestable` the system can still prompt. `denied` changes only in its settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'denied';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. Must be in the future. */
  triggerAtMs: number;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Prompts only if the permission is `requestable`. */
  requestPermission: () => Promise<NotificationPermission>;
  /** False while Android may delay notifications. A change affects only those scheduled later. */
  canScheduleExactAlarms: () => boolean;
  openExactAlarmSettings: () => void;
  listScheduledIds: () => Promise<string[]>;
  /** Replaces a scheduled notification that has the same `id`. */
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps: (listener: (id: string) => void) => () => void;
}
