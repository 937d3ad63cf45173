import { memo, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { QueryFallback } from '../../components/QueryFallback';
import { useListContentStyle } from '../../components/useListContentStyle';
import { TabAccent } from '../../theme/TabAccent';
import { spacing } from '../../theme/tokens';
import type { Tab } from '../tabs/tabsRepository';
import { groupResults, type ResultGroup } from './groupResults';
import type { SearchRequest } from './matchQuery';
import { ResultGroupHeader } from './ResultGroupHeader';
import type { SearchBatch, SearchResult } from './searchRepository';
import { SearchResultRow } from './SearchResultRow';

/** The rows that fit above a phone's keyboard. FlatList adds any others that are visible. */
const INITIAL_ROW_COUNT = 4;
/** Before any scrolling the list renders one screen, in batches too small to delay a keystroke. */
const RENDER_LIMITS = {
  atTop: { windowSize: 1, maxToRenderPerBatch: 1 },
  scrolled: { windowSize: 5, maxToRenderPerBatch: 10 },
};

interface SearchResultListProps {
  /** The request that `batches` answer. */
  request: SearchRequest;
  batches: SearchBatch[];
  tabs: Tab[];
  isError: boolean;
  onLoadMore: () => void;
  onRetry: () => unknown;
}

interface ListItem {
  result: SearchResult;
  group: ResultGroup;
  query: string;
}

function renderResult({
  item: { result, group, query },
}: ListRenderItemInfo<ListItem>): ReactElement {
  const isFirst = result === group.results[0];
  return (
    <TabAccent colour={group.tab.colour}>
      {isFirst && <ResultGroupHeader group={group} />}
      <SearchResultRow
        result={result}
        query={query}
        isFirst={isFirst}
        isLast={result === group.results.at(-1)}
      />
    </TabAccent>
  );
}

/** Memoized, so that a keystroke does not render the previous results again. */
export const SearchResultList = memo(function SearchResultList({
  request: { query, tabId },
  batches,
  tabs,
  isError,
  onLoadMore,
  onRetry,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const listRef = useRef<FlatList<ListItem>>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const resultsByBatch = batches.map(({ results }) => results);
  const items = groupResults(resultsByBatch, tabs).flatMap((group) =>
    group.results.map((result) => ({ result, group, query })),
  );

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, tabId]);

  const footer = (
    <View style={styles.footer}>
      <QueryFallback query={{ isError, refetch: onRetry }} />
    </View>
  );
  return (
    <FlatList
      ref={listRef}
      aria-label={t('search.resultsFor', { query })}
      data={items}
      // Rows have no state. With index keys, new results update their views and create none.
      keyExtractor={(_, index) => String(index)}
      renderItem={renderResult}
      ListFooterComponent={batches.at(-1)?.nextKey === null ? null : footer}
      onEndReached={onLoadMore}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      initialNumToRender={INITIAL_ROW_COUNT}
      {...(isScrolled ? RENDER_LIMITS.scrolled : RENDER_LIMITS.atTop)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
});

const styles = StyleSheet.create({ footer: { marginTop: spacing.lg } });
