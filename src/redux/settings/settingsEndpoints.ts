import type { Settings } from '../../utils/settings/settings';
import { applyAnalyticsConsent } from './analytics';
import { createQueryFn, journalApi } from '../journalApi';

export const settingsApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>({
      queryFn: createQueryFn(async ({ analytics, settingsStore }) => {
        const settings = await settingsStore.loadSettings();
        await applyAnalyticsConsent(analytics, settings);
        return settings;
      }),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation<Settings, Partial<Settings>>({
      queryFn: createQueryFn(({ settingsStore }, changes) => settingsStore.updateSettings(changes)),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useGetSettingsQuery, useUpdateSettingsMutation } = settingsApi;
