import type { RecordTime } from '../../date/types';
import { createId } from '../../record/createId';
import { createEmptyDetails } from './createEmptyDetails';
import { summarizeEntry } from './listEntryDetails';
import { DEFAULT_SEVERITY, type NamedSymptomEntry, type Symptom, type SymptomEntry } from './types';
import { clearHiddenFields } from './visibleFields';

/** The values of the entry form. A hidden conditional field keeps its value until the entry is saved. */
export interface EntryDraft extends Omit<SymptomEntry, 'symptomId'> {
  symptom: Symptom | null;
}

export function createEmptyDraft(time: RecordTime): EntryDraft {
  return { ...createEmptyDetails(), id: createId(), time, symptom: null, severity: DEFAULT_SEVERITY, source: 'phone' };
}

/** Returns the draft of "Log again", without a grade. `template` is the last complete entry of `symptom`, if it has one. */
export function createRepeatDraft(
  time: RecordTime,
  symptom: Symptom | null,
  template: SymptomEntry | null,
): EntryDraft {
  const draft = { ...createEmptyDraft(time), symptom };
  if (!template) return draft;
  const { severity, organIds, coughCharacter, lesionType } = template;
  return { ...draft, severity, organIds, coughCharacter, lesionType };
}

export function createEditDraft(entry: NamedSymptomEntry, symptom: Symptom | null): EntryDraft {
  const { symptomId, symptomName, triggerNames, ...values } = entry;
  return { ...values, symptom };
}

/** Returns the clinical values that saving `draft` would store: `Cough · severity 4 · Lungs · dry · mMRC 1`. */
export function summarizeDraft(draft: EntryDraft, stored: EntryDraft | null): string {
  return summarizeEntry({ ...clearHiddenFields(draft, stored), symptomName: draft.symptom?.name });
}
