import type { LocalTime, RecordTime } from '../../date/types';
import { createId } from '../../record/createId';
import type { IntakeStatus, Medication, MedicationIntake } from './types';

/** A `DueIntake`, or a medication alone for an unscheduled intake. */
export interface IntakeTarget {
  medication: Medication;
  scheduledTime?: LocalTime;
}

export function createIntake(target: IntakeTarget, status: IntakeStatus, time: RecordTime): MedicationIntake {
  return {
    id: createId(),
    time,
    medicationId: target.medication.id,
    status,
    scheduledTime: target.scheduledTime ?? null,
  };
}
