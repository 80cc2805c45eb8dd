import { groupBy } from '../../../utils/collection/groupBy';
import { clipInterval } from '../../../utils/date/dateRange';
import type { DateRange, Instant } from '../../../utils/date/types';
import { compareByName } from '../../../utils/text/names';
import { findOverlap } from '../../../utils/treatment/findOverlap';
import type { Medication, MedicationPeriod, MedicationSchedule } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { insertRows } from '../../database/insertRows';
import { deleteRows, INCREASE_VERSION, upsertRow } from '../../database/recordRepository';

type PeriodRow = {
  id: string;
  medication_id: string;
  dose: string;
  frequency: string;
  schedule: string | null;
  start_date: string;
  end_date: string | null;
  end_kind: MedicationPeriod['endKind'];
  end_reason: string;
  due_date: string | null;
};

function toPeriodRow(medicationId: string, period: MedicationPeriod): PeriodRow {
  return {
    id: period.id,
    medication_id: medicationId,
    dose: period.dose,
    frequency: period.frequency,
    schedule: period.schedule && JSON.stringify(period.schedule),
    start_date: period.startDate,
    end_date: period.endDate,
    end_kind: period.endKind,
    end_reason: period.endReason,
    due_date: period.dueDate,
  };
}

function fromPeriodRow(row: PeriodRow): MedicationPeriod {
  return {
    id: row.id,
    dose: row.dose,
    frequency: row.frequency,
    schedule: row.schedule === null ? null : (JSON.parse(row.schedule) as MedicationSchedule),
    startDate: row.start_date,
    endDate: row.end_date,
    endKind: row.end_kind,
    endReason: row.end_reason,
    dueDate: row.due_date,
  };
}

/** Returns every medication, or only the one with `id`, in order of name. */
async function selectMedications(executor: SqlExecutor, id: string | null = null): Promise<Medication[]> {
  const rows = await executor.queryRows<PeriodRow & { name: string }>(
    `SELECT period.*, name FROM medication_period AS period JOIN medication ON medication.id = medication_id
     WHERE medication_id = ifnull(?, medication_id) ORDER BY period.start_date, period.id`,
    [id],
  );
  return [...groupBy(rows, row => row.medication_id).values()]
    .map(([first, ...others]): Medication => ({
      id: first.medication_id,
      name: first.name,
      periods: [fromPeriodRow(first), ...others.map(fromPeriodRow)],
    }))
    .sort(compareByName);
}

/** Returns the medications that have a day in `range`, or all, in order of name. Each has all its periods. */
export async function listMedications(executor: SqlExecutor, range?: DateRange): Promise<Medication[]> {
  const medications = await selectMedications(executor);
  return medications.filter(({ periods }) => !range || periods.some(period => clipInterval(period, range)));
}

export async function getMedication(executor: SqlExecutor, id: string): Promise<Medication | null> {
  return (await selectMedications(executor, id))[0] ?? null;
}

/** Stores `medication` with exactly its periods. An unchanged period keeps its `updated_at`, which restore compares. */
export async function saveMedication(transaction: SqlExecutor, medication: Medication, now: Instant): Promise<void> {
  const { id, name, periods } = medication;
  const overlap = findOverlap(periods);
  if (overlap) throw new Error(`periods must not overlap, received ${overlap[0].id} and ${overlap[1].id}`);
  const storedPeriods = (await getMedication(transaction, id))?.periods ?? [];
  // Unlike upsertRow, this keeps a tombstone: a migrated medication shares its id with a period that may be deleted.
  await insertRows(
    transaction,
    'medication',
    [{ id, updated_at: now, name, start_date: periods[0].startDate }],
    `ON CONFLICT (id) DO UPDATE SET name = excluded.name, start_date = excluded.start_date,
       ${INCREASE_VERSION}`,
  );
  const storedRows = new Set(storedPeriods.map(period => JSON.stringify(toPeriodRow(id, period))));
  for (const row of periods.map(period => toPeriodRow(id, period))) {
    if (!storedRows.has(JSON.stringify(row))) await upsertRow(transaction, 'medication_period', row, now);
  }
  for (const stored of storedPeriods) {
    if (periods.some(period => period.id === stored.id)) continue;
    await deleteRows(transaction, 'medication_period', 'id = ?', [stored.id], now);
  }
}

/** Deletes the medication with its periods and intakes. */
export async function deleteMedication(transaction: SqlExecutor, id: string, now: Instant): Promise<void> {
  await deleteRows(transaction, 'medication_intake', 'medication_id = ?', [id], now);
  await deleteRows(transaction, 'medication_period', 'medication_id = ?', [id], now);
  await deleteRows(transaction, 'medication', 'id = ?', [id], now);
}
