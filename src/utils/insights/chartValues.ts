import { findLowerBound } from './points';
import type { ChartDefinition, ChartSeries } from './types';

type PointList = Pick<ChartSeries, 'points'>;

export function hasValues(chart: ChartDefinition): boolean {
  return chart.series.some(series => series.points.length > 0);
}

export function isStepChart(chart: ChartDefinition): boolean {
  return chart.series.every(series => series.style.kind === 'step');
}

/** Returns `Cough 4, Joint pain 2`, or an empty string if `chart` has no value on `dayNumber`. */
export function describeDay(chart: ChartDefinition, dayNumber: number): string {
  return chart.series
    .flatMap(({ label, formatDay }) => {
      const value = formatDay(dayNumber);
      return value ? [label, value.text, value.unit].filter(Boolean).join(' ') : [];
    })
    .join(', ');
}

/** Returns the points that the cursor's buttons visit: all of a line, and the changes and the last of a step line. */
export function listCursorStops(charts: readonly ChartDefinition[]): PointList[] {
  return charts
    .flatMap(chart => chart.series)
    .map(({ style, points }) => ({
      points:
        style.kind === 'line'
          ? points
          : points.filter(({ value }, index) => value !== points[index - 1]?.value || index === points.length - 1),
    }));
}

/** Returns the closest day before or after `dayNumber` on which any of `series` has a point. */
export function findAdjacentDay(
  series: readonly PointList[],
  dayNumber: number,
  direction: 'previous' | 'next',
): number | null {
  const isNext = direction === 'next';
  const candidates = series.flatMap(({ points }) => {
    const index = isNext ? findLowerBound(points, dayNumber + 1) : findLowerBound(points, dayNumber) - 1;
    return points[index]?.dayNumber ?? [];
  });
  if (candidates.length === 0) return null;
  return isNext ? Math.min(...candidates) : Math.max(...candidates);
}

/** Returns the closest day within `toleranceDays` on which `chart` draws a point, or else `dayNumber`. */
export function snapToPoint(chart: ChartDefinition, dayNumber: number, toleranceDays: number): number {
  const series = chart.series.flatMap(({ segments }) => segments.map(points => ({ points })));
  const earlierDay = findAdjacentDay(series, dayNumber + 1, 'previous') ?? -Infinity;
  const laterDay = findAdjacentDay(series, dayNumber, 'next') ?? Infinity;
  const closestDay = dayNumber - earlierDay <= laterDay - dayNumber ? earlierDay : laterDay;
  return Math.abs(closestDay - dayNumber) <= toleranceDays ? closestDay : dayNumber;
}

/** Returns the last day on which any of `charts` has a point. */
export function findLastDay(charts: readonly ChartDefinition[]): number | null {
  return findAdjacentDay(
    charts.flatMap(chart => chart.series),
    Infinity,
    'previous',
  );
}
