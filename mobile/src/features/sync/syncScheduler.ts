import { computeRetryDelayMs } from '../../lib/backoff';
import { createTimer } from '../../lib/timer';

/** The shortest time between two pushes during continuous typing. */
const PUSH_INTERVAL_MS = 10_000;
/** Longer than the gap between two autosaves, so it elapses only when the typing has stopped. */
const WRITE_IDLE_MS = 3200;

interface SyncScheduler {
  /** Resolves after a cycle that started after this call. It ignores the backoff and never rejects. */
  requestCycle: () => Promise<void>;
  /** Resolves when no cycle is running. */
  waitUntilIdle: () => Promise<void>;
  handleLocalWrite: () => void;
  isBackingOff: () => boolean;
  /** Makes the next retry delay the shortest one. */
  resetBackoff: () => void;
  stop: () => void;
}

/** Runs one cycle at a time. `runCycle` resolves to false if the cycle must be retried. */
export function createSyncScheduler(runCycle: () => Promise<boolean>): SyncScheduler {
  const retryTimer = createTimer(() => void requestCycle());
  const pushIntervalTimer = createTimer(pushWrites);
  const writeIdleTimer = createTimer(pushWrites);
  let lastCycle = Promise.resolve();
  let isCycleQueued = false;
  let hasUnpushedWrites = false;
  let failureCount = 0;
  let isStopped = false;

  function requestCycle(): Promise<void> {
    if (!isCycleQueued) lastCycle = lastCycle.then(runQueuedCycle);
    isCycleQueued = true;
    return lastCycle;
  }

  async function runQueuedCycle(): Promise<void> {
    isCycleQueued = false;
    if (isStopped) return;
    retryTimer.cancel();
    if (hasUnpushedWrites) pushIntervalTimer.start(PUSH_INTERVAL_MS);
    hasUnpushedWrites = false;
    recordOutcome(await runCycle());
  }

  function recordOutcome(isSuccess: boolean): void {
    failureCount = isSuccess ? 0 : failureCount + 1;
    if (!isSuccess && !isStopped) retryTimer.start(computeRetryDelayMs(failureCount));
  }

  function pushWrites(): void {
    if (hasUnpushedWrites && !retryTimer.isPending()) void requestCycle();
  }

  return {
    requestCycle,
    waitUntilIdle: () => lastCycle,
    handleLocalWrite() {
      hasUnpushedWrites = true;
      if (pushIntervalTimer.isPending()) writeIdleTimer.start(WRITE_IDLE_MS);
      else pushWrites();
    },
    isBackingOff: retryTimer.isPending,
    resetBackoff() {
      failureCount = 0;
    },
    stop() {
      isStopped = true;
      for (const timer of [retryTimer, pushIntervalTimer, writeIdleTimer]) timer.cancel();
    },
  };
}
