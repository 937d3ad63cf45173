import { useCallback, type ReactElement } from 'react';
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

  // These are stable, so that a change of day renders neither the Tab bar nor the other days.
  const selectDate = useCallback(
    (date: LocalDate) => onLocationChange({ date }),
    [onLocationChange],
  );
  const selectTab = useCallback((tabId: string) => onLocationChange({ tabId }), [onLocationChange]);

  return (
    <TabAccent colour={tab.colour}>
      <HeaderBar leading={props.headerLeading} trailing={props.headerTrailing}>
        <MonthButton tab={tab} selectedDate={location.date} onSelect={selectDate} />
      </HeaderBar>
      <TabBar tabs={tabs} selectedTabId={tab.id} onSelect={selectTab} />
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
