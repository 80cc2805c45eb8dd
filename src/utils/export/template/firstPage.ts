import { formatCount } from '../../text/format';
import { type OptionalBlock, stackBlocks, sumHeights } from './blocks';
import { buildDoseSummary } from './doseSummary';
import { createPeriodList, createQuestionList, createTakingList, createTestList } from './firstPageLists';
import { joinMarkup, type Markup, markup } from './markup';
import { buildFocusSummary } from './organSections';
import { buildFooter, buildHeader, shortenDiagnosisLine } from './pageFrame';
import { buildColumns, buildHeading, createListPair, splitList } from './pageList';
import type { ReportContext } from './reportContext';
import { BLOCK_GAP } from './styles';
import { buildInlineSymptomList, buildSymptomTable } from './symptomSummary';
import {
  buildTimelineFigures,
  createTimelineFigure,
  MAX_UNIT_HEIGHT,
  MIN_UNIT_HEIGHT,
  type TimelineFigure,
} from './timelineFigure';
import { listMeasureRows, listMedicationRows, listSymptomRows, type ReportRow } from './timelineRows';

/** Absorbs the rounding of the paper size in each print engine. */
const PAGE_HEIGHT_TOLERANCE = 8;

/** How many items of each variable part page 1 shows. */
type Allocation = Record<
  'taking' | 'period' | 'tests' | 'questions' | 'symptomRows' | 'medicationRows' | 'otherSymptomLines',
  number
>;

/** Free space is given out in rounds. In each, a part grows up to its limit, in the order listed. */
const ALLOCATION_ROUNDS: Allocation[] = [
  { taking: 1, period: 1, symptomRows: 1, questions: 1, tests: 1, medicationRows: 0, otherSymptomLines: 1 },
  { taking: 3, period: 3, symptomRows: 2, questions: 2, tests: 2, medicationRows: 1, otherSymptomLines: 1 },
  { taking: 8, symptomRows: 4, period: 8, questions: 3, tests: 4, medicationRows: 3, otherSymptomLines: 2 },
  { symptomRows: 8, taking: 12, period: 12, questions: 6, tests: 6, medicationRows: 6, otherSymptomLines: 3 },
  { taking: 60, period: 60, questions: 60, tests: 60, symptomRows: 60, medicationRows: 60, otherSymptomLines: 6 },
];

interface PageLayout {
  aboveTimeline: OptionalBlock[];
  figure: TimelineFigure;
  belowTimeline: OptionalBlock[];
  remainingRows: ReportRow[];
  isSymptomListTruncated: boolean;
}

export interface Continuation {
  title: string;
  /** Null if nothing overflows. */
  body: Markup | null;
}

export interface FirstPage {
  content: Markup;
  continuations: Continuation[];
  /** The symptoms without a timeline row. */
  otherSymptomTable: Markup | null;
  /** Whether `content` refers to page 2. */
  hasOverflow: boolean;
}

function allocateSpace(maximum: Allocation, isFitting: (allocation: Allocation) => boolean): Allocation {
  const allocation = {
    taking: 0,
    period: 0,
    tests: 0,
    questions: 0,
    symptomRows: 0,
    medicationRows: 0,
    otherSymptomLines: 1,
  };
  for (const round of ALLOCATION_ROUNDS) {
    for (const key of Object.keys(round) as (keyof Allocation)[]) {
      while (
        allocation[key] < Math.min(round[key], maximum[key]) &&
        isFitting({ ...allocation, [key]: allocation[key] + 1 })
      ) {
        allocation[key]++;
      }
    }
  }
  return allocation;
}

