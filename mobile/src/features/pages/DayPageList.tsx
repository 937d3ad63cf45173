import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FloatingButton } from '../../components/FloatingButton';
import { Headline } from '../../components/Headline';
import { QueryFallback } from '../../components/QueryFallback';
import { SortableList } from '../../components/SortableList';
import { SwipeArea } from '../../components/SwipeArea';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/tokens';
import { useCalendar } from '../calendar/CalendarContext';
import { DayStepButton } from '../calendar/DayStepButton';
import { shiftDays, type LocalDate } from '../calendar/localDate';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { DueThisDay } from '../tasks/DueThisDay';
import { EmptyDay } from './EmptyDay';
import { OnThisDay } from './OnThisDay';
import { PageCard } from './PageCard';
import { useListPagesByDateQuery, useReorderPageMutation } from './pagesApi';
import type { PageLocation } from './pagesRepository';
import { useAddPage } from './useAddPage';
import { usePrefetchAdjacentDays } from './usePrefetchAdjacentDays';

interface DayPageListProps {
  location: PageLocation;
  openPageId: string | undefined;
  /** Shows the day arrows in the headline, for a date strip that has no room for them. */
  hasArrows: boolean;
  onSelectDate: (date: LocalDate) => void;
  onOpenPage: (pageId: string) => void;
}

export function DayPageList({
  location,
  openPageId,
  hasArrows,
  onSelectDate,
  onOpenPage,
}: DayPageListProps): ReactElement {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const { today, formatDate, formatDistance } = useCalendar();
  const pagesQuery = useListPagesByDateQuery(location);
  usePrefetchAdjacentDays(location);
  const addPage = useAddPage(location, onOpenPage);
  const [reorderPage] = useReorderPageMutation();
  const pages = pagesQuery.currentData;
  const isToday = location.date === today;
  // `data` is the previous day's while a day loads, so the button does not blink.
  const hasFloatingButton = Boolean(pagesQuery.data?.length) && !pagesQuery.isError;

  function stepDay(step: 1 | -1): void {
    onSelectDate(shiftDays(location.date, step));
  }

  const dayControls = (
    <>
      {!isToday && (
        <Chip
          label={t('calendar.today')}
          maxFontScale={COMPACT_MAX_FONT_SCALE}
          onPress={() => onSelectDate(today)}
        />
      )}
      {hasArrows && <DayStepButton step={-1} onStep={stepDay} />}
      {hasArrows && <DayStepButton step={1} onStep={stepDay} />}
    </>
  );
  const headline = (
    <Headline
      caption={formatDistance(location.date)}
      captionColor="accent"
      title={formatDate(location.date, isToday ? 'long' : 'medium')}
      controls={dayControls}
    />
  );
  const emptyDay = <EmptyDay location={location} onAddPage={addPage} onSelectDate={onSelectDate} />;
  return (
    <>
      <SwipeArea onSwipe={stepDay} style={styles.list}>
        <SortableList
          scrollResetKey={`${location.tabId}/${location.date}`}
          items={pages ?? []}
          header={headline}
          footer={
            <View style={styles.sections}>
              <DueThisDay location={location} />
              <OnThisDay location={location} onOpenPage={onOpenPage} />
            </View>
          }
          emptyState={pages ? emptyDay : <QueryFallback query={pagesQuery} />}
          renderItem={(page, dragProps) => (
            <PageCard
              page={page}
              isOpen={page.id === openPageId}
              dragProps={dragProps}
              onOpen={onOpenPage}
            />
          )}
          pullToRefresh={pullToRefresh}
          onReorder={(reordering) => reorderPage({ ...reordering, ...location })}
        />
      </SwipeArea>
      {hasFloatingButton && (
        <FloatingButton
          label={t('pages.page')}
          accessibilityLabel={t('pages.add')}
          onPress={addPage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // Cancels the last card's margin, so that every section has the same gap above it.
  sections: { marginTop: -spacing.md },
});
