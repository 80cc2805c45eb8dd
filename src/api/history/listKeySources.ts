import { END_ID_SUFFIX } from '../../utils/history/itemIdentity';
import { listSearchAlternatives } from '../../utils/history/listSearchAlternatives';
import type { HistoryFilter } from '../../utils/history/types';
import { RECORD_KINDS, type RecordKind } from '../../utils/record/recordKinds';
import { TABLES_BY_KIND } from '../database/tableRegistry';
import { createSearchCondition } from './searchConditions';
import { bindValue, joinWithAnd, joinWithOr, sql, type SqlPart } from './sqlFragments';

/** A set of History rows that one index can list in key order. */
export interface KeySource {
  kind: RecordKind;
  /** A FROM clause in which the kind's table is `record`. */
  tables: string;
  dateColumn: string;
  instantColumn: string;
  idColumn: string;
  /** What the calendar shades a day by. */
  severityColumn?: string;
  conditions: SqlPart[];
  /** Makes one row of each date's records. */
  isGroupedByDate?: boolean;
}

type ParsedFilter = HistoryFilter & { alternatives: string[][] };

const COURSE_CHANGES = `(
  SELECT id, name, start_date, taper_notes FROM treatment_course
  UNION ALL SELECT id || '${END_ID_SUFFIX}', name, end_date, '' FROM treatment_course WHERE end_date IS NOT NULL)`;

/** One row for each start and each stop of a period, with the text that its History row shows. */
const MEDICATION_CHANGES = `(
  SELECT id, medication_id, start_date, concat_ws(' ', dose, iif(schedule IS NULL, frequency, NULL),
      (SELECT end_reason FROM medication_period WHERE medication_id = period.medication_id
       AND end_kind = 'changed' AND end_date = date(period.start_date, '-1 day'))) AS description
  FROM medication_period AS period
  UNION ALL SELECT id || '${END_ID_SUFFIX}', medication_id, end_date, concat_ws(' ', dose, end_reason)
  FROM medication_period WHERE end_kind = 'stopped')`;

function createSource(kind: RecordKind, { alternatives }: ParsedFilter): KeySource {
  const { name, timing, dateColumn } = TABLES_BY_KIND[kind];
  return {
    kind,
    tables: `${name} AS record`,
    dateColumn: `record.${dateColumn}`,
    // A record without a time sorts at the start of its day.
    instantColumn: timing === 'timed' ? 'record.occurred_at' : '0',
    idColumn: 'record.id',
    conditions: [createSearchCondition(kind, alternatives)],
  };
}

function listSymptomConditions({ symptomId }: HistoryFilter): SqlPart[] {
  return symptomId ? [sql`symptom_id = ${bindValue(symptomId)}`] : [];
}

function listOrganConditions({ organ }: HistoryFilter): SqlPart[] {
  return organ ? [sql`organ_id IS ${bindValue(organ === 'none' ? null : organ)}`] : [];
}

/** A filter on entries lists each match, where the unfiltered list folds it into its day log. */
function listEntrySources(source: KeySource, filter: ParsedFilter): KeySource[] {
  const conditions = [...listOrganConditions(filter), ...listSymptomConditions(filter), ...source.conditions];
  const isRecordRead = Boolean(filter.symptomId) || filter.alternatives.length > 0;
  if (!filter.organ) {
    const isDayLogListed = filter.kinds?.includes('day-log') ?? true;
    if (isDayLogListed && !isRecordRead) conditions.push('day_log_id IS NULL');
    return [{ ...source, severityColumn: 'severity', conditions }];
  }
  return [
    {
      kind: 'entry',
      tables: `entry_organ AS link ${isRecordRead ? `CROSS JOIN ${source.tables} ON record.id = entry_id` : ''}`,
      dateColumn: 'link.local_date',
      instantColumn: 'link.occurred_at',
      idColumn: 'link.entry_id',
      severityColumn: 'link.severity',
      conditions,
    },
  ];
}

/** Where entries are not listed, a day log also matches through its own. */
function listDayLogSources(source: KeySource, filter: ParsedFilter): KeySource[] {
  const matches = filter.organ || filter.symptomId ? [] : [joinWithAnd(source.conditions)];
  if (filter.kinds && !filter.kinds.includes('entry')) {
    const entryConditions = [
      ...listOrganConditions(filter).map(
        condition => sql`EXISTS (SELECT 1 FROM entry_organ WHERE entry_id = record.id AND ${condition})`,
      ),
      ...listSymptomConditions(filter),
      createSearchCondition('entry', filter.alternatives),
    ];
    matches.push(
      sql`EXISTS (SELECT 1 FROM symptom_entry AS record INDEXED BY entry_by_day_log
        WHERE day_log_id = log.id AND ${joinWithAnd(entryConditions)})`,
    );
  }
  const columns = {
    dateColumn: 'log.local_date',
    instantColumn: 'log.occurred_at',
    idColumn: 'log.id',
    severityColumn: '(SELECT max(severity) FROM symptom_entry WHERE day_log_id = log.id)',
  };
  return matches.length > 0
    ? [{ ...source, ...columns, tables: 'day_log AS log', conditions: [joinWithOr(matches)] }]
    : [];
}

type SourceFactory = (source: KeySource, filter: ParsedFilter) => KeySource[];

/** For the kinds that have no organ and no symptom. */
function skipIfEntryFiltered(listSources: SourceFactory = source => [source]): SourceFactory {
  return (source, filter) => (filter.organ || filter.symptomId ? [] : listSources(source, filter));
}

const SOURCE_FACTORIES: Record<RecordKind, SourceFactory> = {
  'day-log': listDayLogSources,
  entry: listEntrySources,
  'symptom-free-day': skipIfEntryFiltered(source => [{ ...source, severityColumn: '0' }]),
  fss: skipIfEntryFiltered(),
  'fatigue-rating': skipIfEntryFiltered(),
  dose: skipIfEntryFiltered(),
  course: skipIfEntryFiltered(source => [{ ...source, tables: `${COURSE_CHANGES} AS record` }]),
  medication: skipIfEntryFiltered(source => [{ ...source, tables: `${MEDICATION_CHANGES} AS record` }]),
  intake: skipIfEntryFiltered((source, { kinds, alternatives }) => [
    kinds || alternatives.length > 0
      ? source
      : // The fixed key keeps the row in its position, below the day's timed records, as intakes come and go.
        { ...source, instantColumn: '1', idColumn: `'intakes-' || local_date`, isGroupedByDate: true },
  ]),
  visit: skipIfEntryFiltered(),
  'test-result': skipIfEntryFiltered(),
  // An event that is known only to the month or the year follows every record of that period.
  event: skipIfEntryFiltered(source => [
    { ...source, instantColumn: `CASE date_precision WHEN 'day' THEN 0 WHEN 'month' THEN -1 ELSE -2 END` },
  ]),
};

/** Returns the sources of the rows that match `filter`. */
export function listKeySources(filter: HistoryFilter): KeySource[] {
  const parsedFilter = { ...filter, alternatives: listSearchAlternatives(filter.searchText) };
  const { range } = filter;
  return (filter.kinds ?? RECORD_KINDS)
    .flatMap(kind => SOURCE_FACTORIES[kind](createSource(kind, parsedFilter), parsedFilter))
    .map(source => {
      if (!range) return source;
      const isInRange = sql`${source.dateColumn} BETWEEN ${bindValue(range.startDate)} AND ${bindValue(range.endDate)}`;
      return { ...source, conditions: [isInRange, ...source.conditions] };
    });
}
