import { COUGH_CHARACTERS, LESION_TYPES } from './characteristics';
import { ORGAN_NAMES } from './organs';
import type { SymptomEntry } from './types';

/** Returns the clinical details of an entry for a summary line: `['Lungs', 'dry', 'mMRC 1']`. */
export function listEntryDetails({
  organIds,
  coughCharacter,
  lesionType,
  mmrc,
}: Pick<SymptomEntry, 'organIds' | 'coughCharacter' | 'lesionType' | 'mmrc'>): string[] {
  return [
    organIds.map(organId => ORGAN_NAMES[organId]).join(', '),
    coughCharacter ? COUGH_CHARACTERS[coughCharacter].label.toLowerCase() : '',
    lesionType ? LESION_TYPES[lesionType].label.toLowerCase() : '',
    mmrc === null ? '' : `mMRC ${mmrc}`,
  ].filter(Boolean);
}
