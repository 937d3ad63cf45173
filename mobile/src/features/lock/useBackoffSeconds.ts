import { useCallback, useSyncExternalStore } from 'react';
import { useObservable } from '../../lib/observable';
import { useRuntime } from '../../startup/runtime';
import { BACKOFF_FAILURE_COUNT } from './backoff';

const POLL_INTERVAL_MS = 250;

/** Counts down the seconds until a password is accepted again. It is 0 outside a backoff. */
export function useBackoffSeconds(): number {
  const { passwordStore } = useRuntime().lock;
  const config = useObservable(passwordStore.config);
  const isPolling = config.status === 'on' && config.record.failureCount >= BACKOFF_FAILURE_COUNT;

  const subscribeToTicks = useCallback(
    (listener: () => void) => {
      const timer = isPolling ? setInterval(listener, POLL_INTERVAL_MS) : undefined;
      return () => clearInterval(timer);
    },
    [isPolling],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.ceil(passwordStore.getRemainingBackoffMs() / 1000),
  );
}
