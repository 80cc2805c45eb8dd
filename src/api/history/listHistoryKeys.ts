import type { HistoryCursor, HistoryFilter, HistoryPageRequest } from '../../utils/history/types';
import { RECORD_KINDS, type RecordKind } from '../../utils/record/recordKinds';
import type { SqlExecutor } from '../database/Database';
import { TABLES_BY_KIND } from '../database/tableRegistry';
import { createSearchConditions, type SqlFragment } from './searchConditions';

export type HistoryKey = HistoryCursor & { kind: RecordKind };

interface KeySource {
  /** A FROM clause in which `source` is the table whose index gives the order. */
  tables: string;
  dateColumn: string;
  instantColumn: string;
  idColumn: string;
  conditions: SqlFragment[];
}

function getKeySource(kind: RecordKind, { organ, symptomId, searchText = '' }: HistoryFilter): KeySource | null {
  const conditions = createSearchConditions('notes', searchText);
  if (symptomId) conditions.unshift(['symptom_id = ?', symptomId]);
  const { name, timing, dateColumn } = TABLES_BY_KIND[kind];
  const source = {
    tables: `${name} AS source`,
    dateColumn: `source.${dateColumn}`,
    // A record without a time sorts at the start of its first day.
    instantColumn: timing === 'timed' ? 'source.occurred_at' : '0',
    idColumn: 'source.id',
    conditions,
  };
  if (kind !== 'entry') return organ || conditions.length > 0 ? null : source;
  if (!organ) return source;
  const entryJoin = conditions.length > 0 ? 'CROSS JOIN symptom_entry ON symptom_entry.id = entry_id' : '';
  return {
    ...source,
    tables: `entry_organ AS source ${entryJoin}`,
    idColumn: 'entry_id',
    conditions: [['organ_id IS ?', organ === 'none' ? null : organ], ...conditions],
  };
}

/** Returns up to `limit` keys beyond `request.cursor`, nearest first. Each table is read in index order. */
export async function listHistoryKeys(
  executor: SqlExecutor,
  filter: HistoryFilter,
  { cursor, direction }: HistoryPageRequest,
  limit: number,
): Promise<HistoryKey[]> {
  const isOlder = direction === 'older';
  const ordering = `ORDER BY ${isOlder ? '1 DESC, 2 DESC, 3 DESC' : '1, 2, 3'} LIMIT ${limit}`;
  // The cursor replaces the bound on its side, so that a late page does not scan the earlier ones.
  const startDate = cursor && !isOlder ? cursor.localDate : filter.range?.startDate;
  const endDate = cursor && isOlder ? cursor.localDate : filter.range?.endDate;

  const selects = (filter.kinds ?? RECORD_KINDS).flatMap((kind): SqlFragment[] => {
    const source = getKeySource(kind, filter);
    if (!source) return [];
    const { tables, dateColumn, instantColumn, idColumn, conditions } = source;
    if (startDate) conditions.push([`${dateColumn} >= ?`, startDate]);
    if (endDate) conditions.push([`${dateColumn} <= ?`, endDate]);
    if (cursor) {
      conditions.push([
        `(${dateColumn}, ${instantColumn}, ${idColumn}) ${isOlder ? '<' : '>'} (?, ?, ?)`,
        cursor.localDate,
        cursor.instant,
        cursor.id,
      ]);
    }
    const [condition, ...parameters] = joinFragments(conditions, ' AND ');
    const sql = `SELECT * FROM (
      SELECT ${dateColumn} AS localDate, ${instantColumn} AS instant, ${idColumn} AS id, '${kind}' AS kind
      FROM ${tables} WHERE ${condition || 'TRUE'} ${ordering})`;
    return [[sql, ...parameters]];
  });
  if (selects.length === 0) return [];
  const [union, ...parameters] = joinFragments(selects, ' UNION ALL ');
  return executor.queryRows<HistoryKey>(`${union} ${ordering}`, parameters);
}

function joinFragments(fragments: SqlFragment[], separator: string): SqlFragment {
  return [fragments.map(([sql]) => sql).join(separator), ...fragments.flatMap(([, ...parameters]) => parameters)];
}
