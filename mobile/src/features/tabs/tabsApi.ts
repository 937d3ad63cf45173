import { defineMutation, defineQuery, notebookApi } from '../../store/notebookApi';
import { createTab, listTabs, reorderTab, updateTab } from './tabsRepository';

export const {
  useListTabsQuery,
  useCreateTabMutation,
  useUpdateTabMutation,
  useReorderTabMutation,
} = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    listTabs: build.query(defineQuery(listTabs, ['tab'])),
    createTab: build.mutation(defineMutation(createTab)),
    updateTab: build.mutation(defineMutation(updateTab)),
    reorderTab: build.mutation(defineMutation(reorderTab)),
  }),
});
