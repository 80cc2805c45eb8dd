import type { SymptomEntry } from './types';

/** Returns the values of an entry that records only a symptom and its severity. */
export function createEmptyDetails(): Omit<SymptomEntry, 'id' | 'time' | 'symptomId' | 'severity' | 'source'> {
  return {
    organIds: [],
    mmrc: null,
    mmrcChosenDate: null,
    coughCharacter: null,
    lesionType: null,
    sleepQuality: null,
    triggerIds: [],
    photos: [],
    notes: '',
    dayLogId: null,
  };
}
