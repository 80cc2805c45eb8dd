import { BUILT_IN_SYMPTOMS } from '../../logging/catalog/builtInSymptoms';
import type { Symptom } from '../../logging/entry/types';
import { findItemBySynonym } from '../../record/builtInItems';
import { getNameKey } from '../../text/names';
import { memoizeParser } from '../cellText';

export type SymptomFinder = (name: string) => Symptom | null;

/** Returns a lookup by a symptom's name, or else by a built-in symptom's synonym. */
export function createSymptomFinder(symptoms: readonly Symptom[]): SymptomFinder {
  const symptomsByKey = new Map(symptoms.map(symptom => [getNameKey(symptom.name), symptom]));
  const builtInSymptoms = symptoms.filter(symptom => !symptom.isCustom);
  return memoizeParser(
    name => symptomsByKey.get(getNameKey(name)) ?? findItemBySynonym(builtInSymptoms, BUILT_IN_SYMPTOMS, name) ?? null,
  );
}
