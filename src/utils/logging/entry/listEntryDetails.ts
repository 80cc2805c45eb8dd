import { joinDetails } from '../../text/format';
import { COUGH_CHARACTERS, LESION_TYPES } from './characteristics';
import { ORGAN_NAMES } from './organs';
import type { SymptomEntry } from './types';

type EntryDetails = Pick<SymptomEntry, 'organIds' | 'coughCharacter' | 'lesionType' | 'mmrc'>;

/** Returns the clinical details of an entry for a summary line: `['Lungs', 'dry', 'mMRC 1']`. */
export function listEntryDetails({ organIds, coughCharacter, lesionType, mmrc }: EntryDetails): string[] {
  return [
    organIds.map(organId => ORGAN_NAMES[organId]).join(', '),
    coughCharacter ? COUGH_CHARACTERS[coughCharacter].label.toLowerCase() : '',
    lesionType ? LESION_TYPES[lesionType].label.toLowerCase() : '',
    mmrc === null ? '' : `mMRC ${mmrc}`,
  ].filter(Boolean);
}

/** Returns `Cough · severity 4 · Lungs · dry · mMRC 1`. */
export function summarizeEntry(entry: EntryDetails & { symptomName?: string; severity: number }): string {
  return joinDetails([entry.symptomName, `severity ${entry.severity}`, ...listEntryDetails(entry)]);
}
