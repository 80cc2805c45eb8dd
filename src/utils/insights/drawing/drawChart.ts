import type { ChartDefinition } from '../types';
import { drawPeriodPlot, getPeriodPlotHeight } from './periodPlot';
import { countDaysPerBar, drawPointPlot } from './pointPlots';
import type { Canvas, Drawing } from './shapes';
import { drawStepPlot } from './stepPlot';

/** The dose has labels above its line, and is this many times as tall as a row of bars. */
const STEP_HEIGHT_FACTOR = 2;

/** Returns the height of `chart` in a timeline in which a row of bars is `unitHeight` tall. */
export function getChartHeight({ plot }: ChartDefinition, { fontSize }: Canvas, unitHeight: number): number {
  if (plot.kind === 'periods') return getPeriodPlotHeight(fontSize);
  return plot.kind === 'steps' ? unitHeight * STEP_HEIGHT_FACTOR : unitHeight;
}

/** Draws one row of a timeline. `chart` must have values. */
export function drawChart(chart: ChartDefinition, canvas: Canvas, unitHeight: number): Drawing {
  const { id, plot } = chart;
  const height = getChartHeight(chart, canvas, unitHeight);
  switch (plot.kind) {
    case 'bars':
    case 'line':
      return drawPointPlot(id, plot, canvas, height);
    case 'steps':
      return drawStepPlot(plot, canvas, height);
    case 'periods':
      return drawPeriodPlot(id, plot, canvas, 0);
  }
}

/** Returns the sentences that explain the marks that `charts` use on `canvas`. */
export function describeMarks(charts: readonly ChartDefinition[], { time }: Canvas): string {
  const plots = charts.map(chart => chart.plot);
  const dayCount = countDaysPerBar(time);
  return [
    dayCount > 1 && plots.some(plot => plot.kind === 'bars') && `Each bar is the highest of ${dayCount} days.`,
    plots.some(plot => plot.kind === 'bars' && plot.points.some(point => point.value === 0)) &&
      'Grey mark below the line: a logged 0.',
    ...charts.map(chart => chart.note),
    plots.some(plot => plot.kind === 'periods' && plot.markers.length > 0) && 'Diamond: a dose taken.',
  ]
    .filter(Boolean)
    .join(' ');
}
