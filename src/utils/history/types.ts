import type { DateRange, Instant, LocalDate } from '../date/types';
import type { SteroidDose } from '../treatment/dose/types';
import type { OrganFilter } from '../logging/entry/organs';
import type { NamedSymptomEntry, SymptomFreeDay } from '../logging/entry/types';
import type { MedicationIntake } from '../treatment/medication/types';
import type { FatigueRating, FssCheckIn } from '../logging/scales/types';
import type { TestResult } from '../care/testResult/types';

export interface HistoryFilter {
  kinds?: HistoryKind[];
  organ?: OrganFilter;
  symptomId?: string;
  range?: DateRange;
  searchText?: string;
}

export type HistoryItem =
  | { kind: 'entry'; record: NamedSymptomEntry }
  | { kind: 'symptom-free-day'; record: SymptomFreeDay; isOverridden: boolean }
  | { kind: 'fss'; record: FssCheckIn }
  | { kind: 'fatigue-rating'; record: FatigueRating }
  | { kind: 'dose'; record: SteroidDose; isReplaced: boolean }
  | { kind: 'intake'; record: MedicationIntake; medicationName: string; medicationDose: string }
  | { kind: 'test-result'; record: TestResult; measureName: string };

export type HistoryKind = HistoryItem['kind'];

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
