import type { DateRange, LocalDate } from '../../../utils/date/types';
import type { SqlExecutor } from '../../database/Database';
import { bindRange, matchTimedRange } from '../../database/timeColumns';
import { LOGGED_DAY_TABLES } from '../loggedDays';

export interface DaySeverity {
  date: LocalDate;
  /** The day's highest: 0 for a symptom-free day, and null for a day log without ratings. */
  severity: number | null;
}

/** Returns the logged days of `range`, oldest first. */
export function listDaySeverities(executor: SqlExecutor, range: DateRange): Promise<DaySeverity[]> {
  const condition = matchTimedRange(executor);
  const selects = LOGGED_DAY_TABLES.map(
    ({ name, severityExpression }) =>
      `SELECT local_date, max(${severityExpression}) AS severity FROM ${name} WHERE ${condition} GROUP BY 1`,
  );
  return executor.queryRows<DaySeverity>(
    `SELECT local_date AS date, max(severity) AS severity FROM (${selects.join(' UNION ALL ')})
     GROUP BY local_date ORDER BY local_date`,
    bindRange(range, selects.length),
  );
}
