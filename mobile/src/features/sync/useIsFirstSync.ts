import { useAccountState } from '../auth/useAccountState';
import { useGetSyncSummaryQuery } from './syncApi';

/**
 * True until the account's notes have all arrived, so that an empty list proves nothing yet.
 * Undefined while the sync state loads.
 */
export function useIsFirstSync(): boolean | undefined {
  const { status } = useAccountState();
  const { hasNeverPulled } = useGetSyncSummaryQuery(undefined, {
    selectFromResult: ({ data, isError }) => ({
      hasNeverPulled: data || isError ? data?.lastPulledAt === null : undefined,
    }),
  });
  return status === 'signedIn' && hasNeverPulled;
}
