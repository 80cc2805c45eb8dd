import type { DateRange, LocalDate } from '../../../utils/date/types';
import type { SqlExecutor } from '../../database/Database';
import { excludeFutureDated } from '../../database/timeColumns';

export interface DaySeverity {
  date: LocalDate;
  /** The day's highest: 0 for a symptom-free day, and null for a day log without ratings. */
  severity: number | null;
}

const SEVERITIES_BY_TABLE = { symptom_entry: 'severity', symptom_free_day: '0', day_log: 'NULL' };

/** Returns the logged days of `range`, oldest first. */
export function listDaySeverities(executor: SqlExecutor, range: DateRange): Promise<DaySeverity[]> {
  const condition = `local_date BETWEEN ? AND ? AND ${excludeFutureDated(executor)}`;
  const selects = Object.entries(SEVERITIES_BY_TABLE).map(
    ([table, severity]) => `SELECT local_date, ${severity} AS severity FROM ${table} WHERE ${condition}`,
  );
  return executor.queryRows<DaySeverity>(
    `SELECT local_date AS date, max(severity) AS severity FROM (${selects.join(' UNION ALL ')})
     GROUP BY local_date ORDER BY local_date`,
    selects.flatMap(() => [range.startDate, range.endDate]),
  );
}
