import type { DateRange } from '../date/types';
import type { ChartColorName } from '../tokens/chartColors';
import type { DailyAmount, DailyDose } from '../treatment/dose/types';
import type { OrganTimeline } from './organTimeline';

/** Every list of points is sorted by `dayNumber`. FSS check-ins and test results can have several on one day. */
export interface SeriesPoint {
  /** See `toDayNumber`. */
  dayNumber: number;
  value: number;
}

export interface SymptomSeries {
  id: string;
  name: string;
  points: SeriesPoint[];
}

export interface SymptomFrequency {
  id: string;
  name: string;
  /** The number of days in the range that have an entry of the symptom. */
  dayCount: number;
}

export interface TestSeries {
  measureId: string;
  measureName: string;
  unit: string;
  points: SeriesPoint[];
}

export interface TriggerCount {
  id: string;
  name: string;
  entryCount: number;
}

export interface ChartedDoses {
  dailyDoses: readonly DailyDose[];
  plannedDoses: readonly DailyAmount[];
}

/** The data of the four main charts. */
export interface ChartData {
  range: DateRange;
  severitySeries: SymptomSeries[];
  fssPoints: SeriesPoint[];
  mmrcPoints: SeriesPoint[];
  doseTimeline: ChartedDoses;
}

export interface SecondaryChartData {
  range: DateRange;
  fatigueRatingPoints: SeriesPoint[];
  sleepPoints: SeriesPoint[];
  testSeries: TestSeries[];
  organTimeline: OrganTimeline;
  triggerCounts: TriggerCount[];
}

export type MarkerShape = 'circle' | 'square' | 'triangle' | 'diamond' | 'cross' | 'inverted-triangle';

export type StepVariant = 'solid' | 'faint' | 'dashed';

export type SeriesStyle = { color: ChartColorName } & (
  { kind: 'line'; marker: MarkerShape } | { kind: 'step'; variant: StepVariant }
);

export interface FormattedValue {
  text: string;
  unit?: string;
}

export interface ChartSeries {
  id: string;
  /** Null for a series that the chart's title names. It has no legend item. */
  label: string | null;
  style: SeriesStyle;
  /** Every value that the cursor and the table show. */
  points: readonly SeriesPoint[];
  /** The drawn points. The line breaks between two segments. */
  segments: readonly SeriesPoint[][];
  /** Returns null if `dayNumber` has no point. */
  formatDay(dayNumber: number): FormattedValue | null;
}

/** What a chart shows, independent of its size and of whether it is drawn on screen or in the report. */
export interface ChartDefinition {
  id: string;
  title: string;
  /** The title with its scale or unit, for the report, the table and screen readers. */
  fullTitle: string;
  emptyMessage: string;
  note: string | null;
  /** True if values are weeks apart, so that on a day without one the cursor names the preceding one. */
  isSparse?: boolean;
  range: DateRange;
  /** Ascending. The first and the last are the bounds of the value axis. */
  valueTicks: ValueTicks;
  series: ChartSeries[];
  annotations: { dayNumber: number; text: string }[];
}

export type ValueTicks = readonly [number, number, number];

/** A chart for the report. Only the `svg` fields are markup; the others are unescaped text. */
export interface RenderedChart {
  title: string;
  /** Null if the chart has no values. `note` then says so. */
  svg: string | null;
  note: string | null;
  legend: { label: string; svg: string }[];
}
