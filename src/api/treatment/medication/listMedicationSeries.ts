import { addDays } from '../../../utils/date/localDate';
import type { LocalDate } from '../../../utils/date/types';
import { compareByName } from '../../../utils/text/names';
import type { IntakeStatus, MedicationSeries } from '../../../utils/treatment/medication/types';
import type { SqlExecutor } from '../../database/Database';
import { OLDEST_FIRST } from '../../database/timeColumns';
import { intakeRepository } from './intakeRepository';
import { medicationRepository } from './medicationRepository';

/** The subquery is one index lookup per medication row, however many intakes it has. */
function selectLastDate(status: IntakeStatus): string {
  return `max((SELECT max(local_date) FROM medication_intake WHERE medication_id = medication.id AND status = '${status}'))`;
}

/** Returns every medication, stopped ones included, in order of name. */
export async function listMedicationSeries(executor: SqlExecutor, today: LocalDate): Promise<MedicationSeries[]> {
  const medications = await medicationRepository.selectRecords(executor, 'ORDER BY start_date, id');
  const intakes = await intakeRepository.selectRecords(executor, `WHERE local_date >= ? ORDER BY ${OLDEST_FIRST}`, [
    addDays(today, -1),
  ]);
  const summaries = await executor.queryRows<Pick<MedicationSeries, 'id' | 'lastTakenDate' | 'lastSkippedDate'>>(
    `SELECT series_id AS id, ${selectLastDate('taken')} AS lastTakenDate, ${selectLastDate('skipped')} AS lastSkippedDate
     FROM medication GROUP BY series_id`,
  );
  return summaries
    .flatMap((summary): MedicationSeries[] => {
      const [firstRow, ...laterRows] = medications.filter(row => row.seriesId === summary.id);
      if (!firstRow) return [];
      const rows: MedicationSeries['rows'] = [firstRow, ...laterRows];
      const recentIntakes = intakes.filter(intake => rows.some(row => row.id === intake.medicationId));
      return [{ ...summary, name: firstRow.name, rows, recentIntakes }];
    })
    .sort(compareByName);
}
