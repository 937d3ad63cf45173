import { useAccountState } from '../auth/useAccountState';
import { useGetSyncSummaryQuery } from './syncApi';

/** True until the account's notes have all arrived, so that an empty list proves nothing yet. */
export function useIsFirstSync(): boolean {
  const { status } = useAccountState();
  const { hasNeverPulled } = useGetSyncSummaryQuery(undefined, {
    selectFromResult: ({ data }) => ({ hasNeverPulled: data?.lastPulledAt === null }),
  });
  return status === 'signedIn' && hasNeverPulled;
}
