import { HISTORY_KINDS } from '../../utils/history/historyKinds';
import type { HistoryCursor, HistoryFilter, HistoryKind, HistoryPageRequest } from '../../utils/history/types';
import type { SqlExecutor } from '../database/Database';
import { createSearchConditions, type SqlFragment } from './searchConditions';

export const HISTORY_TABLES: Record<HistoryKind, string> = {
  entry: 'symptom_entry',
  'symptom-free-day': 'symptom_free_day',
  fss: 'fss_check_in',
  'fatigue-rating': 'fatigue_rating',
  dose: 'steroid_dose',
  intake: 'medication_intake',
  'test-result': 'test_result',
};

export type HistoryKey = HistoryCursor & { kind: HistoryKind };

interface KeySource {
  /** A FROM clause in which `source` is the table whose index gives the order. */
  tables: string;
  instantColumn: string;
  idColumn: string;
  conditions: SqlFragment[];
}

function getKeySource(kind: HistoryKind, { organ, symptomId, searchText = '' }: HistoryFilter): KeySource | null {
  const conditions = createSearchConditions('notes', searchText);
  if (symptomId) conditions.unshift(['symptom_id = ?', symptomId]);
  const source = {
    tables: `${HISTORY_TABLES[kind]} AS source`,
    // A test result has no time, so it sorts at the start of its day.
    instantColumn: kind === 'test-result' ? '0' : 'source.occurred_at',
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

  const selects = (filter.kinds ?? HISTORY_KINDS).flatMap((kind): SqlFragment[] => {
    const source = getKeySource(kind, filter);
    if (!source) return [];
    const { tables, instantColumn, idColumn, conditions } = source;
    if (startDate) conditions.push(['source.local_date >= ?', startDate]);
    if (endDate) conditions.push(['source.local_date <= ?', endDate]);
    if (cursor) {
      conditions.push([
        `(source.local_date, ${instantColumn}, ${idColumn}) ${isOlder ? '<' : '>'} (?, ?, ?)`,
        cursor.localDate,
        cursor.instant,
        cursor.id,
      ]);
    }
    const [condition, ...parameters] = joinFragments(conditions, ' AND ');
    const sql = `SELECT * FROM (
      SELECT source.local_date AS localDate, ${instantColumn} AS instant, ${idColumn} AS id, '${kind}' AS kind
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
