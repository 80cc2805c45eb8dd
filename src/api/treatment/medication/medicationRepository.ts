import type { DateRange } from '../../../utils/date/types';
import type { Medication, MedicationSchedule } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { createRecordRepository } from '../../database/recordRepository';

type MedicationRow = {
  id: string;
  series_id: string;
  name: string;
  dose: string;
  frequency: string;
  schedule: string | null;
  start_date: string;
  stop_date: string | null;
};

export const medicationRepository = createRecordRepository<Medication, MedicationRow>({
  table: 'medication',
  toRow: ({ id, seriesId, name, dose, frequency, schedule, startDate, stopDate }) => ({
    id,
    series_id: seriesId,
    name,
    dose,
    frequency,
    schedule: schedule && JSON.stringify(schedule),
    start_date: startDate,
    stop_date: stopDate,
  }),
  fromRow: row => ({
    id: row.id,
    seriesId: row.series_id,
    name: row.name,
    dose: row.dose,
    frequency: row.frequency,
    schedule: row.schedule === null ? null : (JSON.parse(row.schedule) as MedicationSchedule),
    startDate: row.start_date,
    stopDate: row.stop_date,
  }),
});

/** Returns the medication rows that overlap `range`, ordered by name and then by start date. */
export function listMedications(executor: SqlExecutor, { startDate, endDate }: DateRange): Promise<Medication[]> {
  return medicationRepository.selectRecords(
    executor,
    'WHERE start_date <= ? AND (stop_date IS NULL OR stop_date >= ?) ORDER BY name COLLATE NOCASE, start_date, id',
    [endDate, startDate],
  );
}
