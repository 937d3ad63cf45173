import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBar } from '../../components/HeaderBar';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { BackButton } from '../../navigation/BackButton';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { TabAccent } from '../../theme/TabAccent';
import { useCalendar } from '../calendar/CalendarContext';
import { DateStrip } from '../calendar/DateStrip';
import { getWeekRange, type LocalDate } from '../calendar/localDate';
import { TabBar } from '../tabs/TabBar';
import { useListTabsQuery } from '../tabs/tabsApi';
import { DeletedItemState } from '../trash/DeletedItemState';
import { DayPageList } from './DayPageList';
import { MonthButton } from './MonthButton';
import { useCountPagesByDateQuery } from './pagesApi';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>): ReactElement {
  const { tabId, date } = route.params;
  const { t } = useTranslation();
  const { firstWeekday } = useCalendar();
  const tabsQuery = useListTabsQuery();
  const { data: pageCounts = {} } = useCountPagesByDateQuery({
    tabId,
    ...getWeekRange(date, firstWeekday),
  });
  const tabs = tabsQuery.data;
  const tab = tabs?.find(({ id }) => id === tabId);

  function selectDate(selectedDate: LocalDate): void {
    navigation.setParams({ date: selectedDate });
  }

  if (!tabs || !tab) {
    return (
      <FallbackScreen>
        {tabs ? (
          <DeletedItemState title={t('pages.tabDeleted')} />
        ) : (
          <QueryFallback query={tabsQuery} />
        )}
      </FallbackScreen>
    );
  }
  return (
    <TabAccent colour={tab.colour}>
      <Screen>
        <HeaderBar leading={<BackButton />}>
          <MonthButton tab={tab} selectedDate={date} onSelect={selectDate} />
        </HeaderBar>
        <TabBar
          tabs={tabs}
          selectedTabId={tabId}
          onSelect={(selectedTabId) => navigation.setParams({ tabId: selectedTabId })}
        />
        <DateStrip selectedDate={date} pageCounts={pageCounts} onSelect={selectDate} />
        <DayPageList
          location={{ tabId, date }}
          onSelectDate={selectDate}
          onOpenPage={(pageId) => navigation.navigate('Page', { pageId })}
        />
      </Screen>
    </TabAccent>
  );
}
