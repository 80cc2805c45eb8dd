import { fromDayNumber } from '../../date/localDate';
import { defineFatigueRatingChart, defineSleepChart, defineTestResultCharts } from '../../series/chartDefinitions';
import type { ChartDefinition } from '../../series/types';
import { buildChartFigure } from './figure';
import { markup, type Markup } from './markup';
import type { ReportContext } from './reportContext';
import { buildTable } from './table';

const CHART_HEIGHT = 88;

function buildTestResult(context: ReportContext, chart: ChartDefinition): Markup {
  const results = chart.series
    .flatMap(series => series.points)
    .map(
      ({ dayNumber, value }) =>
        markup`<span class="result">${context.dateFormatter.formatMediumDate(fromDayNumber(dayNumber))}: <b>${value}</b></span>`,
    );
  return markup`<div class="unbroken">${buildChartFigure(context, chart, CHART_HEIGHT)}<div class="results">${results}</div></div>`;
}

/** Each measure's chart and values, and then the dose on the same time axis. */
export function buildTestResults(context: ReportContext): (Markup | null)[] {
  const results = defineTestResultCharts(context.secondaryChartData).map(chart => buildTestResult(context, chart));
  if (results.length === 0 || !context.isIncluded('dose')) return results;
  return [...results, buildChartFigure(context, context.mainCharts.dose, CHART_HEIGHT)];
}

export function buildFatigueRatings(context: ReportContext): Markup | null {
  const chart = {
    ...defineFatigueRatingChart(context.secondaryChartData),
    note: 'This rating is not the Fatigue Severity Scale.',
  };
  return buildChartFigure(context, chart, CHART_HEIGHT);
}

export function buildSleepChart(context: ReportContext): Markup | null {
  return buildChartFigure(context, defineSleepChart(context.secondaryChartData), CHART_HEIGHT);
}

export function buildTriggerTable({ secondaryChartData }: ReportContext): Markup | null {
  return buildTable(
    [
      { header: 'Entries', width: 56, getCell: row => row.entryCount },
      { header: 'Trigger noted by the patient', getCell: row => row.name },
    ],
    secondaryChartData.triggerCounts,
  );
}
