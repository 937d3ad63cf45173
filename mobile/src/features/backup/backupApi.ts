import { defineQuery, notebookApi } from '../../store/notebookApi';
import { countContents } from './backupRepository';

export const { useCountContentsQuery } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    countContents: build.query(defineQuery(countContents, ['tab', 'page', 'task', 'attachment'])),
  }),
});
