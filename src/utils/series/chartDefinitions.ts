import type { DoseUnit } from '../dose/doseUnits';
import { defineDoseChart } from './doseChart';
import { listDayPoints, splitSegments } from './points';
import type { ChartData, ChartDefinition, ChartSeries, SecondaryChartData, SeriesStyle } from './types';
import { getValueTicks } from './valueTicks';

/** A line of daily values breaks between two points that are further apart than this. */
const MAX_DAILY_GAP_DAYS = 7;

const SYMPTOM_STYLES = [
  { kind: 'line', color: 'violet', marker: 'circle' },
  { kind: 'line', color: 'orange', marker: 'square' },
  { kind: 'line', color: 'teal', marker: 'triangle' },
  { kind: 'line', color: 'magenta', marker: 'diamond' },
  { kind: 'line', color: 'olive', marker: 'cross' },
  { kind: 'line', color: 'blue', marker: 'inverted-triangle' },
] as const satisfies SeriesStyle[];

/** Each charted symptom has its own colour and marker shape. */
export const MAX_CHARTED_SYMPTOMS = SYMPTOM_STYLES.length;

interface LineOptions extends Pick<ChartSeries, 'id' | 'points' | 'style'> {
  label?: string;
  maxGapDays?: number;
  formatValue?(value: number): string;
  unit?: string;
}

function defineLine({ maxGapDays = Infinity, formatValue = String, unit, label, ...series }: LineOptions): ChartSeries {
  const { points } = series;
  return {
    ...series,
    label: label ?? null,
    segments: splitSegments(points, (previous, next) => next.dayNumber - previous.dayNumber > maxGapDays),
    formatDay: dayNumber => {
      const texts = listDayPoints(points, dayNumber).map(point => formatValue(point.value));
      return texts.length > 0 ? { text: texts.join(' and '), unit } : null;
    },
  };
}

function defineSingleLineChart(
  chart: Omit<ChartDefinition, 'series' | 'annotations' | 'note'>,
  { color, ...options }: Omit<LineOptions, 'id' | 'style'> & Pick<SeriesStyle, 'color'>,
): ChartDefinition {
  const series = defineLine({ ...options, id: chart.id, style: { kind: 'line', marker: 'circle', color } });
  return { ...chart, series: [series], annotations: [], note: null };
}

function defineSeverityChart({ range, severitySeries }: ChartData): ChartDefinition {
  const series = severitySeries.map(({ id, name, points }, index) => {
    const style = SYMPTOM_STYLES[index];
    if (!style) throw new Error(`severitySeries must have at most ${MAX_CHARTED_SYMPTOMS} items`);
    return defineLine({ id, label: name, points, style, maxGapDays: MAX_DAILY_GAP_DAYS });
  });
  return {
    id: 'severity',
    title: 'Symptom severity',
    fullTitle: 'Symptom severity, highest each day (0–10)',
    emptyMessage: series.length > 0 ? 'No entries for these symptoms in this range.' : 'No symptoms to chart.',
    note: null,
    range,
    valueTicks: [0, 5, 10],
    series,
    annotations: [],
  };
}

export function defineMainCharts(
  data: ChartData,
  doseUnit: DoseUnit,
): Record<'severity' | 'fss' | 'mmrc' | 'dose', ChartDefinition> {
  const { range } = data;
  return {
    severity: defineSeverityChart(data),
    fss: defineSingleLineChart(
      {
        id: 'fss',
        title: 'Fatigue (FSS)',
        fullTitle: 'Fatigue Severity Scale, mean (1–7)',
        emptyMessage: 'No FSS check-ins in this range.',
        range,
        valueTicks: [1, 4, 7],
      },
      { points: data.fssPoints, color: 'teal', formatValue: mean => mean.toFixed(2) },
    ),
    mmrc: defineSingleLineChart(
      {
        id: 'mmrc',
        title: 'Breathlessness (mMRC)',
        fullTitle: 'mMRC breathlessness grade, highest each day (0–4)',
        emptyMessage: 'No mMRC grades in this range.',
        range,
        valueTicks: [0, 2, 4],
      },
      {
        points: data.mmrcPoints,
        color: 'blue',
        maxGapDays: MAX_DAILY_GAP_DAYS,
        formatValue: grade => `Grade ${grade}`,
      },
    ),
    dose: defineDoseChart(range, data.doseTimeline, doseUnit),
  };
}

export function defineFatigueRatingChart({ range, fatigueRatingPoints }: SecondaryChartData): ChartDefinition {
  return defineSingleLineChart(
    {
      id: 'fatigue-rating',
      title: 'Fatigue now (watch)',
      fullTitle: 'Quick fatigue rating, highest each day (1–5)',
      emptyMessage: 'No fatigue ratings in this range.',
      range,
      valueTicks: [1, 3, 5],
    },
    { points: fatigueRatingPoints, color: 'olive', maxGapDays: MAX_DAILY_GAP_DAYS, unit: 'of 5' },
  );
}

export function defineSleepChart({ range, sleepPoints }: SecondaryChartData): ChartDefinition {
  return defineSingleLineChart(
    {
      id: 'sleep',
      title: 'Sleep quality',
      fullTitle: 'Sleep quality, last rating each day (1–5)',
      emptyMessage: 'No sleep ratings in this range.',
      range,
      valueTicks: [1, 3, 5],
    },
    { points: sleepPoints, color: 'blue', maxGapDays: MAX_DAILY_GAP_DAYS, unit: 'of 5' },
  );
}

/** Returns one chart per measure and unit. */
export function defineTestResultCharts({
  range,
  testSeries,
}: Pick<SecondaryChartData, 'range' | 'testSeries'>): ChartDefinition[] {
  return testSeries.map(({ measureId, measureName, unit, points }) => {
    const title = unit ? `${measureName} (${unit})` : measureName;
    const values = points.map(point => point.value);
    return defineSingleLineChart(
      {
        id: `${measureId} ${unit}`,
        title,
        fullTitle: title,
        emptyMessage: 'No results in this range.',
        range,
        valueTicks: getValueTicks(Math.min(...values), Math.max(...values)),
      },
      { points, color: 'violet' },
    );
  });
}
