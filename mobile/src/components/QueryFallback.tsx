import type { ReactElement } from 'react';
import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** What a list shows while its query has no data: a skeleton, or the error with Retry. */
export function QueryFallback({ query }: QueryFallbackProps): ReactElement {
  return query.isError ? <ErrorState onRetry={query.refetch} /> : <Skeleton />;
}
