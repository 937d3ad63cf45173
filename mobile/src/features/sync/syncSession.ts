import { createApiClient } from '../../api/apiClient';
import { getApiErrorCode } from '../../api/ApiError';
import type { Database } from '../../db/database';
import type { DeviceServices } from '../../device/DeviceServices';
import type { LifecycleState } from '../../device/lifecycle';
import type { NetworkState } from '../../device/network';
import { createEventStream } from './eventStream';
import { createSyncCycle } from './syncCycle';
import { createSyncScheduler } from './syncScheduler';
import { findSyncState } from './syncState';

/** Applies in the foreground while the WebSocket is down. */
const POLL_INTERVAL_MS = 15_000;

export type SyncServices = Pick<DeviceServices, 'lifecycle' | 'network' | 'server'>;

/** `failed` is an error on the device, such as a full disk. */
export type CycleOutcome = 'succeeded' | 'offline' | 'unreachable' | 'unauthorized' | 'failed';

export interface SyncSession {
  requestCycle: () => Promise<void>;
  stop: () => void;
}

/** Connects every trigger of the sync cycle, for the life of one token. */
export function startSyncSession(
  database: Database,
  { lifecycle, network, server }: SyncServices,
  { userId, token }: { userId: string; token: string },
  onOutcome: (outcome: CycleOutcome) => void,
): SyncSession {
  const controller = new AbortController();
  const api = createApiClient({ serverUrl: server.url, token, signal: controller.signal });
  const runCycle = createSyncCycle(database, api, userId);
  const events = createEventStream(server, token, (cursor) => void handleCursor(cursor));
  const scheduler = createSyncScheduler(async () => {
    const outcome = await attemptCycle();
    if (!controller.signal.aborted) onOutcome(outcome);
    return outcome === 'succeeded';
  });
  let isInBackground = false;

  async function attemptCycle(): Promise<CycleOutcome> {
    try {
      if (!(await network.getState()).isConnected) return 'offline';
      await runCycle();
      return 'succeeded';
    } catch (error) {
      const code = getApiErrorCode(error);
      if (code === null) return 'failed';
      return code === 'unauthorized' ? code : 'unreachable';
    }
  }

  async function handleCursor(cursor: string): Promise<void> {
    // The running cycle usually pulls this cursor, because its own push caused the event.
    await scheduler.waitUntilIdle();
    const state = await findSyncState(database).catch(() => null);
    if (state?.cursor !== cursor || scheduler.isBackingOff()) await scheduler.requestCycle();
  }

  function handleLifecycleChange(state: LifecycleState): void {
    if (state === 'inactive') return;
    isInBackground = state === 'background';
    if (isInBackground) events.disconnect();
    else if (!events.isConnected()) events.connect();
    void scheduler.requestCycle();
  }

  function handleNetworkChange({ isConnected }: NetworkState): void {
    // A socket does not survive a move to another network, and reports no error.
    if (isConnected && !isInBackground) events.connect();
    else events.disconnect();
    scheduler.resetBackoff();
    void scheduler.requestCycle();
  }

  function handleLocalWrite(): void {
    // Timers stop in the background, so the save that backgrounding causes cannot wait.
    if (isInBackground) void scheduler.requestCycle();
    else scheduler.handleLocalWrite();
  }

  const pollTimer = setInterval(() => {
    if (isInBackground || events.isConnected() || scheduler.isBackingOff()) return;
    void scheduler.requestCycle();
  }, POLL_INTERVAL_MS);

  events.connect();
  void scheduler.requestCycle();
  const unsubscribeFunctions = [
    lifecycle.subscribe(handleLifecycleChange),
    network.subscribe(handleNetworkChange),
    database.subscribeToCommits((tags) => {
      if (tags.includes('outbox')) handleLocalWrite();
    }),
  ];

  return {
    requestCycle: scheduler.requestCycle,
    stop() {
      for (const unsubscribe of unsubscribeFunctions) unsubscribe();
      clearInterval(pollTimer);
      scheduler.stop();
      events.disconnect();
      controller.abort();
    },
  };
}
