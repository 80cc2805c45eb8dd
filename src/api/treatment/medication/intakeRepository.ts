import type { DateRange } from '../../../utils/date/types';
import type { IntakeCounts, IntakeStatus, MedicationIntake } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { createRecordRepository } from '../../database/recordRepository';
import { fromTimeColumns, type TimeColumns, toTimeColumns } from '../../database/timeColumns';

type IntakeRow = TimeColumns & {
  id: string;
  medication_id: string;
  status: IntakeStatus;
  scheduled_time: string | null;
};

/** An SQL condition whose parameter is a series id. */
export const IS_INTAKE_OF_SERIES = 'medication_id IN (SELECT id FROM medication WHERE series_id = ?)';

export const intakeRepository = createRecordRepository<MedicationIntake, IntakeRow>({
  table: 'medication_intake',
  toRow: ({ id, time, medicationId, status, scheduledTime }) => ({
    id,
    ...toTimeColumns(time),
    medication_id: medicationId,
    status,
    scheduled_time: scheduledTime,
  }),
  fromRow: row => ({
    id: row.id,
    time: fromTimeColumns(row),
    medicationId: row.medication_id,
    status: row.status,
    scheduledTime: row.scheduled_time,
  }),
});

function selectCounts(executor: SqlExecutor, condition: string, parameters: string[]): Promise<IntakeCounts[]> {
  return executor.queryRows<IntakeCounts>(
    `SELECT medication_id AS medicationId, sum(status = 'taken') AS takenCount, sum(status = 'skipped') AS skippedCount
     FROM medication_intake WHERE ${condition} GROUP BY medication_id`,
    parameters,
  );
}

/** Returns the counts of each medication row that has an intake in `range`. */
export function countIntakes(executor: SqlExecutor, range: DateRange): Promise<IntakeCounts[]> {
  return selectCounts(executor, 'local_date BETWEEN ? AND ?', [range.startDate, range.endDate]);
}

/** Returns the counts of each row of the series `seriesId` that has an intake. */
export function countSeriesIntakes(executor: SqlExecutor, seriesId: string): Promise<IntakeCounts[]> {
  return selectCounts(executor, IS_INTAKE_OF_SERIES, [seriesId]);
}
