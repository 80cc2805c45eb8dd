import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { openExactAlarmSettings } from '../../../redux/treatment/reminderEndpoints';
import { useSettingsOpener } from './useSettingsOpener';

export function ExactAlarmNotice(): ReactNode {
  const openSettings = useSettingsOpener(openExactAlarmSettings);
  return (
    <Notice
      icon="alarm-clock"
      message="Your phone may deliver reminders up to an hour late. To get them on time, allow alarms and reminders for Firn."
    >
      <Button variant="text" label="Allow exact alarms" onPress={openSettings} />
    </Notice>
  );
}
