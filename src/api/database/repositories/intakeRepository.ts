import type { IntakeStatus, MedicationIntake } from '../../../utils/medication/types';
import { createRecordRepository } from '../recordRepository';
import { fromTimeColumns, toTimeColumns, type TimeColumns } from '../timeColumns';

type IntakeRow = TimeColumns & {
  id: string;
  medication_id: string;
  status: IntakeStatus;
  scheduled_time: string | null;
};

export const intakeRepository = createRecordRepository<MedicationIntake, IntakeRow>({
  table: 'medication_intake',
  toRow: ({ id, time, medicationId, status, scheduledTime }) => ({
    id,
    ...toTimeColumns(time),
    medication_id: medicationId,
    status,
    scheduled_time: scheduledTime,
  }),
  fromRow: row => ({
    id: row.id,
    time: fromTimeColumns(row),
    medicationId: row.medication_id,
    status: row.status,
    scheduledTime: row.scheduled_time,
  }),
});
