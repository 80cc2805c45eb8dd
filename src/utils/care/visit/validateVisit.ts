import type { ValidationResult } from '../../form/validation';
import type { Specialty, Visit } from './types';

export interface VisitDraft extends Omit<Visit, 'specialty'> {
  specialty: Specialty | null;
}

export function validateVisit({ specialty, ...draft }: VisitDraft): ValidationResult<Visit, 'specialty'> {
  if (specialty === null) return { isValid: false, errors: { specialty: 'Choose a specialty.' } };
  return {
    isValid: true,
    value: { ...draft, specialty, questions: draft.questions.trim(), notes: draft.notes.trim() },
  };
}
