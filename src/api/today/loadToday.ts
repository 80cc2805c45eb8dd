import { MAX_LOCAL_DATE } from '../../utils/date/localDate';
import type { LocalDate } from '../../utils/date/types';
import { type HistoryPage, NEWEST_PAGE } from '../../utils/history/types';
import type { FssCheckIn } from '../../utils/logging/scales/types';
import { RECORD_KINDS, type RecordKind } from '../../utils/record/recordKinds';
import type { SteroidDose } from '../../utils/treatment/dose/types';
import type { SqlExecutor } from '../database/Database';
import { NEWEST_FIRST } from '../database/timeColumns';
import { loadHistoryPage } from '../history/loadHistoryPage';
import { fssRepository } from '../logging/fss/fssRepository';
import { getLatestDose } from '../treatment/dose/doseRepository';

/** Whether "Today's entries" lists each kind. The others have their own section, or appear in History only. */
const IS_KIND_LISTED: Record<RecordKind, boolean> = {
  'day-log': false,
  entry: true,
  'symptom-free-day': true,
  fss: false,
  'fatigue-rating': true,
  dose: false,
  course: false,
  medication: false,
  intake: false,
  visit: false,
  'test-result': false,
  event: false,
};

const LISTED_KINDS = RECORD_KINDS.filter(kind => IS_KIND_LISTED[kind]);

export interface TodaySummary {
  entryPage: HistoryPage;
  latestFss: FssCheckIn | undefined;
  latestDose: SteroidDose | null;
}

export async function loadToday(executor: SqlExecutor, today: LocalDate): Promise<TodaySummary> {
  const [latestFss] = await fssRepository.selectRecords(executor, `ORDER BY ${NEWEST_FIRST} LIMIT 1`);
  const latestDose = await getLatestDose(executor);
  // After westward travel, an entry can be dated later than today.
  const range = { startDate: today, endDate: MAX_LOCAL_DATE };
  const entryPage = await loadHistoryPage(executor, { range, kinds: LISTED_KINDS }, NEWEST_PAGE);
  return { entryPage, latestFss, latestDose };
}
