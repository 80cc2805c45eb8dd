import type { Symptom } from '../logging/entry/types';

export const WATCH_SYMPTOM_COUNT = 4;

const DEFAULT_SYMPTOM_IDS = ['cough', 'breathlessness', 'joint-pain', 'headache'];

/** Returns the watch's buttons: `recentSymptoms`, filled up with the visible defaults among `allSymptoms`. */
export function selectWatchSymptoms(recentSymptoms: readonly Symptom[], allSymptoms: readonly Symptom[]): Symptom[] {
  const defaults = DEFAULT_SYMPTOM_IDS.filter(id => !recentSymptoms.some(symptom => symptom.id === id)).flatMap(id =>
    allSymptoms.filter(symptom => symptom.id === id && !symptom.isHidden),
  );
  return [...recentSymptoms, ...defaults].slice(0, WATCH_SYMPTOM_COUNT);
}
