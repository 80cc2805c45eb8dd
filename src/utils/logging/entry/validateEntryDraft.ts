import { validateRecordTime } from '../../date/recordTime';
import type { Instant } from '../../date/types';
import { toValidationResult, type ValidationResult } from '../../form/validation';
import { MAX_PHOTOS_PER_ENTRY } from '../photo/types';
import type { EntryDraft } from './entryDraft';
import type { SymptomEntry } from './types';
import { clearHiddenFields, getMissingFields } from './visibleFields';

export type ValidatedEntryField = 'time' | 'symptom' | 'organIds' | 'mmrc' | 'photos';

/** `stored` holds the values of the entry before this edit, or is null for a new entry. */
export function validateEntryDraft(
  draft: EntryDraft,
  stored: EntryDraft | null,
  now: Instant,
): ValidationResult<SymptomEntry, ValidatedEntryField> {
  const { symptom, ...values } = clearHiddenFields(draft, stored);
  const missingFields = getMissingFields(draft, stored);
  const errors = {
    time: validateRecordTime(values.time, now),
    symptom: symptom ? undefined : 'Choose a symptom.',
    organIds: missingFields.organIds ? 'Choose at least one organ.' : undefined,
    mmrc: missingFields.mmrc ? 'Choose a breathlessness (mMRC) grade.' : undefined,
    // The photos of a draft and those that a restore added to its entry can exceed the limit together.
    photos:
      values.photos.length > MAX_PHOTOS_PER_ENTRY
        ? `An entry holds up to ${MAX_PHOTOS_PER_ENTRY} photos. Tap a photo to remove it.`
        : undefined,
  };
  if (!symptom) return { isValid: false, errors };
  return toValidationResult(errors, () => ({ ...values, symptomId: symptom.id, notes: values.notes.trim() }));
}
