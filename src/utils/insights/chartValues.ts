import { findLowerBound } from './points';
import type { ChartDefinition, Day } from './types';

export function hasValues(chart: ChartDefinition): boolean {
  return chart.cursorStops.length > 0;
}

/** Returns whether a value of `chart` holds for a run of days, as a dose does. */
export function isContinuous({ plot }: ChartDefinition): boolean {
  return plot.kind === 'steps' || plot.kind === 'periods';
}

/** Returns `10 mg prednisone`, or an empty string if `chart` has no value on `dayNumber`. */
export function describeDay(chart: ChartDefinition, dayNumber: number): string {
  const { text = '', detail } = chart.formatDay(dayNumber) ?? {};
  return detail ? `${text} ${detail}` : text;
}

/** Returns the closest day of any of `dayLists` before or after `dayNumber`. */
export function findAdjacentDay(
  dayLists: readonly (readonly Day[])[],
  dayNumber: number,
  direction: 'previous' | 'next',
): number | null {
  const isNext = direction === 'next';
  const candidates = dayLists.flatMap(days => {
    const index = isNext ? findLowerBound(days, dayNumber + 1) : findLowerBound(days, dayNumber) - 1;
    return days[index]?.dayNumber ?? [];
  });
  if (candidates.length === 0) return null;
  return isNext ? Math.min(...candidates) : Math.max(...candidates);
}

/**
 * Returns the closest cursor stop within `toleranceDays` of the chart that has the fewest stops, or else `dayNumber`. In
 * a long range, that keeps a lone day reachable beside a row that has a point on every day.
 */
export function snapToStop(charts: readonly ChartDefinition[], dayNumber: number, toleranceDays: number): number {
  for (const stops of charts.map(chart => chart.cursorStops).sort((left, right) => left.length - right.length)) {
    const earlierDay = findAdjacentDay([stops], dayNumber + 1, 'previous') ?? -Infinity;
    const laterDay = findAdjacentDay([stops], dayNumber, 'next') ?? Infinity;
    const closestDay = dayNumber - earlierDay <= laterDay - dayNumber ? earlierDay : laterDay;
    if (Math.abs(closestDay - dayNumber) <= toleranceDays) return closestDay;
  }
  return dayNumber;
}

/** Returns the last day on which any of `charts` has a logged point. */
export function findLastDay(charts: readonly ChartDefinition[]): number | null {
  const dayLists = charts.filter(chart => !isContinuous(chart)).map(chart => chart.cursorStops);
  return findAdjacentDay(dayLists, Infinity, 'previous');
}
