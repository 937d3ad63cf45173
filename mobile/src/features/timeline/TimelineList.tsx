import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type ListRenderItemInfo,
  type ViewToken,
} from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { useListContentStyle } from '../../components/useListContentStyle';
import { useLoadMore } from '../../store/useLoadMore';
import { TabAccent } from '../../theme/TabAccent';
import { spacing } from '../../theme/tokens';
import type { LocalDate } from '../calendar/localDate';
import { PageCard } from '../pages/PageCard';
import type { PageListProps } from '../pages/pageListProps';
import type { PageSummary } from '../pages/pageListRepository';
import { usePullToRefresh } from '../sync/usePullToRefresh';
import { useFindLaterStartDateQuery, useGetTimelineInfiniteQuery } from './timelineApi';
import type { TimelineStart } from './timelineRepository';
import { TimelineRow } from './TimelineRow';

interface TimelineListProps
  extends TimelineStart, Pick<PageListProps, 'tabs' | 'openPageId' | 'onOpenPage'> {
  onStartDateChange: (date: LocalDate) => void;
  /** Receives the date of the first visible page. FlatList needs it to be a stable function. */
  onVisibleDateChange: (date: LocalDate | undefined) => void;
}

/** Memoized, so that the header can follow the scroll position without rendering every row. */
export const TimelineList = memo(function TimelineList({
  tabId,
  date,
  tabs,
  openPageId,
  onOpenPage,
  onStartDateChange,
  onVisibleDateChange,
}: TimelineListProps): ReactElement {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const contentStyle = useListContentStyle();
  const timelineQuery = useGetTimelineInfiniteQuery({ tabId, date });
  const { currentData: laterDate } = useFindLaterStartDateQuery({ tabId, date });
  const batches = timelineQuery.currentData?.pages;
  const pages = batches?.flatMap((batch) => batch.pages);
  const loadMore = useLoadMore(timelineQuery, batches?.at(-1)?.nextDate);

  const reportVisibleDate = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<PageSummary>[] }) =>
      onVisibleDateChange(viewableItems[0]?.item.date),
    [onVisibleDateChange],
  );

  function renderPage({ item: page, index }: ListRenderItemInfo<PageSummary>): ReactElement {
    const tab = tabs.find(({ id }) => id === page.tabId);
    return (
      <TimelineRow date={page.date} precedingDate={pages?.[index - 1]?.date}>
        <TabAccent colour={tab?.colour}>
          <PageCard
            page={page}
            tabName={tabId === null ? tab?.name : undefined}
            isOpen={page.id === openPageId}
            onOpen={onOpenPage}
          />
        </TabAccent>
      </TimelineRow>
    );
  }

  const laterButton = laterDate ? (
    <Button
      variant="link"
      icon={ArrowUp}
      label={t('timeline.laterPages')}
      onPress={() => onStartDateChange(laterDate)}
      style={styles.laterButton}
    />
  ) : null;
  const emptyState = (
    <View style={styles.emptyState}>
      {pages ? (
        <EmptyState
          title={t(laterDate ? 'timeline.noEarlierPages' : 'tabs.noPages')}
          message={t('timeline.emptyMessage')}
        />
      ) : (
        <QueryFallback query={timelineQuery} />
      )}
    </View>
  );
  return (
    <FlatList
      data={pages}
      renderItem={renderPage}
      refreshControl={pullToRefresh && <RefreshControl {...pullToRefresh} />}
      contentContainerStyle={contentStyle}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={laterButton}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        pages && timelineQuery.hasNextPage ? <QueryFallback query={timelineQuery} /> : null
      }
      onEndReached={loadMore}
      onViewableItemsChanged={reportVisibleDate}
    />
  );
});

const styles = StyleSheet.create({
  laterButton: { marginTop: spacing.sm, marginBottom: -spacing.md },
  emptyState: { flexGrow: 1, paddingTop: spacing.lg },
});
