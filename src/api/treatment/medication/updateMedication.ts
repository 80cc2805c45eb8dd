import { MAX_LOCAL_DATE, MIN_LOCAL_DATE } from '../../../utils/date/localDate';
import type { Instant, LocalDate } from '../../../utils/date/types';
import {
  findReplacedRow,
  removeSeriesRow,
  stopSeriesRows,
  upsertSeriesRow,
} from '../../../utils/treatment/medication/seriesRows';
import type { Medication, MedicationIntake } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { deleteRows } from '../../database/recordRepository';
import { intakeRepository, IS_INTAKE_OF_SERIES } from './intakeRepository';
import { medicationRepository } from './medicationRepository';

export interface MedicationStop {
  seriesId: string;
  stopDate: LocalDate;
  /** Closes what is still due on `stopDate`. */
  skippedIntakes: MedicationIntake[];
}

function listSeriesRows(executor: SqlExecutor, seriesId: string): Promise<Medication[]> {
  return medicationRepository.selectRecords(executor, 'WHERE series_id = ? ORDER BY start_date, id', [seriesId]);
}

/** Points each intake of the series at the row that `getRowForDate` returns for its date. */
async function reassignIntakes(transaction: SqlExecutor, rows: readonly Medication[], now: Instant): Promise<void> {
  for (const [index, { id, seriesId, startDate }] of rows.entries()) {
    await transaction.execute(
      `UPDATE medication_intake SET medication_id = ?, updated_at = max(?, updated_at + 1)
       WHERE ${IS_INTAKE_OF_SERIES} AND medication_id <> ? AND local_date >= ? AND local_date < ?`,
      [id, now, seriesId, id, index === 0 ? MIN_LOCAL_DATE : startDate, rows[index + 1]?.startDate ?? MAX_LOCAL_DATE],
    );
  }
}

/** Replaces `storedRows` with `rows`. An unchanged row keeps its `updated_at`, which restore compares. */
async function replaceSeriesRows(
  transaction: SqlExecutor,
  storedRows: readonly Medication[],
  rows: readonly Medication[],
  now: Instant,
): Promise<void> {
  const serializeRow = (row: Medication): string => JSON.stringify(medicationRepository.toRow(row));
  const serializedStoredRows = new Set(storedRows.map(serializeRow));
  for (const row of rows) {
    if (!serializedStoredRows.has(serializeRow(row))) await medicationRepository.saveRecord(transaction, row, now);
  }
  await reassignIntakes(transaction, rows, now);
  for (const { id } of storedRows) {
    if (!rows.some(row => row.id === id)) await medicationRepository.deleteById(transaction, id, now);
  }
}

/** Stores a new medication, an edited row, or the next row of a series. */
export async function saveMedication(transaction: SqlExecutor, medication: Medication, now: Instant): Promise<void> {
  const storedRows = await listSeriesRows(transaction, medication.seriesId);
  await replaceSeriesRows(transaction, storedRows, upsertSeriesRow(storedRows, medication), now);
}

export async function stopMedication(
  transaction: SqlExecutor,
  { seriesId, stopDate, skippedIntakes }: MedicationStop,
  now: Instant,
): Promise<void> {
  const storedRows = await listSeriesRows(transaction, seriesId);
  await intakeRepository.insertRecords(transaction, skippedIntakes, now);
  await replaceSeriesRows(transaction, storedRows, stopSeriesRows(storedRows, stopDate), now);
}

/** Deletes one row. Its intakes move to the row that it replaced, or are deleted if there is none. */
export async function deleteMedicationRow(
  transaction: SqlExecutor,
  { id, seriesId }: Pick<Medication, 'id' | 'seriesId'>,
  now: Instant,
): Promise<void> {
  const storedRows = await listSeriesRows(transaction, seriesId);
  if (!findReplacedRow(storedRows, id)) {
    await deleteRows(transaction, intakeRepository.table, 'medication_id = ?', [id], now);
  }
  await replaceSeriesRows(transaction, storedRows, removeSeriesRow(storedRows, id), now);
}

export async function deleteMedicationSeries(transaction: SqlExecutor, seriesId: string, now: Instant): Promise<void> {
  await deleteRows(transaction, intakeRepository.table, IS_INTAKE_OF_SERIES, [seriesId], now);
  await deleteRows(transaction, medicationRepository.table, 'series_id = ?', [seriesId], now);
}