/** Fills at most one page. What does not fit is counted there and returned, for the following pages. */
export function buildFirstPage(context: ReportContext): FirstPage {
  const { page, timeline } = context;
  const [taking, period] = createListPair(context, createTakingList, createPeriodList);
  const [tests, questions] = createListPair(context, createTestList, createQuestionList);
  const symptomRows = listSymptomRows(context);
  const measureRows = listMeasureRows(context);
  const medicationRows = listMedicationRows(context);
  const [header, footer] = [buildHeader(context), buildFooter(context)];
  const summaries = [context.isIncluded('symptoms') && buildFocusSummary(context), buildDoseSummary(context)];
  const bodyHeight = page.height - PAGE_HEIGHT_TOLERANCE - sumHeights([footer], BLOCK_GAP);
  const listSymptomsWithout = (rows: ReportRow[]): ReportContext['symptoms'] =>
    context.symptoms.filter(({ id }) => !rows.some(row => row.chart.id === id));

  function layOutPage(counts: Allocation): PageLayout {
    const visibleSymptomRows = symptomRows.slice(0, counts.symptomRows);
    const rows = [...visibleSymptomRows, ...measureRows, ...medicationRows.slice(0, counts.medicationRows)];
    const remainingRows = [...symptomRows.slice(counts.symptomRows), ...medicationRows.slice(counts.medicationRows)];
    const title =
      remainingRows.length > 0
        ? `Over time (${formatCount(remainingRows.length, 'more row')}, continued on page 2)`
        : 'Over time';
    const otherSymptoms = buildInlineSymptomList(
      context,
      listSymptomsWithout(visibleSymptomRows),
      counts.otherSymptomLines,
    );
    return {
      aboveTimeline: [
        header,
        buildColumns([
          [taking, counts.taking],
          [period, counts.period],
        ]),
        rows.length + remainingRows.length > 0 && buildHeading(title),
      ],
      figure: createTimelineFigure(context, rows, timeline.events),
      belowTimeline: [
        stackBlocks([otherSymptoms, ...summaries]),
        buildColumns([
          [tests, counts.tests],
          [questions, counts.questions],
        ]),
      ],
      remainingRows,
      isSymptomListTruncated: Boolean(otherSymptoms?.isTruncated),
    };
  }

  const isFitting = ({ aboveTimeline, figure, belowTimeline }: PageLayout, unitHeight: number): boolean =>
    sumHeights([...aboveTimeline, ...belowTimeline], BLOCK_GAP) + figure.getHeight(unitHeight) <= bodyHeight;
  const counts = allocateSpace(
    {
      taking: taking.items.length,
      period: period.items.length,
      tests: tests.items.length,
      questions: questions.items.length,
      symptomRows: symptomRows.length,
      medicationRows: medicationRows.length,
      otherSymptomLines: context.symptoms.length,
    },
    candidate => isFitting(layOutPage(candidate), MIN_UNIT_HEIGHT),
  );
  const layout = layOutPage(counts);
  let unitHeight = MAX_UNIT_HEIGHT;
  while (unitHeight > MIN_UNIT_HEIGHT && !isFitting(layout, unitHeight)) unitHeight--;

  const continuations = [
    {
      title: 'Diagnosis, devices and allergies',
      body: shortenDiagnosisLine(context) ? markup`<p>${context.diagnosisLine}</p>` : null,
    },
    ...(Object.entries({ taking, questions, tests, period }) as [keyof Allocation, typeof taking][]).map(
      ([key, list]) => ({
        title: `${list.title}, continued`,
        body: joinMarkup(splitList(list, counts[key]).remainingItems),
      }),
    ),
    { title: 'Over time, continued', body: buildTimelineFigures(context, layout.remainingRows, timeline.events) },
  ];
  const body = [layout.aboveTimeline, layout.figure.buildMarkup(unitHeight), layout.belowTimeline];
  return {
    content: markup`<div class="first-page" style="min-height:${bodyHeight}px">${body}</div>${footer}`,
    continuations,
    otherSymptomTable: buildSymptomTable(context, listSymptomsWithout(symptomRows)),
    hasOverflow: layout.isSymptomListTruncated || continuations.some(continuation => continuation.body),
  };
}
