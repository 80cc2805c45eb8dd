import { formatDiagnosisLine } from '../../utils/care/profile/describeProfile';
import { listQuestions } from '../../utils/care/visit/listQuestions';
import type { Visit } from '../../utils/care/visit/types';
import { resolveRangePreset } from '../../utils/date/dateRange';
import { getToday } from '../../utils/date/recordTime';
import type { DateRange } from '../../utils/date/types';
import type { AppendixSizes } from '../../utils/export/appendixLimits';
import { SECTION_IDS, type SectionId, SECTIONS_BY_KIND } from '../../utils/export/sections';
import type { SymptomSummary } from '../../utils/export/types';
import { listEvents } from '../care/event/eventRepository';
import { loadProfile } from '../care/profile/profileRepository';
import { getJournalRange } from '../database/getJournalRange';
import { RECORD_TABLES } from '../database/tableRegistry';
import { listLoggedDays, listSleepPoints } from '../insights/dailySeries';
import type { JournalContext } from '../JournalContext';
import { loadSteroidSummary } from '../treatment/dose/loadSteroidSummary';
import { listNonEmptyTables } from './csv/csvQueries';
import { listRangePhotos } from './photoSelection';
import { listSymptomSummaries } from './report/entrySummaries';
import { measureAppendices } from './report/loadAppendices';

/** What an export of one range would hold. */
export interface ExportOverview {
  hasReportData: boolean;
  hasCsvData: boolean;
  loggedDayCount: number;
  symptoms: SymptomSummary[];
  /** The sections that would print something. */
  availableSectionIds: SectionId[];
  appendixSizes: AppendixSizes;
  diagnosisLine: string;
  eventNoteCount: number;
  /** Newest first. */
  photoIds: string[];
  chosenPhotoIds: string[];
}

export async function loadExportOverview(
  context: JournalContext,
  range: DateRange,
  visit: Visit | null,
  photoIds: readonly string[] | null = null,
): Promise<ExportOverview> {
  const { database, clock } = context;
  const tables = await listNonEmptyTables(database, range);
  const photos = await listRangePhotos(database, { range, visit, photoIds });
  const chosenPhotos = photos.filter(photo => photo.isChosen);
  const appendixSizes = await measureAppendices(context, range, chosenPhotos);
  const diagnosisLine = formatDiagnosisLine(await loadProfile(database));
  const events = await listEvents(database, range);
  const eventNoteCount = events.filter(event => event.note).length;
  const doseRow = await database.queryRow('SELECT 1 FROM steroid_dose WHERE local_date <= ? LIMIT 1', [range.endDate]);
  // A record from before the range can confirm days within it.
  const steroid = await loadSteroidSummary(database, range.endDate);
  const hasConfirmedDose = steroid !== null && steroid.lastConfirmedDate >= range.startDate;
  const isFuture =
    range.startDate > resolveRangePreset('all', getToday(clock), await getJournalRange(database)).endDate;
  const hasRecords = (sectionId: SectionId): boolean =>
    RECORD_TABLES.some(({ kind, name }) => SECTIONS_BY_KIND[kind] === sectionId && tables.includes(name));
  const availability: Record<SectionId, boolean> = {
    diagnosis: diagnosisLine !== '',
    events: hasRecords('events'),
    byDose: doseRow !== null || hasRecords('medications'),
    activity: hasRecords('activity'),
    eventNotes: eventNoteCount > 0,
    symptoms: hasRecords('symptoms'),
    fss: hasRecords('fss'),
    mmrc: tables.includes('symptom_entry'),
    dose: doseRow !== null || tables.includes('taper_step'),
    questions: visit !== null && listQuestions(visit.questions).length > 0,
    organs: tables.includes('symptom_entry'),
    organTimeline: tables.includes('symptom_entry'),
    steroidHistory: doseRow !== null,
    taperPlan: tables.includes('taper_step'),
    medications: tables.includes('medication_period'),
    courses: hasRecords('courses'),
    testResults: hasRecords('testResults'),
    fatigueRatings: hasRecords('fatigueRatings'),
    sleep: (await listSleepPoints(database, range)).length > 0,
    triggers: tables.includes('symptom_trigger'),
    notes: appendixSizes.noteCount > 0,
    photos: photos.length > 0,
  };
  return {
    // A visit prints only its questions, and a range in the future holds only plans.
    hasReportData: availability.questions || hasConfirmedDose || (!isFuture && tables.some(table => table !== 'visit')),
    hasCsvData: tables.length > 0,
    loggedDayCount: (await listLoggedDays(database, range)).length,
    symptoms: await listSymptomSummaries(database, range, visit?.specialty),
    availableSectionIds: SECTION_IDS.filter(id => availability[id]),
    appendixSizes,
    diagnosisLine,
    eventNoteCount,
    photoIds: photos.map(photo => photo.id),
    chosenPhotoIds: chosenPhotos.map(photo => photo.id),
  };
}
