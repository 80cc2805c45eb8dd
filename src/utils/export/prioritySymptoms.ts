import type { SymptomSummary } from './types';

const DEFAULT_CHARTED_SYMPTOM_COUNT = 4;

/** Returns the symptoms that page 1 shows in full: the specialty's own, or all if it has none. */
export function listPrioritySymptoms(symptoms: readonly SymptomSummary[]): readonly SymptomSummary[] {
  const focusSymptoms = symptoms.filter(symptom => symptom.isFocus);
  return focusSymptoms.length > 0 ? focusSymptoms : symptoms;
}

/** Returns the `chosenIds` that are among `symptoms`, or the most frequent lead symptoms if `chosenIds` is null. */
export function resolveChartedSymptomIds(
  symptoms: readonly SymptomSummary[],
  chosenIds: readonly string[] | null,
): string[] {
  if (chosenIds) return chosenIds.filter(id => symptoms.some(symptom => symptom.id === id));
  return listPrioritySymptoms(symptoms)
    .slice(0, DEFAULT_CHARTED_SYMPTOM_COUNT)
    .map(symptom => symptom.id);
}
