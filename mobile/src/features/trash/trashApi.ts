import { defineMutation, defineQuery, notebookApi } from '../../store/notebookApi';
import { listTrashItems, moveToTrash, purgeTrashItems, restoreFromTrash } from './trashRepository';

export const {
  useListTrashItemsQuery,
  useMoveToTrashMutation,
  useRestoreFromTrashMutation,
  usePurgeTrashItemsMutation,
} = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listTrashItems: build.query(defineQuery(listTrashItems, ['tab', 'page', 'task', 'attachment'])),
    moveToTrash: build.mutation(defineMutation(moveToTrash)),
    restoreFromTrash: build.mutation(defineMutation(restoreFromTrash)),
    purgeTrashItems: build.mutation(defineMutation(purgeTrashItems)),
  }),
});
