import { getDayDifference } from '../../date/localDate';
import type { RecordTime } from '../../date/types';
import { createId } from '../../record/createId';
import { joinDetails } from '../../text/format';
import { createEmptyDetails } from './createEmptyDetails';
import { listEntryDetails } from './listEntryDetails';
import type { NamedSymptomEntry, Symptom, SymptomEntry } from './types';
import { clearHiddenFields } from './visibleFields';

const DEFAULT_SEVERITY = 5;
const MAX_COPIED_MMRC_AGE_DAYS = 7;

/** The values of the entry form. A hidden conditional field keeps its value until the entry is saved. */
export interface EntryDraft extends Omit<SymptomEntry, 'symptomId'> {
  symptom: Symptom | null;
}

export function createEmptyDraft(time: RecordTime): EntryDraft {
  return { ...createEmptyDetails(), id: createId(), time, symptom: null, severity: DEFAULT_SEVERITY, source: 'phone' };
}

/** Returns the draft of "Log again". `template` is the last complete entry of `symptom`, if it has one. */
export function createRepeatDraft(
  time: RecordTime,
  symptom: Symptom | null,
  template: SymptomEntry | null,
): EntryDraft {
  const draft = { ...createEmptyDraft(time), symptom };
  if (!template) return draft;
  const { severity, organIds, coughCharacter, lesionType, mmrc } = template;
  const isMmrcRecent = getDayDifference(template.time.localDate, time.localDate) <= MAX_COPIED_MMRC_AGE_DAYS;
  return { ...draft, severity, organIds, coughCharacter, lesionType, mmrc: isMmrcRecent ? mmrc : null };
}

/** Returns the draft that "Save and add another" opens after saving an entry. */
export function createFollowUpDraft({ time, triggerIds, sleepQuality }: SymptomEntry): EntryDraft {
  return { ...createEmptyDraft(time), triggerIds, sleepQuality };
}

export function createEditDraft(entry: NamedSymptomEntry, symptom: Symptom | null): EntryDraft {
  const { symptomId, symptomName, triggerNames, ...values } = entry;
  return { ...values, symptom };
}

/** Returns the clinical values that saving `draft` would store: `Cough · severity 4 · Lungs · dry · mMRC 1`. */
export function summarizeDraft(draft: EntryDraft): string {
  const details = listEntryDetails(clearHiddenFields(draft.symptom, draft));
  return joinDetails([draft.symptom?.name, `severity ${draft.severity}`, ...details]);
}
