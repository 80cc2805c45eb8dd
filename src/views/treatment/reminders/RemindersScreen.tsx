import type { ReactNode } from 'react';

import type { ReminderState } from '../../../api/treatment/reminders/loadReminderState';
import { QueryResult } from '../../../component/feedback/QueryResult';
import { RadioChips } from '../../../component/form/ChipGroup';
import { DateTimeBox } from '../../../component/form/DateTimeFields';
import { Field } from '../../../component/form/Field';
import { Screen } from '../../../component/layout/Screen';
import { Text } from '../../../component/theme/Text';
import { useGetReminderStateQuery } from '../../../redux/treatment/reminderEndpoints';
import { WEEKDAY_OPTIONS } from '../../../utils/date/weekdays';
import { hasEnabledReminder } from '../../../utils/treatment/reminders/reminderSettings';
import type { RootScreenProps } from '../../routes/routeParams';
import { BlockedRemindersNotice } from './BlockedRemindersNotice';
import { ExactAlarmNotice } from './ExactAlarmNotice';
import { ReminderCard } from './ReminderCard';
import { ScheduleSummary } from './ScheduleSummary';
import { useReminderSettingsUpdate } from './useReminderSettingsUpdate';

function ReminderChoices({ settings, isBlocked, isInexact, schedule }: ReminderState): ReactNode {
  const updateSettings = useReminderSettingsUpdate();

  function renderTimeInput(label: string, key: 'logTime' | 'checkInTime' | 'planTime'): ReactNode {
    return (
      <Field label="Time">
        <DateTimeBox
          mode="time"
          label={label}
          value={settings[key]}
          onChange={time => updateSettings({ [key]: time })}
        />
      </Field>
    );
  }

  return (
    <>
      <BlockedRemindersNotice />
      {isInexact && <ExactAlarmNotice />}
      <ReminderCard
        label="Daily log"
        description="Unless you have already logged that day"
        isOn={settings.isLogEnabled}
        onChange={isLogEnabled => updateSettings({ isLogEnabled })}
      >
        {renderTimeInput('Daily log time', 'logTime')}
      </ReminderCard>
      <ReminderCard
        label="Weekly FSS check-in"
        description="Unless you have just done one"
        isOn={settings.isCheckInEnabled}
        onChange={isCheckInEnabled => updateSettings({ isCheckInEnabled })}
      >
        <Field label="Day">
          <RadioChips
            label="Check-in day"
            options={WEEKDAY_OPTIONS}
            value={settings.checkInIsoWeekday}
            onChange={checkInIsoWeekday => updateSettings({ checkInIsoWeekday })}
          />
        </Field>
        {renderTimeInput('Check-in time', 'checkInTime')}
      </ReminderCard>
      <ReminderCard
        label="Medications due"
        description="At the times of your steroid and each medication, unless already taken or skipped"
        isOn={settings.isDueEnabled}
        onChange={isDueEnabled => updateSettings({ isDueEnabled })}
      />
      <ReminderCard
        label="Taper changes"
        description="On the first day of each step of your plan, and the day after it ends"
        isOn={settings.isPlanEnabled}
        onChange={isPlanEnabled => updateSettings({ isPlanEnabled })}
      >
        {renderTimeInput('Taper change time', 'planTime')}
      </ReminderCard>
      {hasEnabledReminder(settings) && !isBlocked && <ScheduleSummary schedule={schedule} />}
      <Text variant="secondary">
        Reminders never name a drug or symptom. After travelling, open Firn once to move them to local time.
      </Text>
    </>
  );
}

export function RemindersScreen({ navigation }: RootScreenProps<'Reminders'>): ReactNode {
  const query = useGetReminderStateQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen title="Reminders" onBack={navigation.goBack}>
      <QueryResult query={query}>{state => <ReminderChoices {...state} />}</QueryResult>
    </Screen>
  );
}
