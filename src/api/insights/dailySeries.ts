import type { DateRange } from '../../utils/date/types';
import type { Day, SeriesPoint, SparseSeries } from '../../utils/insights/types';
import { getFssMean } from '../../utils/logging/scales/fss';
import type { SqlExecutor } from '../database/Database';
import { bindRange, excludeFutureDated, matchTimedRange, NEWEST_FIRST, OLDEST_FIRST } from '../database/timeColumns';
import { LOGGED_DAY_TABLES } from '../logging/loggedDays';
import { DAY_NUMBER_COLUMN, queryPoints } from './queryPoints';

/** Returns the days with an entry, a day log or a symptom-free mark. */
export function listLoggedDays(executor: SqlExecutor, range: DateRange): Promise<Day[]> {
  const dates = LOGGED_DAY_TABLES.map(
    ({ name }) => `SELECT DISTINCT local_date FROM ${name} WHERE ${matchTimedRange(executor)}`,
  );
  return queryPoints(
    executor,
    `SELECT ${DAY_NUMBER_COLUMN}, 0 AS value FROM (${dates.join(' UNION ')} ORDER BY local_date)`,
    bindRange(range, dates.length),
  );
}

/** Returns the mean of each check-in. */
export async function loadFssSeries(executor: SqlExecutor, range: DateRange): Promise<SparseSeries> {
  const totals = `SELECT ${DAY_NUMBER_COLUMN}, total AS value FROM fss_check_in`;
  const toMean = ({ dayNumber, value }: SeriesPoint): SeriesPoint => ({ dayNumber, value: getFssMean(value) });
  const points = await queryPoints(
    executor,
    `${totals} WHERE ${matchTimedRange(executor)} ORDER BY ${OLDEST_FIRST}`,
    bindRange(range),
  );
  const previousPoint = await executor.queryRow<SeriesPoint>(
    `${totals} WHERE local_date < ? AND ${excludeFutureDated(executor)} ORDER BY ${NEWEST_FIRST} LIMIT 1`,
    [range.startDate],
  );
  return { points: points.map(toMean), previousPoint: previousPoint && toMean(previousPoint) };
}

function listDailyMaxima(
  executor: SqlExecutor,
  range: DateRange,
  table: string,
  column: string,
): Promise<SeriesPoint[]> {
  return queryPoints(
    executor,
    `SELECT ${DAY_NUMBER_COLUMN}, max(${column}) AS value FROM ${table}
     WHERE ${column} IS NOT NULL AND ${matchTimedRange(executor)} GROUP BY local_date ORDER BY local_date`,
    bindRange(range),
  );
}

/** Returns each day's highest grade. */
export function listMmrcPoints(executor: SqlExecutor, range: DateRange): Promise<SeriesPoint[]> {
  return listDailyMaxima(executor, range, 'symptom_entry', 'mmrc');
}

/** Returns each day's highest rating. */
export function listFatigueRatingPoints(executor: SqlExecutor, range: DateRange): Promise<SeriesPoint[]> {
  return listDailyMaxima(executor, range, 'fatigue_rating', 'rating');
}

/** Returns each day's last rating, because all records of a day rate the same night. */
export function listSleepPoints(executor: SqlExecutor, range: DateRange): Promise<SeriesPoint[]> {
  const ratings = ['symptom_entry', 'day_log'].map(
    table => `SELECT local_date, occurred_at, sleep_quality FROM ${table}
      WHERE sleep_quality IS NOT NULL AND ${matchTimedRange(executor)}`,
  );
  // SQLite takes a bare column from the row that has the max().
  return queryPoints(
    executor,
    `SELECT ${DAY_NUMBER_COLUMN}, sleep_quality AS value FROM (
       SELECT local_date, sleep_quality, max(occurred_at) FROM (${ratings.join(' UNION ALL ')}) GROUP BY local_date
     ) ORDER BY local_date`,
    bindRange(range, ratings.length),
  );
}
