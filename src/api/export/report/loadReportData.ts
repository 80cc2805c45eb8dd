import { MAX_LOCAL_DATE } from '../../../utils/date/localDate';
import { getToday } from '../../../utils/date/recordTime';
import type { DateRange } from '../../../utils/date/types';
import { resolveChartedSymptomIds } from '../../../utils/export/prioritySymptoms';
import type { ReportData, ReportOptions } from '../../../utils/export/types';
import { createSubtask, reportProgress, type TaskOptions } from '../../../utils/task/task';
import type { CourseTaperStep } from '../../../utils/treatment/taper/types';
import type { SqlExecutor } from '../../database/Database';
import { loadChartData } from '../../insights/loadChartData';
import { loadSecondaryChartData } from '../../insights/loadSecondaryChartData';
import type { JournalContext } from '../../JournalContext';
import { listCourses } from '../../treatment/course/courseRepository';
import { listTaperSteps } from '../../treatment/course/taperStepRepository';
import { loadMedicationSummaries } from '../../treatment/medication/loadMedicationSummaries';
import {
  countCharacteristics,
  countLoggedDays,
  listOrganSummaries,
  listSymptomSummaries,
  loadMmrcSummary,
} from './entrySummaries';
import { loadAppendices } from './loadAppendices';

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
  const chartData = await loadChartData(database, range, symptomIds);
  // With every symptom unticked, the chart would show only the symptom-free days and suggest that there were no others.
  if (symptomIds.length === 0 && symptoms.length > 0) chartData.severitySeries = [];
  await reportProgress(task, 0.5);
  const secondaryChartData = await loadSecondaryChartData(database, range);
  await reportProgress(task, 0.7);
  return {
    today: getToday(clock),
    doseUnit: (await settingsStore.loadSettings()).doseUnit,
    ...(await countLoggedDays(database, range)),
    symptoms,
    organs: await listOrganSummaries(database, range),
    characteristics: await countCharacteristics(database, range),
    mmrcSummary: await loadMmrcSummary(database, range),
    doseRuns: chartData.doseTimeline.runs,
    cumulativeDose: chartData.doseTimeline.cumulativeDose,
    chartData,
    secondaryChartData,
    taperSteps: await listCurrentTaperSteps(database, range),
    medications: await loadMedicationSummaries(database, range),
    courses: await listCourses(database, range),
    ...appendices,
  };
}
