import type { Instant, LocalDate, LocalTime } from '../../../utils/date/types';
import type { RecordSource } from '../../../utils/record/types';
import type { DoseChanges, DoseRegimen, SlotAnswer, SteroidDose } from '../../../utils/treatment/dose/types';
import type { SqlExecutor } from '../../database/Database';
import { createRecordRepository } from '../../database/recordRepository';
import {
  excludeFutureDated,
  fromTimeColumns,
  NEWEST_FIRST,
  OLDEST_FIRST,
  type TimeColumns,
  toTimeColumns,
} from '../../database/timeColumns';
import type { SqlValue } from '../../platform/SqlDatabase';

type RegimenColumns = { drug: string; dose_mg: number; alternate_dose_mg: number | null };

type DoseRow = TimeColumns &
  RegimenColumns & {
    id: string;
    confirmed_from_previous: number;
    source: RecordSource;
    confirmed_until_date: LocalDate | null;
    is_single_day: number;
    is_continuation_unknown: number;
    slot_time: LocalTime | null;
    slot_status: SlotAnswer['status'] | null;
    acknowledged_step_key: string | null;
    acknowledged_plan_version: number | null;
  };

/** The result columns that form a `DoseRegimen`. */
export const REGIMEN_FIELDS = 'drug, dose_mg AS doseMg, alternate_dose_mg AS alternateDoseMg';

export function toRegimenColumns({ drug, doseMg, alternateDoseMg }: DoseRegimen): RegimenColumns {
  return { drug, dose_mg: doseMg, alternate_dose_mg: alternateDoseMg };
}

export const doseRepository = createRecordRepository<SteroidDose, DoseRow>({
  table: 'steroid_dose',
  toRow: dose => ({
    id: dose.id,
    ...toTimeColumns(dose.time),
    ...toRegimenColumns(dose),
    confirmed_from_previous: Number(dose.confirmedFromPrevious),
    source: dose.source,
    confirmed_until_date: dose.confirmedUntilDate,
    is_single_day: Number(dose.isSingleDay),
    is_continuation_unknown: Number(dose.isContinuationUnknown),
    slot_time: dose.slot?.time ?? null,
    slot_status: dose.slot?.status ?? null,
    acknowledged_step_key: dose.acknowledgedStepKey,
    acknowledged_plan_version: dose.acknowledgedPlanVersion,
  }),
  fromRow: row => ({
    id: row.id,
    time: fromTimeColumns(row),
    drug: row.drug,
    doseMg: row.dose_mg,
    alternateDoseMg: row.alternate_dose_mg,
    confirmedFromPrevious: row.confirmed_from_previous === 1,
    source: row.source,
    confirmedUntilDate: row.confirmed_until_date,
    isSingleDay: row.is_single_day === 1,
    isContinuationUnknown: row.is_continuation_unknown === 1,
    slot: row.slot_time && row.slot_status ? { time: row.slot_time, status: row.slot_status } : null,
    acknowledgedStepKey: row.acknowledged_step_key,
    acknowledgedPlanVersion: row.acknowledged_plan_version,
  }),
});

/** Returns the doses that match the SQL `condition` and are not future-dated, oldest first. */
export function listDoses(
  executor: SqlExecutor,
  condition: string,
  parameters: readonly SqlValue[],
): Promise<SteroidDose[]> {
  const clauses = `WHERE ${condition} AND ${excludeFutureDated(executor)} ORDER BY ${OLDEST_FIRST}`;
  return doseRepository.selectRecords(executor, clauses, parameters);
}

/** Returns a subquery for the date of the latest regular dose that matches the SQL `condition`. */
export function selectLatestRegularDate(executor: SqlExecutor, condition: string): string {
  return `(SELECT local_date FROM steroid_dose
    WHERE ${condition} AND NOT is_single_day AND ${excludeFutureDated(executor)} ORDER BY ${NEWEST_FIRST} LIMIT 1)`;
}

/** Stores `changes`, and returns the changes that undo them. */
export async function saveDoseChanges(
  transaction: SqlExecutor,
  { savedDoses, deletedIds }: DoseChanges,
  now: Instant,
): Promise<DoseChanges> {
  const savedIds = savedDoses.map(dose => dose.id);
  const originals = await doseRepository.selectRecords(transaction, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify([...savedIds, ...deletedIds]),
  ]);
  for (const id of deletedIds) await doseRepository.deleteById(transaction, id, now);
  for (const dose of savedDoses) await doseRepository.saveRecord(transaction, dose, now);
  const originalIds = new Set(originals.map(dose => dose.id));
  return { savedDoses: originals, deletedIds: savedIds.filter(id => !originalIds.has(id)) };
}
