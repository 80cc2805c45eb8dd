import type { LocalDate, LocalTime } from '../../date/types';
import type { TimedRecord } from '../../record/types';

export type MedicationSchedule =
  | { kind: 'daily'; times: LocalTime[] }
  | { kind: 'weekdays'; isoWeekdays: number[]; times: LocalTime[] }
  | { kind: 'every-n-weeks'; weekCount: number; time: LocalTime }
  | { kind: 'as-needed' };

export interface PeriodEnd {
  /** The last day, or null while the period continues. */
  endDate: LocalDate | null;
  /** Null exactly if `endDate` is. After `changed`, the next period starts on the following day. */
  endKind: 'changed' | 'stopped' | null;
  /** Free text, which may be empty. */
  endReason: string;
}

/** The days on which a medication has one dose and one schedule. */
export interface MedicationPeriod extends PeriodEnd {
  id: string;
  dose: string;
  /** Free text, shown only if `schedule` is null. */
  frequency: string;
  schedule: MedicationSchedule | null;
  startDate: LocalDate;
  /** The due date from which an every-N-weeks schedule counts. If null, it follows the last dose or `startDate`. */
  dueDate: LocalDate | null;
}

export interface Medication {
  id: string;
  name: string;
  /** In order of `startDate`, without overlap. */
  periods: [MedicationPeriod, ...MedicationPeriod[]];
}

/** One due date and time of one drug. */
export interface Slot {
  date: LocalDate;
  time: LocalTime;
}

export type IntakeStatus = 'taken' | 'skipped';

export interface MedicationIntake extends TimedRecord {
  medicationId: string;
  status: IntakeStatus;
  /** The slot that it was recorded for. Without one, it answers any open slot of its date. */
  slot: Slot | null;
  /** An extra dose has no `slot` and answers none. */
  isExtra: boolean;
}

/** A medication with the intakes that decide its slots in some range, oldest first. None is future-dated. */
export interface MedicationLog {
  medication: Medication;
  intakes: MedicationIntake[];
}

export interface MedicationSlot extends Slot {
  period: MedicationPeriod;
  /** Null while the slot is open. */
  intake: MedicationIntake | null;
}

/** `takenCount`, `skippedCount` and `unansweredCount` add up to `scheduledCount`. */
export interface PeriodCounts {
  periodId: string;
  scheduledCount: number;
  takenCount: number;
  skippedCount: number;
  unansweredCount: number;
  /** The doses taken that answer no slot, as every dose of an as-needed medication. */
  unscheduledCount: number;
}

export interface IntakeCounts {
  /** One item for each period that has a day in the range. */
  periodCounts: PeriodCounts[];
  /** The doses taken on a day that no period includes. */
  outsideCount: number;
}

/** A medication in one range of dates. */
export interface MedicationOverview {
  medication: Medication;
  /** The last dose up to the end of the range. It may precede the range. */
  lastTakenDate: LocalDate | null;
  /** Empty unless the medication has a weekly or rarer schedule. */
  takenDates: LocalDate[];
}

export type MedicationSummary = MedicationOverview & IntakeCounts;
