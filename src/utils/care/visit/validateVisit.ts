import type { ValidationResult } from '../../form/validation';
import { normalizeName } from '../../text/names';
import type { Specialty, Visit } from './types';

const MAX_CLINICIAN_LENGTH = 80;

export interface VisitDraft extends Omit<Visit, 'specialty'> {
  specialty: Specialty | null;
}

export function validateVisit({ specialty, ...draft }: VisitDraft): ValidationResult<Visit, 'specialty' | 'clinician'> {
  const clinician = normalizeName(draft.clinician);
  const errors = {
    specialty: specialty ? undefined : 'Choose a specialty.',
    clinician:
      clinician.length > MAX_CLINICIAN_LENGTH
        ? `Shorten the name to ${MAX_CLINICIAN_LENGTH} characters or fewer.`
        : undefined,
  };
  if (!specialty || errors.clinician) return { isValid: false, errors };
  return {
    isValid: true,
    value: { ...draft, specialty, clinician, questions: draft.questions.trim(), notes: draft.notes.trim() },
  };
}
