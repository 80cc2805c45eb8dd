import { addDays } from '../../utils/date/localDate';
import { getToday } from '../../utils/date/recordTime';
import type { HistoryCursor, HistoryFilter, HistoryPageRequest } from '../../utils/history/types';
import type { RecordKind } from '../../utils/record/recordKinds';
import type { SqlExecutor } from '../database/Database';
import { RECORD_TABLES } from '../database/tableRegistry';
import { ALL_DATES } from '../database/timeColumns';
import { listKeySources } from './listKeySources';
import { bindValue, joinParts, joinWithAnd, sql } from './sqlFragments';

export interface HistoryKey extends HistoryCursor {
  kind: RecordKind;
  /** The ids of the records of a grouped row, oldest first, as a JSON array. Null for any other row. */
  memberIds: string | null;
}

const PLANNABLE_KINDS = RECORD_TABLES.filter(table => table.isPlannable).map(table => table.kind);

const CURSOR_OPERATORS: Record<HistoryPageRequest['direction'], string> = { older: '<', around: '<=', newer: '>' };

/** Whether what is planned for after today is left to `listUpcomingKeys`, so that today's records come first. */
export function isUpcomingGrouped(filter: HistoryFilter): boolean {
  return !Object.values(filter).some(Boolean);
}

/**
 * Returns up to `limit` keys from `request.cursor` on, nearest first; for `around`, those on the older side.
 * SQLite merges the tables in index order, and stops at the limit.
 */
export async function listHistoryKeys(
  executor: SqlExecutor,
  filter: HistoryFilter,
  { cursor, direction }: HistoryPageRequest,
  limit: number,
): Promise<HistoryKey[]> {
  const isNewer = direction === 'newer';
  const ordering = `ORDER BY ${isNewer ? '1, 2, 3' : '1 DESC, 2 DESC, 3 DESC'} LIMIT ${limit}`;
  // The cursor narrows the range, so that a late page does not scan the earlier ones.
  const range = { ...(filter.range ?? ALL_DATES) };
  if (cursor && isNewer && cursor.localDate > range.startDate) range.startDate = cursor.localDate;
  if (cursor && !isNewer && cursor.localDate < range.endDate) range.endDate = cursor.localDate;
  const cursorValues = cursor && joinParts([cursor.localDate, cursor.instant, cursor.id].map(bindValue), ', ');
  const lastPlanDate = isUpcomingGrouped(filter) && bindValue(getToday(executor.clock));

  const selects = listKeySources({ ...filter, range }).map(source => {
    const { kind, tables, dateColumn, instantColumn, idColumn, isGroupedByDate } = source;
    const conditions = [...source.conditions];
    if (lastPlanDate && PLANNABLE_KINDS.includes(kind)) conditions.push(sql`${dateColumn} <= ${lastPlanDate}`);
    if (cursorValues) {
      conditions.push(
        sql`(${dateColumn}, ${instantColumn}, ${idColumn}) ${CURSOR_OPERATORS[direction]} (${cursorValues})`,
      );
    }
    const columns = `${dateColumn} AS localDate, ${instantColumn} AS instant, ${idColumn} AS id, '${kind}' AS kind,
      ${isGroupedByDate ? 'json_group_array(record.id ORDER BY occurred_at, record.id)' : 'NULL'} AS memberIds`;
    const select = sql`SELECT ${columns} FROM ${tables} WHERE ${joinWithAnd(conditions)}`;
    if (!isGroupedByDate) return select;
    // Only an ORDER BY that equals the GROUP BY lets SQLite stop at the limit.
    return sql`SELECT * FROM (${select} GROUP BY 1 ORDER BY 1 ${isNewer ? '' : 'DESC'} LIMIT ${String(limit)})`;
  });
  if (selects.length === 0) return [];
  const { text, parameters } = joinParts(selects, ' UNION ALL ');
  return executor.queryRows<HistoryKey>(`${text} ${ordering}`, parameters);
}

/** Returns the keys of the visits, courses and medication changes after today, soonest first. */
export function listUpcomingKeys(executor: SqlExecutor): Promise<HistoryKey[]> {
  const range = { ...ALL_DATES, startDate: addDays(getToday(executor.clock), 1) };
  const request = { direction: 'newer', cursor: null } as const;
  return listHistoryKeys(executor, { kinds: PLANNABLE_KINDS, range }, request, Number.MAX_SAFE_INTEGER);
}
