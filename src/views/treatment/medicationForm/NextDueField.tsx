import type { ReactNode } from 'react';

import { DateField } from '../../../component/form/DateTimeFields';
import { useDateFormatter, useToday } from '../../../component/platform/PlatformProvider';
import type { LocalDate } from '../../../utils/date/types';
import { isTakenNear } from '../../../utils/treatment/medication/intakes';
import type { MedicationEdit } from '../../../utils/treatment/medication/medicationEdit';
import { getNextDueDate, type MedicationValues } from '../../../utils/treatment/medication/medicationForm';
import { getIntervalDays } from '../../../utils/treatment/medication/schedule';
import { toSchedule } from '../../../utils/treatment/medication/scheduleForm';

interface NextDueFieldProps {
  edit: MedicationEdit;
  values: MedicationValues;
  error: string | undefined;
  onChange(date: LocalDate): void;
}

export function NextDueField({ edit, values, error, onChange }: NextDueFieldProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const today = useToday();
  const dueDate = getNextDueDate(values, edit, today);
  if (!dueDate) return null;
  const { medication, intakes } = edit.log;
  const intervalDays = getIntervalDays(toSchedule(values)) ?? 0;
  const answer = intakes.find(intake => !intake.isExtra && isTakenNear(medication, intake, dueDate, intervalDays));
  return (
    <DateField
      label="Next due date"
      hint={
        answer
          ? `The dose you took on ${formatDate(answer.time.localDate, today)} counts for this date, so it will not be due again then.`
          : 'Each later dose is counted from the last one you record as taken.'
      }
      error={error}
      value={dueDate}
      onChange={onChange}
    />
  );
}
