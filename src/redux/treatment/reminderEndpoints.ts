import { loadReminderState, type ReminderState } from '../../api/treatment/reminders/loadReminderState';
import { updateReminderSettings } from '../../api/treatment/reminders/reminderSettingsStore';
import type { Unsubscribe } from '../../utils/device/types';
import { parseReminderId, type ReminderResponse } from '../../utils/treatment/reminders/reminderKinds';
import type { ReminderSettings } from '../../utils/treatment/reminders/reminderSettings';
import { defineMutation, defineQuery, journalApi } from '../journalApi';
import type { AppThunk } from '../store';

export const reminderApi = journalApi.injectEndpoints({
  endpoints: build => ({
    getReminderState: build.query<ReminderState, void>(defineQuery(loadReminderState)),
  }),
});

export const { useGetReminderStateQuery } = reminderApi;

export const updateReminderSettingsMutation = defineMutation(({ keyValueStore }, changes: Partial<ReminderSettings>) =>
  updateReminderSettings(keyValueStore, changes),
);

export const requestNotificationPermission = defineMutation(({ notificationScheduler }) =>
  notificationScheduler.requestPermission(),
);

/** Requests the permission instead if it was never requested, since iOS lists no notification settings until then. */
export function openNotificationSettings(): AppThunk<Promise<unknown>> {
  return async (dispatch, _getState, { notificationScheduler }) =>
    (await notificationScheduler.getPermission()) === 'undetermined'
      ? dispatch(requestNotificationPermission())
      : notificationScheduler.openNotificationSettings();
}

export function openExactAlarmSettings(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { notificationScheduler }) => notificationScheduler.openExactAlarmSettings();
}

export function subscribeToReminderResponses(listener: (response: ReminderResponse) => void): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { notificationScheduler }) =>
    notificationScheduler.subscribeToResponses(({ notificationId, action }) => {
      const occurrence = parseReminderId(notificationId);
      if (occurrence) listener({ ...occurrence, action });
    });
}
