import type { DateRange } from '../../utils/date/types';
import type { SymptomFrequency, SymptomSeries } from '../../utils/insights/types';
import type { SqlExecutor } from '../database/Database';
import { bindRange, excludeFutureDated, matchTimedRange } from '../database/timeColumns';
import { matchOverriddenMark } from '../logging/loggedDays';
import { DAY_NUMBER_COLUMN, queryPoints } from './queryPoints';

/** Returns the FROM and WHERE clauses of the symptom-free days of a range on which no entry has a severity above 0. */
export function selectSymptomFreeDays(executor: SqlExecutor): string {
  return `FROM symptom_free_day WHERE ${matchTimedRange(executor)} AND NOT ${matchOverriddenMark(executor, 'symptom_free_day')}`;
}

function matchLoggedSymptoms(executor: SqlExecutor): string {
  return `EXISTS (SELECT 1 FROM symptom_entry WHERE symptom_id = symptom.id AND ${excludeFutureDated(executor)})`;
}

/** Returns every symptom that has ever been logged, ordered by its days present in `range`, then by severity. */
export function listSymptomFrequencies(executor: SqlExecutor, range: DateRange): Promise<SymptomFrequency[]> {
  return executor.queryRows<SymptomFrequency>(
    `SELECT symptom.id, name, count(DISTINCT local_date) AS dayCount,
       count(DISTINCT local_date) FILTER (WHERE severity > 0) AS presentDayCount
     FROM symptom LEFT JOIN symptom_entry ON symptom_id = symptom.id AND ${matchTimedRange(executor)}
     GROUP BY symptom.id HAVING ${matchLoggedSymptoms(executor)}
     ORDER BY presentDayCount DESC, total(severity) DESC, dayCount DESC, name_key`,
    bindRange(range),
  );
}

/**
 * Returns each day's highest severity for each of `symptomIds`, in that order. A symptom-free day is 0 in all. A symptom
 * that has no entry in the journal, or no point in `range`, has no series.
 */
export async function listSeveritySeries(
  executor: SqlExecutor,
  range: DateRange,
  symptomIds: readonly string[],
): Promise<SymptomSeries[]> {
  const symptoms = await executor.queryRows<{ id: string; name: string }>(
    `SELECT symptom.id, name FROM json_each(?) CROSS JOIN symptom ON symptom.id = value
     WHERE ${matchLoggedSymptoms(executor)} ORDER BY key`,
    [JSON.stringify(symptomIds)],
  );
  const series: SymptomSeries[] = [];
  for (const { id, name } of symptoms) {
    const points = await queryPoints(
      executor,
      `SELECT ${DAY_NUMBER_COLUMN}, max(severity) AS value FROM symptom_entry
         WHERE symptom_id = ? AND ${matchTimedRange(executor)} GROUP BY local_date
       UNION SELECT ${DAY_NUMBER_COLUMN}, 0 ${selectSymptomFreeDays(executor)} ORDER BY dayNumber`,
      [id, ...bindRange(range, 2)],
    );
    if (points.length > 0) series.push({ id, name, points });
  }
  return series;
}
