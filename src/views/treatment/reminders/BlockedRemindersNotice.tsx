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
  return (
    <Notice icon="bell-off" message="Your reminders cannot appear, because notifications are turned off for Firn.">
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

/** Shown while a reminder is enabled without the permission: it was refused or revoked, or a backup was restored. */
export function BlockedRemindersNotice(): ReactNode {
  const { isBlocked } = useGetReminderStateQuery(undefined, {
    selectFromResult: ({ data }) => ({ isBlocked: data?.isBlocked ?? false }),
  });
  return isBlocked && <PermissionNotice />;
}
