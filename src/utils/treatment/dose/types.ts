import type { DateRange, LocalDate, LocalTime } from '../../date/types';
import type { RecordSource, TimedRecord } from '../../record/types';

export const MAX_DOSE_MG = 200;
export const DOSE_FRACTION_DIGITS = 3;

/** A daily steroid amount. With `alternateDoseMg`, `doseMg` applies on the first day and the two then alternate. */
export interface DoseRegimen {
  /** A built-in drug's lower-case name, such as `prednisone`, or another name as the user typed it. */
  drug: string;
  /** The day's total in mg of `drug`, in [0, MAX_DOSE_MG]. */
  doseMg: number;
  alternateDoseMg: number | null;
}

/** A regimen whose `doseMg` applies on the day of `time`. */
export interface TimedRegimen extends TimedRecord, DoseRegimen {}

/** A regimen whose `doseMg` applies on `startDate`, and that lasts until `endDate`. */
export interface RegimenPeriod extends DoseRegimen, DateRange {}

export interface SlotAnswer {
  time: LocalTime;
  status: 'taken' | 'skipped';
}

export interface SteroidDose extends TimedRegimen {
  confirmedFromPrevious: boolean;
  source: RecordSource;
  /** The last day on which the user says that they took this regimen, or null for the record's own day. */
  confirmedUntilDate: LocalDate | null;
  /** The record counts for its own day and never carries over. Any other record is a regular dose. */
  isSingleDay: boolean;
  /** The user does not know what they took after the last confirmed day. */
  isContinuationUnknown: boolean;
  /** The slot of the record's own day that it answers. */
  slot: SlotAnswer | null;
  /** The `key` of the step that was planned for the last confirmed day when the user stated this dose. */
  acknowledgedStepKey: string | null;
  /** The `planVersion` of that step. */
  acknowledgedPlanVersion: number | null;
}

/** One user action's writes, which are stored in one transaction. */
export interface DoseChanges {
  savedDoses: SteroidDose[];
  deletedIds: string[];
}

/** The amount of one day, planned or taken. */
export interface DailyAmount {
  localDate: LocalDate;
  drug: string;
  doseMg: number;
  /** Unrounded. Null if `drug` has no conversion factor. */
  prednisoneEquivalentMg: number | null;
}

/** A `recorded` day has its own record. Every other status derives from the latest earlier regular dose. */
export type DoseStatus = 'recorded' | 'confirmed' | 'stopped' | 'carried-over' | 'unconfirmed';

/** The dose in effect on one day. */
export interface DailyDose extends DailyAmount {
  status: DoseStatus;
}

/** Consecutive days on one regimen, either all unconfirmed or none. */
export interface DoseRun extends RegimenPeriod {
  dayCount: number;
  carriedDayCount: number;
  isUnconfirmed: boolean;
  /** Each day has a single-day record, so the run is neither a change of dose nor a stop. */
  isSingleDay: boolean;
  /** The date of the latest record on or before `endDate`. It can precede `startDate`. */
  lastRecordDate: LocalDate;
}

/** One dated step of a prescriber's plan. A plan never counts as a dose taken. */
export type TaperStep = RegimenPeriod;

export interface StoredTaperStep extends TaperStep {
  courseId: string;
  courseName: string;
  /** Changes with the step's start date or regimen. */
  key: string;
  /** Changes with any edit of the course or its plan. It is only compared for equality, so no clock affects it. */
  planVersion: number;
}

/** Everything that decides the steroid days of one date range. */
export interface SteroidRecords {
  /** Oldest first, from the day of the latest regular dose before the range. None is future-dated. */
  doses: SteroidDose[];
  /** The steps of every plan that end on or after that day, ordered by start date. */
  steps: StoredTaperStep[];
  /** The times of day, ascending. */
  times: LocalTime[];
}
