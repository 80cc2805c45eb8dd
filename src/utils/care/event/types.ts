import type { LocalDate } from '../../date/types';

export type EventKind = 'flare' | 'hospital-stay' | 'emergency-visit' | 'infection' | 'procedure' | 'other';

export type DatePrecision = 'day' | 'month' | 'year';

export interface HealthEvent {
  id: string;
  kind: EventKind;
  /** Empty if the kind alone names the event. */
  title: string;
  /** With `month` or `year`, `startDate` is the first day of that period, and `endDate` the last day of its own. */
  datePrecision: DatePrecision;
  startDate: LocalDate;
  /** Null while the event is ongoing. It is never later than the day on which it was saved. */
  endDate: LocalDate | null;
  note: string;
}
