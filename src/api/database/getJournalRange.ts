import type { DateRange } from '../../utils/date/types';
import type { SqlExecutor } from './Database';
import { RECORD_TABLES } from './tableRegistry';

// SQLite answers min() or max() with one index seek only when it is alone in its SELECT.
const BOUNDARY_DATES = RECORD_TABLES.filter(table => !table.isPlannable)
  .flatMap(({ name, dateColumn }) => [
    `SELECT min(${dateColumn}) AS local_date FROM ${name}`,
    `SELECT max(${dateColumn}) FROM ${name}`,
  ])
  .join(' UNION ALL ');

/** Returns the first and last day on which anything was recorded, or null for an empty journal. Plans do not count. */
export function getJournalRange(executor: SqlExecutor): Promise<DateRange | null> {
  return executor.queryRow<DateRange>(
    `SELECT min(local_date) AS startDate, max(local_date) AS endDate FROM (${BOUNDARY_DATES}) HAVING startDate IS NOT NULL`,
  );
}
