import type { DateRange, LocalDate } from '../../date/types';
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

/** A regimen whose `doseMg` applies on `localDate`. */
export interface DatedRegimen extends DoseRegimen {
  localDate: LocalDate;
}

/** A regimen whose `doseMg` applies on the day of `time`. */
export interface TimedRegimen extends TimedRecord, DoseRegimen {}

export interface SteroidDose extends TimedRegimen {
  confirmedFromPrevious: boolean;
  source: RecordSource;
}

/** The amount of one day, planned or taken. */
export interface DailyAmount {
  localDate: LocalDate;
  drug: string;
  doseMg: number;
  /** Unrounded. Null if `drug` has no conversion factor. */
  prednisoneEquivalentMg: number | null;
}

/** The dose in effect on one day. */
export interface DailyDose extends DailyAmount {
  status: 'recorded' | 'carried-over' | 'unconfirmed';
}

/** Consecutive days on one regimen, either all unconfirmed or none. `doseMg` applies on `startDate`. */
export interface DoseRun extends DoseRegimen, DateRange {
  dayCount: number;
  isUnconfirmed: boolean;
  /** The date of the latest record on or before `endDate`. It can precede `startDate`. */
  lastRecordDate: LocalDate;
}

/** One dated step of a prescriber's plan. A plan never counts as a dose taken. */
export interface TaperStep extends DoseRegimen, DateRange {}
