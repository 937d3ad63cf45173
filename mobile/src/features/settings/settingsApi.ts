import { defineMutation, defineQuery, notebookApi } from '../../store/notebookApi';
import { getSettings, updateSettings } from './settingsRepository';

export const { useGetSettingsQuery, useUpdateSettingsMutation } = notebookApi.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query(defineQuery(getSettings, ['settings'])),
    updateSettings: build.mutation(defineMutation(updateSettings)),
  }),
});
