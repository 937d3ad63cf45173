import { defineMutation, defineQuery, notebookApi } from '../../store/notebookApi';
import {
  countPagesByDate,
  countPagesInTab,
  createPage,
  findNearestDateWithPages,
  findLatestPage,
  findPageSummary,
  listPagesByDate,
  movePage,
  reorderPage,
} from './pagesRepository';

export const {
  useListPagesByDateQuery,
  useFindPageSummaryQuery,
  useFindLatestPageQuery,
  useFindNearestDateWithPagesQuery,
  useCountPagesByDateQuery,
  useCountPagesInTabQuery,
  useCreatePageMutation,
  useMovePageMutation,
  useReorderPageMutation,
} = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listPagesByDate: build.query(defineQuery(listPagesByDate, ['tab', 'page'])),
    findPageSummary: build.query(defineQuery(findPageSummary, ['tab', 'page'])),
    findLatestPage: build.query(defineQuery(findLatestPage, ['tab', 'page'])),
    findNearestDateWithPages: build.query(defineQuery(findNearestDateWithPages, ['tab', 'page'])),
    countPagesByDate: build.query(defineQuery(countPagesByDate, ['tab', 'page'])),
    countPagesInTab: build.query(defineQuery(countPagesInTab, ['tab', 'page'])),
    createPage: build.mutation(defineMutation(createPage)),
    movePage: build.mutation(defineMutation(movePage)),
    reorderPage: build.mutation(defineMutation(reorderPage)),
  }),
});
