import type { ReactNode } from 'react';

import { OptionalDateField } from '../../../component/form/DateTimeFields';
import { useToday } from '../../../component/platform/PlatformProvider';
import { getLaterDate } from '../../../utils/date/localDate';
import type { MedicationEdit } from '../../../utils/treatment/medication/medicationEdit';
import type { MedicationValues } from '../../../utils/treatment/medication/medicationForm';
import { LaterDosesNotice } from '../medication/LaterDosesNotice';
import { StopReasonField } from '../medication/StopReasonField';

interface StopFieldsProps {
  edit: MedicationEdit;
  values: MedicationValues;
  error: string | undefined;
  onChange(changes: Partial<MedicationValues>): void;
}

export function StopFields({ edit: { kind, log, period }, values, error, onChange }: StopFieldsProps): ReactNode {
  const today = useToday();
  const { startDate, stopDate } = values;
  return (
    <>
      <OptionalDateField
        label="Stop date"
        hint={period.endKind === 'changed' ? 'Only if you stopped before the next dose started.' : undefined}
        error={error}
        value={stopDate}
        defaultDate={period.endDate ?? getLaterDate(startDate, today)}
        onChange={date => onChange({ stopDate: date })}
      />
      {stopDate !== null && kind === 'edit' && (
        <LaterDosesNotice medication={log.medication} period={period} stopDate={stopDate} />
      )}
      {stopDate !== null && (
        <StopReasonField value={values.stopReason} onChange={stopReason => onChange({ stopReason })} />
      )}
    </>
  );
}
