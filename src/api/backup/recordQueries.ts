import type { DateRange, Instant } from '../../utils/date/types';
import type { SqlExecutor } from '../database/Database';
import { RECORD_TABLES, TIMED_TABLES } from '../database/tableRegistry';

export async function hasRecords(executor: SqlExecutor): Promise<boolean> {
  const selects = [...RECORD_TABLES, { name: 'profile_item' }].map(({ name }) => `SELECT 1 FROM ${name}`);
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
