import { addDays } from '../../utils/date/localDate';
import type { LocalDate } from '../../utils/date/types';
import type { HistoryItem } from '../../utils/history/types';
import { compareRecords } from '../../utils/record/compareRecords';
import type { RecordKind } from '../../utils/record/recordKinds';
import type { TimedRecord } from '../../utils/record/types';
import type { SqlExecutor } from '../database/Database';
import { matchTimedRange, NEWEST_FIRST } from '../database/timeColumns';
import { selectEntries } from '../logging/entry/entryRepository';
import { symptomFreeDayRepository } from '../logging/entry/symptomFreeDayRepository';
import { matchOverriddenMark } from '../logging/loggedDays';
import { fatigueRatingRepository } from '../watch/fatigueRatingRepository';

const MAX_ITEM_COUNT = 30;

export interface TodayEntries {
  /** Newest first. */
  items: HistoryItem[];
  isTruncated: boolean;
}

type TimedItem = HistoryItem & { record: TimedRecord };

/** `clauses` is the SQL from the last condition of a WHERE clause on, and binds `dates`. */
type ItemLoader = (executor: SqlExecutor, clauses: string, dates: LocalDate[]) => Promise<TimedItem[]>;

/** A kind without a loader has its own section of Today, or appears in History only. */
const ITEM_LOADERS: Record<RecordKind, ItemLoader | null> = {
  'day-log': null,
  // The week card shows the ratings of the day log.
  entry: async (executor, clauses, dates) => {
    const records = await selectEntries(executor, `WHERE day_log_id IS NULL AND ${clauses}`, dates);
    return records.map(record => ({ kind: 'entry', record }));
  },
  'symptom-free-day': async (executor, clauses, dates) => {
    const isOverridden = matchOverriddenMark(executor, 'symptom_free_day');
    const records = await symptomFreeDayRepository.selectRecords(
      executor,
      `WHERE NOT ${isOverridden} AND ${clauses}`,
      dates,
    );
    return records.map(record => ({ kind: 'symptom-free-day', record, isOverridden: false }));
  },
  fss: null,
  'fatigue-rating': async (executor, clauses, dates) => {
    const records = await fatigueRatingRepository.selectRecords(executor, `WHERE ${clauses}`, dates);
    return records.map(record => ({ kind: 'fatigue-rating', record }));
  },
  dose: null,
  course: null,
  medication: null,
  intake: null,
  visit: null,
  'test-result': null,
  event: null,
};

export async function loadTodayEntries(executor: SqlExecutor, today: LocalDate): Promise<TodayEntries> {
  const clauses = `${matchTimedRange(executor)} ORDER BY ${NEWEST_FIRST} LIMIT ${MAX_ITEM_COUNT + 1}`;
  // After westward travel, an entry can be dated later than today. Offsets differ by up to 26 hours.
  const dates = [today, addDays(today, 2)];
  const items: TimedItem[] = [];
  for (const loadItems of Object.values(ITEM_LOADERS)) {
    if (loadItems) items.push(...(await loadItems(executor, clauses, dates)));
  }
  items.sort((left, right) => compareRecords(right.record, left.record));
  return { items: items.slice(0, MAX_ITEM_COUNT), isTruncated: items.length > MAX_ITEM_COUNT };
}
