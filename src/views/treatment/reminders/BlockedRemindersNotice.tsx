import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { openNotificationSettings, useGetReminderStateQuery } from '../../../redux/treatment/reminderEndpoints';
import { DISABLED_REMINDERS } from '../../../utils/treatment/reminders/reminderSettings';
import { useReminderSettingsUpdate } from './useReminderSettingsUpdate';
import { useSettingsOpener } from './useSettingsOpener';

function PermissionNotice(): ReactNode {
  const openSettings = useSettingsOpener(openNotificationSettings);
  const updateSettings = useReminderSettingsUpdate();
  const [message, actionLabel] = useGetReminderStateQuery().data?.isPermissionUndetermined
    ? ['Your reminders need your permission to appear on this phone.', 'Allow reminders']
    : ['Your reminders cannot appear, because notifications are turned off for Firn.', 'Open settings'];
  return (
    <Notice icon="bell-off" message={message}>
      <Button variant="text" label={actionLabel} onPress={openSettings} />
      <Button
        variant="text"
        label="Turn off"
        accessibleName="Turn off reminders"
        onPress={() => updateSettings(DISABLED_REMINDERS)}
      />
    </Notice>
  );
}

/** Shown while a reminder is enabled without the permission: it was refused or revoked, or a backup was restored. */
export function BlockedRemindersNotice(): ReactNode {
  const { isBlocked } = useGetReminderStateQuery(undefined, {
    selectFromResult: ({ data }) => ({ isBlocked: data?.isBlocked ?? false }),
  });
  return isBlocked && <PermissionNotice />;
}
