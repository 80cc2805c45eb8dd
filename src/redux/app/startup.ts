import { openJournal } from '../../api/app/openJournal';
import { removeOrphanedPhotos } from '../../api/logging/photo/removeOrphanedPhotos';
import { getToday } from '../../utils/date/recordTime';
import type { Unsubscribe } from '../../utils/device/types';
import { startMarkerSync } from '../backup/markerSync';
import { applySettings, startSettingsSync } from '../settings/settingsSlice';
import type { AppThunk } from '../store';
import { todayApi } from '../today/todayEndpoints';
import { startReminderSync } from '../treatment/reminderSync';
import { startWatchSync } from '../watch/watchSync';

/** Opens the journal and loads what the first render needs: the settings and Today. */
export function startJournal(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    await openJournal(context);
    await Promise.all([
      context.settingsStore.loadSettings().then(settings => dispatch(applySettings(settings))),
      // Today shows a failure of its own query, and logging remains possible.
      dispatch(todayApi.endpoints.getToday.initiate(getToday(context.clock), { forceRefetch: true, subscribe: false })),
    ]);
  };
}

/** Starts the work that needs no screen and continues while the app is locked. */
export function startBackgroundTasks(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, context) => {
    // A failure leaves only unreferenced files, and the next launch repeats the removal.
    removeOrphanedPhotos(context).catch(context.errorReporter.reportError);
    const unsubscribers = [
      dispatch(startSettingsSync()),
      dispatch(startWatchSync()),
      dispatch(startReminderSync()),
      dispatch(startMarkerSync()),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
