import type { SymptomFrequency } from './types';

/** Insights charts this many symptoms until the user chooses. */
const DEFAULT_SYMPTOM_COUNT = 2;

/** Returns up to `count` of `symptoms`, which is sorted by descending frequency, omitting those absent from the range. */
export function listFrequentSymptomIds(symptoms: readonly SymptomFrequency[], count = DEFAULT_SYMPTOM_COUNT): string[] {
  return symptoms
    .slice(0, count)
    .filter(symptom => symptom.dayCount > 0)
    .map(symptom => symptom.id);
}
