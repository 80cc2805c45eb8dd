import type { DateRange } from '../../utils/date/types';
import type { CalendarDay, HistoryFilter } from '../../utils/history/types';
import type { SqlExecutor } from '../database/Database';
import { listKeySources } from './listKeySources';
import { joinParts, joinWithAnd, sql } from './sqlFragments';

/** Returns the days on which History has a row under `filter`, each with the highest severity among its matches. */
export async function listCalendarDays(
  executor: SqlExecutor,
  filter: HistoryFilter & { range: DateRange },
): Promise<CalendarDay[]> {
  const selects = listKeySources(filter).map(
    ({ tables, dateColumn, severityColumn = 'NULL', conditions }) =>
      sql`SELECT ${dateColumn} AS localDate, ${severityColumn} AS rating FROM ${tables} WHERE ${joinWithAnd(conditions)}`,
  );
  if (selects.length === 0) return [];
  const { text, parameters } = joinParts(selects, ' UNION ALL ');
  return executor.queryRows(
    `SELECT localDate, max(rating) AS highestSeverity FROM (${text}) GROUP BY 1 ORDER BY 1`,
    parameters,
  );
}
