import { addDays } from '../../../utils/date/localDate';
import type { DateRange, LocalDate } from '../../../utils/date/types';
import type { MedicationIntake } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { bindRange, excludeFutureDated, matchTimedRange } from '../../database/timeColumns';
import { intakeRepository } from './intakeRepository';

/** The stored records of one period or, if `periodId` is null, of the days that no period includes. */
export interface RecordCounts {
  periodId: string | null;
  takenCount: number;
  skippedCount: number;
}

export async function getLastTakenDate(
  executor: SqlExecutor,
  medicationId: string,
  maxDate: LocalDate,
): Promise<LocalDate | null> {
  const row = await executor.queryRow<{ local_date: LocalDate }>(
    `SELECT local_date FROM medication_intake
     WHERE medication_id = ? AND status = 'taken' AND local_date <= ? AND ${excludeFutureDated(executor)}
     ORDER BY local_date DESC LIMIT 1`,
    [medicationId, maxDate],
  );
  return row?.local_date ?? null;
}

export async function listTakenDates(
  executor: SqlExecutor,
  medicationId: string,
  range: DateRange,
): Promise<LocalDate[]> {
  const rows = await executor.queryRows<{ local_date: LocalDate }>(
    `SELECT DISTINCT local_date FROM medication_intake
     WHERE medication_id = ? AND status = 'taken' AND ${matchTimedRange(executor)} ORDER BY local_date`,
    [medicationId, ...bindRange(range)],
  );
  return rows.map(row => row.local_date);
}

export function countRecordsByPeriod(executor: SqlExecutor, medicationId: string): Promise<RecordCounts[]> {
  return executor.queryRows<RecordCounts>(
    `SELECT period.id AS periodId, sum(status = 'taken') AS takenCount, sum(status = 'skipped') AS skippedCount
     FROM medication_intake AS intake LEFT JOIN medication_period AS period ON period.medication_id = intake.medication_id
       AND ifnull(scheduled_date, local_date) BETWEEN start_date AND coalesce(end_date, scheduled_date, local_date)
     WHERE intake.medication_id = ? AND ${excludeFutureDated(executor)} GROUP BY period.id`,
    [medicationId],
  );
}

/** Returns the number of taken doses that count for a day of `range`. */
export async function countTakenDoses(executor: SqlExecutor, medicationId: string, range: DateRange): Promise<number> {
  const row = await executor.queryRow<{ dose_count: number }>(
    `SELECT count(*) AS dose_count FROM medication_intake WHERE medication_id = ? AND status = 'taken'
       AND ifnull(scheduled_date, local_date) BETWEEN ? AND ? AND ${excludeFutureDated(executor)}`,
    [medicationId, range.startDate, range.endDate],
  );
  return row?.dose_count ?? 0;
}

/** Returns the earliest future-dated intake of each medication that has one. */
export function listFutureIntakes(executor: SqlExecutor, today: LocalDate): Promise<MedicationIntake[]> {
  // The unary plus keeps SQLite on the date index. With min(), the bare column comes from the row of the minimum.
  return intakeRepository.selectRecords(
    executor,
    `WHERE id IN (SELECT id FROM (
       SELECT id, min(occurred_at) FROM medication_intake
       WHERE local_date >= ? AND NOT ${excludeFutureDated(executor)} GROUP BY +medication_id))`,
    [addDays(today, -1)],
  );
}
