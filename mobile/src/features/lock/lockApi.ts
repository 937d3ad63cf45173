import { CHANGE_TAGS } from '../../db/database';
import { defineQuery, notebookApi } from '../../store/notebookApi';
import { listLosses } from './lockRepository';

export const { useListLossesQuery } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listLosses: build.query(defineQuery(listLosses, [...CHANGE_TAGS])),
  }),
});
