import { addDays } from '../../utils/date/localDate';
import { getFutureLimit, getToday } from '../../utils/date/recordTime';
import type { LocalDate } from '../../utils/date/types';
import type { HistoryItem } from '../../utils/history/types';
import type { RecordReference } from '../../utils/record/recordKinds';
import { hasRecordsAfter } from '../backup/recordQueries';
import type { SqlExecutor } from '../database/Database';
import { TIMED_TABLES } from '../database/tableRegistry';
import { ALL_DATES, excludeFutureDated } from '../database/timeColumns';
import { loadHistoryItems } from '../history/loadHistoryItems';

const MAX_ITEM_COUNT = 3;

/** Time zones span 26 hours, so a later instant has a local date at most this much earlier. */
const MAX_ZONE_DIFFERENCE_DAYS = 2;

function getFirstDate({ clock }: SqlExecutor): LocalDate {
  return addDays(getToday(clock), -MAX_ZONE_DIFFERENCE_DAYS);
}

export function hasFutureDatedRecords(executor: SqlExecutor): Promise<boolean> {
  const range = { ...ALL_DATES, startDate: getFirstDate(executor) };
  return hasRecordsAfter(executor, getFutureLimit(executor.clock.getNow()), range);
}

/** Returns the latest future-dated records. A day log stands for its ratings. */
export async function listFutureDatedItems(executor: SqlExecutor): Promise<HistoryItem[]> {
  const firstDate = getFirstDate(executor);
  const isFutureDated = `local_date >= ? AND NOT ${excludeFutureDated(executor)}`;
  const selects = TIMED_TABLES.map(
    ({ kind, name }) =>
      `SELECT '${kind}' AS kind, id, occurred_at FROM ${name} WHERE ${isFutureDated}${kind === 'entry' ? ' AND day_log_id IS NULL' : ''}`,
  );
  const references = await executor.queryRows<RecordReference>(
    `${selects.join(' UNION ALL ')} ORDER BY occurred_at DESC LIMIT ${MAX_ITEM_COUNT}`,
    selects.map(() => firstDate),
  );
  const items = [...(await loadHistoryItems(executor, references)).values()];
  return items.filter(({ record }) => references.some(({ id }) => id === record.id));
}
