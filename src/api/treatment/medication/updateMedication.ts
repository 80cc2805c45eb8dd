import { getCurrentRecordTime } from '../../../utils/date/recordTime';
import type { Instant, LocalDate } from '../../../utils/date/types';
import { createIntake } from '../../../utils/treatment/medication/intakes';
import { removePeriod, stopPeriods } from '../../../utils/treatment/medication/periods';
import type { Medication, MedicationPeriod, Slot } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { addIntake } from './intakeRepository';
import { deleteMedication, saveMedication } from './medicationRepository';

export interface MedicationStop {
  medication: Medication;
  stopDate: LocalDate;
  reason: string;
  /** The open slots of `stopDate` that will not be taken. */
  skippedSlots: Slot[];
}

export interface PeriodDeletion {
  medication: Medication;
  period: MedicationPeriod;
}

export async function stopMedication(
  transaction: SqlExecutor,
  { medication, stopDate, reason, skippedSlots }: MedicationStop,
  now: Instant,
): Promise<void> {
  const time = getCurrentRecordTime(transaction.clock);
  for (const slot of skippedSlots)
    await addIntake(transaction, createIntake(medication.id, slot, 'skipped', time), now);
  await saveMedication(transaction, stopPeriods(medication, stopDate, reason.trim()), now);
}

/** Deletes `period` and keeps its intakes. With its only period, the whole medication is deleted. */
export function deletePeriod(
  transaction: SqlExecutor,
  { medication, period }: PeriodDeletion,
  now: Instant,
): Promise<void> {
  return medication.periods.length === 1
    ? deleteMedication(transaction, medication.id, now)
    : saveMedication(transaction, removePeriod(medication, period), now);
}
