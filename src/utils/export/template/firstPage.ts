import { listQuestions } from '../../care/visit/listQuestions';
import { listPrioritySymptoms } from '../prioritySymptoms';
import type { SymptomSummary } from '../types';
import { buildParagraph, type OptionalBlock, sumHeights } from './blocks';
import { buildDoseSummary } from './doseSummary';
import { createChartStack } from './mainCharts';
import { type Markup, markup } from './markup';
import { buildFocusSummary } from './organSections';
import { buildFooter, buildHeader } from './pageFrame';
import { buildQuestionBlock } from './questionList';
import type { ReportContext } from './reportContext';
import { buildScoreCards } from './scoreCards';
import { BLOCK_GAP } from './styles';
import { buildBriefSymptomList, buildSymptomTable } from './symptomSummary';

/** Absorbs the rounding of the paper size in each print engine. */
const PAGE_HEIGHT_TOLERANCE = 8;

/** How much of each variable part page 1 shows. */
interface Allocation {
  rowCount: number;
  briefLineCount: number;
  questionCount: number;
}

/** The order in which free space is given out. A step leaves `chartReserve` pixels for the charts to grow into. */
const ALLOCATION_STEPS: { key: keyof Allocation; limit?: number; chartReserve?: number }[] = [
  { key: 'rowCount', limit: 2 },
  { key: 'questionCount', limit: 3 },
  { key: 'rowCount', limit: 4 },
  { key: 'briefLineCount', limit: 3 },
  { key: 'questionCount' },
  { key: 'rowCount', chartReserve: 130 },
];

interface TextLayout {
  aboveCharts: OptionalBlock[];
  belowCharts: OptionalBlock;
  chartHeight: number;
  hasOverflow: boolean;
}

export interface FirstPage {
  content: Markup;
  /** Whether a symptom or question is absent from `content`. */
  hasOverflow: boolean;
  /** The symptoms without a table row in `content`. */
  remainingSymptoms: SymptomSummary[];
  remainingQuestions: string[];
  visibleQuestionCount: number;
}

function allocateSpace(maximum: Allocation, getFreeHeight: (allocation: Allocation) => number): Allocation {
  const allocation: Allocation = { rowCount: 0, briefLineCount: 1, questionCount: 0 };
  for (const { key, limit = Infinity, chartReserve = 0 } of ALLOCATION_STEPS) {
    while (
      allocation[key] < Math.min(limit, maximum[key]) &&
      getFreeHeight({ ...allocation, [key]: allocation[key] + 1 }) >= chartReserve
    ) {
      allocation[key]++;
    }
  }
  return allocation;
}

function buildTopBlocks(context: ReportContext): OptionalBlock[] {
  const { isIncluded, symptoms, page } = context;
  return [
    buildHeader(context),
    buildScoreCards(context),
    isIncluded('dose') && buildDoseSummary(context),
    isIncluded('symptoms') &&
      (symptoms.length > 0
        ? buildFocusSummary(context)
        : buildParagraph('Symptoms:', 'no entries in this range.', page.width)),
  ];
}

/** Fills exactly one page. What does not fit is returned, for the following pages. */
export function buildFirstPage(context: ReportContext): FirstPage {
  const { isIncluded, visit, page } = context;
  const symptoms = isIncluded('symptoms') ? context.symptoms : [];
  const questions = visit && isIncluded('questions') ? listQuestions(visit.questions) : [];
  const topBlocks = buildTopBlocks(context);
  const charts = createChartStack(context);
  const footer = buildFooter(context);
  const bodyHeight = page.height - PAGE_HEIGHT_TOLERANCE - sumHeights([footer], BLOCK_GAP);

  function layOutText({ rowCount, briefLineCount, questionCount }: Allocation): TextLayout {
    const briefList = buildBriefSymptomList(context, symptoms.slice(rowCount), briefLineCount);
    const aboveCharts = [...topBlocks, buildSymptomTable(context, symptoms.slice(0, rowCount)), briefList];
    const belowCharts = buildQuestionBlock(context, questions, questionCount);
    return {
      aboveCharts,
      belowCharts,
      chartHeight: bodyHeight - sumHeights([...aboveCharts, belowCharts], BLOCK_GAP),
      hasOverflow: Boolean(briefList?.isTruncated) || questionCount < questions.length,
    };
  }

  const allocation = allocateSpace(
    { rowCount: listPrioritySymptoms(symptoms).length, briefLineCount: Infinity, questionCount: questions.length },
    candidate => layOutText(candidate).chartHeight - charts.minHeight,
  );
  const { aboveCharts, belowCharts, chartHeight, hasOverflow } = layOutText(allocation);
  const body = [aboveCharts, charts.buildFigures(chartHeight), belowCharts];
  return {
    content: markup`<div class="first-page" style="min-height:${bodyHeight}px">${body}</div>${footer}`,
    hasOverflow,
    remainingSymptoms: symptoms.slice(allocation.rowCount),
    remainingQuestions: questions.slice(allocation.questionCount),
    visibleQuestionCount: allocation.questionCount,
  };
}
