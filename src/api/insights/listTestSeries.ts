import { groupBy } from '../../utils/collection/groupBy';
import type { DateRange } from '../../utils/date/types';
import type { SeriesPoint, TestSeries } from '../../utils/insights/types';
import type { SqlExecutor } from '../database/Database';
import { DAY_NUMBER_COLUMN } from './queryPoints';

/** Returns one series per measure and unit that has a result in `range`, for `measureId` or else for every measure. */
export async function listTestSeries(
  executor: SqlExecutor,
  range: DateRange,
  measureId: string | null = null,
): Promise<TestSeries[]> {
  const rows = await executor.queryRows<Omit<TestSeries, 'points'> & SeriesPoint>(
    `SELECT measure_id AS measureId, name AS measureName, unit, ${DAY_NUMBER_COLUMN}, value
     FROM test_result CROSS JOIN test_measure ON test_measure.id = measure_id
     WHERE local_date BETWEEN ? AND ? AND measure_id = coalesce(?, measure_id)
     ORDER BY name_key, unit, local_date, test_result.id`,
    [range.startDate, range.endDate, measureId],
  );
  return [...groupBy(rows, row => `${row.measureId} ${row.unit}`).values()].map(seriesRows => {
    const { dayNumber, value, ...series } = seriesRows[0];
    return { ...series, points: seriesRows.map(row => ({ dayNumber: row.dayNumber, value: row.value })) };
  });
}
