const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * Doubles with each failure, from 1 s to 60 s. Jitter removes up to half, so that the devices that
 * an outage disconnected do not all retry at once.
 */
export function computeRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}
