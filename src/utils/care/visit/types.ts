import type { LocalDate, LocalTime } from '../../date/types';

export type Specialty =
  | 'pulmonology'
  | 'rheumatology'
  | 'dermatology'
  | 'ophthalmology'
  | 'cardiology'
  | 'neurology'
  | 'primary-care'
  | 'other';

export interface Visit {
  id: string;
  localDate: LocalDate;
  localTime: LocalTime | null;
  specialty: Specialty;
  /** Empty if not entered. */
  clinician: string;
  /** One question per line. */
  questions: string;
  notes: string;
}
