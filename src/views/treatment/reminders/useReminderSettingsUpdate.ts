import { useAppDispatch, useMutation } from '../../../redux/hooks';
import {
  requestNotificationPermission,
  updateReminderSettingsMutation,
} from '../../../redux/treatment/reminderEndpoints';
import { hasEnabledReminder, type ReminderSettings } from '../../../utils/treatment/reminders/reminderSettings';
import { useAction } from '../../hooks/useAction';
import { useErrorReporter } from '../../hooks/useErrorReporter';

/** Returns a function that stores `changes`, after requesting the permission if they enable a reminder. */
export function useReminderSettingsUpdate(): (changes: Partial<ReminderSettings>) => Promise<void> {
  const updateSettings = useMutation(updateReminderSettingsMutation);
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  const runAction = useAction();
  return async changes => {
    // After a failed request the permission is still missing, which BlockedRemindersNotice shows.
    if (hasEnabledReminder(changes)) await dispatch(requestNotificationPermission()).catch(reportError);
    await runAction(() => updateSettings(changes));
  };
}
