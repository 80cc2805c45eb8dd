import { reportProgress, type TaskOptions } from '../../task/task';
import { joinDetails } from '../../text/format';
import { REPORT_SECTIONS, SECTION_IDS, type SectionId } from '../sections';
import { buildActivityTable } from './activitySection';
import { buildNoteAppendix, buildPhotoAppendix } from './appendices';
import { buildDocument } from './buildDocument';
import { buildByDose } from './byDoseSection';
import { buildEventNotes, buildEventTable } from './eventSections';
import { buildFirstPage, type FirstPage } from './firstPage';
import { type Markup, markup } from './markup';
import { buildFatigueRatings, buildSleepChart, buildTestResults, buildTriggerCounts } from './measurementSections';
import { buildMedicationTable } from './medicationSection';
import { buildOrganTable, buildOrganTimeline } from './organSections';
import { REPORT_TITLE } from './pageFrame';
import type { ReportContext } from './reportContext';
import { buildStyleSheet } from './styles';
import { avoidPageBreakIfShort } from './table';
import { buildCourseTable, buildSteroidHistory, buildTaperPlans } from './treatmentSections';

/** In print order. Each returns null if it has nothing to print. A section that is only on page 1 has none. */
const LATER_SECTION_BUILDERS: Record<SectionId, ((context: ReportContext) => Markup | null) | null> = {
  diagnosis: null,
  symptoms: null,
  fss: null,
  mmrc: null,
  dose: null,
  questions: null,
  byDose: buildByDose,
  medications: buildMedicationTable,
  steroidHistory: buildSteroidHistory,
  taperPlan: buildTaperPlans,
  courses: buildCourseTable,
  events: buildEventTable,
  activity: buildActivityTable,
  testResults: buildTestResults,
  organs: buildOrganTable,
  organTimeline: buildOrganTimeline,
  triggers: buildTriggerCounts,
  sleep: buildSleepChart,
  fatigueRatings: buildFatigueRatings,
  eventNotes: buildEventNotes,
  notes: buildNoteAppendix,
  photos: buildPhotoAppendix,
};

function buildSection(title: string, body: Markup | null, isAppendix = false): Markup | null {
  if (!body) return null;
  const content = markup`<h2>${title}</h2>${body}`;
  return isAppendix
    ? markup`<section class="appendix">${content}</section>`
    : markup`<section>${avoidPageBreakIfShort(content)}</section>`;
}

async function buildLaterPages(
  context: ReportContext,
  { continuations, otherSymptomTable, hasOverflow }: FirstPage,
  task: TaskOptions,
): Promise<Markup | null> {
  const sections: (Markup | null)[] = [];
  for (const [index, sectionId] of (Object.keys(LATER_SECTION_BUILDERS) as SectionId[]).entries()) {
    const buildBody = LATER_SECTION_BUILDERS[sectionId];
    if (!buildBody || !context.isIncluded(sectionId)) continue;
    await reportProgress(task, index / SECTION_IDS.length);
    const { label, group } = REPORT_SECTIONS[sectionId];
    sections.push(buildSection(label, buildBody(context), group === 'appendices'));
  }
  if (!hasOverflow && !sections.some(Boolean)) return null;
  const continuedSections = continuations.map(({ title, body }) => buildSection(title, body));
  return markup`<div class="later-pages">${continuedSections}${buildSection('Other symptoms', otherSymptomTable)}${sections}</div>`;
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
