import type { HealthEvent } from '../../utils/care/event/types';
import type { Visit } from '../../utils/care/visit/types';
import { addDays } from '../../utils/date/localDate';
import type { LocalDate } from '../../utils/date/types';
import { type HistoryItem, type HistoryPage, NEWEST_PAGE } from '../../utils/history/types';
import type { Symptom } from '../../utils/logging/entry/types';
import type { FssCheckIn } from '../../utils/logging/scales/types';
import { RECORD_KINDS, type RecordKind } from '../../utils/record/recordKinds';
import { getWeekRange } from '../../utils/today/getWeekRange';
import type { TreatmentCourse } from '../../utils/treatment/course/types';
import type { Routine } from '../../utils/treatment/routine/describeSlot';
import { type BackupStatus, loadBackupStatus } from '../backup/loadBackupStatus';
import { listOngoingEvents } from '../care/event/eventRepository';
import { getNextVisit } from '../care/visit/visitRepository';
import type { SqlExecutor } from '../database/Database';
import { excludeFutureDated, NEWEST_FIRST } from '../database/timeColumns';
import { loadHistoryPage } from '../history/loadHistoryPage';
import type { JournalContext } from '../JournalContext';
import { type DraftSummary, listDraftSummaries } from '../logging/draft/draftSummaries';
import { type DaySeverity, listDaySeverities } from '../logging/entry/listDaySeverities';
import { fssRepository } from '../logging/fss/fssRepository';
import { listCourses } from '../treatment/course/courseRepository';
import { loadRoutine } from '../treatment/routine/loadRoutine';
import { hasFutureDatedRecords, listFutureDatedItems } from './listFutureDatedItems';
import { listRepeatSymptoms } from './listRepeatSymptoms';
import { loadDayLogSummaries } from './loadDayLogSummaries';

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

interface TodayRecords {
  /** The logged days among the last seven. */
  daySeverities: DaySeverity[];
  /** The values of today's and yesterday's day logs, by date. */
  dayLogSummaries: Record<LocalDate, string>;
  /** The latest symptoms, in an order that logging one of them again does not change. */
  repeatSymptoms: Symptom[];
  drafts: DraftSummary[];
  entryPage: HistoryPage;
  futureDatedItems: HistoryItem[];
  latestFss: FssCheckIn | undefined;
  routine: Routine;
  ongoingEvents: HealthEvent[];
  nextVisit: Visit | null;
  activeCourses: TreatmentCourse[];
}

export type TodaySummary = TodayRecords & BackupStatus;

async function loadRecords(executor: SqlExecutor, today: LocalDate): Promise<TodayRecords> {
  const [latestFss] = await fssRepository.selectRecords(
    executor,
    `WHERE ${excludeFutureDated(executor)} ORDER BY ${NEWEST_FIRST} LIMIT 1`,
  );
  // After westward travel, an entry can be dated later than today. Offsets differ by up to 26 hours.
  const range = { startDate: today, endDate: addDays(today, 2) };
  const entryPage = await loadHistoryPage(executor, { range, kinds: LISTED_KINDS }, NEWEST_PAGE);
  const hasFutureDated = await hasFutureDatedRecords(executor);
  return {
    daySeverities: await listDaySeverities(executor, getWeekRange(today)),
    dayLogSummaries: await loadDayLogSummaries(executor, today),
    repeatSymptoms: await listRepeatSymptoms(executor, today),
    drafts: await listDraftSummaries(executor),
    entryPage: { ...entryPage, items: entryPage.items.filter(item => !item.isFutureDated) },
    futureDatedItems: hasFutureDated ? await listFutureDatedItems(executor) : [],
    latestFss,
    routine: await loadRoutine(executor, today, hasFutureDated),
    ongoingEvents: await listOngoingEvents(executor),
    nextVisit: await getNextVisit(executor, today),
    activeCourses: (await listCourses(executor, { startDate: today, endDate: today })).reverse(),
  };
}

/** Loads every section of Today, so that the screen renders once. */
export async function loadToday(context: JournalContext, today: LocalDate): Promise<TodaySummary> {
  const [records, backupStatus] = await Promise.all([
    context.database.runExclusive(executor => loadRecords(executor, today)),
    loadBackupStatus(context, today),
  ]);
  return { ...records, ...backupStatus };
}
