import { useEffect, useEffectEvent } from 'react';
import { useServices } from './ServicesContext';

/** Calls `listener` each time the app enters the background. */
export function useBackgroundListener(listener: () => void): void {
  const { lifecycle } = useServices();
  const callListener = useEffectEvent(listener);
  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state === 'background') callListener();
      }),
    [lifecycle],
  );
}
