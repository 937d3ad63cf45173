import { createSyncScheduler } from '../sync/syncScheduler';
import type { MediaContext } from './mediaContext';

export interface TransferQueue {
  /** Runs a pass without waiting for the backoff. */
  requestPass: () => void;
  stop: () => void;
}

/**
 * Calls `runPass` after each commit of rows or of a pull, while the last sync cycle has succeeded.
 * That condition means signed in, online and not behind a captive portal. Passes do not overlap.
 * One that rejects or resolves to false repeats with backoff. Its `signal` aborts when the device goes
 * offline or the session ends.
 */
export function startTransferQueue(
  { database, sync }: MediaContext,
  runPass: (signal: AbortSignal) => Promise<boolean>,
): TransferQueue {
  let controller = new AbortController();
  const scheduler = createSyncScheduler(async () => {
    if (sync.lastOutcome.get() !== 'succeeded') return true;
    controller = new AbortController();
    return runPass(controller.signal).catch(() => false);
  });

  function requestPass(): void {
    scheduler.resetBackoff();
    void scheduler.requestCycle();
  }

  const unsubscribeFunctions = [
    sync.lastOutcome.subscribe((outcome) => {
      if (outcome === 'succeeded') requestPass();
      // A transfer that saturates a slow link can itself make a cycle time out.
      else if (outcome !== 'unreachable') controller.abort();
    }),
    database.subscribeToCommits((tags) => {
      const isRelevant = tags.includes('attachment') || tags.includes('syncState');
      if (isRelevant) void requestPassUnlessBackingOff();
    }),
  ];

  async function requestPassUnlessBackingOff(): Promise<void> {
    // A pass commits too, and must not cancel the backoff that its own failure starts.
    await scheduler.waitUntilIdle();
    if (!scheduler.isBackingOff()) await scheduler.requestCycle();
  }

  requestPass();
  return {
    requestPass,
    stop() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      scheduler.stop();
      controller.abort();
    },
  };
}
