import CalendarDays from 'lucide-react-native/icons/calendar-days';
import List from 'lucide-react-native/icons/list';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import { useRuntime } from '../../startup/runtime';
import { DayView } from '../pages/DayView';
import type { PageListProps } from '../pages/pageListProps';
import { useFollowOpenPage } from '../pages/useFollowOpenPage';
import { SearchButton } from '../search/SearchButton';
import { updateSettings } from '../settings/settingsRepository';
import { useListTabsQuery } from '../tabs/tabsApi';
import { TimelineView } from '../timeline/TimelineView';
import { DeletedTabState } from './DeletedTabState';

type ListPaneProps = Omit<PageListProps, 'tabs' | 'tab' | 'headerTrailing'>;

/** A Tab's pages, as the Day view or as the timeline. */
export function ListPane(props: ListPaneProps): ReactElement {
  const { tabId } = props.location;
  const { t } = useTranslation();
  const { database } = useRuntime();
  const tabsQuery = useListTabsQuery();
  const [isTimeline, setIsTimeline] = useState(false);
  const tabs = tabsQuery.data;
  const tab = tabs?.find(({ id }) => id === tabId);

  // In the timeline, following would move its start date under the user.
  useFollowOpenPage(isTimeline ? undefined : props.openPageId, props.onLocationChange);

  useEffect(() => {
    // The last used Tab is only a default, so a failed write needs no message.
    updateSettings(database, { lastTabId: tabId }).catch(() => undefined);
  }, [database, tabId]);

  if (!tabs || !tab) {
    return (
      <FallbackScreen>
        {tabs ? (
          <DeletedTabState openPageId={props.openPageId} />
        ) : (
          <QueryFallback query={tabsQuery} />
        )}
      </FallbackScreen>
    );
  }

  const PageList = isTimeline ? TimelineView : DayView;
  const headerButtons = (
    <>
      <SearchButton tabId={tabId} />
      <IconButton
        icon={isTimeline ? CalendarDays : List}
        label={t(isTimeline ? 'timeline.showDay' : 'timeline.show')}
        onPress={() => setIsTimeline(!isTimeline)}
      />
    </>
  );
  return (
    <Screen>
      <PageList {...props} tabs={tabs} tab={tab} headerTrailing={headerButtons} />
    </Screen>
  );
}
