import { type ReactNode, useState } from 'react';

import { Dialog } from '../../../component/feedback/Dialog';
import { Notice } from '../../../component/feedback/Notice';
import { Button } from '../../../component/form/Button';
import { DateField } from '../../../component/form/DateTimeFields';
import { SwitchRow } from '../../../component/form/SwitchRow';
import { ListCard } from '../../../component/layout/Card';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import { useMutation } from '../../../redux/hooks';
import { stopMedicationMutation } from '../../../redux/treatment/medicationEndpoints';
import { getCurrentPeriod } from '../../../utils/treatment/medication/medicationStatus';
import { findOverdueSlot, listOpenSlots } from '../../../utils/treatment/medication/slots';
import { describeStopEffects, validateStopDate } from '../../../utils/treatment/medication/stopForm';
import type { MedicationLog } from '../../../utils/treatment/medication/types';
import { useAction } from '../../hooks/useAction';
import { LaterDosesNotice } from './LaterDosesNotice';
import { StopReasonField } from './StopReasonField';

export function StopMedicationDialog({ log, onClose }: { log: MedicationLog; onClose(): void }): ReactNode {
  const { medication } = log;
  const { formatFullDate, formatTime } = useDateFormatter();
  const today = useToday();
  const stopMedication = useMutation(stopMedicationMutation);
  const runAction = useAction();
  const [stopDate, setStopDate] = useState(today);
  const period = getCurrentPeriod(log, today);
  const [reason, setReason] = useState(period.endKind === 'stopped' ? period.endReason : '');
  const [shouldSkipDue, setShouldSkipDue] = useState(true);
  const error = validateStopDate(medication, period, stopDate, formatFullDate);
  const effects = error ? [] : describeStopEffects(medication, period, stopDate, formatFullDate);
  const dueSlots = stopDate === today ? [findOverdueSlot(log, today) ?? [], listOpenSlots(log, today)].flat() : [];

  async function submitStop(): Promise<void> {
    const skippedSlots = shouldSkipDue ? dueSlots : [];
    const isSaved = await runAction(() => stopMedication({ medication, stopDate, reason, skippedSlots }), {
      successMessage: stopDate > today ? 'Stop date saved' : 'Medication stopped',
    });
    if (isSaved) onClose();
  }

  return (
    <Dialog
      title={`Stop ${medication.name}`}
      onClose={onClose}
      footer={<Button label="Stop medication" isDisabled={Boolean(error)} onPress={submitStop} />}
    >
      <DateField
        label="Stop date"
        hint="Its last day. It stays in your history and reports."
        error={error}
        value={stopDate}
        onChange={setStopDate}
      />
      {effects.length > 0 && <Notice message={effects.join(' ')} />}
      {!error && <LaterDosesNotice medication={medication} period={period} stopDate={stopDate} />}
      {dueSlots.length > 0 && (
        <ListCard>
          <SwitchRow
            label="Skip what is still due today"
            description={dueSlots.map(slot => formatTime(slot.time)).join(', ')}
            isOn={shouldSkipDue}
            onChange={setShouldSkipDue}
          />
        </ListCard>
      )}
      <StopReasonField value={reason} onChange={setReason} />
    </Dialog>
  );
}
