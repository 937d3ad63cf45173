import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import { useFindPageSummaryQuery } from './pagesApi';
import type { PageLocation } from './pagesRepository';

/** Shows the open page's day whenever the editor steps to another page, or its page moves. */
export function useFollowOpenPage(
  openPageId: string | undefined,
  onLocationChange: (location: PageLocation) => void,
): void {
  const { currentData: page } = useFindPageSummaryQuery(openPageId ?? skipToken);
  const { tabId, date } = page ?? {};
  const showLocation = useEffectEvent(onLocationChange);
  useEffect(() => {
    if (tabId && date) showLocation({ tabId, date });
  }, [openPageId, tabId, date]);
}
