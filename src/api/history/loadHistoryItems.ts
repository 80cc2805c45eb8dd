import { groupBy } from '../../utils/collection/groupBy';
import { getItemId } from '../../utils/history/itemIdentity';
import type { HistoryItem } from '../../utils/history/types';
import type { RecordKind, RecordReference } from '../../utils/record/recordKinds';
import { listMedicationChanges } from '../../utils/treatment/medication/medicationChanges';
import { eventRepository } from '../care/event/eventRepository';
import { testResultRepository } from '../care/testResult/testResultRepository';
import { visitRepository } from '../care/visit/visitRepository';
import type { SqlExecutor } from '../database/Database';
import type { RecordMapping } from '../database/recordRepository';
import { dayLogRepository, listDayLogEntries } from '../logging/dayLog/dayLogRepository';
import { selectEntries } from '../logging/entry/entryRepository';
import { symptomFreeDayRepository } from '../logging/entry/symptomFreeDayRepository';
import { fssRepository } from '../logging/fss/fssRepository';
import { matchOverriddenMark } from '../logging/loggedDays';
import { courseRepository } from '../treatment/course/courseRepository';
import { loadDoseHistoryItems } from '../treatment/dose/loadDoseHistoryItems';
import { intakeRepository, selectFromIntakePeriod } from '../treatment/medication/intakeRepository';
import { listMedications } from '../treatment/medication/medicationRepository';
import { fatigueRatingRepository } from '../watch/fatigueRatingRepository';

const WHERE_ID_IS_LISTED = 'WHERE id IN (SELECT value FROM json_each(?))';

/** It may return more items than `idsJson` lists. */
type ItemLoader = (executor: SqlExecutor, idsJson: string) => Promise<HistoryItem[]>;

/** `detailSql` is one text or integer expression over `record`. `toItem` receives its value as text. */
function createLoader<Value, Row>(
  mapping: RecordMapping<Value, Row>,
  toItem: (record: Value, detail: string) => HistoryItem,
  detailSql = `''`,
): ItemLoader {
  return async (executor, idsJson) => {
    const rows = await executor.queryRows<Row & { detail: string | number }>(
      `SELECT *, ${detailSql} AS detail FROM ${mapping.table} AS record ${WHERE_ID_IS_LISTED}`,
      [idsJson],
    );
    return rows.map(row => toItem(mapping.fromRow(row), String(row.detail)));
  };
}

const ITEM_LOADERS: Record<RecordKind, ItemLoader> = {
  'day-log': async (executor, idsJson) => {
    const records = await dayLogRepository.selectRecords(executor, WHERE_ID_IS_LISTED, [idsJson]);
    const entries = await listDayLogEntries(
      executor,
      records.map(record => record.id),
    );
    return records.map(record => ({
      kind: 'day-log',
      record,
      entries: entries.filter(entry => entry.dayLogId === record.id),
    }));
  },
  entry: async (executor, idsJson) =>
    (await selectEntries(executor, WHERE_ID_IS_LISTED, [idsJson])).map(record => ({ kind: 'entry', record })),
  'symptom-free-day': (executor, idsJson) =>
    createLoader(
      symptomFreeDayRepository,
      (record, hasEntry) => ({ kind: 'symptom-free-day', record, isOverridden: hasEntry === '1' }),
      matchOverriddenMark(executor, 'record'),
    )(executor, idsJson),
  fss: createLoader(fssRepository, record => ({ kind: 'fss', record })),
  'fatigue-rating': createLoader(fatigueRatingRepository, record => ({ kind: 'fatigue-rating', record })),
  dose: loadDoseHistoryItems,
  course: async executor =>
    (await courseRepository.selectRecords(executor, '')).flatMap(record => {
      const start = { kind: 'course', record, date: record.startDate, isEnd: false } as const;
      return record.endDate ? [start, { ...start, date: record.endDate, isEnd: true }] : [start];
    }),
  medication: async executor =>
    listMedicationChanges(await listMedications(executor)).map(({ medication: { id, name }, ...change }) => ({
      kind: 'medication',
      record: { id, name },
      change,
    })),
  intake: createLoader(
    intakeRepository,
    (record, medicationJson) => {
      const [medicationName, medicationDose] = JSON.parse(medicationJson) as [string, string];
      return { kind: 'intake', record, medicationName, medicationDose };
    },
    `(SELECT json_array(name, ${selectFromIntakePeriod('dose', 'record')}) FROM medication WHERE id = record.medication_id)`,
  ),
  visit: createLoader(visitRepository, record => ({ kind: 'visit', record })),
  'test-result': createLoader(
    testResultRepository,
    (record, measureName) => ({ kind: 'test-result', record, measureName }),
    '(SELECT name FROM test_measure WHERE id = record.measure_id)',
  ),
  event: createLoader(eventRepository, record => ({ kind: 'event', record })),
};

/** Loads the items of `references` with one query or two per kind, and returns them by `getItemId`. */
export async function loadHistoryItems(
  executor: SqlExecutor,
  references: readonly RecordReference[],
): Promise<Map<string, HistoryItem>> {
  const itemsById = new Map<string, HistoryItem>();
  for (const [kind, group] of groupBy(references, reference => reference.kind)) {
    const items = await ITEM_LOADERS[kind](executor, JSON.stringify(group.map(({ id }) => id)));
    for (const item of items) itemsById.set(getItemId(item), item);
  }
  return itemsById;
}
