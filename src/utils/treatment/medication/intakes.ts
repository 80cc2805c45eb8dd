import { getDayDifference } from '../../date/localDate';
import type { LocalDate, RecordTime } from '../../date/types';
import { v5 } from '../../libraries/uuid';
import { createId } from '../../record/createId';
import { getPeriodForDate } from './periods';
import { getIntervalDays } from './schedule';
import type { IntakeStatus, Medication, MedicationIntake, Slot } from './types';

const SLOT_ID_NAMESPACE = 'c1f0a7de-5b0e-4c58-9a53-6f1d2b7e8a41';

/** Every phone derives the same id for the intake of one slot, so that restore treats two of them as one record. */
export function getSlotIntakeId(medicationId: string, slot: Slot): string {
  return v5(`${medicationId} ${getSlotKey(slot)}`, SLOT_ID_NAMESPACE);
}

/** Keys sort in chronological order. */
export function getSlotKey({ date, time }: Slot): string {
  return `${date}T${time}`;
}

export function createIntake(
  medicationId: string,
  slot: Slot | null,
  status: IntakeStatus,
  time: RecordTime,
): MedicationIntake {
  return {
    id: slot ? getSlotIntakeId(medicationId, slot) : createId(),
    time,
    medicationId,
    status,
    slot: slot && { date: slot.date, time: slot.time },
    isExtra: false,
  };
}

/** Returns the date that `intake` counts for, whose period gives it its dose. */
export function getIntakeDate(intake: MedicationIntake): LocalDate {
  return intake.slot?.date ?? intake.time.localDate;
}

/** Returns whether `intake` was taken less than half an interval from `date`: the shorter of its own and `intervalDays`. */
export function isTakenNear(
  medication: Medication,
  intake: MedicationIntake,
  date: LocalDate,
  intervalDays: number,
): boolean {
  if (intake.status !== 'taken') return false;
  const ownIntervalDays = getIntervalDays(getPeriodForDate(medication, getIntakeDate(intake)).schedule);
  const distanceDays = Math.abs(getDayDifference(intake.time.localDate, date));
  return distanceDays < Math.min(intervalDays, ownIntervalDays ?? intervalDays) / 2;
}
