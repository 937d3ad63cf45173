import { useCallback, useEffect, useState } from 'react';

interface InfiniteQuery {
  isFetching: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

/**
 * Returns a list's `onEndReached`, which requests the batch at `nextCursor` (null at the end).
 * The request waits for a running refetch, because RTK Query ignores `fetchNextPage` during one.
 */
export function useLoadMore(
  { isFetching, isError, fetchNextPage }: InfiniteQuery,
  nextCursor: string | number | null = null,
): () => void {
  const [requestedCursor, setRequestedCursor] = useState<typeof nextCursor>(null);
  const isRequested = nextCursor !== null && nextCursor === requestedCursor;

  useEffect(() => {
    if (isRequested && !isFetching && !isError) fetchNextPage();
  }, [isRequested, isFetching, isError, fetchNextPage]);

  return useCallback(() => setRequestedCursor(nextCursor), [nextCursor]);
}
