import type { HealthEvent } from '../care/event/types';
import type { TestResult } from '../care/testResult/types';
import type { DateRange, LocalDate } from '../date/types';
import type { ChartColorName } from '../tokens/chartColors';
import type { DailyAmount, DailyDose, DoseRegimen, DoseRun } from '../treatment/dose/types';
import type { MedicationOverview } from '../treatment/medication/types';
import type { OrganTimeline } from './organTimeline';

/** Every list of days is sorted by `dayNumber`. */
export interface Day {
  /** See `toDayNumber`. */
  dayNumber: number;
}

/** Day numbers, both included. */
export interface DaySpan {
  firstDay: number;
  lastDay: number;
}

export interface LabelledSpan extends DaySpan {
  label: string;
}

export interface SeriesPoint extends Day {
  value: number;
}

/** Measurements that are weeks apart, although one day can have several. */
export interface SparseSeries<Point extends SeriesPoint = SeriesPoint> {
  points: Point[];
  /** The last point before the range. */
  previousPoint: Point | null;
}

export interface SymptomSeries {
  id: string;
  name: string;
  points: SeriesPoint[];
}

export interface SymptomFrequency {
  id: string;
  name: string;
  /** The number of days in the range on which the severity was above 0. */
  presentDayCount: number;
  /** The number of days in the range that have an entry of the symptom. */
  dayCount: number;
}

export type TestPoint = SeriesPoint & Pick<TestResult, 'qualifier'>;

export interface TestSeries extends SparseSeries<TestPoint> {
  measureId: string;
  measureName: string;
  unit: string;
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

/** What the timeline and the dose periods derive from, in the app and in the report. */
export interface TimelineData {
  range: DateRange;
  /** The days with an entry, a day log or a symptom-free mark. */
  loggedDays: Day[];
  /** The date of the journal's first symptom entry, whatever `range` is. */
  firstEntryDate: LocalDate | null;
  severitySeries: SymptomSeries[];
  fssSeries: SparseSeries;
  mmrcPoints: SeriesPoint[];
  doseTimeline: ChartedDoses & { runs: readonly DoseRun[] };
  /** The last regular steroid dose recorded before `range`. */
  previousRegimen: DoseRegimen | null;
  /** Every medication with a period in `range`. */
  medications: readonly MedicationOverview[];
  /** The medications that have a row. */
  chartedMedicationIds: readonly string[];
  /** Oldest first. An event's number is its index plus 1. */
  events: readonly HealthEvent[];
}

export interface SecondaryChartData {
  range: DateRange;
  fatigueRatingPoints: SeriesPoint[];
  sleepPoints: SeriesPoint[];
  testSeries: TestSeries[];
  organTimeline: OrganTimeline;
  triggerCounts: TriggerCount[];
}

export type ValueBounds = readonly [minValue: number, maxValue: number];

export interface PointPlot {
  kind: 'bars' | 'line';
  color: ChartColorName;
  bounds: ValueBounds;
  points: readonly SeriesPoint[];
}

export type StepVariant = 'dose' | 'unconfirmed-dose' | 'planned-dose';

/** Consecutive days with one value. */
export interface Step extends DaySpan {
  value: number;
}

export interface StepPlot {
  kind: 'steps';
  bounds: ValueBounds;
  steps: Record<StepVariant, Step[]>;
  /** `value` is the highest of the span. */
  labels: (Step & LabelledSpan)[];
  /** Empty unless the values are amounts of more than one drug. */
  drugSpans: LabelledSpan[];
}

export interface PeriodPlot {
  kind: 'periods';
  periods: LabelledSpan[];
  markers: Day[];
}

export type Plot = PointPlot | StepPlot | PeriodPlot;

export interface FormattedValue {
  text: string;
  /** Qualifies `text`, and follows it after a space. */
  detail?: string;
}

/** One row of a timeline, independent of its size and of whether it is drawn on screen or in the report. */
export interface ChartDefinition {
  id: string;
  title: string;
  /** The title with its scale or unit, for the table and screen readers. */
  fullTitle: string;
  note: string | null;
  range: DateRange;
  plot: Plot;
  /** The days in `range` that the cursor's buttons visit. Empty if there is nothing to draw. */
  cursorStops: readonly Day[];
  /** The days whose value stands in for a later day without one. They can precede `range`. */
  fallbackDays: readonly Day[];
  /** Returns null if `dayNumber` has no value. */
  formatDay(dayNumber: number): FormattedValue | null;
}
