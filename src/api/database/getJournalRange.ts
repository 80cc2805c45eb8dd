import type { DateRange } from '../../utils/date/types';
import type { SqlExecutor } from './Database';
import { RECORD_TABLES } from './tableRegistry';
import { excludeFutureDated, excludeFutureLocalDates } from './timeColumns';

/**
 * Returns the first and last day on which anything was recorded, or null for an empty journal. Plans and future-dated
 * records do not count.
 */
export function getJournalRange(executor: SqlExecutor): Promise<DateRange | null> {
  const boundaryDates = RECORD_TABLES.filter(table => !table.isPlannable).flatMap(({ name, dateColumn, timing }) => {
    const rows = `FROM ${name} WHERE ${timing === 'timed' ? excludeFutureDated(executor) : excludeFutureLocalDates(executor, dateColumn)}`;
    // SQLite answers min() or max() from the end of an index only when it is alone in its SELECT.
    return [`SELECT min(${dateColumn}) AS local_date ${rows}`, `SELECT max(${dateColumn}) ${rows}`];
  });
  return executor.queryRow<DateRange>(
    `SELECT min(local_date) AS startDate, max(local_date) AS endDate FROM (${boundaryDates.join(' UNION ALL ')})
     HAVING startDate IS NOT NULL`,
  );
}
