import { countDays } from '../date/dateRange';
import { listDayPoints, listPeaks, splitSegments } from './points';
import type { ChartDefinition, ChartSeries, SeriesPoint } from './types';

/** A line of daily values breaks between two points that are further apart than this. */
export const MAX_DAILY_GAP_DAYS = 7;

const MAX_DAILY_POINT_COUNT = 120;
const MAX_PEAK_COUNT = 80;

type ChartFrame = Omit<ChartDefinition, 'series' | 'annotations' | 'note'>;

export type Line = Pick<ChartSeries, 'id' | 'label' | 'points' | 'style'>;

interface ValueFormat {
  formatValue?(value: number): string;
  unit?: string;
}

export function defineLineChart(
  frame: ChartFrame,
  lines: Line[],
  { maxGapDays = Infinity, formatValue = String, unit }: ValueFormat & { maxGapDays?: number } = {},
): ChartDefinition {
  const isGap = (previous: SeriesPoint, next: SeriesPoint): boolean => next.dayNumber - previous.dayNumber > maxGapDays;
  const series = lines.map((line): ChartSeries => ({
    ...line,
    segments: splitSegments(line.points, isGap),
    formatDay: dayNumber => {
      const texts = listDayPoints(line.points, dayNumber).map(point => formatValue(point.value));
      return texts.length > 0 ? { text: texts.join(' and '), unit } : null;
    },
  }));
  return { ...frame, series, annotations: [], note: null };
}

/** Charts each day's highest value. With too many days to tell apart, it draws the highest of each few weeks. */
export function defineDailyMaximumChart(frame: ChartFrame, lines: Line[], format?: ValueFormat): ChartDefinition {
  const chart = defineLineChart(frame, lines, { ...format, maxGapDays: MAX_DAILY_GAP_DAYS });
  if (lines.every(line => line.points.length <= MAX_DAILY_POINT_COUNT)) return chart;
  const weekCount = Math.ceil(countDays(frame.range) / 7 / MAX_PEAK_COUNT);
  return {
    ...chart,
    note: `Only the highest of every ${weekCount === 1 ? 'week' : `${weekCount} weeks`} is drawn.`,
    series: chart.series.map(series => ({
      ...series,
      segments: series.segments.map(segment => listPeaks(segment, 7 * weekCount)),
    })),
  };
}
