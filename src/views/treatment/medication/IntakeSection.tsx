import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../component/form/Button';
import { ListCard } from '../../../component/layout/Card';
import { EqualColumns } from '../../../component/layout/EqualColumns';
import { ListRow } from '../../../component/layout/ListRow';
import { Section } from '../../../component/layout/Section';
import { useDateFormatter, usePlatform, useToday } from '../../../component/platform/PlatformProvider';
import { useGetLastTakenDateQuery } from '../../../redux/treatment/medicationEndpoints';
import { useGetReminderStateQuery } from '../../../redux/treatment/reminderEndpoints';
import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import { describeSchedule } from '../../../utils/treatment/medication/describeSchedule';
import { getCurrentPeriod, isMedicationStopped } from '../../../utils/treatment/medication/medicationStatus';
import { findActivePeriod } from '../../../utils/treatment/medication/periods';
import { findNextSlot } from '../../../utils/treatment/medication/slots';
import type { Medication, MedicationLog, Slot } from '../../../utils/treatment/medication/types';
import { useAction } from '../../hooks/useAction';
import { useRecordDeletion } from '../../hooks/useRecordDeletion';
import { useIntakeSaving } from './useIntakeSaving';

function TakenNowButton({ medication }: { medication: Medication }): ReactNode {
  const { clock } = usePlatform();
  const saveIntake = useIntakeSaving();
  const getDeletion = useRecordDeletion();
  const runAction = useAction();

  function recordIntake(): void {
    const values = { status: 'taken', time: getCurrentRecordTime(clock), slotKey: null } as const;
    void runAction(() => saveIntake(medication, values, null), {
      successMessage: `${medication.name} taken`,
      undo: intakeId => getDeletion('intake', intakeId).deleteRecord(),
    });
  }

  return <Button variant="secondary" isCompact label="Taken now" onPress={recordIntake} />;
}

function LastTakenRow({ medicationId }: { medicationId: string }): ReactNode {
  const { formatRelativeDate } = useDateFormatter();
  const today = useToday();
  const date = useGetLastTakenDateQuery(medicationId).data;
  const subtitle = date === null ? 'Not recorded yet' : date && formatRelativeDate(date, today);
  return <ListRow icon="check" title="Last taken" subtitle={subtitle} />;
}

function RemindersRow(): ReactNode {
  const { navigate } = useNavigation();
  const reminders = useGetReminderStateQuery().data;
  const subtitle = reminders && (reminders.settings.isDueEnabled && !reminders.isBlocked ? 'On' : 'Off');
  return <ListRow icon="bell" title="Reminders" subtitle={subtitle} onPress={() => navigate('Reminders')} />;
}

export function IntakeSection({ log }: { log: MedicationLog }): ReactNode {
  const { medication } = log;
  const { navigate } = useNavigation();
  const { formatRelativeDate, formatTime } = useDateFormatter();
  const today = useToday();
  const { schedule } = getCurrentPeriod(log, today);
  const nextSlot = findNextSlot(log, today);

  function describeNextSlot({ date, time }: Slot): string {
    return `${date < today ? 'Due since' : 'Next'}: ${formatRelativeDate(date, today)}, ${formatTime(time)}`;
  }

  return (
    <Section title="Schedule">
      <ListCard>
        {isMedicationStopped(log, today) ? (
          <ListRow icon="calendar-clock" title="Nothing is due" />
        ) : (
          <ListRow
            icon="calendar-clock"
            title={schedule ? describeSchedule(schedule, formatTime) : 'No schedule'}
            subtitle={nextSlot && describeNextSlot(nextSlot)}
          />
        )}
        <LastTakenRow medicationId={medication.id} />
        {nextSlot && <RemindersRow />}
      </ListCard>
      <EqualColumns>
        {findActivePeriod(medication, today) && <TakenNowButton medication={medication} />}
        <Button
          variant="secondary"
          isCompact
          label="Record earlier"
          onPress={() => navigate('IntakeForm', { medicationId: medication.id })}
        />
      </EqualColumns>
    </Section>
  );
}
