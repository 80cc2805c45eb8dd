import { getNameKey } from '../../text/names';
import type { Symptom } from './types';

export const RECENT_SYMPTOM_COUNT = 4;

const MIN_SUGGESTION_COUNT = 6;
const RESPIRATORY_IDS = ['cough', 'breathlessness', 'wheezing', 'chest-tightness'];
const COMMON_IDS = ['fatigue', 'joint-pain'];
const CUSTOM_GROUP_TITLE = 'Added by you';

const BUILT_IN_IDS_BY_GROUP: Record<string, readonly string[]> = {
  Breathing: RESPIRATORY_IDS,
  General: ['fatigue', 'fever', 'night-sweats', 'weight-loss', 'swollen-lymph-nodes', 'brain-fog'],
  Skin: ['rash', 'skin-lumps', 'skin-sores'],
  Eyes: ['red-or-painful-eyes', 'dry-eyes', 'blurred-vision', 'floaters', 'light-sensitivity'],
  Heart: ['palpitations', 'chest-pain', 'dizziness-or-fainting', 'swollen-legs'],
  'Joints and muscles': ['joint-pain', 'joint-swelling', 'muscle-pain', 'muscle-weakness'],
  Nerves: ['headache', 'numbness-or-tingling', 'burning-pain', 'facial-weakness'],
  Nose: ['blocked-nose', 'nosebleeds', 'loss-of-smell'],
  'Abdomen and kidneys': ['abdominal-pain', 'itching', 'flank-pain', 'thirst'],
  Other: ['trouble-sleeping', 'mood-changes', 'increased-appetite', 'heartburn', 'bruising'],
};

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

/** Groups the visible `symptoms` whose name or group title contains every word of `searchText`. */
export function groupSymptoms(symptoms: readonly Symptom[], searchText: string): SymptomGroup[] {
  const searchWords = getNameKey(searchText).split(' ');
  const createGroup = (title: string, members: Symptom[]): SymptomGroup => ({
    title,
    symptoms: members.filter(({ name, isCustom, isHidden }) => {
      const searchKey = getNameKey(isCustom ? name : `${name} ${title}`);
      return !isHidden && searchWords.every(word => searchKey.includes(word));
    }),
  });
  const customSymptoms = symptoms.filter(symptom => symptom.isCustom);
  return [
    createGroup(CUSTOM_GROUP_TITLE, customSymptoms),
    ...Object.entries(BUILT_IN_IDS_BY_GROUP).map(([title, ids]) => createGroup(title, pickSymptoms(symptoms, ids))),
  ].filter(group => group.symptoms.length > 0);
}
