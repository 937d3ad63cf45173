export interface MonotonicClock {
  /** Milliseconds since the device booted, including sleep. Setting the date has no effect on it. */
  getElapsedMs: () => number;
}
