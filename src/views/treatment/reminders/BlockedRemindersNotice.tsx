import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';

import { useFeedback } from '../../../component/feedback/FeedbackProvider';
import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { useAppDispatch } from '../../../redux/hooks';
import { openNotificationSettings, useGetReminderStateQuery } from '../../../redux/treatment/reminderEndpoints';
import { DISABLED_REMINDERS } from '../../../utils/treatment/reminders/reminderSettings';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useReminderSettingsUpdate } from './useReminderSettingsUpdate';

/** Shown while a reminder is enabled without the permission: it was refused or revoked, or a backup was restored. */
export function BlockedRemindersNotice(): ReactNode {
  const dispatch = useAppDispatch();
  const reportError = useErrorReporter();
  const { showToast } = useFeedback();
  const updateSettings = useReminderSettingsUpdate();
  if (!useGetReminderStateQuery().data?.isBlocked) return null;

  function openSettings(): void {
    dispatch(openNotificationSettings()).catch((error: unknown) => {
      reportError(error);
      showToast({ message: 'Could not open the settings. Find Firn in your phone’s Settings app.', isError: true });
    });
  }

  return (
    <Notice icon={BellOff} message="Your reminders cannot appear, because notifications are turned off for Firn.">
      <Button variant="text" label="Open settings" onPress={openSettings} />
      <Button
        variant="text"
        label="Turn off"
        accessibleName="Turn off reminders"
        onPress={() => updateSettings(DISABLED_REMINDERS)}
      />
    </Notice>
  );
}
