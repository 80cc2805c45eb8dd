import { formatCount } from '../text/format';

/** Every kind of record, in display order. A kind follows the kinds that it refers to. */
export const RECORD_KINDS = [
  'day-log',
  'entry',
  'symptom-free-day',
  'fss',
  'fatigue-rating',
  'dose',
  'course',
  'medication',
  'intake',
  'visit',
  'test-result',
  'event',
] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];

export interface RecordReference {
  kind: RecordKind;
  id: string;
}

export const RECORD_KIND_NAMES: Record<RecordKind, [singular: string, plural: string]> = {
  'day-log': ['day log', 'day logs'],
  entry: ['symptom entry', 'symptom entries'],
  'symptom-free-day': ['symptom-free day', 'symptom-free days'],
  fss: ['FSS check-in', 'FSS check-ins'],
  'fatigue-rating': ['fatigue rating', 'fatigue ratings'],
  dose: ['steroid dose', 'steroid doses'],
  course: ['treatment course', 'treatment courses'],
  medication: ['medication', 'medications'],
  intake: ['medication record', 'medication records'],
  visit: ['visit', 'visits'],
  'test-result': ['test result', 'test results'],
  event: ['event', 'events'],
};

export function formatRecordCount(kind: RecordKind, count: number): string {
  return formatCount(count, ...RECORD_KIND_NAMES[kind]);
}
