import type { HealthEvent } from '../../utils/care/event/types';
import type { Visit } from '../../utils/care/visit/types';
import type { LocalDate } from '../../utils/date/types';
import type { HistoryItem } from '../../utils/history/types';
import type { Symptom } from '../../utils/logging/entry/types';
import type { FssCheckIn } from '../../utils/logging/scales/types';
import { getWeekRange } from '../../utils/today/getWeekRange';
import type { TreatmentCourse } from '../../utils/treatment/course/types';
import type { Routine } from '../../utils/treatment/routine/describeSlot';
import { type BackupStatus, loadBackupStatus } from '../backup/loadBackupStatus';
import { listOngoingEvents } from '../care/event/eventRepository';
import { getNextVisit } from '../care/visit/visitRepository';
import type { SqlExecutor } from '../database/Database';
import { excludeFutureDated, NEWEST_FIRST } from '../database/timeColumns';
import type { JournalContext } from '../JournalContext';
import { type DraftSummary, listDraftSummaries } from '../logging/draft/draftSummaries';
import { type DaySeverity, listDaySeverities } from '../logging/entry/listDaySeverities';
import { fssRepository } from '../logging/fss/fssRepository';
import { listCourses } from '../treatment/course/courseRepository';
import { loadRoutine } from '../treatment/routine/loadRoutine';
import { hasFutureDatedRecords, listFutureDatedItems } from './listFutureDatedItems';
import { listRepeatSymptoms } from './listRepeatSymptoms';
import { loadDayLogSummaries } from './loadDayLogSummaries';
import { loadTodayEntries, type TodayEntries } from './loadTodayEntries';

interface TodayRecords {
  /** The logged days among the last seven. */
  daySeverities: DaySeverity[];
  /** The values of today's and yesterday's day logs, by date. */
  dayLogSummaries: Record<LocalDate, string>;
  /** The latest symptoms, in an order that logging one of them again does not change. */
  repeatSymptoms: Symptom[];
  drafts: DraftSummary[];
  entries: TodayEntries;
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
  const hasFutureDated = await hasFutureDatedRecords(executor);
  return {
    daySeverities: await listDaySeverities(executor, getWeekRange(today)),
    dayLogSummaries: await loadDayLogSummaries(executor, today),
    repeatSymptoms: await listRepeatSymptoms(executor, today),
    drafts: await listDraftSummaries(executor),
    entries: await loadTodayEntries(executor, today),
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
