import { useSyncExternalStore } from 'react';
import { useRuntime } from '../../startup/runtime';

/** Returns undefined unless the file of attachment `id` is being transferred. */
export function useTransferFraction(id: string): number | undefined {
  const { progress } = useRuntime().media;
  return useSyncExternalStore(progress.subscribe, () => progress.getFraction(id));
}
