import type { SymptomFrequency } from './types';

const DEFAULT_SYMPTOM_COUNT = 3;

/** Returns the symptoms that Insights charts until the user chooses. `symptoms` is sorted by descending frequency. */
export function listFrequentSymptomIds(symptoms: readonly SymptomFrequency[]): string[] {
  return symptoms
    .slice(0, DEFAULT_SYMPTOM_COUNT)
    .filter(symptom => symptom.dayCount > 0)
    .map(symptom => symptom.id);
}
