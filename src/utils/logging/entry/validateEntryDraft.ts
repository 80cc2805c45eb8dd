import { validateRecordTime } from '../../date/recordTime';
import type { Instant } from '../../date/types';
import { toValidationResult, type ValidationResult } from '../../form/validation';
import type { EntryDraft } from './entryDraft';
import type { SymptomEntry } from './types';
import { clearHiddenFields, getVisibleFields } from './visibleFields';

export type ValidatedEntryField = 'time' | 'symptom' | 'organIds' | 'mmrc';

export function validateEntryDraft(
  { symptom, ...values }: EntryDraft,
  now: Instant,
): ValidationResult<SymptomEntry, ValidatedEntryField> {
  // An imported entry can be years old. Requiring details that its source never recorded would force a guess.
  const areDetailsRequired = values.source !== 'import';
  const isOrganMissing = areDetailsRequired && values.organIds.length === 0;
  const isMmrcMissing = areDetailsRequired && values.mmrc === null && getVisibleFields(symptom, values.organIds).mmrc;
  const errors = {
    time: validateRecordTime(values.time, now),
    symptom: symptom ? undefined : 'Choose a symptom.',
    organIds: isOrganMissing ? 'Choose at least one organ.' : undefined,
    mmrc: isMmrcMissing ? 'Choose a breathlessness (mMRC) grade.' : undefined,
  };
  if (!symptom) return { isValid: false, errors };
  return toValidationResult(errors, () => ({
    ...clearHiddenFields(symptom, values),
    symptomId: symptom.id,
    notes: values.notes.trim(),
  }));
}
