import type { HealthEvent } from '../care/event/types';
import type { TestResult } from '../care/testResult/types';
import type { Visit } from '../care/visit/types';
import type { DateRange, Instant, LocalDate } from '../date/types';
import type { DayLog } from '../logging/dayLog/types';
import type { OrganFilter } from '../logging/entry/organs';
import type { NamedSymptomEntry, SymptomFreeDay } from '../logging/entry/types';
import type { FatigueRating, FssCheckIn } from '../logging/scales/types';
import type { RecordKind } from '../record/recordKinds';
import type { TreatmentCourse } from '../treatment/course/types';
import type { SteroidDose } from '../treatment/dose/types';
import type { Medication, MedicationIntake } from '../treatment/medication/types';

export interface HistoryFilter {
  kinds?: RecordKind[];
  organ?: OrganFilter;
  symptomId?: string;
  range?: DateRange;
  searchText?: string;
}

/** What a row of each kind shows. */
interface HistoryContents {
  'day-log': { record: DayLog; entries: NamedSymptomEntry[] };
  entry: { record: NamedSymptomEntry };
  'symptom-free-day': { record: SymptomFreeDay; isOverridden: boolean };
  fss: { record: FssCheckIn };
  'fatigue-rating': { record: FatigueRating };
  dose: { record: SteroidDose; isReplaced: boolean };
  course: { record: TreatmentCourse };
  medication: { record: Medication };
  intake: { record: MedicationIntake; medicationName: string; medicationDose: string };
  visit: { record: Visit };
  'test-result': { record: TestResult; measureName: string };
  event: { record: HealthEvent };
}

export type HistoryItem = { [Kind in RecordKind]: { kind: Kind } & HistoryContents[Kind] }[RecordKind];

/** The sort key of a History item. Items are listed in descending key order. */
export interface HistoryCursor {
  localDate: LocalDate;
  instant: Instant;
  id: string;
}

export interface HistoryPageRequest {
  direction: 'older' | 'newer';
  /** Exclusive. Null starts from the newest item. */
  cursor: HistoryCursor | null;
}

export const NEWEST_PAGE: HistoryPageRequest = { direction: 'older', cursor: null };

export interface HistoryPage {
  items: HistoryItem[];
  newerPage: HistoryPageRequest | null;
  olderPage: HistoryPageRequest | null;
}
