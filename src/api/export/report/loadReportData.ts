import { formatDiagnosisLine } from '../../../utils/care/profile/describeProfile';
import { getDayDifference, MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import { getToday } from '../../../utils/date/recordTime';
import type { DateRange } from '../../../utils/date/types';
import { resolveChartedSymptomIds } from '../../../utils/export/prioritySymptoms';
import type { ReportData, ReportOptions } from '../../../utils/export/types';
import { createSubtask, reportProgress, type TaskOptions } from '../../../utils/task/task';
import type { CourseTaperStep } from '../../../utils/treatment/taper/types';
import { loadProfile } from '../../care/profile/profileRepository';
import { loadTakingNow } from '../../care/summary/loadTakingNow';
import type { SqlExecutor } from '../../database/Database';
import { getJournalRange } from '../../database/getJournalRange';
import { loadSecondaryChartData } from '../../insights/loadSecondaryChartData';
import { loadTimelineData } from '../../insights/loadTimelineData';
import { loadRowSelection } from '../../insights/rowSelectionRepository';
import type { JournalContext } from '../../JournalContext';
import { countActivityByMonth } from '../../logging/dayLog/dayLogRepository';
import { listCourses } from '../../treatment/course/courseRepository';
import { listTaperSteps } from '../../treatment/course/taperStepRepository';
import { loadSteroidRecords } from '../../treatment/dose/loadSteroidRecords';
import { loadMedicationSummaries } from '../../treatment/medication/loadMedicationSummaries';
import { countCharacteristics, countSymptomFreeDays, listOrganSummaries, listSymptomSummaries } from './entrySummaries';
import { loadAppendices } from './loadAppendices';

const MAX_EMPTY_LEADING_DAYS = 90;

/** Starts the charts at the first record if `range` begins long before it, as "All" does after an old event. */
async function getChartRange(executor: SqlExecutor, range: DateRange): Promise<DateRange> {
  const startDate = (await getJournalRange(executor))?.startDate ?? range.startDate;
  const shouldClip =
    startDate <= range.endDate && getDayDifference(range.startDate, startDate) > MAX_EMPTY_LEADING_DAYS;
  return shouldClip ? { ...range, startDate } : range;
}

/** Returns the steps in `range` and the later steps of the same plans, since a prescriber also asks what comes next. */
async function listCurrentTaperSteps(executor: SqlExecutor, range: DateRange): Promise<CourseTaperStep[]> {
  const steps = await listTaperSteps(executor, { ...range, endDate: MAX_LOCAL_DATE });
  const courseIds = new Set(steps.filter(step => step.startDate <= range.endDate).map(step => step.courseId));
  return steps.filter(step => courseIds.has(step.courseId));
}

export async function loadReportData(
  context: JournalContext,
  options: ReportOptions,
  task: TaskOptions,
): Promise<ReportData> {
  const { database, clock, settingsStore } = context;
  const { range, visit, chartedSymptomIds } = options;
  const appendices = await loadAppendices(context, options, createSubtask(task, 0, 0.2));
  const symptoms = await listSymptomSummaries(database, range, visit?.specialty);
  await reportProgress(task, 0.3);
  const symptomIds = resolveChartedSymptomIds(symptoms, chartedSymptomIds);
  const steroid = await loadSteroidRecords(database, range);
  const selection = { ...(await loadRowSelection(database)), symptomIds };
  const timeline = await loadTimelineData(database, range, selection, steroid);
  const { runs, lastDose, cumulativeDose } = timeline.doseTimeline;
  await reportProgress(task, 0.5);
  const chartRange = await getChartRange(database, range);
  const secondaryChartData = await loadSecondaryChartData(database, chartRange);
  await reportProgress(task, 0.7);
  return {
    today: getToday(clock),
    doseUnit: (await settingsStore.loadSettings()).doseUnit,
    chartRange,
    diagnosisLine: formatDiagnosisLine(await loadProfile(database)),
    takingNow: await loadTakingNow(database, range.endDate),
    monthlyActivity: await countActivityByMonth(database, range),
    symptomFreeDayCount: await countSymptomFreeDays(database, range),
    symptoms,
    organs: await listOrganSummaries(database, range),
    characteristics: await countCharacteristics(database, range),
    lastDose,
    doses: steroid.doses,
    doseRuns: runs,
    cumulativeDose,
    timeline,
    secondaryChartData,
    taperSteps: await listCurrentTaperSteps(database, range),
    medications: await loadMedicationSummaries(database, range),
    notedEvents: timeline.events.filter(event => event.note !== ''),
    courses: await listCourses(database, range),
    ...appendices,
  };
}
