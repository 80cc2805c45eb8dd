import type { LocalDate } from '../../date/types';

export interface TreatmentCourse {
  id: string;
  name: string;
  startDate: LocalDate;
  endDate: LocalDate | null;
  taperNotes: string;
}
