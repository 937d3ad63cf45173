import type { ReactElement } from 'react';
import { Skeleton } from '../../components/Skeleton';
import { useHasElapsed } from '../../lib/useHasElapsed';
import { SearchMessage } from './SearchMessage';

/** Most searches end sooner, and a skeleton would only flash and delay their results. */
const SKELETON_DELAY_MS = 300;

export function SearchSkeleton(): ReactElement | null {
  if (!useHasElapsed(SKELETON_DELAY_MS)) return null;
  return (
    <SearchMessage>
      <Skeleton />
    </SearchMessage>
  );
}
