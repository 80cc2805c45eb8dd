import { groupBy } from '../../../utils/collection/groupBy';
import { clipInterval } from '../../../utils/date/dateRange';
import { addDays } from '../../../utils/date/localDate';
import { DAYS_PER_WEEK } from '../../../utils/date/recurrence';
import type { DateRange, LocalDate } from '../../../utils/date/types';
import { getIntervalDays } from '../../../utils/treatment/medication/schedule';
import type { Medication, MedicationLog } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { excludeFutureDated, OLDEST_FIRST } from '../../database/timeColumns';
import { intakeRepository, type IntakeRow } from './intakeRepository';
import { listMedications } from './medicationRepository';

/** Returns the dates of the intakes that can answer the slots of `range`. */
function getIntakeWindow({ periods }: Medication, range: DateRange): DateRange {
  // Later periods count too, because the upcoming slots of a log follow from the same intakes.
  const schedules = periods
    .filter(period => period.startDate > range.endDate || clipInterval(period, range))
    .map(period => period.schedule);
  const marginDays = Math.max(1, ...schedules.map(schedule => getIntervalDays(schedule) ?? 0));
  return {
    startDate: addDays(range.startDate, -Math.min(marginDays, DAYS_PER_WEEK)),
    endDate: addDays(range.endDate, marginDays),
  };
}

/**
 * Returns each of `medications` with the intakes that decide its slots in `range`. They go back to the last dose before
 * it whatever the schedule, because the form predicts every-N-weeks slots for a period that is not stored yet.
 */
export async function loadMedicationLogs(
  executor: SqlExecutor,
  medications: readonly Medication[],
  range: DateRange,
): Promise<MedicationLog[]> {
  if (medications.length === 0) return [];
  const isCounted = excludeFutureDated(executor);
  const rows = await executor.queryRows<IntakeRow>(
    `WITH intake_window (window_id, start_date, end_date) AS (VALUES ${medications.map(() => '(?, ?, ?)').join(', ')})
     SELECT intake.* FROM intake_window CROSS JOIN medication_intake AS intake
     WHERE medication_id = window_id AND status IN ('taken', 'skipped') AND local_date <= end_date
       AND local_date >= (
         SELECT ifnull(max(local_date), '') FROM medication_intake
         WHERE medication_id = window_id AND status = 'taken' AND local_date <= start_date
           AND NOT is_extra AND ${isCounted}
       ) AND ${isCounted} ORDER BY ${OLDEST_FIRST}`,
    medications.flatMap(medication => {
      const { startDate, endDate } = getIntakeWindow(medication, range);
      return [medication.id, startDate, endDate];
    }),
  );
  const intakesById = groupBy(rows.map(intakeRepository.fromRow), intake => intake.medicationId);
  return medications.map(medication => ({ medication, intakes: intakesById.get(medication.id) ?? [] }));
}

export async function loadMedicationLog(
  executor: SqlExecutor,
  medication: Medication,
  range: DateRange,
): Promise<MedicationLog> {
  const logs = await loadMedicationLogs(executor, [medication], range);
  return { medication, intakes: logs.flatMap(log => log.intakes) };
}

/** Returns every medication, stopped ones included, with the intakes that decide its slots from yesterday on. */
export async function loadCurrentLogs(executor: SqlExecutor, today: LocalDate): Promise<MedicationLog[]> {
  const range = { startDate: addDays(today, -1), endDate: addDays(today, 1) };
  return loadMedicationLogs(executor, await listMedications(executor), range);
}
