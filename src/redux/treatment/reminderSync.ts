import type { ReminderState } from '../../api/treatment/reminders/loadReminderState';
import type { Unsubscribe } from '../../utils/device/types';
import { invalidateQueries } from '../journalApi';
import type { AppThunk } from '../store';
import { subscribeToQuery } from '../subscribeToQuery';
import { reminderApi } from './reminderEndpoints';

const RETRY_DELAY_MS = 10_000;

/** Keeps the system's pending notifications equal to the reminder schedule. */
export function startReminderSync(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { device, errorReporter, notificationScheduler }) => {
    let appliedState: ReminderState | undefined;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;

    function forceReschedule(): void {
      appliedState = undefined;
      dispatch(invalidateQueries());
    }

    function applySchedule(state: ReminderState): void {
      if (state === appliedState) return;
      appliedState = state;
      notificationScheduler.replaceSchedule(state.schedule, state.unansweredIds).catch((error: unknown) => {
        errorReporter.reportError(error);
        clearTimeout(retryTimeout);
        retryTimeout = setTimeout(forceReschedule, RETRY_DELAY_MS);
      });
    }

    const unsubscribers = [
      dispatch(subscribeToQuery(reminderApi.endpoints.getReminderState, applySchedule)),
      // While the app is inactive, the time zone or the permission can change, and Android can drop its alarms.
      device.subscribeToLifecycle(state => state === 'active' && forceReschedule()),
      () => clearTimeout(retryTimeout),
    ];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
