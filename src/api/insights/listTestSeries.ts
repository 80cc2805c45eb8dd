import { groupBy } from '../../utils/collection/groupBy';
import type { DateRange } from '../../utils/date/types';
import type { TestPoint, TestSeries } from '../../utils/insights/types';
import type { SqlExecutor } from '../database/Database';
import { bindRange } from '../database/timeColumns';
import { DAY_NUMBER_COLUMN } from './queryPoints';

type ResultRow = Pick<TestSeries, 'measureId' | 'unit'> & TestPoint;

const RESULT_COLUMNS = `measure_id AS measureId, unit, ${DAY_NUMBER_COLUMN}, qualifier, value`;

function getSeriesKey({ measureId, unit }: ResultRow): string {
  return `${measureId} ${unit}`;
}

function toPoint({ dayNumber, qualifier, value }: ResultRow): TestPoint {
  return { dayNumber, qualifier, value };
}

/** Returns one series per measure and unit that has a result in `range`, for `measureId` or else for every measure. */
export async function listTestSeries(
  executor: SqlExecutor,
  range: DateRange,
  measureId: string | null = null,
): Promise<TestSeries[]> {
  const rows = await executor.queryRows<ResultRow & { measureName: string }>(
    `SELECT ${RESULT_COLUMNS}, name AS measureName FROM test_result CROSS JOIN test_measure ON test_measure.id = measure_id
     WHERE local_date BETWEEN ? AND ? AND measure_id = coalesce(?, measure_id)
     ORDER BY name_key, unit, local_date, test_result.id`,
    [...bindRange(range), measureId],
  );
  if (rows.length === 0) return [];
  const previousRows = await executor.queryRows<ResultRow>(
    `SELECT ${RESULT_COLUMNS} FROM (
       SELECT *, row_number() OVER (PARTITION BY measure_id, unit ORDER BY local_date DESC, id DESC) AS position
       FROM test_result WHERE local_date < ?
     ) WHERE position = 1`,
    [range.startDate],
  );
  const previousPoints = new Map(previousRows.map(row => [getSeriesKey(row), toPoint(row)]));
  return [...groupBy(rows, getSeriesKey)].map(([key, seriesRows]) => ({
    measureId: seriesRows[0].measureId,
    measureName: seriesRows[0].measureName,
    unit: seriesRows[0].unit,
    points: seriesRows.map(toPoint),
    previousPoint: previousPoints.get(key) ?? null,
  }));
}
