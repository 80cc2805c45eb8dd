import type { DateRange } from '../../utils/date/types';
import type { SqlExecutor } from './Database';

const DATED_TABLES = [
  'symptom_entry',
  'symptom_free_day',
  'fss_check_in',
  'fatigue_rating',
  'steroid_dose',
  'medication_intake',
  'test_result',
];

// SQLite answers min() or max() with one index seek only when it is alone in its SELECT.
const BOUNDARY_DATES = DATED_TABLES.flatMap(table => [
  `SELECT min(local_date) AS local_date FROM ${table}`,
  `SELECT max(local_date) FROM ${table}`,
]).join(' UNION ALL ');

/** Returns the first and last day on which anything was recorded, or null for an empty journal. Plans do not count. */
export function getJournalRange(executor: SqlExecutor): Promise<DateRange | null> {
  return executor.queryRow<DateRange>(
    `SELECT min(local_date) AS startDate, max(local_date) AS endDate FROM (${BOUNDARY_DATES}) HAVING startDate IS NOT NULL`,
  );
}
