import { useCallback, useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { HeaderBar } from '../../components/HeaderBar';
import { TabAccent } from '../../theme/TabAccent';
import { useCalendar } from '../calendar/CalendarContext';
import { DateStrip, MIN_STRIP_WIDTH_WITH_ARROWS } from '../calendar/DateStrip';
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
  const [stripWidth, setStripWidth] = useState(useWindowDimensions().width);
  const hasStripArrows = stripWidth >= MIN_STRIP_WIDTH_WITH_ARROWS;

  function measureStrip({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden pane has a width of 0.
    if (layout.width > 0) setStripWidth(layout.width);
  }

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
      <View onLayout={measureStrip}>
        <DateStrip
          selectedDate={location.date}
          pageCounts={pageCounts}
          hasArrows={hasStripArrows}
          onSelect={selectDate}
        />
      </View>
      <DayPageList
        location={location}
        openPageId={props.openPageId}
        hasArrows={!hasStripArrows}
        onSelectDate={selectDate}
        onOpenPage={props.onOpenPage}
      />
    </TabAccent>
  );
}
