import type { Settings } from '../../utils/settings/settings';
import { defineMutation, defineQuery, journalApi } from '../journalApi';
import { applyAnalyticsConsent } from './analytics';

export const settingsApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query<Settings, void>(
      defineQuery(async ({ analytics, settingsStore }) => {
        const settings = await settingsStore.loadSettings();
        await applyAnalyticsConsent(analytics, settings);
        return settings;
      }),
    ),
    updateSettings: build.mutation<Settings, Partial<Settings>>(
      defineMutation(({ settingsStore }, changes) => settingsStore.updateSettings(changes)),
    ),
  }),
});

export const { useUpdateSettingsMutation } = settingsApi;

export const selectSettingsQuery = settingsApi.endpoints.getSettings.select();
