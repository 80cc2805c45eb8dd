import type { DateRange, LocalDate } from '../date/types';
import type { RecordSource, TimedRecord } from '../record/types';

export const MAX_DOSE_MG = 200;

/** A daily steroid amount. With `alternateDoseMg`, `doseMg` applies on the first day and the two then alternate. */
export interface DoseRegimen {
  /** A built-in drug's lower-case name, such as `prednisone`, or another name as the user typed it. */
  drug: string;
  /** The day's total in mg of `drug`, in [0, MAX_DOSE_MG]. */
  doseMg: number;
  alternateDoseMg: number | null;
}

export interface SteroidDose extends TimedRecord, DoseRegimen {
  confirmedFromPrevious: boolean;
  source: RecordSource;
}

/** The dose in effect on one day. */
export interface DailyDose {
  localDate: LocalDate;
  drug: string;
  doseMg: number;
  /** Null if `drug` has no conversion factor. */
  prednisoneEquivalentMg: number | null;
  status: 'recorded' | 'carried-over' | 'unconfirmed';
}

/** One dated step of a prescriber's plan. A plan never counts as a dose taken. */
export interface TaperStep extends DoseRegimen, DateRange {}
