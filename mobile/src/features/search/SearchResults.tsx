import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { useLoadMore } from '../../store/useLoadMore';
import type { Tab } from '../tabs/tabsRepository';
import type { SearchRequest } from './matchQuery';
import { useSearchNotebookInfiniteQuery } from './searchApi';
import { SearchMessage } from './SearchMessage';
import { SearchResultList } from './SearchResultList';
import { SearchSkeleton } from './SearchSkeleton';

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
  const searchQuery = useSearchNotebookInfiniteQuery(request);
  // `data` holds the previous request's results until the new ones arrive.
  const batches = (searchQuery.isError ? searchQuery.currentData : searchQuery.data)?.pages;
  const loadMore = useLoadMore(searchQuery, batches?.at(-1)?.nextKey);

  if (!batches?.[0]) {
    if (!searchQuery.isError) return <SearchSkeleton />;
    return (
      <SearchMessage>
        <ErrorState onRetry={searchQuery.refetch} />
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

  return (
    <SearchResultList
      request={batches[0].request}
      batches={batches}
      tabs={tabs}
      isError={searchQuery.isError}
      onLoadMore={loadMore}
      onRetry={searchQuery.refetch}
    />
  );
}
