import { searchItems } from '../../record/builtInItems';
import { BUILT_IN_SYMPTOMS, BUILT_IN_SYMPTOMS_BY_GROUP } from '../catalog/builtInSymptoms';
import type { Symptom } from './types';

export const RECENT_SYMPTOM_COUNT = 4;

const MIN_SUGGESTION_COUNT = 6;
const RESPIRATORY_IDS = ['cough', 'breathlessness', 'wheezing', 'chest-tightness'];
const COMMON_IDS = ['fatigue', 'joint-pain'];
const CUSTOM_GROUP_TITLE = 'Added by you';

interface SymptomGroup {
  title: string;
  symptoms: Symptom[];
}

function pickSymptoms(symptoms: readonly Symptom[], ids: readonly string[]): Symptom[] {
  return ids.flatMap(id => symptoms.find(symptom => symptom.id === id) ?? []);
}

/**
 * Returns the symptoms that the form offers as chips. The respiratory ones always follow the recent ones, because
 * their mMRC grade already costs an extra tap.
 */
export function suggestSymptoms(symptoms: readonly Symptom[], recentSymptoms: readonly Symptom[]): Symptom[] {
  const ids = new Set([...recentSymptoms.map(symptom => symptom.id), ...RESPIRATORY_IDS]);
  for (const id of COMMON_IDS) if (ids.size < MIN_SUGGESTION_COUNT) ids.add(id);
  return pickSymptoms(symptoms, [...ids]);
}

/** Groups the visible `symptoms` that `searchText` finds. */
export function groupSymptoms(symptoms: readonly Symptom[], searchText: string): SymptomGroup[] {
  const matches = searchItems(symptoms, BUILT_IN_SYMPTOMS, searchText).filter(symptom => !symptom.isHidden);
  return [
    { title: CUSTOM_GROUP_TITLE, symptoms: matches.filter(symptom => symptom.isCustom) },
    ...Object.entries(BUILT_IN_SYMPTOMS_BY_GROUP).map(([title, members]) => ({
      title,
      symptoms: pickSymptoms(matches, Object.keys(members)),
    })),
  ].filter(group => group.symptoms.length > 0);
}
