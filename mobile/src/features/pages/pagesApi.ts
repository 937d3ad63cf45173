import type { ChangeTag } from '../../db/database';
import { defineMutation, defineQuery, defineRowQuery, notebookApi } from '../../store/notebookApi';
import {
  countPagesByDate,
  countPagesInTab,
  findNearestDateWithPages,
  findLatestPage,
  findPageSummary,
  listPagesByDate,
  listPagesOfEarlierYears,
} from './pageListRepository';
import { findPagePosition } from './pagePositionRepository';
import { createPage, movePage, reorderPage } from './pagesRepository';

/** What a PageSummary is read from. */
export const PAGE_SUMMARY_TAGS: ChangeTag[] = ['tab', 'page', 'attachment'];

export const pagesApi = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listPagesByDate: build.query(defineQuery(listPagesByDate, PAGE_SUMMARY_TAGS)),
    findPageSummary: build.query(defineRowQuery(findPageSummary, PAGE_SUMMARY_TAGS)),
    findLatestPage: build.query(defineQuery(findLatestPage, PAGE_SUMMARY_TAGS)),
    listPagesOfEarlierYears: build.query(defineQuery(listPagesOfEarlierYears, PAGE_SUMMARY_TAGS)),
    findPagePosition: build.query(defineQuery(findPagePosition, ['tab', 'page'])),
    findNearestDateWithPages: build.query(defineQuery(findNearestDateWithPages, ['tab', 'page'])),
    countPagesByDate: build.query(defineQuery(countPagesByDate, ['tab', 'page'])),
    countPagesInTab: build.query(defineQuery(countPagesInTab, ['tab', 'page'])),
    createPage: build.mutation(defineMutation(createPage)),
    movePage: build.mutation(defineMutation(movePage)),
    reorderPage: build.mutation(defineMutation(reorderPage)),
  }),
});

export const {
  useListPagesOfEarlierYearsQuery,
  useFindPagePositionQuery,
  useListPagesByDateQuery,
  useFindPageSummaryQuery,
  useFindLatestPageQuery,
  useFindNearestDateWithPagesQuery,
  useCountPagesByDateQuery,
  useCountPagesInTabQuery,
  useCreatePageMutation,
  useMovePageMutation,
  useReorderPageMutation,
} = pagesApi;
