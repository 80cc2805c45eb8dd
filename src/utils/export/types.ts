import type { HealthEvent } from '../care/event/types';
import type { TakingNow } from '../care/summary/types';
import type { Characteristic } from '../care/visit/specialties';
import type { Visit } from '../care/visit/types';
import type { DateRange, LocalDate, RecordTime } from '../date/types';
import type { SecondaryChartData, SymptomFrequency, TimelineData } from '../insights/types';
import type { MonthlyActivity } from '../logging/dayLog/types';
import type { OrganFilter } from '../logging/entry/organs';
import type { NamedSymptomEntry } from '../logging/entry/types';
import type { TreatmentCourse } from '../treatment/course/types';
import type { CumulativeDose } from '../treatment/dose/cumulativeDose';
import type { DoseUnit } from '../treatment/dose/doseUnits';
import type { DoseRun, SteroidDose } from '../treatment/dose/types';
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
  /** The report's range, without a long stretch before the journal's first record. */
  chartRange: DateRange;
  /** Empty if the profile has no diagnosis, device or allergy. */
  diagnosisLine: string;
  takingNow: TakingNow;
  monthlyActivity: MonthlyActivity[];
  symptomFreeDayCount: number;
  /** In the order of `compareSymptomPriority`. */
  symptoms: SymptomSummary[];
  /** By days present. */
  organs: OrganSummary[];
  characteristics: Record<Characteristic, CharacteristicCount[]>;
  /** The last regular steroid record up to the end of the range. */
  lastDose: SteroidDose | null;
  /** The steroid records that decide the days of the range, oldest first. */
  doses: SteroidDose[];
  doseRuns: DoseRun[];
  cumulativeDose: CumulativeDose | null;
  timeline: TimelineData;
  secondaryChartData: SecondaryChartData;
  taperSteps: CourseTaperStep[];
  medications: MedicationSummary[];
  notedEvents: HealthEvent[];
  courses: TreatmentCourse[];
  notes: ReportNote[];
  photos: ReportPhoto[];
}
