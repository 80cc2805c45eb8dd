import { formatTestNumber } from '../../care/testResult/measureUnits';
import { fromDayNumber } from '../../date/localDate';
import { defineFatigueRatingChart, defineSleepChart, defineTestResultCharts } from '../../insights/chartDefinitions';
import type { ChartDefinition, TestSeries } from '../../insights/types';
import { type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable } from './table';
import { buildTimelineFigures } from './timelineFigure';
import { listDoseRows, listPointRows } from './timelineRows';

function buildValueGrid(items: readonly { label: string; value: number | string }[]): Markup {
  return markup`<div class="value-grid">${items.map(({ label, value }) => markup`<span>${label}: <b>${value}</b></span>`)}</div>`;
}

/** A row for each test above the dose on the same time axis, and then every result. */
export function buildTestResults(context: ReportContext): Markup | null {
  const { secondaryChartData, dateFormatter, timeline } = context;
  const buildResults = ({ points }: TestSeries): Markup =>
    buildValueGrid(
      points.map(point => ({
        label: dateFormatter.formatMediumDate(fromDayNumber(point.dayNumber)),
        value: formatTestNumber(point),
      })),
    );
  const table = buildTable<TestSeries>(
    [
      {
        header: 'Test',
        width: 186,
        getCell: ({ measureName, unit }) => (unit ? `${measureName}, ${unit}` : measureName),
      },
      { header: 'Results', getCell: buildResults },
    ],
    secondaryChartData.testSeries,
  );
  // A single result has no course over time to draw.
  const testRows = defineTestResultCharts(secondaryChartData)
    .filter(chart => chart.cursorStops.length > 1)
    .flatMap(chart => listPointRows(context, chart));
  const rows = testRows.length > 0 ? [...testRows, ...listDoseRows(context)] : [];
  return table && markup`${table}${buildTimelineFigures(context, rows, timeline.events)}`;
}

function buildRatingChart(context: ReportContext, chart: ChartDefinition, caption: string): Markup | null {
  return buildTimelineFigures(context, listPointRows(context, chart, { captions: [caption] }), []);
}

export function buildFatigueRatings(context: ReportContext): Markup | null {
  const caption = 'Each day’s highest. This is not the Fatigue Severity Scale.';
  return buildRatingChart(context, defineFatigueRatingChart(context.secondaryChartData), caption);
}

export function buildSleepChart(context: ReportContext): Markup | null {
  return buildRatingChart(context, defineSleepChart(context.secondaryChartData), '1 is very poor and 5 is very good.');
}

export function buildTriggerCounts({ secondaryChartData }: ReportContext): Markup | null {
  const counts = secondaryChartData.triggerCounts.map(({ name, entryCount }) => ({ label: name, value: entryCount }));
  return counts.length > 0 ? markup`<p>Entries on which the patient noted each:</p>${buildValueGrid(counts)}` : null;
}
