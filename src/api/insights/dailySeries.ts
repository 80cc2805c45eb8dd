import type { DateRange } from '../../utils/date/types';
import type { SeriesPoint } from '../../utils/insights/types';
import { getFssMean } from '../../utils/logging/scales/fss';
import type { SqlExecutor } from '../database/Database';
import { OLDEST_FIRST } from '../database/timeColumns';
import { DAY_NUMBER_COLUMN, queryPoints } from './queryPoints';

/** Returns the mean of each check-in. */
export async function listFssPoints(executor: SqlExecutor, range: DateRange): Promise<SeriesPoint[]> {
  const totals = await queryPoints(
    executor,
    `SELECT ${DAY_NUMBER_COLUMN}, total AS value FROM fss_check_in
     WHERE local_date BETWEEN ? AND ? ORDER BY ${OLDEST_FIRST}`,
    [range.startDate, range.endDate],
  );
  return totals.map(({ dayNumber, value }) => ({ dayNumber, value: getFssMean(value) }));
}

/** Returns each day's highest grade. */
export function listMmrcPoints(executor: SqlExecutor, range: DateRange): Promise<SeriesPoint[]> {
  return queryPoints(
    executor,
    `SELECT ${DAY_NUMBER_COLUMN}, max(mmrc) AS value FROM symptom_entry
     WHERE mmrc IS NOT NULL AND local_date BETWEEN ? AND ? GROUP BY local_date ORDER BY local_date`,
    [range.startDate, range.endDate],
  );
}

/** Returns each day's highest rating. */
export function listFatigueRatingPoints(executor: SqlExecutor, range: DateRange): Promise<SeriesPoint[]> {
  return queryPoints(
    executor,
    `SELECT ${DAY_NUMBER_COLUMN}, max(rating) AS value FROM fatigue_rating
     WHERE local_date BETWEEN ? AND ? GROUP BY local_date ORDER BY local_date`,
    [range.startDate, range.endDate],
  );
}

/** Returns each day's last rating, because all entries of a day rate the same night. */
export function listSleepPoints(executor: SqlExecutor, range: DateRange): Promise<SeriesPoint[]> {
  // SQLite takes a bare column from the row that has the max().
  return queryPoints(
    executor,
    `SELECT ${DAY_NUMBER_COLUMN}, sleep_quality AS value FROM (
       SELECT local_date, sleep_quality, max(occurred_at) FROM symptom_entry
       WHERE sleep_quality IS NOT NULL AND local_date BETWEEN ? AND ? GROUP BY local_date
     ) ORDER BY local_date`,
    [range.startDate, range.endDate],
  );
}
