import { MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import type { LocalDate, RecordTime } from '../../../utils/date/types';
import type { TimedRecord } from '../../../utils/record/types';
import { upsertDoses } from '../../../utils/treatment/dose/doseChanges';
import { createDoseFormValues, type DoseFormValues, toDoseFormValues } from '../../../utils/treatment/dose/doseForm';
import { getSteroidDay } from '../../../utils/treatment/dose/steroidDay';
import type { SteroidRecords } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { doseRepository } from './doseRepository';
import { loadSteroidRecords } from './loadSteroidRecords';

export interface DoseFormRequest {
  doseId?: string;
  /** The time of a new record. */
  time: RecordTime;
  drug?: string;
}

export async function loadDoseFormValues(
  executor: SqlExecutor,
  { doseId, time, drug }: DoseFormRequest,
): Promise<DoseFormValues> {
  if (doseId === undefined) {
    const records = await loadSteroidRecords(executor, { startDate: time.localDate, endDate: time.localDate });
    return createDoseFormValues(time, getSteroidDay(records, time.localDate), drug);
  }
  const dose = await doseRepository.getById(executor, doseId);
  if (!dose) throw new Error(`doseId must be the id of a stored dose, received ${doseId}`);
  return toDoseFormValues(dose);
}

/** Returns the records from the day of `edit` to the next change of dose, with the stored version of `edit` itself. */
export async function loadRecordsForEdit(executor: SqlExecutor, { id, time }: TimedRecord): Promise<SteroidRecords> {
  const original = await doseRepository.getById(executor, id);
  const nextChange = await executor.queryRow<{ localDate: LocalDate }>(
    `SELECT local_date AS localDate FROM steroid_dose
    WHERE local_date > ? AND id <> ? AND NOT confirmed_from_previous AND NOT is_single_day ORDER BY local_date LIMIT 1`,
    [time.localDate, id],
  );
  const startDate = original && original.time.localDate < time.localDate ? original.time.localDate : time.localDate;
  const records = await loadSteroidRecords(executor, { startDate, endDate: nextChange?.localDate ?? MAX_LOCAL_DATE });
  return original ? upsertDoses(records, [original]) : records;
}
