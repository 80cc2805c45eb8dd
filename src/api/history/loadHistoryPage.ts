import type { HistoryFilter, HistoryItem, HistoryPage, HistoryPageRequest } from '../../utils/history/types';
import type { RecordKind } from '../../utils/record/recordKinds';
import { eventRepository } from '../care/event/eventRepository';
import { testResultRepository } from '../care/testResult/testResultRepository';
import { visitRepository } from '../care/visit/visitRepository';
import type { SqlExecutor } from '../database/Database';
import type { RecordMapping } from '../database/recordRepository';
import { dayLogRepository, listDayLogEntries } from '../logging/dayLog/dayLogRepository';
import { selectEntries } from '../logging/entry/entryRepository';
import { symptomFreeDayRepository } from '../logging/entry/symptomFreeDayRepository';
import { fssRepository } from '../logging/fss/fssRepository';
import { courseRepository } from '../treatment/course/courseRepository';
import { loadDoseHistoryItems } from '../treatment/dose/loadDoseHistoryItems';
import { intakeRepository, selectFromIntakePeriod } from '../treatment/medication/intakeRepository';
import { listMedications } from '../treatment/medication/medicationRepository';
import { fatigueRatingRepository } from '../watch/fatigueRatingRepository';
import { listHistoryKeys } from './listHistoryKeys';

const HISTORY_PAGE_SIZE = 50;

const WHERE_ID_IS_LISTED = 'WHERE id IN (SELECT value FROM json_each(?))';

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
  'symptom-free-day': createLoader(
    symptomFreeDayRepository,
    (record, hasEntry) => ({ kind: 'symptom-free-day', record, isOverridden: hasEntry === '1' }),
    'EXISTS (SELECT 1 FROM symptom_entry WHERE local_date = record.local_date)',
  ),
  fss: createLoader(fssRepository, record => ({ kind: 'fss', record })),
  'fatigue-rating': createLoader(fatigueRatingRepository, record => ({ kind: 'fatigue-rating', record })),
  dose: loadDoseHistoryItems,
  course: createLoader(courseRepository, record => ({ kind: 'course', record })),
  medication: async executor => (await listMedications(executor)).map(record => ({ kind: 'medication', record })),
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

export async function loadHistoryPage(
  executor: SqlExecutor,
  filter: HistoryFilter,
  request: HistoryPageRequest,
): Promise<HistoryPage> {
  const keys = await listHistoryKeys(executor, filter, request, HISTORY_PAGE_SIZE + 1);
  const hasMore = keys.splice(HISTORY_PAGE_SIZE).length > 0;
  const isOlder = request.direction === 'older';
  if (!isOlder) keys.reverse();

  const itemsById = new Map<string, HistoryItem>();
  for (const kind of new Set(keys.map(key => key.kind))) {
    const ids = keys.filter(key => key.kind === kind).map(key => key.id);
    for (const item of await ITEM_LOADERS[kind](executor, JSON.stringify(ids))) itemsById.set(item.record.id, item);
  }
  const hasNewer = isOlder ? request.cursor !== null : hasMore;
  return {
    items: keys.flatMap(key => itemsById.get(key.id) ?? []),
    newerPage: hasNewer ? { direction: 'newer', cursor: keys[0] ?? request.cursor } : null,
    // An empty page of newer items has no key, and a null cursor then continues from the newest item.
    olderPage: hasMore || !isOlder ? { direction: 'older', cursor: keys.at(-1) ?? null } : null,
  };
}
