import { fromDayNumber } from '../../date/localDate';
import { defineFatigueRatingChart, defineSleepChart, defineTestResultCharts } from '../../insights/chartDefinitions';
import type { ChartDefinition } from '../../insights/types';
import { buildFigure, renderReportChart } from './figure';
import { type Markup, markup } from './markup';
import type { ReportContext } from './reportContext';

const CHART_HEIGHT = 88;

function buildChartFigure(context: ReportContext, chart: ChartDefinition): Markup | null {
  return buildFigure(renderReportChart(context, chart, CHART_HEIGHT, true));
}

function buildValueGrid(items: readonly { label: string; value: number }[]): Markup {
  return markup`<div class="value-grid">${items.map(({ label, value }) => markup`<span>${label}: <b>${value}</b></span>`)}</div>`;
}

function buildTestResult(context: ReportContext, chart: ChartDefinition): Markup {
  const { formatMediumDate } = context.dateFormatter;
  const results = chart.series
    .flatMap(series => series.points)
    .map(({ dayNumber, value }) => ({ label: formatMediumDate(fromDayNumber(dayNumber)), value }));
  return markup`<div class="unbroken">${buildChartFigure(context, chart)}${buildValueGrid(results)}</div>`;
}

/** Each measure's chart and values, and then the dose on the same time axis. */
export function buildTestResults(context: ReportContext): Markup | null {
  const results = defineTestResultCharts(context.secondaryChartData).map(chart => buildTestResult(context, chart));
  if (results.length === 0) return null;
  const doseFigure = context.isIncluded('dose') && buildChartFigure(context, context.mainCharts.dose);
  return markup`${results}${doseFigure}`;
}

export function buildFatigueRatings(context: ReportContext): Markup | null {
  const chart = {
    ...defineFatigueRatingChart(context.secondaryChartData),
    note: 'This rating is not the Fatigue Severity Scale.',
  };
  return buildChartFigure(context, chart);
}

export function buildSleepChart(context: ReportContext): Markup | null {
  const chart = { ...defineSleepChart(context.secondaryChartData), note: '1 is very poor and 5 is very good.' };
  return buildChartFigure(context, chart);
}

export function buildTriggerCounts({ secondaryChartData }: ReportContext): Markup | null {
  const counts = secondaryChartData.triggerCounts.map(({ name, entryCount }) => ({ label: name, value: entryCount }));
  return counts.length > 0 ? markup`<h3>Entries on which the patient noted each</h3>${buildValueGrid(counts)}` : null;
}
