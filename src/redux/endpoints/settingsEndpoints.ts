import type { Settings } from '../../utils/settings/settings';
import { createQueryFn, journalApi } from '../journalApi';

export const settingsApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>({
      queryFn: createQueryFn(({ settingsStore }) => settingsStore.loadSettings()),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation<Settings, Partial<Settings>>({
      queryFn: createQueryFn(({ settingsStore }, changes) => settingsStore.updateSettings(changes)),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useGetSettingsQuery, useUpdateSettingsMutation } = settingsApi;
