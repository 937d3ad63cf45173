import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { FloatingButton } from '../../components/FloatingButton';
import { Headline } from '../../components/Headline';
import { QueryFallback } from '../../components/QueryFallback';
import { SortableList } from '../../components/SortableList';
import { SwipeArea } from '../../components/SwipeArea';
import { useCalendar } from '../calendar/CalendarContext';
import { shiftDays, type LocalDate } from '../calendar/localDate';
import { EmptyDay } from './EmptyDay';
import { PageCard } from './PageCard';
import { useCreatePageMutation, useListPagesByDateQuery, useReorderPageMutation } from './pagesApi';
import type { PageLocation } from './pagesRepository';

interface DayPageListProps {
  location: PageLocation;
  onSelectDate: (date: LocalDate) => void;
  onOpenPage: (pageId: string) => void;
}

export function DayPageList({
  location,
  onSelectDate,
  onOpenPage,
}: DayPageListProps): ReactElement {
  const { t } = useTranslation();
  const { today, formatDate, formatDistance } = useCalendar();
  const pagesQuery = useListPagesByDateQuery(location);
  const [createPage, creation] = useCreatePageMutation();
  const [reorderPage] = useReorderPageMutation();
  const pages = pagesQuery.currentData;
  const isToday = location.date === today;

  function addPage(): void {
    if (creation.isLoading) return;
    void createPage(location).then(({ data: pageId }) => {
      if (pageId !== undefined) onOpenPage(pageId);
    });
  }

  const headline = (
    <Headline
      caption={formatDistance(location.date)}
      captionColor="accent"
      title={formatDate(location.date, isToday ? 'long' : 'medium')}
      trailing={
        !isToday && <Chip label={t('calendar.today')} onPress={() => onSelectDate(today)} />
      }
    />
  );
  const emptyDay = <EmptyDay location={location} onAddPage={addPage} onSelectDate={onSelectDate} />;
  return (
    <>
      <SwipeArea
        onSwipe={(step) => onSelectDate(shiftDays(location.date, step))}
        style={styles.list}
      >
        <SortableList
          key={`${location.tabId}/${location.date}`}
          items={pages ?? []}
          header={headline}
          emptyState={pages ? emptyDay : <QueryFallback query={pagesQuery} />}
          renderItem={(page, dragProps) => (
            <PageCard page={page} dragProps={dragProps} onOpen={onOpenPage} />
          )}
          onReorder={(reordering) => reorderPage({ ...reordering, ...location })}
        />
      </SwipeArea>
      {Boolean(pagesQuery.data?.length) && (
        <FloatingButton
          label={t('pages.page')}
          accessibilityLabel={t('pages.add')}
          onPress={addPage}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
