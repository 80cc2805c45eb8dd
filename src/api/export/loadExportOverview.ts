import { listQuestions } from '../../utils/care/visit/listQuestions';
import type { Visit } from '../../utils/care/visit/types';
import { getToday } from '../../utils/date/recordTime';
import type { DateRange } from '../../utils/date/types';
import type { AppendixSizes } from '../../utils/export/appendixLimits';
import { SECTION_IDS, type SectionId, SECTIONS_BY_KIND } from '../../utils/export/sections';
import type { SymptomSummary } from '../../utils/export/types';
import { RECORD_TABLES } from '../database/tableRegistry';
import type { JournalContext } from '../JournalContext';
import { listNonEmptyTables } from './csv/csvQueries';
import { countLoggedDays, listSymptomSummaries } from './report/entrySummaries';
import { measureAppendices } from './report/loadAppendices';

const PLAN_TABLES = ['medication', 'treatment_course', 'taper_step'];

/** What an export of one range would hold. */
export interface ExportOverview {
  hasData: boolean;
  loggedDayCount: number;
  symptoms: SymptomSummary[];
  /** The sections that would print something. The scores of page 1 always do, if only to say that they have no data. */
  availableSectionIds: SectionId[];
  appendixSizes: AppendixSizes;
}

export async function loadExportOverview(
  context: JournalContext,
  range: DateRange,
  visit: Visit | null,
): Promise<ExportOverview> {
  const { database, clock } = context;
  const tables = await listNonEmptyTables(database, range);
  const appendixSizes = await measureAppendices(context, range);
  const sleepRow = await database.queryRow(
    'SELECT 1 FROM symptom_entry WHERE sleep_quality IS NOT NULL AND local_date BETWEEN ? AND ? LIMIT 1',
    [range.startDate, range.endDate],
  );
  const isFuture = range.startDate > getToday(clock);
  const hasRecords = (sectionId: SectionId): boolean =>
    RECORD_TABLES.some(({ kind, name }) => SECTIONS_BY_KIND[kind] === sectionId && tables.includes(name));
  const availability: Record<SectionId, boolean> = {
    diagnosis: false,
    events: false,
    byDose: false,
    ability: false,
    eventNotes: false,
    symptoms: true,
    fss: true,
    mmrc: true,
    dose: true,
    questions: visit !== null && listQuestions(visit.questions).length > 0,
    organs: tables.includes('symptom_entry'),
    timeline: tables.includes('symptom_entry'),
    steroidHistory:
      (await database.queryRow('SELECT 1 FROM steroid_dose WHERE local_date <= ? LIMIT 1', [range.endDate])) !== null,
    taperPlan: tables.includes('taper_step'),
    medications: hasRecords('medications'),
    courses: hasRecords('courses'),
    testResults: hasRecords('testResults'),
    fatigueRatings: hasRecords('fatigueRatings'),
    sleep: sleepRow !== null,
    triggers: tables.includes('symptom_trigger'),
    notes: appendixSizes.noteCount > 0,
    photos: appendixSizes.photoCount > 0,
  };
  return {
    // A visit alone has nothing to report, and a range in the future holds only plans.
    hasData: tables.some(table => table !== 'visit' && !(isFuture && PLAN_TABLES.includes(table))),
    loggedDayCount: (await countLoggedDays(database, range)).loggedDayCount,
    symptoms: await listSymptomSummaries(database, range, visit?.specialty),
    availableSectionIds: SECTION_IDS.filter(id => availability[id]),
    appendixSizes,
  };
}
