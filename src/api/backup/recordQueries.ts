import type { DateRange, Instant, LocalDate } from '../../utils/date/types';
import type { SqlExecutor } from '../database/Database';
import { RECORD_TABLES, TIMED_TABLES } from '../database/tableRegistry';

const EDITABLE_TABLES = [...RECORD_TABLES, { name: 'profile_item' }];

export async function hasRecords(executor: SqlExecutor): Promise<boolean> {
  const selects = EDITABLE_TABLES.map(({ name }) => `SELECT 1 FROM ${name}`);
  return (await executor.queryRow(`${selects.join(' UNION ALL ')} LIMIT 1`)) !== null;
}

/** Returns whether anything that happened after `instant` is dated in `range`. It reads only the time indexes. */
export async function hasRecordsAfter(executor: SqlExecutor, instant: Instant, range: DateRange): Promise<boolean> {
  const selects = TIMED_TABLES.map(
    ({ name }) => `SELECT 1 FROM ${name} WHERE local_date BETWEEN ? AND ? AND occurred_at > ?`,
  );
  const parameters = selects.flatMap(() => [range.startDate, range.endDate, instant]);
  return (await executor.queryRow(`${selects.join(' UNION ALL ')} LIMIT 1`, parameters)) !== null;
}

/**
 * Returns whether a record was last saved after `instant` and by the UTC date `endDate`. Its own date can be years
 * before or after that. This scans every table, so call it only if `hasRecordsAfter` finds nothing.
 */
export async function hasEditsAfter(executor: SqlExecutor, instant: Instant, endDate: LocalDate): Promise<boolean> {
  const selects = EDITABLE_TABLES.map(({ name }) => `SELECT updated_at FROM ${name}`);
  const row = await executor.queryRow(
    `SELECT 1 FROM (${selects.join(' UNION ALL ')}) WHERE updated_at > ? AND updated_at < unixepoch(?, '+1 day') * 1000 LIMIT 1`,
    [instant, endDate],
  );
  return row !== null;
}
