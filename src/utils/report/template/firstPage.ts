import { listQuestions } from '../../visit/listQuestions';
import { listLeadSymptoms } from '../leadSymptoms';
import type { SymptomSummary } from '../types';
import { buildParagraph, sumHeights, type OptionalBlock } from './blocks';
import { buildDoseSummary } from './doseSummary';
import { createChartStack } from './mainCharts';
import { markup, type Markup } from './markup';
import { buildFocusSummary } from './organSections';
import { buildFooter, buildHeader } from './pageFrame';
import { buildQuestionBlock } from './questionList';
import type { ReportContext } from './reportContext';
import { buildScoreCards } from './scoreCards';
import { BLOCK_GAP, PAGE_HEIGHT_TOLERANCE } from './styles';
import { buildBriefSymptomList, buildSymptomTable } from './symptomSummary';

const PRIORITY_SYMPTOM_COUNT = 4;
/** The height above their minimum that the charts receive before further symptom rows do. */
const CHART_RESERVE_HEIGHT = 130;

interface FirstPage {
  content: Markup;
  remainingSymptoms: SymptomSummary[];
  remainingQuestions: string[];
  visibleQuestionCount: number;
}

/** Returns the count reached from `initialCount` by adding 1 for as long as `doesFit` holds, up to `maxCount`. */
function findFittingCount(initialCount: number, maxCount: number, doesFit: (count: number) => boolean): number {
  let count = initialCount;
  while (count < maxCount && doesFit(count + 1)) count++;
  return count;
}

/**
 * Fills exactly one page. After the fixed parts, the space goes to the first symptom rows, the questions, the charts
 * and further symptom rows, in that order. What does not fit is returned, for the following pages.
 */
export function buildFirstPage(context: ReportContext): FirstPage {
  const { isIncluded, visit, page } = context;
  const symptoms = isIncluded('symptoms') ? context.symptoms : [];
  const questions = visit && isIncluded('questions') ? listQuestions(visit.questions) : [];
  const topBlocks = [
    buildHeader(context),
    buildScoreCards(context),
    isIncluded('dose') && buildDoseSummary(context),
    isIncluded('symptoms') &&
      (symptoms.length > 0
        ? buildFocusSummary(context)
        : buildParagraph('Symptoms:', 'no entries in this range.', page.width)),
  ];
  const charts = createChartStack(context);
  const footer = buildFooter(context);

  const buildSymptomBlocks = (rowCount: number): OptionalBlock[] => [
    buildSymptomTable(context, symptoms.slice(0, rowCount)),
    buildBriefSymptomList(context, symptoms.slice(rowCount)),
  ];
  const flexibleHeight =
    page.height - PAGE_HEIGHT_TOLERANCE - charts.minHeight - sumHeights([...topBlocks, footer], BLOCK_GAP);
  const getFreeHeight = (rowCount: number, questionCount: number): number =>
    flexibleHeight -
    sumHeights([...buildSymptomBlocks(rowCount), buildQuestionBlock(context, questions, questionCount)], BLOCK_GAP);

  const leadCount = listLeadSymptoms(symptoms).length;
  const priorityRowCount = findFittingCount(
    0,
    Math.min(leadCount, PRIORITY_SYMPTOM_COUNT),
    count => getFreeHeight(count, 0) >= 0,
  );
  const questionCount = findFittingCount(0, questions.length, count => getFreeHeight(priorityRowCount, count) >= 0);
  const rowCount = findFittingCount(
    priorityRowCount,
    leadCount,
    count => getFreeHeight(count, questionCount) >= CHART_RESERVE_HEIGHT,
  );

  const parts = [
    topBlocks,
    buildSymptomBlocks(rowCount),
    charts.buildFigures(Math.max(0, getFreeHeight(rowCount, questionCount))),
    buildQuestionBlock(context, questions, questionCount),
    footer,
  ];
  return {
    content: markup`<div class="first-page">${parts}</div>`,
    remainingSymptoms: symptoms.slice(rowCount),
    remainingQuestions: questions.slice(questionCount),
    visibleQuestionCount: questionCount,
  };
}
