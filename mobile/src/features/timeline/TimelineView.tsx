import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FloatingButton } from '../../components/FloatingButton';
import { HeaderBar } from '../../components/HeaderBar';
import { getTabColour } from '../../theme/palette';
import { TabAccent } from '../../theme/TabAccent';
import { useCalendar } from '../calendar/CalendarContext';
import type { LocalDate } from '../calendar/localDate';
import { MonthButton } from '../pages/MonthButton';
import type { PageListProps } from '../pages/pageListProps';
import { useAddPage } from '../pages/useAddPage';
import { TabBar } from '../tabs/TabBar';
import { TimelineList } from './TimelineList';

const ALL_TABS_ID = 'all';

export function TimelineView(props: PageListProps): ReactElement {
  const { tabs, location, onLocationChange, onOpenPage } = props;
  const { t } = useTranslation();
  const { today } = useCalendar();
  const [showsAllTabs, setShowsAllTabs] = useState(false);
  const [visibleDate, setVisibleDate] = useState<LocalDate>();
  // Part of the list's key, so that every jump scrolls to the top.
  const [jumpCount, setJumpCount] = useState(0);

  // The permanent drawer can select another Tab while this view stays mounted.
  const [previousTabId, setPreviousTabId] = useState(location.tabId);
  if (location.tabId !== previousTabId) {
    setPreviousTabId(location.tabId);
    setShowsAllTabs(false);
    setVisibleDate(undefined);
  }

  const allTabsEntry = {
    id: ALL_TABS_ID,
    name: t('timeline.allTabs'),
    colour: getTabColour('slate'),
  };
  const tab = showsAllTabs ? null : props.tab;
  const selectedEntry = tab ?? allTabsEntry;

  function selectTab(tabId: string): void {
    if (tabId === selectedEntry.id) return;
    setShowsAllTabs(tabId === ALL_TABS_ID);
    setVisibleDate(undefined);
    if (tabId !== ALL_TABS_ID) onLocationChange({ tabId });
  }

  const selectStartDate = useCallback(
    (date: LocalDate) => {
      setVisibleDate(undefined);
      setJumpCount((count) => count + 1);
      onLocationChange({ date });
    },
    [onLocationChange],
  );

  const addPage = useAddPage({ tabId: location.tabId, date: today }, (pageId) => {
    // A timeline that starts before today would not list the new page.
    if (location.date < today) selectStartDate(today);
    onOpenPage(pageId);
  });

  return (
    <TabAccent colour={selectedEntry.colour}>
      <HeaderBar leading={props.headerLeading} trailing={props.headerTrailing}>
        <MonthButton
          tab={tab}
          selectedDate={visibleDate ?? location.date}
          onSelect={selectStartDate}
        />
      </HeaderBar>
      <TabBar
        tabs={[allTabsEntry, ...tabs]}
        selectedTabId={selectedEntry.id}
        onSelect={selectTab}
      />
      <TimelineList
        key={`${selectedEntry.id}/${jumpCount}`}
        tabId={tab?.id ?? null}
        date={location.date}
        tabs={tabs}
        openPageId={props.openPageId}
        onOpenPage={onOpenPage}
        onStartDateChange={selectStartDate}
        onVisibleDateChange={setVisibleDate}
      />
      {tab && (
        <FloatingButton
          label={t('pages.page')}
          accessibilityLabel={t('pages.add')}
          onPress={addPage}
        />
      )}
    </TabAccent>
  );
}
