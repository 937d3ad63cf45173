import { defineQuery, notebookApi } from '../../store/notebookApi';
import { PAGE_SUMMARY_TAGS } from '../pages/pagesApi';
import type { SearchRequest } from './matchQuery';
import { searchNotebook, searchPages, type SearchBatch } from './searchRepository';

const batchQuery = defineQuery(
  (database, { signal, ...request }: SearchRequest & { signal: AbortSignal }) =>
    searchNotebook(database, request, signal),
  ['tab', 'page', 'task', 'attachment'],
);

/** Each keystroke makes a cache entry, so unused ones are dropped at once, which aborts them. */
const CACHE_OPTIONS = { keepUnusedDataFor: 0 };

export const { useSearchNotebookInfiniteQuery, useSearchPagesQuery } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    searchNotebook: build.infiniteQuery<SearchBatch, SearchRequest, { beforeKey?: number }>({
      infiniteQueryOptions: {
        initialPageParam: {},
        getNextPageParam: ({ nextKey }) => (nextKey === null ? null : { beforeKey: nextKey }),
      },
      queryFn: ({ queryArg, pageParam }, api) =>
        batchQuery.queryFn({ ...queryArg, ...pageParam, signal: api.signal }, api),
      providesTags: batchQuery.providesTags,
      ...CACHE_OPTIONS,
    }),
    searchPages: build.query({ ...defineQuery(searchPages, PAGE_SUMMARY_TAGS), ...CACHE_OPTIONS }),
  }),
});
