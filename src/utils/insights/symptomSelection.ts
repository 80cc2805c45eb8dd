import type { SymptomFrequency } from './types';

/** Insights charts this many symptoms until the user chooses. */
const DEFAULT_SYMPTOM_COUNT = 2;

/** Returns up to `count` of `symptoms` that occur in the range. `symptoms` is sorted by descending frequency. */
export function listFrequentSymptomIds(symptoms: readonly SymptomFrequency[], count = DEFAULT_SYMPTOM_COUNT): string[] {
  return symptoms
    .slice(0, count)
    .filter(symptom => symptom.dayCount > 0)
    .map(symptom => symptom.id);
}
