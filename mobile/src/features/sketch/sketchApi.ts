import { defineMutation, defineQuery, notebookApi } from '../../store/notebookApi';
import { discardDraft, listDraftTargets } from './draftsRepository';

export const { useListSketchDraftsQuery, useDiscardSketchDraftMutation } =
  notebookApi.injectEndpoints({
    endpoints: (build) => ({
      listSketchDrafts: build.query(defineQuery(listDraftTargets, ['tab', 'page', 'sketchDraft'])),
      discardSketchDraft: build.mutation(defineMutation(discardDraft)),
    }),
  });
