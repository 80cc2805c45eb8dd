import type { LocalDate } from '../../date/types';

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
  specialty: Specialty;
  /** One question per line. */
  questions: string;
  notes: string;
}
