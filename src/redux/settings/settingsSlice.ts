import type { Unsubscribe } from '../../utils/device/types';
import { createSlice, type PayloadAction } from '../../utils/libraries/reduxToolkit';
import type { Settings } from '../../utils/settings/settings';
import type { AppThunk } from '../store';
import { applyAnalyticsConsent } from './analytics';

/** Mirrors `SettingsStore`. It is null until startup has loaded the settings. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: null as Settings | null,
  reducers: { settingsLoaded: (_state, { payload }: PayloadAction<Settings>) => payload },
});

export function applySettings(settings: Settings): AppThunk<Promise<void>> {
  return (dispatch, _getState, { analytics }) => {
    // Consent comes first, so that the screen that follows an opt-out is not counted.
    const consentPromise = applyAnalyticsConsent(analytics, settings);
    dispatch(settingsSlice.actions.settingsLoaded(settings));
    return consentPromise;
  };
}

export function startSettingsSync(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { errorReporter, settingsStore }) =>
    settingsStore.subscribeToUpdates(
      settings => void dispatch(applySettings(settings)).catch(errorReporter.reportError),
    );
}
