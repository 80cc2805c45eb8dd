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
import type { MedicationChange } from '../treatment/medication/medicationChanges';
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
  dose: { record: SteroidDose; isReplaced: boolean; isPartial: boolean };
  course: { record: TreatmentCourse; date: LocalDate; isEnd: boolean };
  medication: { record: Pick<Medication, 'id' | 'name'>; change: Omit<MedicationChange, 'medication'> };
  intake: { record: MedicationIntake; medicationName: string; medicationDose: string };
  visit: { record: Visit };
  'test-result': { record: TestResult; measureName: string };
  event: { record: HealthEvent };
}

export type HistoryItem = {
  [Kind in RecordKind]: { kind: Kind; isFutureDated?: boolean } & HistoryContents[Kind];
}[RecordKind];

/** The sort key of a History row. Rows are listed in descending key order. */
export interface HistoryCursor {
  localDate: LocalDate;
  instant: Instant;
  id: string;
}

/** The items of one expanding row share its cursor, and no page splits them. */
export type PageItem = HistoryItem & { cursor: HistoryCursor };

export interface HistoryPageRequest {
  /** `around` loads the rows on both sides of the cursor, and its own. The other directions exclude it. */
  direction: 'older' | 'newer' | 'around';
  /** Null starts from the newest row. */
  cursor: HistoryCursor | null;
}

export const NEWEST_PAGE: HistoryPageRequest = { direction: 'older', cursor: null };

/** The cursor of the one row that holds everything planned for after today, while no filter is set. */
export const UPCOMING_CURSOR: HistoryCursor = { localDate: '9999-12-31', instant: 0, id: 'upcoming' };

export interface HistoryPage {
  items: PageItem[];
  newerPage: HistoryPageRequest | null;
  olderPage: HistoryPageRequest | null;
}

/** A scroll position that stays valid when records are added or deleted, and when the list is unmounted. */
export interface HistoryPosition {
  cursor: HistoryCursor;
  /** The topmost row, if the position is not simply the start of a day. */
  rowKey?: string;
  /** How much of that row lies above the list's top edge, in dp. */
  offset?: number;
}

/** A day that has records. */
export interface CalendarDay {
  localDate: LocalDate;
  /** Null if no symptom was rated. */
  highestSeverity: number | null;
}
