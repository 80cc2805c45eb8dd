import type { SeriesPoint } from '../../utils/insights/types';
import type { SqlExecutor } from '../database/Database';
import type { SqlValue } from '../platform/SqlDatabase';

/** The SQL equivalent of `toDayNumber`, which saves parsing each date in JavaScript. */
export const DAY_NUMBER_COLUMN = 'unixepoch(local_date) / 86400 AS dayNumber';

/**
 * Returns the rows of `sql`, which selects `dayNumber` and `value`. They leave SQLite as one JSON value, because the
 * driver's cost is per row. SQLite keeps the order of a subquery for an order-sensitive aggregate.
 */
export async function queryPoints(executor: SqlExecutor, sql: string, parameters: SqlValue[]): Promise<SeriesPoint[]> {
  const row = await executor.queryRow<{ points: string }>(
    `SELECT json_group_array(json_object('dayNumber', dayNumber, 'value', value)) AS points FROM (${sql})`,
    parameters,
  );
  return row ? (JSON.parse(row.points) as SeriesPoint[]) : [];
}
