import type { ReactNode } from 'react';

import { Notice } from '../../../component/feedback/Notice';
import { SwitchRow } from '../../../component/form/SwitchRow';
import { ListCard } from '../../../component/layout/Card';
import { Section } from '../../../component/layout/Section';
import { useGetReminderStateQuery } from '../../../redux/treatment/reminderEndpoints';
import type { SettingsOffer } from '../../../utils/backup/types';
import { DISABLED_REMINDERS, type ReminderSettings } from '../../../utils/treatment/reminders/reminderSettings';
import { AppLockRow } from '../../settings/AppLockRow';
import { BlockedRemindersNotice } from '../../treatment/reminders/BlockedRemindersNotice';
import { useReminderSettingsUpdate } from '../../treatment/reminders/useReminderSettingsUpdate';

function RemindersRow({ reminders }: { reminders: Partial<ReminderSettings> }): ReactNode {
  const settings = useGetReminderStateQuery().data?.settings;
  const updateSettings = useReminderSettingsUpdate();
  const switchKeys = (Object.keys(DISABLED_REMINDERS) as (keyof ReminderSettings)[]).filter(key => key in reminders);
  return (
    <SwitchRow
      label="Reminders from the backup"
      description="Turns on those that were on in the backup, beside the ones you set here."
      isOn={switchKeys.every(key => settings?.[key])}
      onChange={isOn => updateSettings(isOn ? reminders : Object.fromEntries(switchKeys.map(key => [key, false])))}
    />
  );
}

/** Offers the settings that a restore does not change without asking. */
export function SettingsOffers({ isAppLockOffered, offeredReminders, hasOtherRecoveryCode }: SettingsOffer): ReactNode {
  return (
    <>
      {(isAppLockOffered || offeredReminders) && (
        <Section title="Set up this phone">
          <ListCard>
            {isAppLockOffered && <AppLockRow />}
            {offeredReminders && <RemindersRow reminders={offeredReminders} />}
          </ListCard>
        </Section>
      )}
      <BlockedRemindersNotice />
      {hasOtherRecoveryCode && (
        <Notice
          icon="key-round"
          message="You now have two recovery codes. Keep the one for this file. New backups use this phone’s own code."
        />
      )}
    </>
  );
}
