import { defineMutation, defineQuery, notebookApi } from '../../store/notebookApi';
import { getSyncSummary, listRejectedChanges, retryRejectedChange } from './syncRepository';

export const {
  useGetSyncSummaryQuery,
  useListRejectedChangesQuery,
  useRetryRejectedChangeMutation,
} = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getSyncSummary: build.query(defineQuery(getSyncSummary, ['attachment', 'outbox', 'syncState'])),
    listRejectedChanges: build.query(defineQuery(listRejectedChanges, ['outbox', 'syncState'])),
    retryRejectedChange: build.mutation(defineMutation(retryRejectedChange)),
  }),
});
