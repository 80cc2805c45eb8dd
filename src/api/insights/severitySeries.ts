import type { DateRange } from '../../utils/date/types';
import type { SeriesPoint, SymptomFrequency, SymptomSeries } from '../../utils/insights/types';
import type { SqlExecutor } from '../database/Database';
import { DAY_NUMBER_COLUMN, queryPoints } from './queryPoints';

/** The FROM and WHERE clauses of the symptom-free days that no entry overrides. */
export const EFFECTIVE_SYMPTOM_FREE_DAYS = `FROM symptom_free_day
  WHERE NOT EXISTS (SELECT 1 FROM symptom_entry WHERE local_date = symptom_free_day.local_date)`;

/** Returns every symptom that has ever been logged, with those logged on the most days of `range` first. */
export function listSymptomFrequencies(executor: SqlExecutor, range: DateRange): Promise<SymptomFrequency[]> {
  return executor.queryRows<SymptomFrequency>(
    `SELECT id, name, (SELECT count(DISTINCT local_date) FROM symptom_entry
        WHERE symptom_id = symptom.id AND local_date BETWEEN ? AND ?) AS dayCount
     FROM symptom WHERE EXISTS (SELECT 1 FROM symptom_entry WHERE symptom_id = symptom.id)
     ORDER BY dayCount DESC, name_key`,
    [range.startDate, range.endDate],
  );
}

/** Returns each day's highest severity for each of `symptomIds`, in that order. A symptom-free day is 0 in all. */
export async function listSeveritySeries(
  executor: SqlExecutor,
  { startDate, endDate }: DateRange,
  symptomIds: readonly string[],
): Promise<SymptomSeries[]> {
  const symptoms = await executor.queryRows<{ id: string; name: string }>(
    'SELECT symptom.id, name FROM json_each(?) CROSS JOIN symptom ON symptom.id = value ORDER BY key',
    [JSON.stringify(symptomIds)],
  );
  const listPoints = (symptomId: string | null): Promise<SeriesPoint[]> =>
    queryPoints(
      executor,
      `SELECT ${DAY_NUMBER_COLUMN}, max(severity) AS value FROM symptom_entry
         WHERE symptom_id = ? AND local_date BETWEEN ? AND ? GROUP BY local_date
       UNION ALL SELECT ${DAY_NUMBER_COLUMN}, 0 ${EFFECTIVE_SYMPTOM_FREE_DAYS} AND local_date BETWEEN ? AND ?
       ORDER BY dayNumber`,
      [symptomId, startDate, endDate, startDate, endDate],
    );

  if (symptoms.length === 0) {
    const points = await listPoints(null);
    return points.length > 0 ? [{ id: 'symptom-free', name: 'No symptoms', points }] : [];
  }
  const series: SymptomSeries[] = [];
  for (const { id, name } of symptoms) series.push({ id, name, points: await listPoints(id) });
  return series;
}
