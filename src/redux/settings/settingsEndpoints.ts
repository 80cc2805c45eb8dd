import type { Settings } from '../../utils/settings/settings';
import { defineMutation, journalApi } from '../journalApi';

export const settingsApi = journalApi.injectEndpoints({
  endpoints: build => ({
    updateSettings: build.mutation<Settings, Partial<Settings>>(
      defineMutation(({ settingsStore }, changes) => settingsStore.updateSettings(changes)),
    ),
  }),
});

export const { useUpdateSettingsMutation } = settingsApi;
