import { useState, type ReactElement } from 'react';
import { BackButton } from '../../navigation/BackButton';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useIsWideWindow } from '../../theme/useIsWideWindow';
import { useFindPageSummaryQuery } from '../pages/pagesApi';
import type { PageLocation } from '../pages/pagesRepository';
import { ListPane } from './ListPane';
import { NotebookPanes } from './NotebookPanes';

/** A page opened from anywhere. In a wide window its day is listed beside it. */
export function PageScreen({ navigation, route }: ScreenProps<'Page'>): ReactElement {
  const { pageId } = route.params;
  const isWide = useIsWideWindow();
  const { data: page } = useFindPageSummaryQuery(pageId);
  const [browsedLocation, setBrowsedLocation] = useState<PageLocation | null>(null);
  const location = browsedLocation ?? (page && { tabId: page.tabId, date: page.date });

  function openPage(nextPageId: string): void {
    navigation.replaceParams({ pageId: nextPageId });
  }

  const list = location ? (
    <ListPane
      location={location}
      openPageId={pageId}
      headerLeading={<BackButton />}
      onLocationChange={(changes) => setBrowsedLocation({ ...location, ...changes })}
      onOpenPage={openPage}
    />
  ) : (
    <FallbackScreen />
  );
  return (
    <NotebookPanes
      list={isWide && list}
      openPageId={pageId}
      onOpenPage={openPage}
      onClosePage={() => navigation.goBack()}
    />
  );
}
