import { SPECIALTIES } from '../care/visit/specialties';
import type { Visit } from '../care/visit/types';
import type { RecordKind } from '../record/recordKinds';

export type SectionGroup = 'firstPage' | 'laterPages' | 'appendices';

/** The parts of the PDF that the user can switch off. One that starts on page 1 can have details on a later page. */
export const REPORT_SECTIONS = {
  diagnosis: { label: 'Diagnosis line', group: 'firstPage' },
  events: { label: 'Events', group: 'firstPage' },
  symptoms: { label: 'Symptoms', group: 'firstPage' },
  fss: { label: 'Fatigue (FSS)', group: 'firstPage' },
  mmrc: { label: 'Breathlessness (mMRC)', group: 'firstPage' },
  dose: { label: 'Steroid dose', group: 'firstPage' },
  medications: { label: 'Medications', group: 'firstPage' },
  testResults: { label: 'Test results', group: 'firstPage' },
  questions: { label: 'Questions', group: 'firstPage' },
  byDose: { label: 'By dose', group: 'laterPages' },
  activity: { label: 'Daily activity', group: 'laterPages' },
  organs: { label: 'Organ involvement', group: 'laterPages' },
  organTimeline: { label: 'Whole-body timeline', group: 'laterPages' },
  triggers: { label: 'Triggers', group: 'laterPages' },
  sleep: { label: 'Sleep', group: 'laterPages' },
  steroidHistory: { label: 'Steroid history', group: 'laterPages' },
  taperPlan: { label: 'Taper plan', group: 'laterPages' },
  courses: { label: 'Treatment courses', group: 'laterPages' },
  fatigueRatings: { label: 'Fatigue ratings', group: 'laterPages' },
  eventNotes: { label: 'Event notes', group: 'appendices' },
  notes: { label: 'Entry notes', group: 'appendices' },
  photos: { label: 'Photos', group: 'appendices' },
} as const satisfies Record<string, { label: string; group: SectionGroup }>;

export type SectionId = keyof typeof REPORT_SECTIONS;

export const SECTION_IDS = Object.keys(REPORT_SECTIONS) as SectionId[];

/** The section that prints each kind of record. */
export const SECTIONS_BY_KIND: Record<RecordKind, SectionId> = {
  'day-log': 'activity',
  entry: 'symptoms',
  'symptom-free-day': 'symptoms',
  fss: 'fss',
  'fatigue-rating': 'fatigueRatings',
  dose: 'dose',
  course: 'courses',
  medication: 'medications',
  intake: 'medications',
  visit: 'questions',
  'test-result': 'testResults',
  event: 'events',
};

/** Appendices start switched off, except the photos of a specialty that asks for them. */
export function listDefaultSections(visit: Visit | null): SectionId[] {
  const shouldIncludePhotos = visit && SPECIALTIES[visit.specialty].shouldIncludePhotos;
  return SECTION_IDS.filter(
    id => REPORT_SECTIONS[id].group !== 'appendices' || (id === 'photos' && shouldIncludePhotos),
  );
}
