import type { LocalDate, LocalTime } from '../../date/types';
import type { TimedRecord } from '../../record/types';

export type MedicationSchedule =
  | { kind: 'daily'; times: LocalTime[] }
  | { kind: 'weekdays'; isoWeekdays: number[]; times: LocalTime[] }
  | { kind: 'every-n-weeks'; weekCount: number; time: LocalTime }
  | { kind: 'as-needed' };

/** One medication at one dose, from `startDate` to `stopDate` inclusive. */
export interface Medication {
  id: string;
  /** Shared by the rows that "Change dose" creates from one another. */
  seriesId: string;
  name: string;
  dose: string;
  frequency: string;
  schedule: MedicationSchedule | null;
  startDate: LocalDate;
  stopDate: LocalDate | null;
}

export type IntakeStatus = 'taken' | 'skipped';

export interface MedicationIntake extends TimedRecord {
  medicationId: string;
  status: IntakeStatus;
  /** The schedule's time of day that this intake answers, or null for an unscheduled intake. */
  scheduledTime: LocalTime | null;
}

export interface IntakeCounts {
  medicationId: string;
  takenCount: number;
  skippedCount: number;
}

/** One medication across its dose changes. */
export interface MedicationSeries {
  id: string;
  name: string;
  /** In order of `startDate`. */
  rows: [Medication, ...Medication[]];
  lastTakenDate: LocalDate | null;
  lastSkippedDate: LocalDate | null;
  /** The intakes dated yesterday or later. */
  recentIntakes: MedicationIntake[];
}

/** A scheduled intake that has been neither taken nor skipped. */
export interface DueIntake {
  medication: Medication;
  scheduledTime: LocalTime;
  /** Earlier than the requested date if an every-N-weeks medication is overdue. */
  dueDate: LocalDate;
}
