import { reportProgress, type TaskOptions } from '../../task/task';
import { joinDetails } from '../../text/format';
import { REPORT_SECTIONS, SECTION_IDS, type SectionId } from '../sections';
import { buildNoteAppendix, buildPhotoAppendix } from './appendices';
import { buildDocument } from './buildDocument';
import { buildFirstPage, type FirstPage } from './firstPage';
import { type Markup, markup } from './markup';
import { buildFatigueRatings, buildSleepChart, buildTestResults, buildTriggerCounts } from './measurementSections';
import { buildOrganTable, buildTimeline } from './organSections';
import { REPORT_TITLE } from './pageFrame';
import { buildQuestionList } from './questionList';
import type { ReportContext } from './reportContext';
import { buildStyleSheet } from './styles';
import { buildSymptomTable } from './symptomSummary';
import { buildCourseTable, buildMedicationTable, buildSteroidHistory, buildTaperPlans } from './treatmentSections';

/** Each returns null if it has nothing to print. The sections of page 1 have none. */
const LATER_SECTION_BUILDERS: Record<SectionId, ((context: ReportContext) => Markup | null) | null> = {
  diagnosis: null,
  events: null,
  byDose: null,
  ability: null,
  eventNotes: null,
  symptoms: null,
  fss: null,
  mmrc: null,
  dose: null,
  questions: null,
  organs: buildOrganTable,
  timeline: buildTimeline,
  triggers: buildTriggerCounts,
  sleep: buildSleepChart,
  steroidHistory: buildSteroidHistory,
  taperPlan: buildTaperPlans,
  medications: buildMedicationTable,
  courses: buildCourseTable,
  testResults: buildTestResults,
  fatigueRatings: buildFatigueRatings,
  notes: buildNoteAppendix,
  photos: buildPhotoAppendix,
};

const MAX_UNBROKEN_ROW_COUNT = 20;

function buildSection(title: string, body: Markup | null, isAppendix = false): Markup | null {
  if (!body) return null;
  // Moving a long table to the next page would leave most of this one blank.
  const isShort = body.html.split('<tr>').length <= MAX_UNBROKEN_ROW_COUNT;
  return markup`<section class="${isAppendix ? 'appendix' : isShort && 'unbroken'}"><h2>${title}</h2>${body}</section>`;
}

async function buildLaterPages(
  context: ReportContext,
  firstPage: FirstPage,
  task: TaskOptions,
): Promise<Markup | null> {
  const { remainingQuestions, remainingSymptoms, visibleQuestionCount, hasOverflow } = firstPage;
  const sections: (Markup | null)[] = [];
  for (const [index, sectionId] of SECTION_IDS.entries()) {
    const buildBody = LATER_SECTION_BUILDERS[sectionId];
    if (!buildBody || !context.isIncluded(sectionId)) continue;
    await reportProgress(task, index / SECTION_IDS.length);
    const { label, group } = REPORT_SECTIONS[sectionId];
    sections.push(buildSection(label, buildBody(context), group === 'appendices'));
  }
  if (!hasOverflow && !sections.some(Boolean)) return null;
  const continuations = [
    buildSection('Questions, continued', buildQuestionList(context, remainingQuestions, visibleQuestionCount + 1)),
    buildSection('Other symptoms', buildSymptomTable(context, remainingSymptoms)),
  ];
  return markup`<div class="later-pages">${continuations}${sections}</div>`;
}

/** Returns a self-contained document. Sections that are switched off or empty are absent. */
export async function buildReportHtml(context: ReportContext, task: TaskOptions): Promise<string> {
  const firstPage = buildFirstPage(context);
  const laterPages = await buildLaterPages(context, firstPage, task);
  const rangeText = context.dateFormatter.formatRange(context.range);
  return buildDocument(
    `${REPORT_TITLE}, ${rangeText}`,
    buildStyleSheet(context.page.width, joinDetails([context.patientName, rangeText, 'Patient-reported'])),
    markup`${firstPage.content}${laterPages}`,
  );
}
