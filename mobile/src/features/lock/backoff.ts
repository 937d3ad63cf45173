import type { LockRecord } from './lockRecord';

export const BACKOFF_FAILURE_COUNT = 5;
const INITIAL_BACKOFF_MS = 30_000;

function computeBackoffMs(failureCount: number): number {
  if (failureCount < BACKOFF_FAILURE_COUNT) return 0;
  return INITIAL_BACKOFF_MS * 2 ** (failureCount - BACKOFF_FAILURE_COUNT);
}

/** `nowMs` is a reading of the monotonic clock. */
export function computeRemainingBackoffMs(record: LockRecord, nowMs: number): number {
  return Math.max(0, record.lastFailureAtMs + computeBackoffMs(record.failureCount) - nowMs);
}

/**
 * The monotonic clock restarts at boot. A reading in the future is from an earlier boot, and
 * moving it to the start of this one never overstates the time since the failure.
 */
export function adjustForReboot(record: LockRecord, nowMs: number): LockRecord {
  return record.lastFailureAtMs > nowMs ? { ...record, lastFailureAtMs: 0 } : record;
}
