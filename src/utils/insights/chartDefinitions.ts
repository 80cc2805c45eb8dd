import type { ChartColorName } from '../tokens/chartColors';
import type { DoseUnit } from '../treatment/dose/doseUnits';
import { defineDoseChart } from './doseChart';
import { defineDailyMaximumChart, defineLineChart, type Line, MAX_DAILY_GAP_DAYS } from './lineChart';
import type { ChartData, ChartDefinition, SecondaryChartData, SeriesPoint, SeriesStyle } from './types';
import { getValueTicks } from './valueTicks';

const SYMPTOM_STYLES: SeriesStyle[] = [
  { kind: 'line', color: 'violet', marker: 'circle' },
  { kind: 'line', color: 'orange', marker: 'square' },
  { kind: 'line', color: 'teal', marker: 'triangle' },
  { kind: 'line', color: 'magenta', marker: 'diamond' },
  { kind: 'line', color: 'olive', marker: 'cross' },
  { kind: 'line', color: 'blue', marker: 'inverted-triangle' },
];

/** Each charted symptom has its own colour and marker shape. */
export const MAX_CHARTED_SYMPTOMS = SYMPTOM_STYLES.length;

function defineUnlabelledLine(id: string, points: SeriesPoint[], color: ChartColorName): Line {
  return { id, label: null, points, style: { kind: 'line', marker: 'circle', color } };
}

function defineSeverityChart({ range, severitySeries }: ChartData): ChartDefinition {
  const lines = severitySeries.map(({ id, name, points }, index): Line => {
    const style = SYMPTOM_STYLES[index];
    if (style) return { id, label: name, points, style };
    throw new Error(`severitySeries.length must be at most ${MAX_CHARTED_SYMPTOMS}, received ${severitySeries.length}`);
  });
  return defineDailyMaximumChart(
    {
      id: 'severity',
      title: 'Symptom severity',
      fullTitle: 'Symptom severity, highest each day (0–10)',
      emptyMessage: lines.length > 0 ? 'No entries for these symptoms in this range.' : 'No symptoms to chart.',
      range,
      valueTicks: [0, 5, 10],
    },
    lines,
  );
}

function defineFssChart({ range, fssPoints }: ChartData): ChartDefinition {
  return defineLineChart(
    {
      id: 'fss',
      title: 'Fatigue (FSS)',
      fullTitle: 'Fatigue Severity Scale, mean (1–7)',
      emptyMessage: 'No FSS check-ins in this range.',
      isSparse: true,
      range,
      valueTicks: [1, 4, 7],
    },
    [defineUnlabelledLine('fss', fssPoints, 'teal')],
    { formatValue: mean => mean.toFixed(2) },
  );
}

function defineMmrcChart({ range, mmrcPoints }: ChartData): ChartDefinition {
  return defineDailyMaximumChart(
    {
      id: 'mmrc',
      title: 'Breathlessness (mMRC)',
      fullTitle: 'mMRC breathlessness grade, highest each day (0–4)',
      emptyMessage: 'No mMRC grades in this range.',
      range,
      valueTicks: [0, 2, 4],
    },
    [defineUnlabelledLine('mmrc', mmrcPoints, 'blue')],
    { formatValue: grade => `Grade ${grade}` },
  );
}

export function defineMainCharts(
  data: ChartData,
  doseUnit: DoseUnit,
): Record<'severity' | 'fss' | 'mmrc' | 'dose', ChartDefinition> {
  return {
    severity: defineSeverityChart(data),
    fss: defineFssChart(data),
    mmrc: defineMmrcChart(data),
    dose: defineDoseChart(data.range, data.doseTimeline, doseUnit),
  };
}

export function defineFatigueRatingChart({ range, fatigueRatingPoints }: SecondaryChartData): ChartDefinition {
  return defineDailyMaximumChart(
    {
      id: 'fatigue-rating',
      title: 'Fatigue now (watch)',
      fullTitle: 'Quick fatigue rating, highest each day (1–5)',
      emptyMessage: 'No fatigue ratings in this range.',
      range,
      valueTicks: [1, 3, 5],
    },
    [defineUnlabelledLine('fatigue-rating', fatigueRatingPoints, 'olive')],
    { unit: 'of 5' },
  );
}

export function defineSleepChart({ range, sleepPoints }: SecondaryChartData): ChartDefinition {
  return defineLineChart(
    {
      id: 'sleep',
      title: 'Sleep quality',
      fullTitle: 'Sleep quality, last rating each day (1–5)',
      emptyMessage: 'No sleep ratings in this range.',
      range,
      valueTicks: [1, 3, 5],
    },
    [defineUnlabelledLine('sleep', sleepPoints, 'blue')],
    { maxGapDays: MAX_DAILY_GAP_DAYS, unit: 'of 5' },
  );
}

/** Returns one chart per measure and unit. */
export function defineTestResultCharts({
  range,
  testSeries,
}: Pick<SecondaryChartData, 'range' | 'testSeries'>): ChartDefinition[] {
  return testSeries.map(({ measureId, measureName, unit, points }) => {
    const id = `${measureId} ${unit}`;
    const title = unit ? `${measureName} (${unit})` : measureName;
    const values = points.map(point => point.value);
    const valueTicks = getValueTicks(Math.min(...values), Math.max(...values));
    return defineLineChart(
      { id, title, fullTitle: title, emptyMessage: 'No results in this range.', isSparse: true, range, valueTicks },
      [defineUnlabelledLine(id, points, 'violet')],
    );
  });
}
