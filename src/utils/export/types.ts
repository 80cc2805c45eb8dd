import type { Characteristic } from '../care/visit/specialties';
import type { Visit } from '../care/visit/types';
import type { DateFormatter } from '../date/dateFormatter';
import type { DateRange, LocalDate, RecordTime } from '../date/types';
import type { OrganTimeline } from '../insights/organTimeline';
import type {
  ChartData,
  ChartDefinition,
  RenderedChart,
  SecondaryChartData,
  SymptomFrequency,
} from '../insights/types';
import type { OrganFilter } from '../logging/entry/organs';
import type { NamedSymptomEntry } from '../logging/entry/types';
import type { TreatmentCourse } from '../treatment/course/types';
import type { CumulativeDose } from '../treatment/dose/cumulativeDose';
import type { DoseUnit } from '../treatment/dose/doseUnits';
import type { DoseRun } from '../treatment/dose/types';
import type { MedicationSummary } from '../treatment/medication/types';
import type { CourseTaperStep } from '../treatment/taper/types';
import type { PaperSize } from './paper';
import type { SectionId } from './sections';

/** What the user chose on the Export screen. */
export interface ReportOptions {
  range: DateRange;
  visit: Visit | null;
  sectionIds: readonly SectionId[];
  /** Null charts the default symptoms. */
  chartedSymptomIds: readonly string[] | null;
  /** Null includes the default photos. An id outside `range` is ignored. */
  photoIds: readonly string[] | null;
  /** Empty for no name line. */
  patientName: string;
  paperSize: PaperSize;
}

/** A day is present if it has an entry with a severity above 0. */
interface SeveritySummary {
  presentDayCount: number;
  highestSeverity: number;
  lastDate: LocalDate;
}

export interface SymptomSummary extends SymptomFrequency, SeveritySummary {
  /** The median of each present day's highest severity. Null without a present day. */
  medianSeverity: number | null;
  /** Whether the symptom belongs to the specialty of the report's visit. */
  isFocus: boolean;
}

export interface OrganSummary extends SeveritySummary {
  organ: OrganFilter;
  firstDate: LocalDate;
  /** Most entries first. */
  symptomNames: string[];
}

export interface CharacteristicCount {
  label: string;
  presentDayCount: number;
}

export interface SeriesSummary<Item> {
  first: Item;
  /** The earliest of the highest. */
  highest: Item;
  latest: Item;
}

export interface DatedValue {
  localDate: LocalDate;
  value: number;
}

/** The note of a day log has no `symptomName` or `severity`. */
export interface ReportNote {
  time: RecordTime;
  symptomName: string | null;
  severity: number | null;
  text: string;
}

export interface ReportPhoto {
  entry: NamedSymptomEntry;
  /** Null if the file is missing. */
  dataUri: string | null;
}

export interface ReportData {
  today: LocalDate;
  doseUnit: DoseUnit;
  /** Days with an entry or marked as symptom-free. */
  loggedDayCount: number;
  symptomFreeDayCount: number;
  /** Focus symptoms first, then by days present. */
  symptoms: SymptomSummary[];
  /** By days present. */
  organs: OrganSummary[];
  characteristics: Record<Characteristic, CharacteristicCount[]>;
  mmrcSummary: SeriesSummary<DatedValue> | null;
  doseRuns: DoseRun[];
  cumulativeDose: CumulativeDose | null;
  chartData: ChartData;
  secondaryChartData: SecondaryChartData;
  taperSteps: CourseTaperStep[];
  medications: MedicationSummary[];
  courses: TreatmentCourse[];
  notes: ReportNote[];
  photos: ReportPhoto[];
}

/** Draws charts as SVG. The view supplies it, because the drawing code belongs to the component layer. */
export interface StaticChartRenderer {
  renderChart(
    chart: ChartDefinition,
    options: { width: number; height: number; hasTimeAxis: boolean; dateFormatter: DateFormatter },
  ): RenderedChart;
  renderOrganTimeline(timeline: OrganTimeline, options: { width: number; dateFormatter: DateFormatter }): RenderedChart;
}
