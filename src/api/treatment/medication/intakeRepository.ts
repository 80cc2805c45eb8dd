import type { Instant } from '../../../utils/date/types';
import { createId } from '../../../utils/record/createId';
import { getSlotIntakeId, getSlotKey } from '../../../utils/treatment/medication/intakes';
import type { IntakeStatus, MedicationIntake } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { createRecordRepository } from '../../database/recordRepository';
import { excludeFutureDated, fromTimeColumns, type TimeColumns, toTimeColumns } from '../../database/timeColumns';

export type IntakeRow = TimeColumns & {
  id: string;
  medication_id: string;
  status: IntakeStatus;
  scheduled_date: string | null;
  scheduled_time: string | null;
  is_extra: number;
};

export const intakeRepository = createRecordRepository<MedicationIntake, IntakeRow>({
  table: 'medication_intake',
  toRow: ({ id, time, medicationId, status, slot, isExtra }) => ({
    id,
    ...toTimeColumns(time),
    medication_id: medicationId,
    status,
    scheduled_date: slot?.date ?? null,
    scheduled_time: slot?.time ?? null,
    is_extra: isExtra ? 1 : 0,
  }),
  fromRow: row => ({
    id: row.id,
    time: fromTimeColumns(row),
    medicationId: row.medication_id,
    status: row.status,
    slot: row.scheduled_date && row.scheduled_time ? { date: row.scheduled_date, time: row.scheduled_time } : null,
    isExtra: row.is_extra === 1,
  }),
});

/** Selects `column` of the period that `getPeriodForDate` gives the intake row `alias`. */
export function selectFromIntakePeriod(column: string, alias = 'medication_intake'): string {
  const select = `SELECT period.${column} FROM medication_period AS period WHERE period.medication_id = ${alias}.medication_id`;
  return `ifnull(
    (${select} AND period.start_date <= ifnull(${alias}.scheduled_date, ${alias}.local_date) ORDER BY period.start_date DESC LIMIT 1),
    (${select} ORDER BY period.start_date LIMIT 1))`;
}

/** Throws if another intake holds the slot of `intake`. A future-dated one counts for nothing, and gives the slot up. */
async function claimSlot(
  transaction: SqlExecutor,
  { id, medicationId, slot }: MedicationIntake,
  now: Instant,
): Promise<void> {
  if (!slot) return;
  const conflictCondition = 'medication_id = ? AND scheduled_date = ? AND scheduled_time = ? AND id <> ?';
  const parameters = [medicationId, slot.date, slot.time, id];
  const conflictingIntake = await transaction.queryRow<{ id: string }>(
    `SELECT id FROM medication_intake WHERE ${conflictCondition} AND ${excludeFutureDated(transaction)}`,
    parameters,
  );
  if (conflictingIntake)
    throw new Error(`slot ${getSlotKey(slot)} must be open, but intake ${conflictingIntake.id} answers it`);
  await transaction.execute(
    `UPDATE medication_intake SET scheduled_date = NULL, updated_at = max(?, updated_at + 1) WHERE ${conflictCondition}`,
    [now, ...parameters],
  );
}

/** Stores a new intake, and never overwrites one. Returns its id. */
export async function addIntake(transaction: SqlExecutor, intake: MedicationIntake, now: Instant): Promise<string> {
  const record = (await intakeRepository.getById(transaction, intake.id)) ? { ...intake, id: createId() } : intake;
  await claimSlot(transaction, record, now);
  await intakeRepository.saveRecord(transaction, record, now);
  return record.id;
}

/** Stores an edit and returns the id. One that derives from a slot stays with it, since another phone can use it. */
export async function updateIntake(transaction: SqlExecutor, intake: MedicationIntake, now: Instant): Promise<string> {
  const storedSlot = (await intakeRepository.getById(transaction, intake.id))?.slot;
  const id = intake.slot ? getSlotIntakeId(intake.medicationId, intake.slot) : createId();
  if (id !== intake.id && storedSlot && getSlotIntakeId(intake.medicationId, storedSlot) === intake.id) {
    await intakeRepository.deleteById(transaction, intake.id, now);
    return addIntake(transaction, { ...intake, id }, now);
  }
  await claimSlot(transaction, intake, now);
  await intakeRepository.saveRecord(transaction, intake, now);
  return intake.id;
}

/** Leaves each slot to one intake, the first taken or else the first skipped. The others become extra doses. */
export async function deduplicateSlotAnswers(transaction: SqlExecutor): Promise<void> {
  await transaction.execute(
    `UPDATE main.medication_intake SET scheduled_date = NULL, is_extra = 1 WHERE id IN (
       SELECT id FROM (
         SELECT id, row_number() OVER (
           PARTITION BY medication_id, scheduled_date, scheduled_time ORDER BY status DESC, occurred_at, id) AS slot_rank
         FROM main.medication_intake WHERE scheduled_date IS NOT NULL
       ) WHERE slot_rank > 1)`,
  );
}
