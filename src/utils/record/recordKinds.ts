import { formatCount } from '../text/format';

/** The singular and plural name of each kind of record that an archive holds, in display order. */
export const RECORD_KIND_NAMES = {
  entries: ['symptom entry', 'symptom entries'],
  symptomFreeDays: ['symptom-free day', 'symptom-free days'],
  fssCheckIns: ['FSS check-in', 'FSS check-ins'],
  fatigueRatings: ['fatigue rating', 'fatigue ratings'],
  steroidDoses: ['steroid dose', 'steroid doses'],
  treatmentCourses: ['treatment course', 'treatment courses'],
  medications: ['medication', 'medications'],
  medicationIntakes: ['medication record', 'medication records'],
  visits: ['visit', 'visits'],
  testResults: ['test result', 'test results'],
} as const;

export type RecordKind = keyof typeof RECORD_KIND_NAMES;

export function formatRecordCount(kind: RecordKind, count: number): string {
  const [singular, plural] = RECORD_KIND_NAMES[kind];
  return formatCount(count, singular, plural);
}
