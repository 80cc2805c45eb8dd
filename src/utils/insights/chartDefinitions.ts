import { formatTestNumber } from '../care/testResult/measureUnits';
import type { DateRange } from '../date/types';
import type { DoseUnit } from '../treatment/dose/doseUnits';
import { hasValues } from './chartValues';
import { defineDoseChart } from './doseChart';
import { defineMedicationCharts } from './medicationChart';
import { slicePoints } from './points';
import type {
  ChartDefinition,
  PointPlot,
  SecondaryChartData,
  SeriesPoint,
  SymptomSeries,
  TestPoint,
  TimelineData,
} from './types';
import { getValueBounds } from './valueBounds';

interface PointChartOptions<Point extends SeriesPoint>
  extends Pick<ChartDefinition, 'id' | 'title' | 'fullTitle' | 'range'>, PointPlot {
  points: readonly Point[];
  previousPoint?: Point | null;
  formatPoint(point: Point): string;
}

function definePointChart<Point extends SeriesPoint>(options: PointChartOptions<Point>): ChartDefinition {
  const { id, title, fullTitle, range, kind, color, bounds, points, previousPoint, formatPoint } = options;
  const knownPoints = previousPoint ? [previousPoint, ...points] : points;
  return {
    id,
    title,
    fullTitle,
    range,
    note: null,
    plot: { kind, color, bounds, points },
    cursorStops: points,
    fallbackDays: kind === 'line' ? knownPoints : [],
    formatDay: dayNumber => {
      const texts = slicePoints(knownPoints, dayNumber).map(formatPoint);
      return texts.length > 0 ? { text: texts.join(' and ') } : null;
    },
  };
}

export function defineSymptomChart(range: DateRange, { id, name, points }: SymptomSeries): ChartDefinition {
  return definePointChart({
    id,
    title: name,
    fullTitle: `${name}, highest severity each day (0–10)`,
    range,
    kind: 'bars',
    color: 'violet',
    bounds: [0, 10],
    points,
    formatPoint: ({ value }) => String(value),
  });
}

export function defineFssChart({ range, fssSeries }: TimelineData): ChartDefinition {
  return definePointChart({
    id: 'fss',
    title: 'Fatigue (FSS)',
    fullTitle: 'Fatigue Severity Scale, mean (1–7)',
    range,
    kind: 'line',
    color: 'teal',
    bounds: [1, 7],
    ...fssSeries,
    formatPoint: ({ value }) => value.toFixed(2),
  });
}

export function defineMmrcChart({ range, mmrcPoints }: TimelineData): ChartDefinition {
  return definePointChart({
    id: 'mmrc',
    title: 'Breathlessness (mMRC)',
    fullTitle: 'mMRC breathlessness grade, highest each day (0–4)',
    range,
    kind: 'bars',
    color: 'blue',
    bounds: [0, 4],
    points: mmrcPoints,
    formatPoint: ({ value }) => `Grade ${value}`,
  });
}

/** Returns the rows of the timeline that have a value to show, in display order. */
export function defineTimelineCharts(data: TimelineData, doseUnit: DoseUnit): ChartDefinition[] {
  return [
    ...data.severitySeries.map(series => defineSymptomChart(data.range, series)),
    defineFssChart(data),
    defineMmrcChart(data),
    defineDoseChart(data.range, data.doseTimeline, doseUnit),
    ...defineMedicationCharts(data),
  ].filter(chart => hasValues(chart) || chart.fallbackDays.length > 0);
}

const FIVE_POINT_RATING = {
  kind: 'bars',
  bounds: [0, 5],
  formatPoint: ({ value }: SeriesPoint) => `${value} of 5`,
} as const;

export function defineFatigueRatingChart({ range, fatigueRatingPoints }: SecondaryChartData): ChartDefinition {
  return definePointChart({
    ...FIVE_POINT_RATING,
    id: 'fatigue-rating',
    title: 'Fatigue now (watch)',
    fullTitle: 'Quick fatigue rating, highest each day (1–5)',
    range,
    color: 'olive',
    points: fatigueRatingPoints,
  });
}

export function defineSleepChart({ range, sleepPoints }: SecondaryChartData): ChartDefinition {
  return definePointChart({
    ...FIVE_POINT_RATING,
    id: 'sleep',
    title: 'Sleep quality',
    fullTitle: 'Sleep quality, last rating each day (1–5)',
    range,
    color: 'blue',
    points: sleepPoints,
  });
}

/** Returns one chart per measure and unit. */
export function defineTestResultCharts({
  range,
  testSeries,
}: Pick<SecondaryChartData, 'range' | 'testSeries'>): ChartDefinition[] {
  return testSeries.map(({ measureId, measureName, unit, points, previousPoint }) => {
    const title = unit ? `${measureName} (${unit})` : measureName;
    const values = points.map(point => point.value);
    return definePointChart<TestPoint>({
      id: `${measureId} ${unit}`,
      title,
      fullTitle: title,
      range,
      kind: 'line',
      color: 'violet',
      bounds: getValueBounds(Math.min(...values), Math.max(...values)),
      points,
      previousPoint,
      formatPoint: formatTestNumber,
    });
  });
}
