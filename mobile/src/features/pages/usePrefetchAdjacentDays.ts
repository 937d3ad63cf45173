import { useEffect } from 'react';
import { shiftDays } from '../calendar/localDate';
import { pagesApi } from './pagesApi';
import type { PageLocation } from './pagesRepository';

/** Caches the days before and after `date`, so that a swipe shows its pages with no skeleton. */
export function usePrefetchAdjacentDays({ tabId, date }: PageLocation): void {
  const prefetchDay = pagesApi.usePrefetch('listPagesByDate');
  useEffect(() => {
    for (const step of [-1, 1]) void prefetchDay({ tabId, date: shiftDays(date, step) });
  }, [prefetchDay, tabId, date]);
}
