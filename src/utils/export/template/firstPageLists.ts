import { formatEventDate } from '../../care/event/describeEvent';
import type { HealthEvent } from '../../care/event/types';
import { describeTakingNow } from '../../care/summary/takingNow';
import { formatTestNumber } from '../../care/testResult/measureUnits';
import { listQuestions } from '../../care/visit/listQuestions';
import { fromDayNumber } from '../../date/localDate';
import { STEROID_DRUG_ID } from '../../insights/steroidPeriods';
import type { TestPoint, TestSeries } from '../../insights/types';
import { BOLD_WIDTH_FACTOR, estimateTextWidth } from '../../text/textMetrics';
import { buildListItem, type ItemCell, type PageList } from './pageList';
import type { ReportContext } from './reportContext';
import { BODY_FONT } from './styles';

/** Returns the width of a column that holds each of `texts` on one line. */
function getColumnWidth(texts: readonly string[]): number {
  return (
    Math.ceil(
      texts.reduce(
        (width, text) => Math.max(width, estimateTextWidth(`${text} `, BODY_FONT.size * BOLD_WIDTH_FACTOR)),
        0,
      ),
    ) + 1
  );
}

export function createTakingList(context: ReportContext, width: number): PageList {
  const { range, today, dateFormatter, doseUnit, isIncluded } = context;
  return {
    title: range.endDate < today ? `Taking on ${dateFormatter.formatMediumDate(range.endDate)}` : 'Taking now',
    items: describeTakingNow(context.takingNow, { dateFormatter, doseUnit })
      .filter(({ kind }) => isIncluded(kind === 'steroid' ? 'dose' : 'medications'))
      .map(({ boldPrefix, text }) => buildListItem([{ boldPrefix, text: ` ${text}` }], width)),
  };
}

function describeEventDates(
  { dateFormatter, formatCompactDate }: ReportContext,
  event: HealthEvent,
): [start: string, end: string] {
  const { datePrecision, startDate, endDate } = event;
  const formatDate =
    datePrecision === 'day' ? formatCompactDate : (date: string) => formatEventDate(date, datePrecision, dateFormatter);
  const start = formatDate(startDate);
  if (endDate === null) return [start, ', ongoing'];
  return [start, formatDate(endDate) === start ? '' : `, to ${formatDate(endDate)}`];
}

/**
 * Lists the events and the changes of drugs, except the steroid's steps, which the timeline labels. If they overflow,
 * page 1 keeps the events and then the latest changes.
 */
export function createPeriodList(context: ReportContext, width: number): PageList {
  const changes = context.changes.filter(change => change.kind !== 'dose-change' || change.drugId !== STEROID_DRUG_ID);
  const isEvent = (index: number): number => Number(changes[index]?.kind === 'event');
  const rows = changes.map((change): ItemCell & { date: string } => {
    if (change.kind !== 'event') return { date: context.formatCompactDate(change.date), text: change.text };
    const [date, text] = describeEventDates(context, change.event);
    return { date, badge: change.eventNumber, boldPrefix: change.text, text };
  });
  const dateWidth = getColumnWidth(rows.map(row => row.date));
  return {
    title: 'In this period',
    priorityOrder: [...changes.keys()].sort((left, right) => isEvent(right) - isEvent(left) || right - left),
    items: rows.map(({ date, ...cell }) => buildListItem([{ width: dateWidth, text: date }, cell], width)),
  };
}

/** Lists the specialty's tests first, then those with the most recent result. */
export function createTestList(context: ReportContext, width: number): PageList {
  const { specialty, formatCompactDate } = context;
  const focusIds = [...(specialty.measureIds ?? [])].reverse();
  const getRank = ({ measureId }: TestSeries): number => focusIds.indexOf(measureId);
  const getLastDay = ({ points }: TestSeries): number => points.at(-1)?.dayNumber ?? 0;
  const formatDate = ({ dayNumber }: TestPoint): string => `, ${formatCompactDate(fromDayNumber(dayNumber))}`;
  const rows = (context.isIncluded('testResults') ? [...context.secondaryChartData.testSeries] : [])
    .sort((left, right) => getRank(right) - getRank(left) || getLastDay(right) - getLastDay(left))
    .map(({ measureName, unit, points, previousPoint }) => {
      const [latest, previous] = [points.at(-1) as TestPoint, points.at(-2) ?? previousPoint];
      return {
        name: unit ? `${measureName}, ${unit}` : measureName,
        previous: previous ? formatTestNumber(previous) + formatDate(previous) : '',
        latest: { boldPrefix: formatTestNumber(latest), text: formatDate(latest) },
      };
    });
  const hasPrevious = rows.some(row => row.previous !== '');
  const getValueWidth = (texts: string[]): number => Math.min(getColumnWidth(texts), width * 0.3);
  const previousWidth = getValueWidth(rows.map(row => row.previous));
  const latestWidth = getValueWidth(rows.map(({ latest }) => latest.boldPrefix + latest.text));
  return {
    title: hasPrevious ? 'Test results: previous, latest' : 'Test results',
    items: rows.map(({ name, previous, latest }) => {
      const previousCells = hasPrevious ? [{ width: previousWidth, text: previous || '–' }] : [];
      return buildListItem([{ text: name }, ...previousCells, { ...latest, width: latestWidth }], width);
    }),
  };
}

export function createQuestionList({ visit, isIncluded }: ReportContext, width: number): PageList {
  const questions = visit && isIncluded('questions') ? listQuestions(visit.questions) : [];
  const numberWidth = getColumnWidth([`${questions.length}.`]);
  return {
    title: 'Questions for this visit',
    items: questions.map((text, index) =>
      buildListItem([{ width: numberWidth, text: `${index + 1}.` }, { text }], width),
    ),
  };
}
