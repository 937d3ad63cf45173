import { defineQuery, notebookApi } from '../../store/notebookApi';
import type { LocalDate } from '../calendar/localDate';
import { PAGE_SUMMARY_TAGS } from '../pages/pagesApi';
import {
  findLaterStartDate,
  getTimelineBatch,
  type TimelineBatch,
  type TimelineStart,
} from './timelineRepository';

const batchQuery = defineQuery(getTimelineBatch, PAGE_SUMMARY_TAGS);

export const { useGetTimelineInfiniteQuery, useFindLaterStartDateQuery } =
  notebookApi.injectEndpoints({
    endpoints: (build) => ({
      getTimeline: build.infiniteQuery<TimelineBatch, TimelineStart, { date?: LocalDate }>({
        infiniteQueryOptions: {
          initialPageParam: {},
          getNextPageParam: ({ nextDate }) => (nextDate ? { date: nextDate } : null),
        },
        queryFn: ({ queryArg, pageParam }, api) =>
          batchQuery.queryFn({ ...queryArg, ...pageParam }, api),
        providesTags: batchQuery.providesTags,
      }),
      findLaterStartDate: build.query(defineQuery(findLaterStartDate, ['tab', 'page'])),
    }),
  });
