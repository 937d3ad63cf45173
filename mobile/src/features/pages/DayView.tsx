import type { ReactElement } from 'react';
import { HeaderBar } from '../../components/HeaderBar';
import { TabAccent } from '../../theme/TabAccent';
import { useCalendar } from '../calendar/CalendarContext';
import { DateStrip } from '../calendar/DateStrip';
import { getWeekRange, type LocalDate } from '../calendar/localDate';
import { TabBar } from '../tabs/TabBar';
import { DayPageList } from './DayPageList';
import { MonthButton } from './MonthButton';
import type { PageListProps } from './pageListProps';
import { useCountPagesByDateQuery } from './pagesApi';

export function DayView(props: PageListProps): ReactElement {
  const { tabs, tab, location, onLocationChange } = props;
  const { firstWeekday } = useCalendar();
  const { data: pageCounts = {} } = useCountPagesByDateQuery({
    tabId: tab.id,
    ...getWeekRange(location.date, firstWeekday),
  });

  function selectDate(date: LocalDate): void {
    onLocationChange({ ...location, date });
  }

  return (
    <TabAccent colour={tab.colour}>
      <HeaderBar leading={props.headerLeading} trailing={props.headerTrailing}>
        <MonthButton tab={tab} selectedDate={location.date} onSelect={selectDate} />
      </HeaderBar>
      <TabBar
        tabs={tabs}
        selectedTabId={tab.id}
        onSelect={(tabId) => onLocationChange({ ...location, tabId })}
      />
      <DateStrip selectedDate={location.date} pageCounts={pageCounts} onSelect={selectDate} />
      <DayPageList
        location={location}
        openPageId={props.openPageId}
        onSelectDate={selectDate}
        onOpenPage={props.onOpenPage}
      />
    </TabAccent>
  );
}
