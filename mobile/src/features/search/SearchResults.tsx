import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { useListContentStyle } from '../../components/useListContentStyle';
import { TabAccent } from '../../theme/TabAccent';
import { spacing } from '../../theme/tokens';
import type { Tab } from '../tabs/tabsRepository';
import { groupResults } from './groupResults';
import type { SearchRequest } from './matchQuery';
import { ResultGroupHeader } from './ResultGroupHeader';
import { useSearchNotebookInfiniteQuery } from './searchApi';
import { SearchMessage } from './SearchMessage';
import { SearchResultRow } from './SearchResultRow';

interface SearchResultsProps {
  request: SearchRequest;
  tabs: Tab[];
  onSearchAllTabs: () => void;
}

export function SearchResults({
  request,
  tabs,
  onSearchAllTabs,
}: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const contentStyle = useListContentStyle();
  const searchQuery = useSearchNotebookInfiniteQuery(request);
  // `data` holds the previous request's results until the new ones arrive.
  const batches = (searchQuery.isError ? searchQuery.currentData : searchQuery.data)?.pages;

  if (!batches?.[0]) {
    return (
      <SearchMessage>
        <QueryFallback query={searchQuery} />
      </SearchMessage>
    );
  }

  const { query, tabId } = batches[0].request;
  if (batches[0].results.length === 0) {
    const tabName = tabs.find(({ id }) => id === tabId)?.name;
    return (
      <SearchMessage>
        <EmptyState
          icon={SearchX}
          title={t('search.noResults.title')}
          message={
            tabName === undefined
              ? t('search.noResults.message', { query })
              : t('search.noResults.messageInTab', { query, tabName })
          }
        >
          {tabName !== undefined && (
            <Button label={t('search.noResults.searchAllTabs')} onPress={onSearchAllTabs} />
          )}
        </EmptyState>
      </SearchMessage>
    );
  }

  const footer = (
    <View style={styles.footer}>
      <QueryFallback query={searchQuery} />
    </View>
  );
  return (
    <SectionList
      // The results of each request start at the top, with one screen of rows rendered.
      key={JSON.stringify([query, tabId])}
      aria-label={t('search.resultsFor', { query })}
      sections={groupResults(
        batches.map(({ results }) => results),
        tabs,
      )}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => <ResultGroupHeader group={section} />}
      renderItem={({ item, index, section }) => (
        <TabAccent colour={section.tab.colour}>
          <SearchResultRow
            result={item}
            query={query}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        </TabAccent>
      )}
      ListFooterComponent={searchQuery.hasNextPage ? footer : null}
      onEndReached={() => void searchQuery.fetchNextPage()}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.lg } });
